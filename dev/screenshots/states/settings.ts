import type { PreviewDriver } from '../PreviewDriver';
import { DEMO_CONFIGURATION, type ScreenshotState } from '../ScreenshotState';

const FILE = {
  profile: { startUrl: 'https://wms.example.test/shipping', dedupMode: 'session' },
  measurement: { unit: 'in', step: '1/16' },
  devices: [{ name: 'Dock 4 scanner', kind: 'ble' }, DEMO_CONFIGURATION.devices[2]],
  rules: DEMO_CONFIGURATION.rules.map((rule) => ({ ...rule, sourceDeviceId: null })),
};
const KIOSK_FILE = { ...FILE, profile: { ...FILE.profile, kioskEnabled: true } };
const INVALID_FILE = {
  devices: [{ name: 'Dock scale', kind: 'wifiSerial', host: '10.0.4.21', port: 70000 }],
  rules: [{ name: 'SKU', urlPattern: '*', selector: '#sku[', afteraction: 'enter' }],
};

async function chooseFile(driver: PreviewDriver, text: string): Promise<void> {
  await driver.openSetting('Import');
  const fileChooser = driver.page.waitForEvent('filechooser');
  await driver.press('Choose file');
  const file = { name: 'dock-4.json', mimeType: 'application/json', buffer: Buffer.from(text) };
  await (await fileChooser).setFiles(file);
}

export const states: ScreenshotState[] = [
  { name: 'main', arrange: (driver) => driver.openTab('Settings') },
  {
    name: 'log-switched-off',
    async arrange(driver) {
      await driver.waitForPage();
      await driver.scanBarcode('4006381333931');
      await driver.openTab('Settings');
      await driver.waitForText('1 event');
      await driver.press('Keep a log', 'switch');
    },
  },
  {
    name: 'main-end',
    async arrange(driver) {
      await driver.openTab('Settings');
      await driver.waitForText('About and privacy');
    },
  },
  {
    name: 'start-page',
    async arrange(driver) {
      await driver.openSetting('Start page');
      await driver.fill('Web address', '10.0.4.21:8080/receiving');
    },
  },
  {
    name: 'start-page-error',
    async arrange(driver) {
      await driver.openSetting('Start page');
      await driver.fill('Web address', 'receiving dock');
      await driver.press('Save');
    },
  },
  { name: 'duplicate-filter', arrange: (driver) => driver.openSetting('Duplicate filter') },
  { name: 'measurement', arrange: (driver) => driver.openSetting('Measurement') },
  {
    name: 'measurement-error',
    async arrange(driver) {
      await driver.openSetting('Measurement');
      await driver.fill(/^Round to the nearest/, '0');
      await driver.press('Save');
    },
  },
  { name: 'export', arrange: (driver) => driver.openSetting('Export') },
  { name: 'import', arrange: (driver) => driver.openSetting('Import') },
  { name: 'import-summary', arrange: (driver) => chooseFile(driver, JSON.stringify(KIOSK_FILE)) },
  { name: 'import-error', arrange: (driver) => chooseFile(driver, JSON.stringify(INVALID_FILE)) },
  {
    name: 'import-truncated',
    arrange: (driver) => chooseFile(driver, JSON.stringify(FILE).slice(0, 90)),
  },
  {
    name: 'import-pin-request',
    async arrange(driver) {
      await chooseFile(driver, JSON.stringify(KIOSK_FILE));
      await driver.press('Replace configuration');
    },
  },
  {
    name: 'import-finished',
    async arrange(driver) {
      await chooseFile(driver, JSON.stringify(FILE));
      await driver.press('Replace configuration');
    },
  },
  { name: 'about', arrange: (driver) => driver.openSetting('About and privacy') },
];
