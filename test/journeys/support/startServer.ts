import type { ChildProcess } from 'node:child_process';
import { openPreview } from '../../../dev/screenshots/openPreview';
import { startPreviewServer } from '../../../dev/startPreviewServer';
import { launchChromium } from '../../support/browser/launchChromium';
import { findFreePort } from '../../support/findFreePort';

declare global {
  var previewServer: ChildProcess;
}

/** Jest's global setup. The workers inherit `PORT`. */
export default async function startServer() {
  process.env.PORT = String(await findFreePort());
  const server = await startPreviewServer('ignore');
  globalThis.previewServer = server;
  // Jest skips the global teardown after a failed setup or a crash.
  process.once('exit', () => server.kill());

  // The first load builds the bundle, which on a cold cache would exceed a test's timeout.
  const browser = await launchChromium();
  try {
    await openPreview(browser, 'phone', { scenario: {} });
  } finally {
    await browser.close();
  }
}
