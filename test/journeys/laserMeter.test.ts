import type { PreviewDriver } from '../../dev/screenshots/PreviewDriver';
import { addNearbyReader, readPostedField, typeAddress } from './support/steps';
import { usePreview } from './support/usePreview';

const { launchApp } = usePreview();

/** 0.315 m is 12.402 in. */
function sendDistance(app: PreviewDriver) {
  return app.evaluate(({ simulator }) => simulator.sendDistanceMeters(0.315));
}

test('pairs a laser meter and posts 12 3/8', async () => {
  const app = await launchApp('phone');
  await typeAddress(app, 'wms.example.test/shipping');
  await addNearbyReader(app, 'DISTO');
  await sendDistance(app);
  await app.waitForText('0.315 m');

  await app.press(/^Measurement,/);
  await app.press('Inches', 'radio');
  await app.press('1/8 in', 'radio');
  await app.press('Save');
  await app.page.getByRole('button', { name: /^Measurement,.*1\/8/ }).waitFor();

  await app.openTab('Browser');
  await app.webPage.getByLabel('Length').click();
  await sendDistance(app);

  expect(await readPostedField(app, 'Length')).toBe('12 3/8');
});
