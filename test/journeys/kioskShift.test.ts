import { DEMO_DEVICES } from '../../dev/demoConfiguration';
import { SCREEN_SIZES } from '../../dev/screenshots/openPreview';
import type { PreviewDriver } from '../../dev/screenshots/PreviewDriver';
import { typeAddress } from './support/steps';
import { usePreview } from './support/usePreview';

const PIN = '2468';
const EXIT_TAP_COUNT = 5;
const ITEMS = Array.from({ length: 10 }, (_, index) => `ITEM-${index + 1}`);
const RULE = { name: 'SKU', urlPattern: '*/receiving*', selector: '#sku', afterAction: 'enter' };

const { launchApp } = usePreview();

async function lockToOpenPage(app: PreviewDriver) {
  await app.openSetting('Start page');
  await app.press('Use the open page');
  await app.press('Save');
  await app.page.getByRole('button', { name: /^Start page, wms/ }).waitFor();
  await app.openSetting('Kiosk mode');
  await app.press(/^Kiosk mode/, 'switch');
  await app.press('Choose PIN');
  await app.waitForText('Choose a kiosk PIN');
  await app.enterPin(PIN);
  await app.waitForText('Enter the PIN again');
  await app.enterPin(PIN);
  await app.page.getByRole('tab', { name: 'Settings' }).waitFor({ state: 'detached' });
  await app.waitForPage();
}

test('locks a tablet, scans ten items and unlocks it with the PIN', async () => {
  const app = await launchApp('tablet', {
    configuration: { devices: [DEMO_DEVICES.scanner], rules: [RULE] },
  });
  await typeAddress(app, 'wms.example.test/receiving');
  await lockToOpenPage(app);
  const nameCells = app.webPage.locator('tbody td:first-child');
  const initialNames = await nameCells.allTextContents();

  for (const item of ITEMS) await app.scanBarcode(item);
  await nameCells.getByText('ITEM-10').waitFor();
  const { width, insets } = SCREEN_SIZES.tablet;
  await app.page.mouse.click(width - 20, insets.top + 20, { clickCount: EXIT_TAP_COUNT });
  await app.waitForText('Enter PIN to exit kiosk');
  await app.enterPin(PIN);
  await app.waitForText('Resume kiosk');

  expect(await nameCells.allTextContents()).toEqual([...ITEMS.toReversed(), ...initialNames]);
  expect(await app.page.getByRole('tab').count()).toBe(4);
});
