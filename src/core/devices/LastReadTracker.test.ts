import {
  createTestDeviceManager,
  READER_ID,
  TCP_READER,
} from '../../../test/support/devices/createTestDeviceManager';
import { loadLastReadTimes } from '../storage/lastReadRepository';
import { LAST_READ_SAVE_INTERVAL_MS } from './LastReadTracker';

const TIME_MS = Date.UTC(2027, 0, 1);
const createResult = (fields) => ({
  deviceId: READER_ID,
  sequenceNumber: 1,
  timeMs: TIME_MS,
  parsedValue: '18.45',
  unit: 'kg',
  ...fields,
});
const getLastRead = (devices) => devices.store.getState().lastReads[READER_ID];

test('shows the newest value although results complete out of order', async () => {
  const { devices, flushPromises } = await createTestDeviceManager(TCP_READER);

  devices.recordResult(createResult({ sequenceNumber: 2 }));
  devices.recordResult(createResult({ sequenceNumber: 1, parsedValue: 'older' }));
  await flushPromises();

  expect(getLastRead(devices)).toEqual({ timeMs: TIME_MS, value: '18.45', unit: 'kg' });
});

test('ignores a result without a value', async () => {
  const { devices, flushPromises } = await createTestDeviceManager(TCP_READER);

  devices.recordResult(createResult({ parsedValue: '' }));
  await flushPromises();

  expect(getLastRead(devices)).toBeUndefined();
});

test('keeps the time but not the value over a restart', async () => {
  const { devices, loadManager } = await createTestDeviceManager(TCP_READER);
  devices.recordResult(createResult());

  await devices.close();

  expect(getLastRead(await loadManager())).toEqual({ timeMs: TIME_MS, value: null, unit: null });
});

test('stores the time when the app enters the background', async () => {
  const { devices, appLifecycle, database } = await createTestDeviceManager(TCP_READER);
  devices.recordResult(createResult());

  appLifecycle.setForeground(false);

  expect((await loadLastReadTimes(database)).get(READER_ID)).toBe('2027-01-01T00:00:00.000Z');
});

describe('a read every millisecond for one save interval', () => {
  function recordReads({ devices, clock }) {
    for (let elapsedMs = 0; elapsedMs < LAST_READ_SAVE_INTERVAL_MS; elapsedMs += 1) {
      devices.recordResult(createResult({ sequenceNumber: elapsedMs + 1 }));
      clock.advanceByMs(1);
    }
  }

  test('causes one database write', async () => {
    const context = await createTestDeviceManager(TCP_READER);
    const runTransaction = jest.spyOn(context.database, 'runTransaction');

    recordReads(context);

    expect(runTransaction).toHaveBeenCalledTimes(1);
  });

  test('causes fewer than ten store updates a second', async () => {
    const context = await createTestDeviceManager(TCP_READER);
    const onUpdate = jest.fn();
    context.devices.store.subscribe(onUpdate);

    recordReads(context);

    expect(onUpdate.mock.calls.length).toBeLessThan(LAST_READ_SAVE_INTERVAL_MS / 100);
  });
});

test('forgetting a device removes its last read', async () => {
  const { devices, configuration, database } = await createTestDeviceManager(TCP_READER);
  devices.recordResult(createResult());

  await configuration.forgetDevice(READER_ID);
  await devices.close();

  expect(getLastRead(devices)).toBeUndefined();
  expect((await loadLastReadTimes(database)).size).toBe(0);
});
