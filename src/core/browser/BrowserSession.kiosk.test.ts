import { createTestBrowserSession } from '../../../test/support/core/createTestBrowserSession';
import { BACKOFF_RESET_MS, DROPPED_RETRY_TIMEOUT_MS, MAX_RECOVERY_DELAY_MS } from './PageRecovery';

const START_URL = 'https://example.test/receiving';
const NEXT_URL = 'https://example.test/shipping';
const FORBIDDEN_URL = 'https://other.test/';
const LOAD_ERROR = { url: NEXT_URL, description: 'net::ERR_INTERNET_DISCONNECTED' };

/** Locks the kiosk on an allowed page that is not the start page. */
async function openKiosk(profile = {}) {
  const session = await createTestBrowserSession({ startUrl: START_URL, ...profile });
  session.finishLoad(NEXT_URL);
  await session.lockKiosk();
  return session;
}

function measureRetryDelayMs({ clock, getState }) {
  const startTimeMs = clock.getMonotonicTimeMs();
  clock.advanceByMs(0);
  while (!getState().isRetrying && clock.pendingTimerCount > 0) clock.advanceByMs(1000);
  return clock.getMonotonicTimeMs() - startTimeMs;
}

describe('locking', () => {
  test('keeps an allowed page', async () => {
    const { getState } = await openKiosk();

    expect(getState()).toMatchObject({ url: NEXT_URL, loadProgress: 1 });
  });

  test('replaces a forbidden page with the start page', async () => {
    const { finishLoad, getState, lockKiosk } = await createTestBrowserSession({
      startUrl: START_URL,
    });
    finishLoad(FORBIDDEN_URL);

    await lockKiosk();

    expect(getState()).toMatchObject({ url: START_URL, source: { url: START_URL } });
  });

  test('suspends delivery while the PIN prompt covers the page', async () => {
    const { bridge, kiosk } = await openKiosk();

    kiosk.openExitPrompt();

    expect(bridge.isSuspended).toBe(true);
  });

  test('keeps a download from opening another app', async () => {
    const { browser, notices, systemLinks } = await openKiosk();

    browser.handleDownload('https://example.test/list.zip');

    expect(notices[0].title).toBe('Not allowed');
    expect(systemLinks.openedUrls).toEqual([]);
  });
});

describe('a forbidden committed URL', () => {
  test('is reported once, however many events name it', async () => {
    const { finishLoad, notices } = await openKiosk();

    finishLoad(FORBIDDEN_URL);
    finishLoad(FORBIDDEN_URL);

    expect(notices).toHaveLength(1);
  });

  test('stays covered while the last allowed page loads', async () => {
    const { clock, finishLoad, getState } = await openKiosk();

    finishLoad(FORBIDDEN_URL);
    clock.advanceByMs(0);

    expect(getState()).toMatchObject({
      failure: { reason: 'notAllowed' },
      source: { url: NEXT_URL },
    });
  });

  test('leads to the start page if the last allowed page leaves again', async () => {
    const { clock, finishLoad, getState } = await openKiosk();
    finishLoad(FORBIDDEN_URL);
    clock.advanceByMs(0);
    finishLoad(NEXT_URL);

    finishLoad(FORBIDDEN_URL);
    clock.advanceByMs(2000);

    expect(getState().source).toEqual({ url: START_URL });
  });

  test('is not the URL that Retry loads after it failed', async () => {
    const { browser, getState } = await openKiosk();

    browser.handleLoadError({ ...LOAD_ERROR, url: FORBIDDEN_URL });

    expect(getState().failure.url).toBe(NEXT_URL);
  });
});

test('explains a start URL that redirects to a forbidden host', async () => {
  const { browser, getState, lockKiosk } = await createTestBrowserSession({ startUrl: START_URL });
  await lockKiosk();

  browser.handleNavigationRequest({ url: FORBIDDEN_URL });

  expect(getState().failure).toEqual({
    reason: 'notAllowed',
    url: START_URL,
    detail: 'other.test',
  });
});

describe('recovery', () => {
  test('retries a failed load with increasing delays', async () => {
    const session = await openKiosk();

    const delaysMs = Array.from({ length: 5 }, () => {
      session.browser.handleLoadError(LOAD_ERROR);
      return measureRetryDelayMs(session);
    });

    expect(delaysMs).toEqual([2000, 5000, 10_000, 30_000, 30_000]);
  });

  test('leaves a failed load to the Retry button outside kiosk mode', async () => {
    const { browser, clock, getState } = await createTestBrowserSession({ startUrl: NEXT_URL });

    browser.handleLoadError(LOAD_ERROR);
    clock.advanceByMs(MAX_RECOVERY_DELAY_MS);

    expect(getState().isRetrying).toBe(false);
  });

  test('lets a slow retry keep loading', async () => {
    const { browser, clock, getState } = await openKiosk();
    const { viewKey } = getState();
    browser.handleLoadError(LOAD_ERROR);
    browser.reload();

    browser.handleLoadProgress(0.1);
    clock.advanceByMs(MAX_RECOVERY_DELAY_MS - 1);

    expect(getState().viewKey).toBe(viewKey);
  });

  test('replaces the view if it drops a retry', async () => {
    const { browser, clock, getState } = await openKiosk();
    const { viewKey } = getState();
    browser.handleLoadError(LOAD_ERROR);

    browser.reload();
    clock.advanceByMs(DROPPED_RETRY_TIMEOUT_MS);

    expect(getState().viewKey).toBe(viewKey + 1);
  });

  test('replaces the view of a crashed renderer outside kiosk mode too', async () => {
    const { browser, clock, getState } = await createTestBrowserSession({ startUrl: NEXT_URL });
    const { viewKey } = getState();

    browser.handleRendererCrash();
    clock.advanceByMs(0);

    expect(getState()).toMatchObject({ viewKey: viewKey + 1, source: { url: NEXT_URL } });
  });

  test('backs off from repeated crashes until the page has been stable', async () => {
    const session = await openKiosk();

    const delaysMs = [0, 0, 0, BACKOFF_RESET_MS].map((uptimeMs) => {
      session.finishLoad(NEXT_URL);
      session.clock.advanceByMs(uptimeMs);
      session.browser.handleRendererCrash();
      return measureRetryDelayMs(session);
    });

    expect(delaysMs).toEqual([0, 2000, 5000, 0]);
  });
});

describe('idle reset', () => {
  test('returns to the start URL', async () => {
    const { clock, getState } = await openKiosk({ idleResetSeconds: 30 });

    clock.advanceByMs(30_000);

    expect(getState().url).toBe(START_URL);
  });

  test('is postponed by activity', async () => {
    const { browser, clock, getState } = await openKiosk({ idleResetSeconds: 30 });
    clock.advanceByMs(20_000);

    browser.recordActivity();
    clock.advanceByMs(29_000);

    expect(getState().url).toBe(NEXT_URL);
  });

  test('does not reload a start page that nobody has used', async () => {
    const { clock, finishLoad, view } = await openKiosk({ idleResetSeconds: 30 });
    clock.advanceByMs(30_000);
    finishLoad(START_URL);

    clock.advanceByMs(300_000);

    expect(view.reload).not.toHaveBeenCalled();
  });

  test('stops when kiosk mode is exited', async () => {
    const { clock, getState, kiosk } = await openKiosk({ idleResetSeconds: 30 });

    await kiosk.pauseKiosk('2468');
    clock.advanceByMs(30_000);

    expect(getState().url).toBe(NEXT_URL);
  });
});
