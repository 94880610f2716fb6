import {
  createAdvertisement,
  createEddystoneAdvertisement,
} from '../../../dev/fakes/devices/fakeAdvertisements';
import { createTestDeviceManager } from '../../../test/support/devices/createTestDeviceManager';
import { DISCOVERY_DURATION_MS, MAX_DISCOVERY_RESULT_COUNT } from './DeviceDiscovery';

async function startSearch(arrange = ({ ble }) => ble.setAdvertising(false)) {
  const context = await createTestDeviceManager(null, { arrange });
  const { discovery } = context.devices;
  await discovery.start();
  return {
    ...context,
    discovery,
    advertiseReader: (fields) =>
      context.ble.emitAdvertisement(createAdvertisement({ isConnectable: true, ...fields })),
    finishSearch() {
      context.clock.advanceByMs(DISCOVERY_DURATION_MS);
      return discovery.store.getState();
    },
  };
}

test('lists readers while it is still searching', async () => {
  const { discovery, advertiseReader, flushPromises } = await startSearch();

  advertiseReader({ name: 'Ring' });
  await flushPromises();

  expect(discovery.store.getState()).toMatchObject({
    phase: 'searching',
    readers: [{ name: 'Ring' }],
  });
});

test.each([
  [{ name: 'DISTO 51234567' }, 'Leica distance meter', 'distanceMeter'],
  [
    { serviceUuids: ['02a6c0d0-0451-4000-b000-fb3210111989'] },
    'Bosch distance meter',
    'distanceMeter',
  ],
  [{ name: 'HMSoft', serviceUuids: ['ffe0'] }, 'Serial reader', 'ble'],
  [{ name: 'Ring' }, 'Bluetooth device', 'ble'],
])('describes %j', async (fields, description, kind) => {
  const { advertiseReader, finishSearch } = await startSearch();

  advertiseReader(fields);

  expect(finishSearch().readers).toMatchObject([{ description, settings: { kind } }]);
});

test.each([{ name: null }, { name: 'Sensor', isConnectable: false }])(
  'leaves out %j',
  async (fields) => {
    const { advertiseReader, finishSearch } = await startSearch();

    advertiseReader(fields);

    expect(finishSearch().readers).toEqual([]);
  },
);

test('merges the advertisements of one reader and keeps its index', async () => {
  const { advertiseReader, finishSearch } = await startSearch();

  advertiseReader({ peripheralId: 'a', serviceUuids: ['ffe0'], rssiDbm: -80 });
  advertiseReader({ peripheralId: 'b', name: 'Ring', rssiDbm: -40 });
  advertiseReader({ peripheralId: 'a', name: 'HMSoft', rssiDbm: -75 });

  expect(finishSearch().readers).toMatchObject([
    { name: 'HMSoft', isRecognized: true, rssiDbm: -75 },
    { name: 'Ring' },
  ]);
});

test('lists nearby beacons', async () => {
  const { ble, finishSearch } = await startSearch();

  ble.emitAdvertisement(createEddystoneAdvertisement('8B0CA750095477CB3E77000000000042', -55));

  expect(finishSearch().beacons).toEqual([
    { beaconId: '8B0CA750095477CB3E77:000000000042', rssiDbm: -55 },
  ]);
});

test('limits the number of results', async () => {
  const { advertiseReader, finishSearch } = await startSearch();

  for (let index = 0; index <= MAX_DISCOVERY_RESULT_COUNT; index += 1) {
    advertiseReader({ peripheralId: `${index}`, name: 'Ring' });
  }

  expect(finishSearch().readers).toHaveLength(MAX_DISCOVERY_RESULT_COUNT);
});

test('ends the scan after the search duration', async () => {
  const { ble, finishSearch } = await startSearch();

  expect(finishSearch().phase).toBe('finished');
  expect(ble.isScanning).toBe(false);
});

test('finishes at once if the permission is denied', async () => {
  const { devices, discovery, ble } = await startSearch(
    ({ radio }) => (radio.promptAnswer = 'denied'),
  );

  expect(discovery.store.getState().phase).toBe('finished');
  expect(devices.store.getState().bluetooth).toBe('denied');
  expect(ble.scanStartCount).toBe(0);
});

test('starts no scan if it is stopped during the permission prompt', async () => {
  const { devices, ble } = await createTestDeviceManager(null);

  const search = devices.discovery.start();
  devices.discovery.stop();
  await search;

  expect(ble.scanStartCount).toBe(0);
});

test.each([
  ['on', 1],
  ['off', 0],
])('with Bluetooth %s lists %d paired readers', async (state, readerCount) => {
  const { devices } = await createTestDeviceManager(null, {
    arrange: ({ radio }) => radio.setState(state),
  });

  expect(await devices.discovery.listPairedReaders()).toHaveLength(readerCount);
});
