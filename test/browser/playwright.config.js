import { execSync } from 'node:child_process';
import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { HOST } from '../../dev/endpoints';
import { PORTS } from '../../dev/environment';

const vite = command =>
  `npx vite ${command} -c dev/browser/vite.config.mts --logLevel warn`;
const baseURL = `http://${HOST}:${PORTS.preview}`;

export default defineConfig({
  testDir: '..',
  testMatch: '{acceptance,browser}/*.spec.js',
  outputDir: '../../build/test-results',
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.max(2, Math.min(4, availableParallelism() - 1)),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: execSync('command -v chromium').toString().trim(),
      args: [
        '--disable-background-networking',
        `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${HOST}`,
      ],
    },
  },
  webServer: {
    cwd: '../..',
    command: `${vite('build')} && ${vite('preview')} --host ${HOST} --port ${PORTS.preview} --strictPort`,
    url: baseURL,
  },
});
