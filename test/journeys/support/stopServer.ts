/** Jest's global teardown. */
export default function stopServer() {
  globalThis.previewServer.kill();
}
