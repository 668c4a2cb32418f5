import path from 'node:path';
import { buffer } from 'node:stream/consumers';

import { defineConfig, type Connect, type Plugin } from 'vite';

/** The other end of the browser's PhotoStore. It lasts as long as the server. */
function photoStoreServer(): Plugin {
  const photos = new Map<string | undefined, Buffer>();
  const serve: Connect.SimpleHandleFunction = async (request, response) => {
    if (request.method === 'PUT') {
      await buffer(request).then(
        bytes => photos.set(request.url, bytes),
        () => undefined,
      );
    }
    const photo = photos.get(request.url);
    response.writeHead(photo ? 200 : 404, { 'content-type': 'image/jpeg' });
    response.end(request.method === 'GET' ? photo : undefined);
  };
  const mount = ({ middlewares }: { middlewares: Connect.Server }): void => {
    middlewares.use('/photos', serve);
  };
  return {
    name: 'photo-store',
    configureServer: mount,
    configurePreviewServer: mount,
  };
}

// For the libraries' own web files. The app has none.
const extensions = ['.web', ''].flatMap(web =>
  ['.tsx', '.ts', '.mjs', '.js'].map(ending => web + ending),
);

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  envPrefix: 'GOLINE_PORT_',
  plugins: [photoStoreServer()],
  define: { __DEV__: mode !== 'production', global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  // Like an installed app, the built preview opens with no connection.
  preview: { headers: { 'Cache-Control': 'max-age=3600' } },
  build: {
    outDir: path.join(import.meta.dirname, '../../build/preview'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    rolldownOptions: { checks: { moduleLevelDirective: false } },
  },
}));
