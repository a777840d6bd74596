import { fileURLToPath } from 'node:url';
import { createServer, normalizePath } from 'vite';

const resolvePath = path =>
  normalizePath(fileURLToPath(new URL(path, import.meta.url)));

/** Serves the preview and the host page on a free loopback port. */
export async function startServer() {
  const hostPagePath = resolvePath('../host/index.html');
  const server = await createServer({
    configFile: resolvePath('../../../dev/vite.config.mjs'),
    // A running `npm run dev` keeps its own cache.
    cacheDir: resolvePath('../../../node_modules/.vite-browser-tests'),
    logLevel: 'error',
    optimizeDeps: { entries: ['index.html', hostPagePath] },
    server: { port: 0, hmr: false, watch: null, forwardConsole: false },
  });
  await server.listen();

  const [previewUrl] = server.resolvedUrls.local;
  return {
    previewUrl,
    hostUrl: `${previewUrl}@fs/${hostPagePath.replace(/^\//, '')}`,
    close: () => server.close(),
  };
}
