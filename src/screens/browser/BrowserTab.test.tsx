import { act, fireEvent, screen } from '@testing-library/react-native';
import { DEMO_DEVICES } from '../../../dev/demoConfiguration';
import { readPageView } from '../../../test/support/screens/FakePageView';
import { createTestServices, renderApp } from '../../../test/support/screens/renderApp';
import { SAMPLE_PAGE } from '../../core/browser/samplePage';

const START_URL = 'https://wms.example.test/receiving';
const LOAD_ERROR = { url: START_URL, description: 'net::ERR_INTERNET_DISCONNECTED' };
const HUMAN_KEY_INTERVAL_MS = 120;
const SCANNER_KEY_INTERVAL_MS = 5;

const getButton = (name) => screen.getByRole('button', { name });
const getPageView = () =>
  readPageView(screen.getByTestId('page-view', { includeHiddenElements: true }));

async function renderPage({ url = START_URL, devices = [], services = undefined } = {}) {
  const configuration = { profile: { startUrl: url }, devices };
  const app = await renderApp({ configuration, services });
  await act(() => {
    app.runtime.browser.handleUrlChange({ url, canGoBack: true, canGoForward: false });
    app.runtime.browser.handleLoadProgress(1);
  });
  return app;
}

async function typeLine(app, label, text, intervalMs) {
  const input = screen.getByLabelText(label);
  for (let length = 1; length <= text.length; length++) {
    await fireEvent.changeText(input, text.slice(0, length));
    await app.advanceByMs(intervalMs);
  }
  await fireEvent(input, 'submitEditing');
  await app.advanceByMs(200);
}

describe('first launch', () => {
  test('focuses the address bar', async () => {
    await renderApp();

    expect(screen.getByLabelText('Web address')).toHaveProp('autoFocus', true);
  });

  test('opens the sample page', async () => {
    const { user } = await renderApp();

    await user.press(getButton('Try the sample page'));

    expect(getPageView().source).toBe(SAMPLE_PAGE);
  });

  test('opens a typed address', async () => {
    const app = await renderApp();

    await typeLine(app, 'Web address', '10.0.4.21:8080', HUMAN_KEY_INTERVAL_MS);

    expect(getPageView().source).toEqual({ url: 'http://10.0.4.21:8080/' });
  });

  test('keeps text that is no address and says what to enter', async () => {
    const app = await renderApp();

    await typeLine(app, 'Web address', 'hex bolts', HUMAN_KEY_INTERVAL_MS);

    expect(screen.getByText('Enter an address like wms.example.com.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Web address')).toHaveDisplayValue('hex bolts');
  });

  test('reports a scan into the address bar as having no target', async () => {
    const app = await renderApp();

    await typeLine(app, 'Web address', 'BIN-42', SCANNER_KEY_INTERVAL_MS);

    expect(screen.getByText('No page is open')).toBeOnTheScreen();
    expect(screen.getByLabelText('Web address')).toHaveDisplayValue('');
    expect(app.runtime.browser.store.getState().url).toBeNull();
  });
});

describe('an open page', () => {
  test('goes back from the Back button', async () => {
    const { user } = await renderPage();

    await user.press(getButton('Back'));

    expect(getPageView().record.commands).toContain('goBack');
  });

  test('shows progress and can be stopped while it loads', async () => {
    const { runtime, user } = await renderPage();
    await act(() => runtime.browser.handleLoadProgress(0.4));
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });

    await user.press(getButton('Stop loading'));

    expect(getPageView().record.commands).toContain('stopLoading');
  });

  test('is marked when it uses plain HTTP', async () => {
    await renderPage({ url: 'http://10.0.4.21:8080/' });

    expect(getButton('Address, not secure, 10.0.4.21:8080')).toBeOnTheScreen();
  });

  test('shares its address', async () => {
    const { services, user } = await renderPage();

    await user.press(getButton('Share'));

    expect(services.sharing.sharedUrls).toEqual([START_URL]);
  });

  test('says so when Print finds no page script', async () => {
    const { user } = await renderPage();

    await user.press(getButton('Print'));

    expect(await screen.findByText('Can’t print this page')).toBeOnTheScreen();
  });

  test('gets the focus back when editing the address is cancelled', async () => {
    const { user } = await renderPage();
    await user.press(getButton(/^Address/));
    getPageView().record.commands.length = 0;

    await user.press(getButton('Cancel'));

    expect(getPageView().record.commands).toContain('requestFocus');
  });

  test('keeps its web view through tab, orientation and kiosk changes', async () => {
    const { openTab, resizeWindow, runtime } = await renderPage();
    const { record } = getPageView();

    await openTab('Rules');
    await openTab('Browser');
    await resizeWindow('tablet');
    await act(() => runtime.kiosk.pin.setPin('2468'));
    await act(() => runtime.kiosk.enableKiosk());
    await act(() => runtime.kiosk.pauseKiosk('2468'));

    expect(getPageView().record).toBe(record);
  });
});

