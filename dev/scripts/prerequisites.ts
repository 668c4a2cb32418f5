import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';

import { HOST } from '../endpoints';
import type { DevPorts } from '../endpoints';
import { PORT_OFFSET, PORTS } from '../environment';
import { ScriptError } from './script';

const LARGEST_OFFSET = 50_000;

const PROGRAMS = {
  firebase: 'Install the Firebase CLI: npm install -g firebase-tools',
  java: 'Install a JDK, which the Firestore emulator runs on.',
  chromium: 'Install Chromium, which the browser tests drive.',
};

export function requireProgram(name: keyof typeof PROGRAMS): void {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  if (!folders.some(folder => existsSync(path.join(folder, name)))) {
    throw new ScriptError(`"${name}" is not on your PATH. ${PROGRAMS[name]}`);
  }
}

export async function requireFreePort(name: keyof DevPorts): Promise<void> {
  if (
    !Number.isInteger(PORT_OFFSET) ||
    PORT_OFFSET < 0 ||
    PORT_OFFSET > LARGEST_OFFSET
  ) {
    throw new ScriptError(
      `GOLINE_PORT_OFFSET must be a whole number from 0 to ${LARGEST_OFFSET}.`,
    );
  }
  const server = createServer().listen(PORTS[name], HOST);
  try {
    await once(server, 'listening');
  } catch {
    throw new ScriptError(
      `Port ${PORTS[name]} (${name}) is busy. Free it, or set GOLINE_PORT_OFFSET=${PORT_OFFSET + 100}.`,
    );
  }
  await once(server.close(), 'close');
}
