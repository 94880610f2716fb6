import { WebSocketServer, type WebSocket } from 'ws';
import type { PageBridge } from '../../../src/core/bridge/PageBridge';
import { PAGE_SCRIPT } from '../../../src/core/bridge/pageScript.generated';
import { createConfigurationFile } from '../configuration/createConfigurationFile';
import { createTestRuntime } from '../core/createTestRuntime';
import { createScanActions, type ScanFixtureOptions } from './createScanActions';
import { startTestSite, type TestSite } from './startTestSite';
import { WebKitSession } from './WebKitSession';

/** WebDriver waits for each key, so on a busy machine it types slower than a scanner. */
const WEBDRIVER_KEY_INTERVAL_MS = 90;

/** WebDriver cannot add a script to new documents or receive messages, so the site does both. */
const BRIDGE_MARKUP = `<script>if (window === top) {
  const socket = new WebSocket('ws://' + location.host);
  const opened = new Promise((resolve) => (socket.onopen = resolve));
  socket.onmessage = (event) => (0, eval)(event.data);
  window.ReactNativeWebView = {
    postMessage: (data) => (socket.readyState ? socket.send(data) : opened.then(() => socket.send(data))),
  };
  ${PAGE_SCRIPT}
}</script>`;

function attachSite(site: TestSite, bridge: PageBridge) {
  let topSocket: WebSocket | undefined;
  bridge.attach((script) => topSocket?.send(script));
  new WebSocketServer({ server: site.server }).on('connection', (socket) => {
    topSocket = socket;
    socket.on('message', (data) => bridge.handleMessage(String(data), site.origin));
  });
  site.server.on('request', (_request, response) => {
    bridge.setLoading(true);
    response.on('close', () => bridge.setLoading(false));
  });
}

/** Launches WebKit for the test file. Whatever a test opens is closed after it. */
export function useWebKit() {
  let session: WebKitSession;
  let closeFixture: (() => Promise<void>) | undefined;
  beforeAll(async () => {
    session = await WebKitSession.start();
  });
  afterEach(() => closeFixture?.());
  afterAll(() => session.close());

  async function openScanPage(options: ScanFixtureOptions = {}) {
    const site = await startTestSite({ ...options, head: BRIDGE_MARKUP });
    const keyboard = { maxKeyIntervalMs: WEBDRIVER_KEY_INTERVAL_MS, ...options.keyboard };
    const testRuntime = await createTestRuntime(createConfigurationFile({ ...options, keyboard }));
    closeFixture = async () => {
      await session.openUrl('about:blank');
      site.close();
      await testRuntime.runtime.close();
    };
    attachSite(site, testRuntime.runtime.bridge);
    const actions = createScanActions(testRuntime, site, session);
    await session.openUrl(site.origin + (options.path ?? '/receiving'));
    await actions.waitUntilConnected();
    return actions;
  }

  return { openScanPage };
}
