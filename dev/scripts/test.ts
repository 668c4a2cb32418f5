/** `npm test`: every check. One that fails does not stop the rest. */
import { EMULATOR_ENV } from '../environment';
import { startEmulators } from './emulators';
import { requireFreePort, requireProgram } from './prerequisites';
import { run, runScript } from './script';

type Steps = Record<string, string>;
type Outcome = { name: string; passed: boolean; seconds: number };

const STATIC_CHECKS: Steps = {
  lint: 'npm run --silent lint',
  format: 'prettier --check .',
  types: 'npm run --silent typecheck',
  'unused code': 'knip',
};

const SUITES: Steps = {
  jest: 'jest',
  browser: 'playwright test -c test/browser/playwright.config.js',
};

/** With `pipe`, a step's output is shown only if it fails. */
async function runInTurn(
  steps: Steps,
  stdio: 'inherit' | 'pipe',
): Promise<Outcome[]> {
  const env = { ...process.env, ...EMULATOR_ENV };
  const outcomes: Outcome[] = [];
  for (const [name, command] of Object.entries(steps)) {
    const began = performance.now();
    const { code, output } = await run(command.split(' '), { env, stdio });
    if (code !== 0) process.stderr.write(output);
    const seconds = Math.round((performance.now() - began) / 1000);
    outcomes.push({ name, passed: code === 0, seconds });
  }
  return outcomes;
}

async function runSuites(): Promise<Outcome[]> {
  const { failure } = await startEmulators();
  return Promise.race([runInTurn(SUITES, 'inherit'), failure]);
}

runScript(async () => {
  requireProgram('chromium');
  await requireFreePort('preview');

  const outcomes = (
    await Promise.all([runInTurn(STATIC_CHECKS, 'pipe'), runSuites()])
  ).flat();

  console.log();
  for (const { name, passed, seconds } of outcomes) {
    console.log(`${passed ? 'passed' : 'FAILED'}  ${name} (${seconds} s)`);
  }
  return outcomes.every(outcome => outcome.passed) ? 0 : 1;
});