describe('a failed page', () => {
  test('shows the web view’s error and reloads from Retry', async () => {
    const { runtime, user } = await renderPage();
    await act(() => runtime.browser.handleLoadError(LOAD_ERROR));
    expect(screen.getByText(LOAD_ERROR.description)).toBeOnTheScreen();

    await user.press(getButton('Retry'));

    expect(getPageView().record.commands).toContain('reload');
  });

  test('reports a keyboard-mode scan as having no target', async () => {
    const app = await renderPage();
    await act(() => app.runtime.browser.handleLoadError(LOAD_ERROR));

    await typeLine(app, 'Scanner input', 'BIN-42', SCANNER_KEY_INTERVAL_MS);

    expect(await app.runtime.scanLog.listStoredEvents()).toMatchObject([
      { parsedValue: 'BIN-42', status: 'noTarget' },
    ]);
  });

  test('asks for a rescan if it recovers in the middle of a keyboard-mode scan', async () => {
    const app = await renderPage();
    const { browser, scanLog } = app.runtime;
    await act(() => browser.handleLoadError(LOAD_ERROR));
    await app.user.type(screen.getByLabelText('Scanner input'), 'BIN-', { skipBlur: true });

    await act(() =>
      browser.handleUrlChange({
        url: 'https://wms.example.test/home',
        canGoBack: false,
        canGoForward: false,
      }),
    );

    expect(await scanLog.listStoredEvents()).toMatchObject([
      { status: 'error', errorText: 'Part of the scan was missed. Scan again.' },
    ]);
  });

  test('gets a new web view after its renderer dies', async () => {
    const { advanceByMs, runtime } = await renderPage();
    const { record } = getPageView();

    await act(() => runtime.browser.handleRendererCrash());
    await advanceByMs(0);

    expect(getPageView().record).not.toBe(record);
  });
});

describe('readers', () => {
  test('the badge leads to Devices', async () => {
    const { user } = await renderPage();

    await user.press(getButton('Readers: No reader'));

    expect(screen.getByText('Add a reader to start.')).toBeOnTheScreen();
  });

  test('the badge shows a lost reader before the connected ones', async () => {
    const { simulator } = await renderPage({ devices: [DEMO_DEVICES.scanner, DEMO_DEVICES.scale] });
    expect(getButton('Readers: 2 connected')).toBeOnTheScreen();

    await act(() => simulator.setFault('Scanner lost', true));

    expect(getButton('Readers: Reader lost')).toBeOnTheScreen();
  });

  test('an RFID inventory starts from its button', async () => {
    const { user } = await renderPage({
      devices: [{ ...DEMO_DEVICES.uhfReader, protocol: 'r200' }],
    });

    await user.press(getButton('Start inventory'));

    expect(getButton('Stop inventory')).toBeOnTheScreen();
  });

  test('"Scan tag" asks the system for a tag', async () => {
    const services = createTestServices();
    const { nfc } = services.deviceServices.controls;
    nfc.readsOnRequestOnly = true;
    const { user } = await renderPage({ devices: [DEMO_DEVICES.nfc], services });

    await user.press(getButton('Scan tag'));

    expect(nfc.isWaitingForTag).toBe(true);
  });
});
