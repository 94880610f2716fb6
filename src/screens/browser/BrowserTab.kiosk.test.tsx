import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';
import { DEMO_DEVICES } from '../../../dev/demoConfiguration';
import { readPageView } from '../../../test/support/screens/FakePageView';
import { renderApp } from '../../../test/support/screens/renderApp';

const START_URL = 'https://example.test/receiving';
const PIN = '2468';

const getPageView = () => readPageView(screen.getByTestId('page-view'));

async function renderKiosk({ canGoBack = false } = {}) {
  const profile = { startUrl: START_URL, kioskEnabled: true, idleResetSeconds: 30 };
  const configuration = { profile, devices: [DEMO_DEVICES.scanner] };
  const app = await renderApp({ configuration, pin: PIN });
  await act(() => {
    app.runtime.browser.handleUrlChange({ url: START_URL, canGoBack, canGoForward: false });
    app.runtime.browser.handleLoadProgress(1);
  });
  return app;
}

afterEach(() => jest.restoreAllMocks());

test('shows no browser controls', async () => {
  await renderKiosk();

  expect(screen.queryByRole('button', { name: /^Address|Print|Readers/ })).toBeNull();
});

test('says "Not allowed" for a link to another host', async () => {
  await renderKiosk();

  await act(() => getPageView().delegate.handleNavigationRequest({ url: 'https://other.test/' }));

  expect(screen.getByText('Not allowed')).toBeOnTheScreen();
});

test('covers a forbidden page that skipped the filter', async () => {
  const { runtime } = await renderKiosk();

  const change = { url: 'https://other.test/', canGoBack: true, canGoForward: false };
  await act(() => runtime.browser.handleUrlChange(change));

  expect(screen.getByText('This site is blocked')).toBeOnTheScreen();
  expect(screen.queryByTestId('page-view')).toBeNull();
});

test('reconnects a lost reader from its pill', async () => {
  const { advanceByMs, simulator, user } = await renderKiosk();
  await act(() => simulator.setFault('Scanner lost', true));
  await act(() => simulator.setFault('Scanner lost', false));

  await user.press(screen.getByRole('button', { name: /^Ring scanner disconnected/ }));
  await advanceByMs(0);

  expect(screen.queryByText('Ring scanner disconnected')).toBeNull();
});

test('announces a lost reader', async () => {
  const { simulator } = await renderKiosk();

  await act(() => simulator.setFault('Scanner lost', true));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Ring scanner disconnected',
  );
});

test('counts a scan as activity', async () => {
  const { advanceByMs, simulator } = await renderKiosk();
  await advanceByMs(20_000);

  await act(() => simulator.sendBarcode('BIN-42'));
  await advanceByMs(20_000);

  expect(getPageView().record.commands).not.toContain('reload');
});

test('locks again from "Resume kiosk"', async () => {
  const { runtime, user } = await renderKiosk();
  await act(() => runtime.kiosk.pauseKiosk(PIN));

  await user.press(screen.getByRole('button', { name: 'Resume kiosk' }));

  expect(getPageView().isKioskLocked).toBe(true);
});

if (Platform.OS === 'android') {
  /** Calls the listeners as Android does, newest first, and returns whether one consumed it. */
  async function pressHardwareBack(options) {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderKiosk(options);
    const listeners = addListener.mock.calls.map(([, listener]) => listener).reverse();
    return act(() => listeners.some((listener) => listener()));
  }

  test('turns Android’s Back into the page’s Back', async () => {
    await pressHardwareBack({ canGoBack: true });

    expect(getPageView().record.commands).toContain('goBack');
  });

  test('keeps Android’s Back from leaving the app on the first page', async () => {
    expect(await pressHardwareBack({ canGoBack: false })).toBe(true);
  });
}
