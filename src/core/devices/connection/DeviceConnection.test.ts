import { FAKE_BLE_IDS } from '../../../../dev/fakes/devices/fakeBleReaders';
import {
  createTestDeviceManager,
  READER_ID,
  TCP_READER,
} from '../../../../test/support/devices/createTestDeviceManager';
import { encodeText } from '../../../../test/support/encodeText';

const startManagerWithFault = (fault, fields) =>
  createTestDeviceManager(
    { ...TCP_READER, ...fields },
    { arrange: ({ tcp }) => tcp.setFault(fault) },
  );

/** Advances to each scheduled retry and returns the delays. */
async function measureRetryDelaysMs({ clock, getStatus }, retryCount) {
  const delaysMs = [];
  while (delaysMs.length < retryCount) {
    delaysMs.push(getStatus().nextRetryTimeMs - clock.getMonotonicTimeMs());
    await clock.advanceByMsAsync(delaysMs.at(-1));
  }
  return delaysMs;
}

describe('connecting', () => {
  test('connects a device with autoConnect at start', async () => {
    const { getStatus } = await createTestDeviceManager(TCP_READER);

    expect(getStatus()).toMatchObject({ state: 'connected', isLost: false });
  });

  test('connects a device without autoConnect only on request', async () => {
    const { devices, getStatus, flushPromises } = await createTestDeviceManager({
      ...TCP_READER,
      autoConnect: false,
    });
    expect(getStatus().state).toBe('disconnected');

    devices.connectDevice(READER_ID);
    await flushPromises();

    expect(getStatus().state).toBe('connected');
  });

  test('cancels an attempt after 10 s', async () => {
    const { clock, tcp, getStatus } = await startManagerWithFault('timeout');
    await clock.advanceByMsAsync(9_999);
    expect(getStatus().state).toBe('connecting');

    await clock.advanceByMsAsync(1);

    expect(getStatus()).toMatchObject({ state: 'error', failure: 'unreachable', isLost: true });
    expect(tcp.socketCount).toBe(0);
  });

  test.each([
    ['refused', /Check the port/],
    ['localNetworkDenied', /allow Local Network/],
  ])('describes the failure %s', async (failure, errorPattern) => {
    const { getStatus } = await startManagerWithFault(failure);

    expect(getStatus()).toMatchObject({
      state: 'error',
      failure,
      errorText: expect.stringMatching(errorPattern),
    });
  });
});

describe('retrying', () => {
  test('retries after 2, 5 and 10 s, then every 10 s', async () => {
    const context = await startManagerWithFault('refused');

    expect(await measureRetryDelaysMs(context, 5)).toEqual([2_000, 5_000, 10_000, 10_000, 10_000]);
    expect(context.tcp.attemptCount).toBe(6);
  });

  test('starts the schedule over after a connection', async () => {
    const context = await startManagerWithFault('refused');
    await measureRetryDelaysMs(context, 3);
    context.tcp.setFault(null);
    await measureRetryDelaysMs(context, 1);

    context.tcp.setFault('refused');

    expect(await measureRetryDelaysMs(context, 2)).toEqual([2_000, 5_000]);
  });

  test('marks a dropped reader as lost until it is connected again', async () => {
    const { clock, tcp, getStatus } = await createTestDeviceManager(TCP_READER);

    tcp.setFault('timeout');
    expect(getStatus()).toMatchObject({ state: 'disconnected', isLost: true });
    await clock.advanceByMsAsync(2_000);
    expect(getStatus()).toMatchObject({ state: 'connecting', isLost: true });
    tcp.setFault(null);
    await clock.advanceByMsAsync(15_000);
    expect(getStatus()).toMatchObject({ state: 'connected', isLost: false, errorText: null });
  });

  test('does not retry without autoConnect', async () => {
    const { devices, clock, tcp, getStatus } = await startManagerWithFault('refused', {
      autoConnect: false,
    });

    devices.connectDevice(READER_ID);
    await clock.advanceByMsAsync(60_000);

    expect(tcp.attemptCount).toBe(1);
    expect(getStatus()).toMatchObject({ isLost: true, nextRetryTimeMs: null });
  });

  test('stops retrying after a manual disconnect, also on returning to the foreground', async () => {
    const { devices, clock, tcp, appLifecycle, getStatus } = await startManagerWithFault('refused');

    devices.disconnectDevice(READER_ID);
    appLifecycle.setForeground(true);
    await clock.advanceByMsAsync(60_000);

    expect(tcp.attemptCount).toBe(1);
    expect(getStatus()).toMatchObject({ state: 'disconnected', isLost: false, errorText: null });
  });

  test('stops retrying after the device is forgotten', async () => {
    const { devices, configuration, clock, tcp } = await startManagerWithFault('refused');

    await configuration.forgetDevice(READER_ID);
    await clock.advanceByMsAsync(60_000);

    expect(tcp.attemptCount).toBe(1);
    expect(devices.store.getState().statuses).toEqual({});
  });

  test('discards a partial line when the connection drops', async () => {
    const { clock, tcp, listValues } = await createTestDeviceManager(TCP_READER);
    tcp.emitBytes(encodeText('4006'));
    tcp.setFault('refused');
    tcp.setFault(null);
    await clock.advanceByMsAsync(2_000);

    tcp.emitBytes(encodeText('A1\r\n'));

    expect(listValues()).toEqual(['A1']);
  });
});

