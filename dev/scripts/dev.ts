/** `npm run dev`: the emulators, the demo companies and the browser preview. */
import path from 'node:path';

import { DEMO_LOGINS } from '../demo/logins';
import { HOST } from '../endpoints';
import { PORTS } from '../environment';
import { startEmulators } from './emulators';
import { requireFreePort } from './prerequisites';
import { beforeLeaving, ROOT, runScript } from './script';

async function servePreview(): Promise<void> {
  const { createServer } = await import('vite');
  const server = await createServer({
    configFile: path.join(ROOT, 'dev/browser/vite.config.mts'),
    server: { host: HOST, port: PORTS.preview, strictPort: true },
    clearScreen: false,
  });
  beforeLeaving(() => server.close());
  await server.listen();
}

function printLogins(): void {
  console.table(
    Object.fromEntries(
      Object.values(DEMO_LOGINS).map(login => [
        login.purpose,
        {
          'Company code': login.companyCode,
          'E-mail': login.email,
          Password: login.password,
        },
      ]),
    ),
  );
}

runScript(async () => {
  await requireFreePort('preview');
  const { failure } = await startEmulators();

  // Before the preview is served, so that an open tab never meets half a company.
  console.log('Loading the demo quarry…');
  const { seedDemo } = await import('../demo/seed');
  await Promise.race([seedDemo(), failure]);
  await servePreview();

  printLogins();
  console.log(`Goline is at http://${HOST}:${PORTS.preview} (Ctrl-C stops it)`);
  return failure;
});
