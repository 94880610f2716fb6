import type { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Page } from 'playwright-core';
import { PAGE_SCRIPT } from '../../../src/core/bridge/pageScript.generated';
import type { BrowserSession } from '../../../src/core/browser/BrowserSession';

const BINDING_NAME = '__postToApp';
const STOP_POLL_INTERVAL_MS = 20;
const MAX_STOP_POLL_COUNT = 100;

/** The ways in which a real web view is weaker than the DevTools protocol. */
export interface BridgeFaults {
  /** Android may run the page script only when the load has finished. */
  isScriptLate?: boolean;
  shouldDropMessage?(data: string): boolean;
}

/**
 * Makes `page` the session's web view. As with react-native-webview, injected scripts return
 * nothing, any frame can post a message, and the page script runs in the top frame alone, twice.
 */
export async function attachChromiumPage(
  page: Page,
  session: BrowserSession,
  faults: BridgeFaults = {},
) {
  const devtools = await page.context().newCDPSession(page);
  const { frameTree } = await devtools.send('Page.getFrameTree');
  const topFrameId = frameTree.frame.id;
  const originsByContextId = new Map<number, string>();
  let isLoading = false;

  // A script for a document that is gone is lost without an error, as on a phone.
  const injectScript = (expression: string) =>
    void devtools.send('Runtime.evaluate', { expression }).catch(() => undefined);
  const reportUrl = (url: string) =>
    session.handleUrlChange({ url, canGoBack: false, canGoForward: false });

  devtools.on('Runtime.executionContextCreated', ({ context }) =>
    originsByContextId.set(context.id, context.origin),
  );
  devtools.on('Runtime.bindingCalled', ({ name, payload, executionContextId }) => {
    if (name !== BINDING_NAME || faults.shouldDropMessage?.(payload)) return;
    session.handleMessage(payload, originsByContextId.get(executionContextId) ?? 'null');
  });
  devtools.on('Page.frameStartedLoading', ({ frameId }) => {
    if (frameId !== topFrameId) return;
    isLoading = true;
    // The caller navigates the page, which after a failure stands for the Retry button.
    if (session.store.getState().failure?.reason === 'loadFailed') session.reload();
    session.handleLoadProgress(0.1);
  });
  devtools.on('Page.frameStoppedLoading', ({ frameId }) => {
    if (frameId !== topFrameId) return;
    isLoading = false;
    injectScript(PAGE_SCRIPT);
    session.handleLoadProgress(1);
  });
  devtools.on('Page.frameNavigated', ({ frame }) => {
    if (frame.id !== topFrameId) return;
    if (frame.unreachableUrl)
      session.handleLoadError({ url: frame.unreachableUrl, description: 'net::ERR_FAILED' });
    else reportUrl(frame.url + (frame.urlFragment ?? ''));
  });
  devtools.on(
    'Page.navigatedWithinDocument',
    ({ frameId, url }) => frameId === topFrameId && reportUrl(url),
  );
  page.on('crash', () => session.handleRendererCrash());

  const ignoreCommand = () => undefined;
  const attachView = () =>
    session.attachView({
      injectScript,
      goBack: ignoreCommand,
      goForward: ignoreCommand,
      reload: ignoreCommand,
      stopLoading: ignoreCommand,
      requestFocus: ignoreCommand,
    });
  attachView();
  const unsubscribe = session.store.subscribe((state, previousState) => {
    if (state.viewKey !== previousState.viewKey) attachView();
  });

  const source = `window.ReactNativeWebView = { postMessage: (data) => ${BINDING_NAME}(String(data)) };
    if (window === top && ${!faults.isScriptLate}) {${PAGE_SCRIPT}}`;
  await devtools.send('Page.enable');
  await devtools.send('Runtime.enable');
  await devtools.send('Runtime.addBinding', { name: BINDING_NAME });
  await devtools.send('Page.addScriptToEvaluateOnNewDocument', { source, runImmediately: true });

  return {
    devtools,
    async detach() {
      unsubscribe();
      // Chromium never closes a page that is committing a navigation and has unload listeners.
      for (let pollCount = 0; isLoading && pollCount < MAX_STOP_POLL_COUNT; pollCount += 1) {
        devtools.send('Page.stopLoading').catch(() => undefined);
        await sleep(STOP_POLL_INTERVAL_MS);
      }
      // Playwright's types omit this method of its event emitter.
      (devtools as typeof devtools & EventEmitter).removeAllListeners();
    },
  };
}
