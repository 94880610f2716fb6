import type { Page } from 'playwright-core';
import type { BrowserSession } from '../../../src/core/browser/BrowserSession';
import { parseWebUrl } from '../../../src/core/browser/webUrl';

/**
 * Adds the navigation events of Android's web view, the weaker one, to an attached page: it asks
 * about links and redirects, but not about a POST or a `source` change. Intercepting requests
 * slows navigation, so only tests of the navigation policy use it.
 */
export async function attachChromiumNavigation(page: Page, session: BrowserSession) {
  // The web view never loads a new window; it only reports the URL.
  await page.context().route('**', (route) => route.abort());
  await page.route('**', (route) => route.continue());

  const devtools = await page.context().newCDPSession(page);
  const { frameTree } = await devtools.send('Page.getFrameTree');
  const topFrameId = frameTree.frame.id;
  // A command that is sent while the page closes is lost, as on a phone.
  const sendCommand = (method, parameters) =>
    void devtools.send(method, parameters).catch(() => undefined);
  let shouldSkipFilter = false;

  devtools.on('Fetch.requestPaused', ({ requestId, request, frameId }) => {
    const isFiltered = frameId === topFrameId && request.method === 'GET' && !shouldSkipFilter;
    shouldSkipFilter = false;
    if (isFiltered && !session.handleNavigationRequest({ url: request.url })) {
      sendCommand('Fetch.failRequest', { requestId, errorReason: 'Aborted' });
    } else {
      sendCommand('Fetch.continueRequest', { requestId });
    }
  });
  // Other schemes cause no request.
  devtools.on('Page.frameRequestedNavigation', ({ url, disposition }) => {
    if (disposition === 'currentTab' && !parseWebUrl(url)) session.handleNavigationRequest({ url });
  });
  devtools.on('Page.windowOpen', ({ url }) => session.handleNewWindow(url));
  session.store.subscribe(({ source }, previousState) => {
    if (!source || source === previousState.source) return;
    shouldSkipFilter = true;
    sendCommand('Page.navigate', { url: source.url });
  });
  await devtools.send('Page.enable');
  await devtools.send('Fetch.enable', { patterns: [{ resourceType: 'Document' }] });

  return {
    /** Lets the next navigation through, as Android does when the app answers after 250 ms. */
    skipNextFilterCall() {
      shouldSkipFilter = true;
    },
  };
}
