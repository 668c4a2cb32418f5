import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const ROOT = path.resolve(__dirname, '../../..');
export const BUILD = path.join(ROOT, 'build');

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const installed = (...parts: string[]): string =>
  path.join(ROOT, 'node_modules', ...parts);

/** Returns what the program printed. Its errors go straight to the terminal. */
export function run(program: string, args: string[]): string {
  return execFileSync(program, args, {
    cwd: ROOT,
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

export const reactNative = (...args: string[]): string =>
  run(process.execPath, [installed('react-native/cli.js'), ...args]);
