import { chromium } from '@playwright/test';

import { HOST } from '../../../dev/endpoints';
import { PORTS } from '../../../dev/environment';
import { beforeLeaving } from '../../../dev/scripts/script';
import browserTests from '../playwright.config';

/**
 * For scripts outside the test runner: serves a production build, and returns
 * a function that opens a phone-sized Chromium page with storage of its own.
 */
export async function startPreview() {
  const { launchOptions, baseURL, viewport } = browserTests.use;
  const vite = await import('vite');
  const config = {
    configFile: 'dev/browser/vite.config.mts',
    logLevel: 'warn',
  };
  await vite.build(config);
  const server = await vite.preview({
    ...config,
    preview: { host: HOST, port: PORTS.preview, strictPort: true },
  });
  const browser = await chromium.launch(launchOptions);
  beforeLeaving(() => Promise.all([browser.close(), server.close()]));
  return options => browser.newPage({ baseURL, viewport, ...options });
}
