import path from 'node:path';

import { ROOT, run, ScriptError } from '../script';

export const BUILD = path.join(ROOT, 'build');

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const installed = (...parts: string[]): string =>
  path.join(ROOT, 'node_modules', ...parts);

/** Resolves with what the tool printed. Its errors go to the terminal. */
export async function runTool(...command: string[]): Promise<string> {
  const { code, output } = await run(command, {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  if (code !== 0) {
    throw new ScriptError(`${output}\nFailed: ${command.join(' ')}`);
  }
  return output;
}

export const reactNative = (...args: string[]): Promise<string> =>
  runTool(process.execPath, installed('react-native/cli.js'), ...args);
