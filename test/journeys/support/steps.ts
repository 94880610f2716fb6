import type { PreviewDriver } from '../../../dev/screenshots/PreviewDriver';

/** Twice the interval below which keys count as a scan. */
const HUMAN_KEY_INTERVAL_MS = 60;

/** Types into the address bar, which has the focus on first launch. */
export async function typeAddress(app: PreviewDriver, address: string) {
  await app.page.getByRole('textbox', { name: 'Web address' }).waitFor();
  await app.page.keyboard.type(`${address}\n`, { delay: HUMAN_KEY_INTERVAL_MS });
  await app.waitForPage();
}

/** Leaves the new device's detail open, with its test read waiting. */
export async function addNearbyReader(app: PreviewDriver, advertisedName: string) {
  await app.openTab('Devices');
  await app.press('Add device');
  await app.press(new RegExp(`^${advertisedName}`));
  await app.waitForText('Waiting for a reading');
}

/** Creates a rule for the open page with Pick on page, and types nothing. */
export async function createRuleByPicking(app: PreviewDriver, fieldLabel: string) {
  await app.openTab('Rules');
  await app.press('New rule');
  await app.press('Pick on page: Send to field');
  await app.waitForText(/fields outlined/);
  await app.webPage.getByLabel(fieldLabel).click();
  await app.press('Use this field');
  await app.press('Save');
  await app.page.getByRole('switch', { name: fieldLabel }).waitFor();
}

/** Returns the value of the page's field once the page has confirmed the first scan. */
export async function readPostedField(app: PreviewDriver, fieldLabel: string) {
  await app.page.waitForFunction(() => devSession?.runtime.scanLog.store.getState().events[0]);
  const event = await app.evaluate(({ runtime }) => runtime.scanLog.store.getState().events[0]);
  expect(event).toMatchObject({ status: 'posted', errorText: null });
  return app.webPage.getByLabel(fieldLabel).inputValue();
}
