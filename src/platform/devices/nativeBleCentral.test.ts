import { setImmediate as waitForNextTask } from 'node:timers/promises';
import { Platform } from 'react-native';
import BleManager from 'react-native-ble-manager';
import { nativeBleCentral } from './nativeBleCentral';

// The payloads follow react-native-ble-manager's Android source.
jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('react-native-ble-manager', () => ({ __esModule: true, default: {}, BleScanMode: {} }));

const ADDRESS = 'AA:BB:CC:DD:EE:FF';
const OTHER_ADDRESS = '11:22:33:44:55:66';
const EVENT_NAMES = [
  'onDiscoverPeripheral',
  'onStopScan',
  'onDisconnectPeripheral',
  'onDidUpdateValueForCharacteristic',
];
const METHOD_NAMES = [
  'scan',
  'stopScan',
  'connect',
  'disconnect',
  'requestMTU',
  'startNotification',
];
const listeners = new Map();
let controller;

beforeEach(() => {
  controller = new AbortController();
  Platform.OS = 'android';
  listeners.clear();
  for (const name of METHOD_NAMES) BleManager[name] = jest.fn(async () => undefined);
  for (const name of EVENT_NAMES) {
    BleManager[name] = (listener) => {
      listeners.set(name, listener);
      return { remove: () => listeners.delete(name) };
    };
  }
  BleManager.retrieveServices = async () => ({
    characteristics: [
      { service: 'ffe0', characteristic: 'ffe1', properties: { Indicate: 'Indicate' } },
    ],
  });
});

async function subscribeToReader(listener) {
  const peripheral = await nativeBleCentral.connect(ADDRESS, jest.fn(), controller.signal);
  await peripheral.subscribe(peripheral.characteristics[0], listener);
}

function emitNotification(peripheral) {
  listeners.get('onDidUpdateValueForCharacteristic')({
    peripheral,
    service: '0000ffe0-0000-1000-8000-00805f9b34fb',
    characteristic: '0000ffe1-0000-1000-8000-00805f9b34fb',
    value: [65],
  });
}

test('matches a notification with full UUIDs to a characteristic with short ones', async () => {
  const listener = jest.fn();
  await subscribeToReader(listener);

  emitNotification(ADDRESS);

  expect(listener.mock.calls).toEqual([[Uint8Array.of(65)]]);
});

test("ignores another reader's notification", async () => {
  const listener = jest.fn();
  await subscribeToReader(listener);

  emitNotification(OTHER_ADDRESS);

  expect(listener).not.toHaveBeenCalled();
});

test('disconnects and removes its listeners on abort', async () => {
  await subscribeToReader(jest.fn());

  controller.abort();

  expect(BleManager.disconnect).toHaveBeenCalledWith(ADDRESS);
  expect(listeners.size).toBe(0);
});

describe('on iOS, the service discovery of a second reader', () => {
  let otherController;
  beforeEach(() => (otherController = new AbortController()));
  afterEach(() => {
    controller.abort();
    otherController.abort();
  });

  /** Connects two readers. Each discovery stays pending until its resolver is called. */
  async function connectTwoReaders() {
    Platform.OS = 'ios';
    const resolversByAddress = new Map();
    BleManager.retrieveServices = (address) =>
      new Promise((resolve) => resolversByAddress.set(address, () => resolve({})));
    void Promise.allSettled([
      nativeBleCentral.connect(ADDRESS, jest.fn(), controller.signal),
      nativeBleCentral.connect(OTHER_ADDRESS, jest.fn(), otherController.signal),
    ]);
    await waitForNextTask();
    return resolversByAddress;
  }

  test('waits for the first one', async () => {
    const resolversByAddress = await connectTwoReaders();

    expect([...resolversByAddress.keys()]).toEqual([ADDRESS]);
  });

  test('starts when the first one has finished', async () => {
    const resolversByAddress = await connectTwoReaders();

    resolversByAddress.get(ADDRESS)();
    await waitForNextTask();

    expect(resolversByAddress.has(OTHER_ADDRESS)).toBe(true);
  });

  test('starts when the first attempt is aborted', async () => {
    const resolversByAddress = await connectTwoReaders();

    controller.abort();
    await waitForNextTask();

    expect(resolversByAddress.has(OTHER_ADDRESS)).toBe(true);
  });
});

test('maps the data fields of an advertisement', () => {
  const onAdvertisement = jest.fn();
  nativeBleCentral.startScan({ onAdvertisement, onFailure: jest.fn() }, controller.signal);

  listeners.get('onDiscoverPeripheral')({
    id: ADDRESS,
    name: null,
    rssi: -60,
    advertising: {
      manufacturerData: { '004c': { bytes: [2] } },
      serviceData: { feaa: { bytes: [0] } },
    },
  });

  expect(onAdvertisement.mock.calls[0][0]).toMatchObject({
    name: null,
    manufacturerData: new Map([[0x004c, Uint8Array.of(2)]]),
    serviceData: new Map([['feaa', Uint8Array.of(0)]]),
  });
});

test.each([
  [0, 0],
  [2, 1],
])('a scan that stops with status %d reports %d failures', (status, failureCount) => {
  const onFailure = jest.fn();
  nativeBleCentral.startScan({ onAdvertisement: jest.fn(), onFailure }, controller.signal);

  listeners.get('onStopScan')({ status });

  expect(onFailure).toHaveBeenCalledTimes(failureCount);
});
