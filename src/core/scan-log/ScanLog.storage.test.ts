import { createTestScanLog } from '../../../test/support/core/createTestScanLog';
import { WRITE_DELAY_MS, WRITE_RETRY_DELAY_MS } from './ScanLog';

/** Larger than a database page, so storing it needs a new page. */
const LARGE_VALUE = 'X'.repeat(4096);

test('writes at most twice a second at 3,000 reads a second', async () => {
  const { recordScan, clock, connection } = await createTestScanLog();
  const executeQuery = jest.spyOn(connection, 'executeQuery');

  for (let index = 0; index < 9000; index++) {
    recordScan(`TAG-${index % 2000}`, { status: index < 2000 ? 'posted' : 'duplicate' });
    if (index % 30 === 29) await clock.advanceByMsAsync(10);
  }

  const commitCount = executeQuery.mock.calls.filter(([sql]) => sql === 'COMMIT').length;
  expect(commitCount).toBeGreaterThan(0);
  expect(commitCount).toBeLessThanOrEqual(6);
});

test('writes a scan after the write delay', async () => {
  const { recordScan, clock, listStoredValues } = await createTestScanLog();
  recordScan('A');

  await clock.advanceByMsAsync(WRITE_DELAY_MS - 1);
  expect(await listStoredValues()).toEqual([]);
  await clock.advanceByMsAsync(1);
  expect(await listStoredValues()).toEqual(['A']);
});

test('writes at once when the app goes to the background', async () => {
  const { recordScan, clock, appLifecycle, listStoredValues } = await createTestScanLog();
  recordScan('A');

  appLifecycle.setForeground(false);
  await clock.advanceByMsAsync(0);

  expect(await listStoredValues()).toEqual(['A']);
});

describe('with a full database', () => {
  async function createFullLog() {
    const log = await createTestScanLog();
    await log.connection.executeQuery('PRAGMA max_page_count = 1', []);
    log.recordScan(LARGE_VALUE);
    await log.clock.advanceByMsAsync(WRITE_DELAY_MS);
    return log;
  }

  test('reports the failure and keeps recording in memory', async () => {
    const { scanLog, recordScan, clock } = await createFullLog();

    recordScan('B');
    await clock.advanceByMsAsync(WRITE_DELAY_MS);

    expect(scanLog.store.getState()).toMatchObject({
      hasWriteFailure: true,
      events: [{ parsedValue: 'B' }, { parsedValue: LARGE_VALUE }],
    });
  });

  test('retries and stores every event once there is space', async () => {
    const { scanLog, clock, connection, listStoredValues } = await createFullLog();
    await clock.advanceByMsAsync(WRITE_RETRY_DELAY_MS * 3);

    await connection.executeQuery('PRAGMA max_page_count = 1000', []);
    await clock.advanceByMsAsync(WRITE_RETRY_DELAY_MS);

    expect(await listStoredValues()).toEqual([LARGE_VALUE]);
    expect(scanLog.store.getState().hasWriteFailure).toBe(false);
  });

  test('closes without leaving a retry timer', async () => {
    const { scanLog, clock } = await createFullLog();

    await scanLog.close();

    expect(clock.pendingTimerCount).toBe(0);
  });
});

test('keeps the events when clearing fails', async () => {
  const { scanLog, recordScan, clock, connection } = await createTestScanLog();
  recordScan('A');
  await clock.advanceByMsAsync(WRITE_DELAY_MS);
  await connection.executeQuery('PRAGMA query_only = ON', []);

  await expect(scanLog.clear()).rejects.toThrow('readonly');

  expect(scanLog.store.getState().events).toHaveLength(1);
});

test.each(['007', '1e3', 'null', '{"a":1}', `'); DROP TABLE scan_events; --`, '01\x1d17\\箱📦'])(
  'stores %j unchanged',
  async (value) => {
    const { scanLog, recordScan } = await createTestScanLog();

    recordScan(value);

    expect(await scanLog.listStoredEvents()).toMatchObject([{ parsedValue: value, unit: null }]);
  },
);
