import * as fc from 'fast-check';
import { createTestScanLog } from '../../../test/support/core/createTestScanLog';
import { MASKED_VALUE } from '../scanning/ScanResult';
import { MAX_DUPLICATE_EVENT_COUNT, MAX_SCAN_EVENT_COUNT, RECENT_EVENT_AGE_MS } from './retention';
import { MAX_TRACKED_DUPLICATE_COUNT } from './ScanEventBuffer';

const DUPLICATE = { status: 'duplicate' };
const createValues = (count) => Array.from({ length: count }, (_, index) => `TAG-${index}`);
const getValues = (events) => events.map((event) => event.parsedValue);
const selectDuplicates = (events) => events.filter((event) => event.status === 'duplicate');

describe('order', () => {
  test('follows arrival when results complete out of order', async () => {
    const { scanLog, recordScan } = await createTestScanLog();

    recordScan('second', { sequenceNumber: 2 });
    await scanLog.listStoredEvents();
    recordScan('first', { sequenceNumber: 1 });

    expect(getValues(await scanLog.listStoredEvents())).toEqual(['second', 'first']);
  });

  test('continues after a restart, even with an earlier wall time', async () => {
    const firstRun = await createTestScanLog();
    ['A', 'B'].forEach((value) => firstRun.recordScan(value));
    await firstRun.scanLog.close();

    const { scanLog, recordScan } = await createTestScanLog(firstRun.connection);
    recordScan('C', { timeMs: 0 });

    expect(getValues(await scanLog.listStoredEvents())).toEqual(['C', 'B', 'A']);
  });

  test('keeps the last 500 events', async () => {
    const { scanLog, recordScan } = await createTestScanLog();
    const values = createValues(1234);

    values.forEach((value) => recordScan(value));

    expect(getValues(await scanLog.listStoredEvents())).toEqual(values.slice(-500).reverse());
  });
});

describe('duplicates', () => {
  test('share a row that moves to the latest read', async () => {
    const { scanLog, recordScan, clock } = await createTestScanLog();
    recordScan('A', DUPLICATE);
    recordScan('B');
    await clock.advanceByMsAsync(2000);

    recordScan('A', { ...DUPLICATE, repeatCount: 3 });

    expect(await scanLog.listStoredEvents()).toMatchObject([
      { parsedValue: 'A', repeatCount: 4, at: '2027-01-01T09:00:02.000Z' },
      { parsedValue: 'B', repeatCount: 1 },
    ]);
  });

  test('have one row for each device', async () => {
    const { scanLog, recordScan } = await createTestScanLog();

    recordScan('A', { ...DUPLICATE, deviceId: 'sled' });
    recordScan('A', { ...DUPLICATE, deviceId: 'portal' });

    expect(await scanLog.listStoredEvents()).toHaveLength(2);
  });

  test('have one row for each masked value and never expose it', async () => {
    const { scanLog, recordScan, clock } = await createTestScanLog();

    recordScan(MASKED_VALUE, { ...DUPLICATE, duplicateKey: 'badge:secret-1' });
    recordScan(MASKED_VALUE, { ...DUPLICATE, duplicateKey: 'badge:secret-2' });
    clock.advanceByMs(0);

    expect(scanLog.store.getState().events).toHaveLength(2);
    expect(JSON.stringify(scanLog.store.getState())).not.toContain('secret');
  });

  test('never evict recently posted scans', async () => {
    const { scanLog, recordScan } = await createTestScanLog();
    const values = createValues(2000);

    values.forEach((value) => recordScan(value));
    values.forEach((value) => recordScan(value, DUPLICATE));

    const events = await scanLog.listStoredEvents();
    expect(events.map((event) => event.status)).toEqual(Array(500).fill('posted'));
  });

  test('take a limited share of a log that is full of older scans', async () => {
    const { scanLog, recordScan, clock } = await createTestScanLog();
    createValues(MAX_SCAN_EVENT_COUNT).forEach((value) => recordScan(value));
    await clock.advanceByMsAsync(RECENT_EVENT_AGE_MS + 1);

    createValues(2000).forEach((value) => recordScan(value, DUPLICATE));

    const events = await scanLog.listStoredEvents();
    expect(events).toHaveLength(MAX_SCAN_EVENT_COUNT);
    expect(selectDuplicates(events)).toHaveLength(MAX_DUPLICATE_EVENT_COUNT);
  });

  test('keep their count while 2,000 tags evict each other from the log', async () => {
    const { scanLog, recordScan } = await createTestScanLog();
    const values = createValues(2000);

    [...values, ...values, ...values].forEach((value) => recordScan(value, DUPLICATE));

    const events = await scanLog.listStoredEvents();
    expect(events.map((event) => event.repeatCount)).toEqual(Array(500).fill(3));
  });

  test('lose the count of an evicted row beyond the tracking limit', async () => {
    const { scanLog, recordScan } = await createTestScanLog();
    createValues(MAX_TRACKED_DUPLICATE_COUNT * 2).forEach((value) => recordScan(value, DUPLICATE));

    recordScan('TAG-0', DUPLICATE);

    const [event] = await scanLog.listStoredEvents();
    expect(event).toMatchObject({ parsedValue: 'TAG-0', repeatCount: 1 });
  });
});

test('stores every read once and in order, for any completion order and write timing', async () => {
  const read = fc.record({
    value: fc.constantFrom('A', 'B', 'C'),
    status: fc.constantFrom('posted', 'duplicate', 'noTarget', 'error'),
    completionOrder: fc.nat(),
    elapsedMs: fc.nat(700),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(read, { maxLength: 40, size: 'max' }), async (generatedReads) => {
      const { scanLog, recordScan, clock } = await createTestScanLog();
      const reads = generatedReads.map((read, index) => ({ ...read, sequenceNumber: index + 1 }));

      for (const read of reads.toSorted((a, b) => a.completionOrder - b.completionOrder)) {
        recordScan(read.value, { status: read.status, sequenceNumber: read.sequenceNumber });
        await clock.advanceByMsAsync(read.elapsedMs);
      }
      await clock.advanceByMsAsync(1000);

      const expectedEvents = reads.toReversed().flatMap((read) => {
        const { value, status, sequenceNumber } = read;
        const row = selectDuplicates(reads).filter((other) => other.value === value);
        if (status === 'duplicate' && row.at(-1) !== read) return [];
        const repeatCount = status === 'duplicate' ? row.length : 1;
        return [{ parsedValue: value, status, sequenceNumber, repeatCount }];
      });
      const storedEvents = await scanLog.listStoredEvents();
      expect(storedEvents).toMatchObject(expectedEvents);
      expect(scanLog.store.getState().events).toEqual(storedEvents);
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('records nothing while the log is off', async () => {
  const { scanLog, recordScan, configuration } = await createTestScanLog();
  await configuration.updateProfile({ logEnabled: false });

  recordScan('A');

  expect(await scanLog.listStoredEvents()).toEqual([]);
});

describe('clear', () => {
  test('deletes stored and pending events', async () => {
    const { scanLog, recordScan } = await createTestScanLog();
    recordScan('stored');
    await scanLog.listStoredEvents();
    recordScan('pending');

    await scanLog.clear();

    expect(scanLog.store.getState().events).toEqual([]);
    expect(await scanLog.listStoredEvents()).toEqual([]);
  });

  test('restarts the count of a duplicate', async () => {
    const { scanLog, recordScan } = await createTestScanLog();
    recordScan('A', DUPLICATE);
    await scanLog.clear();

    recordScan('A', DUPLICATE);

    expect(await scanLog.listStoredEvents()).toMatchObject([{ repeatCount: 1 }]);
  });
});
