import { createTestBrowserSession } from '../../../test/support/core/createTestBrowserSession';
import { SAMPLE_PAGE } from './samplePage';

const START_URL = 'https://example.test/receiving';
const NEXT_URL = 'https://example.test/shipping';
const OFFLINE_ERROR = 'net::ERR_INTERNET_DISCONNECTED';

async function openStartPage() {
  const session = await createTestBrowserSession({ startUrl: START_URL });
  session.finishLoad(START_URL);
  session.view.requestFocus.mockClear();
  return session;
}

describe('loading', () => {
  test('starts blank, editing the address, without a start URL', async () => {
    const { getState } = await createTestBrowserSession();

    expect(getState()).toMatchObject({ url: null, source: null, isEditingAddress: true });
  });

  test('starts on the start URL', async () => {
    const { getState } = await createTestBrowserSession({ startUrl: START_URL });

    expect(getState()).toMatchObject({ source: { url: START_URL }, isEditingAddress: false });
  });

  test('reloads for the URL that is already open, which a new source would not load', async () => {
    const { browser, view } = await openStartPage();

    browser.openUrl(START_URL);

    expect(view.reload).toHaveBeenCalledTimes(1);
  });

  test('shows the open page’s address again after Stop', async () => {
    const { browser, getState } = await openStartPage();
    browser.openUrl(NEXT_URL);

    browser.stopLoading();

    expect(getState()).toMatchObject({ url: START_URL, loadProgress: 1 });
  });

  test('keeps the sample page’s address when Android reports about:blank', async () => {
    const { browser, finishLoad, getState } = await createTestBrowserSession();
    browser.openUrl(SAMPLE_PAGE.url);

    finishLoad('about:blank');

    expect(getState()).toMatchObject({ url: SAMPLE_PAGE.url, source: SAMPLE_PAGE });
  });

  test('replaces the view on the same page when autoplay changes', async () => {
    const { configuration, finishLoad, getState } = await openStartPage();
    finishLoad(NEXT_URL);
    const { viewKey } = getState();

    await configuration.updateProfile({ autoplayMedia: true });

    expect(getState()).toMatchObject({
      viewKey: viewKey + 1,
      source: { url: NEXT_URL },
      shouldAutoplayMedia: true,
    });
  });
});

describe('a failed load', () => {
  test('stays failed through the events that Android sends for its error page', async () => {
    const { browser, finishLoad, getState } = await openStartPage();

    finishLoad(NEXT_URL);
    browser.handleLoadError({ url: NEXT_URL, description: OFFLINE_ERROR });
    finishLoad(NEXT_URL);

    expect(getState().failure).toEqual({
      reason: 'loadFailed',
      url: NEXT_URL,
      detail: OFFLINE_ERROR,
    });
  });

  test('retries the requested URL, which iOS does not report', async () => {
    const { browser, getState } = await openStartPage();
    browser.handleNavigationRequest({ url: NEXT_URL, isTopFrame: true });
    browser.handleLoadError({ description: OFFLINE_ERROR });

    browser.reload();

    expect(getState().source).toEqual({ url: NEXT_URL });
  });

  test('suspends delivery to the page that iOS keeps behind it', async () => {
    const { browser, bridge } = await openStartPage();
    browser.openUrl(NEXT_URL);

    browser.handleLoadError({ description: OFFLINE_ERROR });

    expect(bridge.isSuspended).toBe(true);
  });

  test('goes back to the page that iOS keeps behind it', async () => {
    const { browser, getState } = await openStartPage();
    browser.openUrl(NEXT_URL);
    browser.handleLoadError({ description: OFFLINE_ERROR });

    browser.goBack();

    expect(getState()).toMatchObject({ url: START_URL, failure: null });
  });

  test('clears when Retry succeeds', async () => {
    const { browser, finishLoad, getState } = await openStartPage();
    browser.handleLoadError({ url: START_URL, description: OFFLINE_ERROR });

    browser.reload();
    finishLoad(START_URL);

    expect(getState().failure).toBeNull();
  });
});

describe('leaving the page', () => {
  test('opens a new window in the same view', async () => {
    const { browser, getState } = await openStartPage();
    const { viewKey } = getState();

    browser.handleNewWindow(NEXT_URL);

    expect(getState()).toMatchObject({ source: { url: NEXT_URL }, viewKey });
  });

  test.each(['about:blank', 'blob:https://example.test/1'])(
    'keeps the page when a new window has the URL %s',
    async (url) => {
      const { browser, getState } = await openStartPage();

      browser.handleNewWindow(url);

      expect(getState().source).toEqual({ url: START_URL });
    },
  );

  test('hands a tel: link to the system', async () => {
    const { browser, systemLinks } = await openStartPage();

    const isLoaded = browser.handleNavigationRequest({ url: 'tel:5550100' });

    expect(isLoaded).toBe(false);
    expect(systemLinks.openedUrls).toEqual(['tel:5550100']);
  });

  test('hands a download to the system', async () => {
    const { browser, systemLinks } = await openStartPage();

    browser.handleDownload('https://example.test/list.zip');

    expect(systemLinks.openedUrls).toEqual(['https://example.test/list.zip']);
  });
});

describe('native focus', () => {
  test('is requested after each load', async () => {
    const { finishLoad, view } = await openStartPage();

    finishLoad(NEXT_URL);

    expect(view.requestFocus).toHaveBeenCalled();
  });

  test('is requested when the Browser shows again, and not before', async () => {
    const { browser, finishLoad, view } = await openStartPage();
    browser.setShowing(false);
    finishLoad(NEXT_URL);

    browser.setShowing(true);

    expect(view.requestFocus).toHaveBeenCalledTimes(1);
  });

  test('is requested when the app returns to the foreground', async () => {
    const { appLifecycle, view } = await openStartPage();
    appLifecycle.setForeground(false);

    appLifecycle.setForeground(true);

    expect(view.requestFocus).toHaveBeenCalledTimes(1);
  });

  test('is not taken from the address bar', async () => {
    const { browser, finishLoad, view } = await openStartPage();
    browser.setEditingAddress(true);

    finishLoad(NEXT_URL);

    expect(view.requestFocus).not.toHaveBeenCalled();
  });
});

test('shows a notice when there is no page to print', async () => {
  const { browser, notices } = await createTestBrowserSession();

  await browser.printPage();

  expect(notices).toMatchObject([{ title: 'Can’t print this page' }]);
});

test('suspends delivery in the background', async () => {
  const { appLifecycle, bridge } = await openStartPage();

  appLifecycle.setForeground(false);

  expect(bridge.isSuspended).toBe(true);
});

test('resumes delivery in the foreground', async () => {
  const { appLifecycle, bridge } = await openStartPage();
  appLifecycle.setForeground(false);

  appLifecycle.setForeground(true);

  expect(bridge.isSuspended).toBe(false);
});
