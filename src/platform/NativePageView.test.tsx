import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createTestBrowserSession } from '../../test/support/core/createTestBrowserSession';
import { NativePageView } from './NativePageView';

// The library's own JavaScript runs; only its native module is replaced.
jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({
  __esModule: true,
  default: { shouldStartLoadWithLockIdentifier: jest.fn() },
}));

const START_URL = 'https://example.test/receiving';
const NEXT_URL = 'https://example.test/shipping';

const getNativeProps = () => screen.container.queryAll(({ props }) => props.newSource)[0].props;
const emitEvent = (name, nativeEvent) =>
  act(() => getNativeProps()[name]({ nativeEvent, persist() {}, isDefaultPrevented: () => false }));

async function renderView({ isKioskLocked = false } = {}) {
  const session = await createTestBrowserSession({ startUrl: START_URL });
  const createView = () => (
    <NativePageView
      source={{ url: START_URL }}
      delegate={session.browser}
      isKioskLocked={isKioskLocked}
      shouldAutoplayMedia={false}
    />
  );
  await render(createView());
  return { ...session, createView };
}

test('gives the native view a different source when the same URL is loaded again', async () => {
  const { createView } = await renderView();
  const firstSource = getNativeProps().newSource;

  await screen.rerender(createView());

  expect(getNativeProps().newSource).not.toEqual(firstSource);
  expect(getNativeProps().newSource.uri).toBe(START_URL);
});

test('sends a URL of any scheme to the navigation policy', async () => {
  const { notices } = await renderView();

  await emitEvent('onShouldStartLoadWithRequest', { url: 'intent://settings', lockIdentifier: 1 });

  expect(notices).toMatchObject([{ title: 'Not allowed' }]);
});

test('treats the start of a load as a commit on Android only', async () => {
  const { getState } = await renderView();

  await emitEvent('onLoadingStart', { url: NEXT_URL, canGoBack: true, canGoForward: false });

  expect(getState().url).toBe(Platform.select({ android: NEXT_URL, ios: START_URL }));
});

test('reports the URL that failed, although iOS names the previous page', async () => {
  const { getState } = await renderView();
  await emitEvent('onShouldStartLoadWithRequest', { url: NEXT_URL, lockIdentifier: 1 });

  const url = Platform.select({ android: NEXT_URL, ios: START_URL });
  await emitEvent('onLoadingError', { url, code: -2, description: 'Offline' });

  expect(getState().failure).toEqual({ reason: 'loadFailed', url: NEXT_URL, detail: 'Offline' });
});

test('removes the menus that lead out of a kiosk', async () => {
  await renderView({ isKioskLocked: true });

  expect(getNativeProps()).toMatchObject({
    menuItems: [],
    suppressMenuItems: ['lookup', 'share', 'translate'],
    allowsLinkPreview: false,
  });
});
