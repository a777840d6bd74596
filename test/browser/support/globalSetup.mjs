import { startServer } from './startServer.mjs';

export default async function startSharedServer() {
  const server = await startServer();
  global.previewServer = server;
  process.env.PREVIEW_URL = server.previewUrl;
  process.env.HOST_URL = server.hostUrl;
}
