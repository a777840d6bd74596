export default function stopSharedServer() {
  return global.previewServer.close();
}
