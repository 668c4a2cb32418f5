/** `npm run soak [-- --seed N --days N --emulator-days N]` */
import { fork } from 'node:child_process';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import pLimit from 'p-limit';

import { emptyTally } from './ledger';

const { values: options } = parseArgs({
  options: {
    seed: { type: 'string', default: '1' },
    days: { type: 'string', default: '10000' },
    'emulator-days': { type: 'string', default: '100' },
  },
});

function wholeNumber(name) {
  if (/^\d+$/.test(options[name])) return Number(options[name]);
  console.error(`--${name} takes a whole number.`);
  process.exit(2);
}

/** Shares of a fixed size, so that a seed means the same on any machine. */
const sharesOf = (days, size, how) =>
  Array.from({ length: Math.ceil(days / size) }, (_, index) => ({
    seed: wholeNumber('seed') * 1000 + index,
    days: Math.min(size, days - index * size),
    how,
  }));

const liveThrough = share =>
  new Promise(resolve =>
    fork(path.join(__dirname, 'soakShare.js'), [JSON.stringify(share)])
      .on('message', resolve)
      .on('close', code => resolve({ breach: `It ended with code ${code}.` })),
  );

async function soak() {
  const total = emptyTally();
  const limit = pLimit(availableParallelism());
  const shares = [
    ...sharesOf(wholeNumber('emulator-days'), 25, 'on the emulators'),
    ...sharesOf(wholeNumber('days'), 500, 'in memory'),
    { seed: wholeNumber('seed'), how: 'killed at each point in turn' },
  ];
  await Promise.all(
    shares.map(async share => {
      const { breach, ...tally } = await limit(liveThrough, share);
      for (const figure in total) total[figure] += tally[figure] ?? 0;
      console.log(
        `${tally.days ?? 0} days ${share.how}, from seed ${share.seed}: ${breach ? `BREACH\n${breach}` : 'kept'}`,
      );
      if (breach) process.exitCode = 1;
    }),
  );
  console.log(
    Object.entries(total)
      .map(([figure, count]) => `${count} ${figure}`)
      .join(', '),
  );
}

soak();