describe('background and back', () => {
  test('retries a lost reader at once', async () => {
    const { tcp, appLifecycle, getStatus, flushPromises } = await startManagerWithFault('refused');
    appLifecycle.setForeground(false);
    tcp.setFault(null);

    appLifecycle.setForeground(true);
    await flushPromises();

    expect(getStatus().state).toBe('connected');
  });

  test('replaces a TCP connection without reporting the reader as lost', async () => {
    const { clock, tcp, appLifecycle, getStatus, listValues } =
      await createTestDeviceManager(TCP_READER);
    appLifecycle.setForeground(false);

    appLifecycle.setForeground(true);
    expect(getStatus()).toMatchObject({ state: 'connecting', isLost: false });
    await clock.advanceByMsAsync(1_000);
    tcp.emitBytes(encodeText('A1\r\n'));

    expect([tcp.attemptCount, tcp.socketCount]).toEqual([2, 1]);
    expect(listValues()).toEqual(['A1']);
  });

  test('keeps a Bluetooth connection', async () => {
    const { appLifecycle, getStatus } = await createTestDeviceManager({
      kind: 'ble',
      bleId: FAKE_BLE_IDS.scanner,
    });

    appLifecycle.setForeground(false);
    appLifecycle.setForeground(true);

    expect(getStatus().state).toBe('connected');
  });
});

describe('changing settings', () => {
  test.each([{ name: 'Dock' }, { maskValues: true }, { autoConnect: false }])(
    'keeps the connection and a partial line when %j is saved',
    async (patch) => {
      const { tcp, updateReader, listValues } = await createTestDeviceManager(TCP_READER);
      tcp.emitBytes(encodeText('A'));

      await updateReader(patch);
      tcp.emitBytes(encodeText('1\r\n'));

      expect(tcp.attemptCount).toBe(1);
      expect(listValues()).toEqual(['A1']);
    },
  );

  test('applies a new parser on the same connection', async () => {
    const { tcp, updateReader, listValues } = await createTestDeviceManager(TCP_READER);

    await updateReader({ parser: 'hexUid' });
    tcp.emitBytes(encodeText('04:a1\r\n'));

    expect(tcp.attemptCount).toBe(1);
    expect(listValues()).toEqual(['04A1']);
  });

  test('applies new measurement settings on the same connection', async () => {
    const { tcp, configuration, listValues } = await createTestDeviceManager({
      ...TCP_READER,
      parser: 'distance',
    });

    await configuration.updateMeasurement({ unit: 'in', step: '1/8' });
    tcp.emitBytes(encodeText('3.2004\r\n'));

    expect(tcp.attemptCount).toBe(1);
    expect(listValues()).toEqual(['126']);
  });

  test('moves to a new port', async () => {
    const { tcp, updateReader, listValues } = await createTestDeviceManager(TCP_READER);

    await updateReader({ port: 4002 });
    tcp.emitBytes(encodeText('old\r\n'), 4001);
    tcp.emitBytes(encodeText('new\r\n'), 4002);

    expect(listValues()).toEqual(['new']);
  });

  test('moves to the transport of a new kind', async () => {
    const { tcp, ble, updateReader } = await createTestDeviceManager(TCP_READER);

    await updateReader({ kind: 'ble', bleId: FAKE_BLE_IDS.scanner });

    expect(tcp.socketCount).toBe(0);
    expect(ble.getPeripheral(FAKE_BLE_IDS.scanner).isConnected).toBe(true);
  });

  test('connects when autoConnect is switched on', async () => {
    const { updateReader, getStatus } = await createTestDeviceManager({
      ...TCP_READER,
      autoConnect: false,
    });

    await updateReader({ autoConnect: true });

    expect(getStatus().state).toBe('connected');
  });

  test('does not reconnect a manually disconnected reader', async () => {
    const { devices, updateReader, getStatus } = await createTestDeviceManager(TCP_READER);
    devices.disconnectDevice(READER_ID);

    await updateReader({ port: 4002 });

    expect(getStatus().state).toBe('disconnected');
  });
});
