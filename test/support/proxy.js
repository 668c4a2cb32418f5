import { once } from 'node:events';
import net from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { HOST } from '../../dev/endpoints';
import { PORTS } from '../../dev/environment';

const REQUEST_LINE = /^(?:GET|POST|OPTIONS|PRI) (\S+) HTTP\//;
const LOGIN_PAGE = '<html><body>Sign in to the camp Wi-Fi</body></html>';

/** Runs tasks in the order given, each after its own delay. */
function delayLine() {
  let tail = Promise.resolve();
  return (ms, task) => {
    tail = Promise.all([tail, ms && sleep(ms)]).then(task);
  };
}

/**
 * A loopback proxy in front of the Firestore emulator. Both of these can be
 * set at any time:
 *
 * - `roundTrip`: milliseconds, added half each way.
 * - `fate(path)`: what becomes of a request. `pass`; `refuse`; `loseReply`;
 *   `hold`, until `release()`; or a captive portal's HTTP status.
 */
export async function startProxy({ roundTrip = 0 } = {}) {
  const sockets = new Set();
  const waiting = [];

  function serve(phone) {
    const emulator = net.connect({
      host: HOST,
      port: PORTS.firestore,
      noDelay: true,
    });
    const [up, down] = [delayLine(), delayLine()];
    const forward = chunk =>
      up(proxy.roundTrip / 2, () => emulator.write(chunk));
    let fate = 'pass';
    let kept = [];

    function begin(path) {
      proxy.requests.push(path);
      fate = proxy.fate(path);
      if (fate === 'refuse') phone.destroy();
      if (fate === 'hold') {
        kept = [];
        waiting.push(() => {
          fate = 'pass';
          kept.forEach(forward);
        });
      }
      if (typeof fate === 'number') {
        phone.write(
          `HTTP/1.1 ${fate} Portal\r\nContent-Type: text/html\r\nContent-Length: ${LOGIN_PAGE.length}\r\n\r\n${LOGIN_PAGE}`,
        );
      }
    }

    phone.on('data', chunk => {
      const [, path] =
        REQUEST_LINE.exec(chunk.toString('latin1', 0, 2000)) ?? [];
      if (path) begin(path);
      if (fate === 'hold') kept.push(chunk);
      if (fate === 'pass' || fate === 'loseReply') forward(chunk);
    });
    emulator.on('data', chunk =>
      down(proxy.roundTrip / 2, () =>
        fate === 'loseReply' ? phone.destroy() : phone.write(chunk),
      ),
    );
    phone.on('close', () => up(0, () => emulator.destroy()));
    emulator.on('close', () => down(0, () => phone.end()));
    for (const socket of [phone, emulator]) {
      sockets.add(socket);
      socket.on('error', () => {}).on('close', () => sockets.delete(socket));
    }
  }

  const server = net.createServer({ noDelay: true }, serve).listen(0, HOST);
  await once(server, 'listening');
  const proxy = {
    port: server.address().port,
    roundTrip,
    fate: () => 'pass',
    /** The path of every request so far. */
    requests: [],
    held: () => waiting.length,
    release: () => waiting.splice(0).forEach(send => send()),
    async close() {
      server.close();
      sockets.forEach(socket => socket.destroy());
      await once(server, 'close');
    },
  };
  return proxy;
}
