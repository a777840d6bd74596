import { mkdtemp, rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { createServer, normalizePath } from 'vite';

const resolvePath = path =>
  normalizePath(fileURLToPath(new URL(path, import.meta.url)));

/** Serves the preview and the host page on a free loopback port. */
export async function startServer() {
  const hostPagePath = resolvePath('../host/index.html');
  // Servers that share a dependency cache invalidate each other's pages.
  const cacheDir = await mkdtemp(resolvePath('../../../node_modules/.vite-'));
  const server = await createServer({
    configFile: resolvePath('../../../dev/vite.config.mjs'),
    cacheDir,
    logLevel: 'error',
    optimizeDeps: { entries: ['index.html', hostPagePath] },
    server: { port: 0, hmr: false, watch: null, forwardConsole: false },
  });
  await server.listen();

  const [previewUrl] = server.resolvedUrls.local;
  return {
    previewUrl,
    hostUrl: `${previewUrl}@fs/${hostPagePath.replace(/^\//, '')}`,
    async close() {
      await server.close();
      await rm(cacheDir, { recursive: true, force: true });
    },
  };
}
