import type { PreviewDriver } from '../../dev/screenshots/PreviewDriver';
import {
  addNearbyReader,
  createRuleByPicking,
  readPostedField,
  typeAddress,
} from './support/steps';
import { usePreview } from './support/usePreview';

const SCANNER_NAME = 'BarCode Scanner BLE';
const BARCODE = '4006381333931';

const { launchApp } = usePreview();

/** Returns the page's field, and the label of the log's row without its time. */
async function scanAndReadResult(app: PreviewDriver) {
  await app.openTab('Browser');
  await app.scanBarcode(BARCODE);
  const fieldValue = await readPostedField(app, 'SKU');
  await app.openSetting('Scan log');
  const rowLabel = await app.page.getByRole('button', { name: BARCODE }).getAttribute('aria-label');
  return { fieldValue, logRow: rowLabel?.split(', ').slice(0, -1) };
}

async function exportFile(app: PreviewDriver) {
  await app.openSetting('Export');
  const download = app.page.waitForEvent('download');
  await app.press('Share file');
  return (await download).path();
}

async function importFile(app: PreviewDriver, filePath: string) {
  await app.openSetting('Import');
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.press('Choose file');
  await (await fileChooser).setFiles(filePath);
  await app.press('Replace configuration');
}

/** A file holds no Bluetooth pairing. */
async function pairImportedScanner(app: PreviewDriver) {
  await app.press('Open Devices');
  await app.press(new RegExp(`^${SCANNER_NAME}, Needs setup`));
  await app.press('Choose reader');
  await app.press(new RegExp(`^${SCANNER_NAME},.*dBm`));
  await app.waitForText('Disconnect');
}

test('gives the same scan result after an export and an import into an empty app', async () => {
  const firstApp = await launchApp('tablet');
  await typeAddress(firstApp, 'wms.example.test/receiving');
  await addNearbyReader(firstApp, SCANNER_NAME);
  await createRuleByPicking(firstApp, 'SKU');
  const firstResult = await scanAndReadResult(firstApp);
  expect(firstResult).toEqual({
    fieldValue: BARCODE,
    logRow: ['Posted', BARCODE, `${SCANNER_NAME} · SKU`],
  });

  const secondApp = await launchApp('tablet');
  await typeAddress(secondApp, 'wms.example.test/receiving');
  await importFile(secondApp, await exportFile(firstApp));
  await pairImportedScanner(secondApp);

  expect(await scanAndReadResult(secondApp)).toEqual(firstResult);
});
