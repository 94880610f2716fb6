import type { ScanResult } from '../../../src/core/scanning/ScanResult';
import { createOversizedResults, createSampleResults } from '../createSampleResults';
import type { PreviewDriver } from '../PreviewDriver';
import type { ScreenshotState } from '../ScreenshotState';

async function openLog(
  driver: PreviewDriver,
  results: ScanResult[] = createSampleResults(),
): Promise<void> {
  await driver.evaluate(
    ({ runtime }, scans) => scans.forEach((scan) => runtime.scanLog.recordResult(scan)),
    results,
  );
  await driver.openSetting('Scan log');
}

function switchLogOff(driver: PreviewDriver): Promise<void> {
  return driver.evaluate(({ runtime }) =>
    runtime.configuration.updateProfile({ logEnabled: false }),
  );
}

/** Returns the state that `arrange` reaches from the log of `results`. */
function createState(
  name: string,
  arrange?: ScreenshotState['arrange'],
  results?: ScanResult[],
): ScreenshotState {
  return {
    name,
    async arrange(driver) {
      await openLog(driver, results);
      await arrange?.(driver);
    },
  };
}

export const states: ScreenshotState[] = [
  createState('empty', undefined, []),
  createState('list'),
  createState('full', undefined, createOversizedResults()),
  createState('filtered', (driver) => driver.press(/^Failed/, 'radio')),
  createState('no-match', (driver) => driver.page.getByRole('searchbox').fill('pallet 9')),
  createState('detail-posted', (driver) => driver.press(/^Posted, 18.45/)),
  createState('detail-error', (driver) => driver.press(/^Error, ABC/)),
  createState(
    'detail-long',
    (driver) => driver.press(/^Duplicate, .*498,/),
    createOversizedResults(),
  ),
  createState('off', switchLogOff),
  createState('off-empty', switchLogOff, []),
  createState('confirm-clear', (driver) => driver.press('Clear log')),
  createState('write-failure', async (driver) => {
    await driver.evaluate(async ({ runtime: { scanLog } }) => {
      await scanLog.listStoredEvents();
      scanLog.store.setState({ hasWriteFailure: true });
    });
  }),
];
