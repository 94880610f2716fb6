import { DEMO_DEVICES } from '../../demoConfiguration';
import type { Scenario } from '../../Scenario';
import type { PreviewDriver } from '../PreviewDriver';
import { DEMO_PIN, KIOSK_SCENARIO, type ScreenshotState } from '../ScreenshotState';

function createPageState(
  name: string,
  arrange: (driver: PreviewDriver) => Promise<unknown>,
  scenario?: Scenario,
): ScreenshotState {
  return { name, scenario, arrange: (driver) => driver.waitForPage().then(() => arrange(driver)) };
}

function failLoad(driver: PreviewDriver): Promise<void> {
  return driver.evaluate(({ runtime }) =>
    runtime.browser.handleLoadError({ description: 'net::ERR_INTERNET_DISCONNECTED' }),
  );
}

function dropScannerConnection(driver: PreviewDriver): Promise<void> {
  return driver.activateFault('Scanner lost');
}

/** Connects NFC as an iPhone does, and starts an RFID inventory. */
async function showReaderActions(driver: PreviewDriver): Promise<void> {
  await driver.evaluate(async ({ runtime, services }) => {
    services.deviceServices.controls.nfc.readsOnRequestOnly = true;
    const reader = runtime.configuration.store
      .getState()
      .devices.find(({ parser }) => parser === 'epc');
    if (reader) await runtime.configuration.saveDevice({ ...reader, protocol: 'r200' });
  });
  await driver.waitForText('Scan tag');
  await driver.waitForText('Start inventory');
}

export const states: ScreenshotState[] = [
  { name: 'first-launch', scenario: {} },
  {
    name: 'invalid-address',
    scenario: {},
    async arrange(driver) {
      await driver.fill('Web address', 'hex bolts');
      await driver.page.waitForTimeout(100);
      await driver.page.keyboard.press('Enter');
      await driver.waitForText('Enter an address like');
    },
  },
  {
    name: 'sample-page',
    scenario: { configuration: { devices: [DEMO_DEVICES.scanner] } },
    async arrange(driver) {
      await driver.press('Try the sample page');
      await driver.waitForPage();
      await driver.scanBarcode('4006381333931');
      await driver.waitForText(/^Posted to/);
    },
  },
  createPageState('loaded', (driver) => driver.waitForText(/\d connected/)),
  createPageState('landscape', async (driver) => {
    await driver.page.setViewportSize({ width: 667, height: 375 });
    await driver.scanBarcode('4006381333931');
  }),
  createPageState('editing-address', (driver) => driver.press(/^Address/)),
  createPageState('loading', (driver) =>
    driver.evaluate(({ runtime }) => runtime.browser.handleLoadProgress(0.6)),
  ),
  createPageState('plain-http', (driver) =>
    driver.evaluate(({ runtime }) =>
      runtime.browser.handleUrlChange({
        url: 'http://10.0.4.21:8080/receiving?order=PO-20418',
        canGoBack: true,
        canGoForward: false,
      }),
    ),
  ),
  createPageState('preview-other-site', async (driver) => {
    await driver.page.route('https://other.test/**', (route) =>
      route.fulfill({ contentType: 'text/html', body: '<h1>Another site</h1>' }),
    );
    await driver.evaluate(({ runtime }) => runtime.browser.openUrl('https://other.test/'));
    await driver.waitForText('The preview can’t scan into this site');
  }),
  createPageState('load-failed', failLoad),
  createPageState('page-crashed', async (driver) => {
    // The first crash recovers at once; the second one waits.
    await driver.evaluate(({ runtime }) => runtime.browser.handleRendererCrash());
    await driver.waitForPage();
    await driver.evaluate(({ runtime }) => runtime.browser.handleRendererCrash());
  }),
  createPageState('reader-connecting', (driver) =>
    driver.evaluate(({ runtime, services }) => {
      runtime.devices.disconnectDevice('scale');
      services.deviceServices.controls.tcp.setFault('timeout');
      runtime.devices.disconnectDevice('tcpAdapter');
      runtime.devices.connectDevice('scale');
    }),
  ),
  createPageState('reader-lost', dropScannerConnection),
  createPageState('reader-actions', showReaderActions),
  createPageState(
    'resume-kiosk',
    (driver) => driver.evaluate(({ runtime }, pin) => runtime.kiosk.pauseKiosk(pin), DEMO_PIN),
    KIOSK_SCENARIO,
  ),
  createPageState('kiosk-page', (driver) => driver.scanBarcode('4006381333931'), KIOSK_SCENARIO),
  createPageState(
    'kiosk-not-allowed',
    (driver) => driver.evaluate(({ runtime }) => runtime.browser.openUrl('https://other.test/')),
    KIOSK_SCENARIO,
  ),
  createPageState('kiosk-reader-lost', dropScannerConnection, KIOSK_SCENARIO),
  createPageState('kiosk-load-failed', failLoad, KIOSK_SCENARIO),
  createPageState(
    'kiosk-inventory',
    (driver) => showReaderActions(driver).then(() => driver.press('Start inventory')),
    KIOSK_SCENARIO,
  ),
];
