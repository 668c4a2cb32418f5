import { spawn } from 'node:child_process';
import {
  mkdirSync,
  openSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import deployed from '../../firebase.json';
import { HOST, PROJECT_ID } from '../endpoints';
import { NO_CLOUD_ENV, PORT_OFFSET, PORTS } from '../environment';
import { requireFreePort, requireProgram } from './prerequisites';
import {
  beforeLeaving,
  exitCodeOf,
  ROOT,
  run,
  ScriptError,
  throwIfLeaving,
} from './script';

const FOLDER = path.join(ROOT, `dev/.run/emulators-${PORT_OFFSET}`);
const LOG = path.join(FOLDER, 'emulators.log');

const LISTENERS = [
  'auth',
  'firestore',
  'functions',
  'hub',
  'logging',
  'eventarc',
  'tasks',
] as const;

/**
 * The CLI runs this once the emulators are up, and stops them when it ends. It
 * ends when its input closes, so they go with this process even if it is killed.
 */
const KEEPER = `node -e "console.log('ready'); process.stdin.resume()"`;

function writeJson(name: string, content: object): void {
  const file = path.join(FOLDER, name);
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, JSON.stringify(content, null, 2));
}

function writeSettings(): void {
  const addresses = Object.fromEntries(
    LISTENERS.map(name => [name, { host: HOST, port: PORTS[name] }]),
  );
  rmSync(FOLDER, { recursive: true, force: true });
  writeJson('firebase.json', {
    firestore: { rules: path.join(ROOT, 'firestore.rules') },
    functions: {
      source: path.relative(FOLDER, path.join(ROOT, 'functions')),
      runtime: deployed.functions.runtime,
    },
    emulators: {
      ...addresses,
      firestore: { ...addresses.firestore, websocketPort: PORTS.websocket },
      ui: { enabled: false },
    },
  });
  // Without a fresh one, the CLI goes online for its message of the day.
  writeJson('configstore/firebase-tools.json', {
    motd: { fetched: Date.now() },
  });
}

async function buildFunctions(): Promise<void> {
  const { code, output } = await run([
    'npm',
    'run',
    'build',
    '-w',
    'functions',
  ]);
  if (code !== 0) {
    throw new ScriptError(`${output}\nThe functions do not compile.`);
  }
}

async function checkEmulatorsCanStart(): Promise<void> {
  requireProgram('firebase');
  requireProgram('java');
  for (const name of [...LISTENERS, 'websocket'] as const) {
    await requireFreePort(name);
  }
}

export type Emulators = {
  /** Rejects if they stop by themselves. */
  failure: Promise<never>;
};

/** Starts Auth, Firestore and Functions, for as long as the script runs. */
export async function startEmulators(): Promise<Emulators> {
  await checkEmulatorsCanStart();
  console.log('Starting the Firebase emulators…');
  await buildFunctions();
  writeSettings();

  // A file, not a pipe, which would break the CLI's shutdown if we had gone.
  const log = openSync(LOG, 'a');
  const cli = spawn(
    'firebase',
    [
      'emulators:exec',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      KEEPER,
    ],
    {
      cwd: FOLDER,
      stdio: ['pipe', log, log],
      // Out of Ctrl-C's reach: interrupted as it starts, it leaves Java running.
      detached: true,
      env: {
        ...process.env,
        ...NO_CLOUD_ENV,
        NO_UPDATE_NOTIFIER: '1',
        XDG_CONFIG_HOME: FOLDER,
        // Seconds. The default of 10 is too few on a busy machine.
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      },
    },
  );
  const exitCode = exitCodeOf(cli);
  beforeLeaving(() => {
    cli.stdin?.end();
    return exitCode;
  });

  const failure = exitCode.then(() => {
    throw new ScriptError(
      `The emulators stopped. See ${path.relative(ROOT, LOG)}.`,
    );
  });
  while (!/^ready$/m.test(readFileSync(LOG, 'utf8'))) {
    await Promise.race([sleep(100), failure]);
  }
  throwIfLeaving();
  return { failure };
}
