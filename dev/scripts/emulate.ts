/** `npm run emulate [-- COMMAND…]`: the emulators, for one command or until Ctrl-C. */
import { HOST } from '../endpoints';
import { EMULATOR_ENV, PORTS } from '../environment';
import { startEmulators } from './emulators';
import { run, runScript } from './script';

runScript(async () => {
  const command = process.argv.slice(2);
  const { failure } = await startEmulators();

  if (command.length === 0) {
    console.log(
      `Emulators ready on ${HOST}: Auth ${PORTS.auth}, Firestore ${PORTS.firestore}, Functions ${PORTS.functions}. Ctrl-C stops them.`,
    );
    return failure;
  }

  const env = { ...process.env, ...EMULATOR_ENV };
  const { code } = await Promise.race([
    run(command, { env, stdio: 'inherit' }),
    failure,
  ]);
  return code;
});
