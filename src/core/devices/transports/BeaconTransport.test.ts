import { createEddystoneAdvertisement } from '../../../../dev/fakes/devices/fakeAdvertisements';
import {
  createTestDeviceManager,
  READER_ID,
} from '../../../../test/support/devices/createTestDeviceManager';
import { BEACON_EXIT_TIMEOUT_MS } from '../beacons/BeaconRangeTracker';
import { SCAN_RESTART_INTERVAL_MS } from '../bluetooth/SharedBleScan';

const TAG_HEX = '8B0CA750095477CB3E77000000000042';
const TAG_ID = '8B0CA750095477CB3E77:000000000042';

async function startBeaconDevice() {
  const context = await createTestDeviceManager({ kind: 'beacon', beaconIdPrefix: '8b0c-a750' });
  const advertiseTag = (rssiDbm, hexId = TAG_HEX) =>
    context.ble.emitAdvertisement(createEddystoneAdvertisement(hexId, rssiDbm));
  /** Advertises once a second for twice the exit timeout. */
  function holdTag(rssiDbm) {
    for (let elapsedMs = 0; elapsedMs < 2 * BEACON_EXIT_TIMEOUT_MS; elapsedMs += 1_000) {
      context.clock.advanceByMs(1_000);
      advertiseTag(rssiDbm);
    }
  }
  return { ...context, advertiseTag, holdTag };
}

test('posts a beacon once while it stays in range', async () => {
  const { holdTag, listValues } = await startBeaconDevice();

  holdTag(-70);

  expect(listValues()).toEqual([TAG_ID]);
});

test.each([-71, 127])('ignores a beacon at %d dBm', async (rssiDbm) => {
  const { advertiseTag, listValues } = await startBeaconDevice();

  advertiseTag(rssiDbm);

  expect(listValues()).toEqual([]);
});

test('ignores a beacon with another prefix', async () => {
  const { advertiseTag, listValues } = await startBeaconDevice();

  advertiseTag(-40, `FF${TAG_HEX.slice(2)}`);

  expect(listValues()).toEqual([]);
});

test('does not repeat a beacon whose signal fluctuates around the threshold', async () => {
  const { advertiseTag, holdTag, listValues } = await startBeaconDevice();

  advertiseTag(-68);
  holdTag(-75);
  advertiseTag(-68);

  expect(listValues()).toEqual([TAG_ID]);
});

test('posts a beacon again after its signal was weak', async () => {
  const { advertiseTag, holdTag, listValues } = await startBeaconDevice();

  advertiseTag(-60);
  holdTag(-90);
  advertiseTag(-60);

  expect(listValues()).toEqual([TAG_ID, TAG_ID]);
});

test('posts a beacon again after it was silent', async () => {
  const { clock, advertiseTag, listValues } = await startBeaconDevice();

  advertiseTag(-60);
  clock.advanceByMs(BEACON_EXIT_TIMEOUT_MS);
  advertiseTag(-60);

  expect(listValues()).toEqual([TAG_ID, TAG_ID]);
});

test('shares one scan with discovery until both have ended', async () => {
  const { devices, ble } = await startBeaconDevice();

  await devices.discovery.start();
  devices.discovery.stop();
  expect([ble.scanStartCount, ble.isScanning]).toEqual([1, true]);
  devices.disconnectDevice(READER_ID);
  expect(ble.isScanning).toBe(false);
});

test('restarts a long scan and keeps listening', async () => {
  const { clock, ble, advertiseTag, listValues } = await startBeaconDevice();

  clock.advanceByMs(SCAN_RESTART_INTERVAL_MS);
  advertiseTag(-60);

  expect(ble.scanStartCount).toBe(2);
  expect(listValues()).toEqual([TAG_ID]);
});
