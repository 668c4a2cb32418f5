/** What the npm scripts share: child processes, and a clean way out. */
import { spawn } from 'node:child_process';
import type { ChildProcess, SpawnOptions } from 'node:child_process';
import { constants } from 'node:os';
import path from 'node:path';

export const ROOT = path.resolve(__dirname, '../..');

/** A failure that its message explains, so it is shown without a stack. */
export class ScriptError extends Error {}

const cleanUps: (() => Promise<unknown>)[] = [];
let leaving = false;

export function beforeLeaving(cleanUp: () => Promise<unknown>): void {
  cleanUps.push(cleanUp);
}

/** Keeps an interrupted script from going on to its next step. */
export function throwIfLeaving(): void {
  if (leaving) throw new ScriptError('Interrupted.');
}

async function leave(code: number): Promise<void> {
  if (leaving) return;
  leaving = true;
  while (cleanUps.length > 0) {
    await Promise.allSettled(cleanUps.splice(0).map(cleanUp => cleanUp()));
  }
  process.exit(code);
}

/** Exits with `main`'s code, or on a signal, once everything has stopped. */
export function runScript(main: () => Promise<number>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => leave(128 + constants.signals[signal]));
  }
  main().then(leave, error => {
    if (!leaving) {
      console.error(error instanceof ScriptError ? error.message : error);
    }
    return leave(1);
  });
}

export const exitCodeOf = (child: ChildProcess): Promise<number> =>
  new Promise((resolve, reject) => {
    child.on('close', code => resolve(code ?? 1));
    child.on('error', ({ message }) =>
      reject(new ScriptError(`Could not run ${child.spawnfile}: ${message}`)),
    );
  });

/** Runs a command that ends with the script at the latest. */
export async function run(
  [command = '', ...args]: readonly string[],
  options: SpawnOptions = {},
): Promise<{ code: number; output: string }> {
  throwIfLeaving();
  const child = spawn(command, args, { cwd: ROOT, ...options });
  const exitCode = exitCodeOf(child);
  beforeLeaving(() => {
    // Playwright stops its own servers on SIGINT, but not on SIGTERM.
    child.kill('SIGINT');
    return exitCode;
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream?.setEncoding('utf8').on('data', text => (output += text));
  }
  const code = await exitCode;
  return { code, output };
}
