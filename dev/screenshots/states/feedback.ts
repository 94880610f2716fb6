import type { ScanResult } from '../../../src/core/scanning/ScanResult';
import { createTestScanResult } from '../../../test/support/core/createTestScanResult';
import { createOversizedResults } from '../createSampleResults';
import type { PreviewDriver } from '../PreviewDriver';
import type { ScreenshotState } from '../ScreenshotState';

const BARCODE = '4006381333931';

async function reportResults(driver: PreviewDriver, results: ScanResult[]): Promise<void> {
  await driver.waitForPage();
  await driver.evaluate(
    ({ runtime }, scans) => scans.forEach((scan) => runtime.feedback.reportResult(scan)),
    results,
  );
}

function createState(name: string, results: ScanResult[]): ScreenshotState {
  return { name, arrange: (driver) => reportResults(driver, results) };
}

const REJECTED_SCAN = createTestScanResult('ABC', {
  status: 'error',
  errorText: 'Value rejected by rule',
});

export const states: ScreenshotState[] = [
  {
    name: 'posted',
    async arrange(driver) {
      await driver.waitForPage();
      await driver.scanBarcode(BARCODE);
      await driver.waitForText(/^Posted to/);
    },
  },
  createState('duplicate', [createTestScanResult(BARCODE, { status: 'duplicate' })]),
  createState('no-target', [
    createTestScanResult('BIN-42', { status: 'noTarget', errorText: 'No target field' }),
  ]),
  createState('errors', [REJECTED_SCAN, REJECTED_SCAN, REJECTED_SCAN]),
  createState('error-long', [
    createTestScanResult(BARCODE.repeat(16), {
      deviceName: 'Fixed UHF portal at the north loading dock, door 14',
      status: 'error',
      errorText: 'GS1 barcode holds none of the rule’s fields. Scan another code on the label.',
    }),
  ]),
  {
    name: 'waiting',
    async arrange(driver) {
      await driver.evaluate(({ runtime }) =>
        runtime.scanning.store.setState({ waitingCount: 128 }),
      );
      await driver.waitForText('128 scans waiting');
      await reportResults(driver, createOversizedResults().slice(0, 1));
    },
  },
  {
    name: 'other-tab',
    async arrange(driver) {
      await driver.waitForPage();
      await driver.openTab('Rules');
      await driver.scanBarcode(BARCODE);
      await driver.waitForText('Scan failed');
    },
  },
  {
    name: 'over-sheet',
    async arrange(driver) {
      await driver.openTab('Devices');
      await driver.press('Add device');
      await reportResults(driver, [REJECTED_SCAN]);
    },
  },
];
