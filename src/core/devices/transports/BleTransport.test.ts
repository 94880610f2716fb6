import { hexToBytes } from '@noble/hashes/utils.js';
import { FAKE_BLE_IDS } from '../../../../dev/fakes/devices/fakeBleReaders';
import {
  createTestDeviceManager,
  TCP_READER,
} from '../../../../test/support/devices/createTestDeviceManager';
import { encodeText } from '../../../../test/support/encodeText';

const connectReader = (bleId, arrange) =>
  createTestDeviceManager({ kind: 'ble', bleId }, { arrange });
const DISTO_UNIT_UUID = '3ab10102-f831-4395-b29d-570977d5bf94';

describe('permission and power', () => {
  test('shows no prompt while no Bluetooth device is saved', async () => {
    const { devices, radio } = await createTestDeviceManager(TCP_READER);

    expect(radio.promptCount).toBe(0);
    expect(devices.store.getState().bluetooth).toBe('unknown');
  });

  test('reports a denied permission and does not ask again', async () => {
    const { devices, radio, clock, getStatus } = await connectReader(
      FAKE_BLE_IDS.scanner,
      ({ radio }) => (radio.promptAnswer = 'denied'),
    );

    await clock.advanceByMsAsync(60_000);

    expect(radio.promptCount).toBe(1);
    expect(devices.store.getState().bluetooth).toBe('denied');
    expect(getStatus()).toMatchObject({ failure: 'bluetoothDenied', nextRetryTimeMs: null });
  });

  test('loses the reader when Bluetooth is switched off', async () => {
    const { radio, clock, getStatus } = await connectReader(FAKE_BLE_IDS.scanner);

    radio.setState('off');
    await clock.advanceByMsAsync(2_000);

    expect(getStatus()).toMatchObject({ failure: 'bluetoothOff', isLost: true });
  });

  test('connects at once when Bluetooth is switched on', async () => {
    const { radio, getStatus, flushPromises } = await connectReader(
      FAKE_BLE_IDS.scanner,
      ({ radio }) => radio.setState('off'),
    );

    radio.setState('on');
    await flushPromises();

    expect(getStatus().state).toBe('connected');
  });
});

describe('setup', () => {
  test('asks for pairing without a prompt or a lost reader', async () => {
    const { radio, getStatus } = await connectReader(null);

    expect(getStatus()).toMatchObject({ failure: 'needsPairing', isLost: false });
    expect(radio.promptCount).toBe(0);
  });

  test('connects once a reader is chosen', async () => {
    const { getStatus, updateReader } = await connectReader(null);

    await updateReader({ bleId: FAKE_BLE_IDS.scanner });

    expect(getStatus().state).toBe('connected');
  });

  test('offers the characteristics of an unknown reader', async () => {
    const { getStatus } = await connectReader(FAKE_BLE_IDS.unknown);

    expect(getStatus()).toMatchObject({
      failure: 'needsCharacteristic',
      characteristics: [
        { serviceUuid: 'fee7', charUuid: 'fec8', isSelected: false },
        { serviceUuid: 'feea', charUuid: '2aa1', isSelected: false },
      ],
    });
  });

  test('reads from the chosen characteristic', async () => {
    const { ble, updateReader, listValues } = await connectReader(FAKE_BLE_IDS.unknown);

    await updateReader({ serviceUuid: 'feea', charUuid: '2aa1' });
    ble.getPeripheral(FAKE_BLE_IDS.unknown).emitBytes(encodeText('A1\r'));

    expect(listValues()).toEqual(['A1']);
  });
});

describe('battery', () => {
  test('follows the reported level', async () => {
    const { ble, getStatus } = await connectReader(FAKE_BLE_IDS.scanner);
    expect(getStatus().batteryPercent).toBe(82);

    ble.getPeripheral(FAKE_BLE_IDS.scanner).setBatteryPercent(9);

    expect(getStatus().batteryPercent).toBe(9);
  });

  test('ignores a level above 100', async () => {
    const { ble, getStatus } = await connectReader(FAKE_BLE_IDS.scanner);

    ble.getPeripheral(FAKE_BLE_IDS.scanner).setBatteryPercent(255);

    expect(getStatus().batteryPercent).toBe(82);
  });
});

describe('distance meters', () => {
  test('a DISTO sets its own kind, protocol and parser', async () => {
    const { ble, getReader, listValues } = await connectReader(FAKE_BLE_IDS.disto);

    ble.getPeripheral(FAKE_BLE_IDS.disto).emitBytes(hexToBytes('5bd34c40'));

    expect(getReader()).toMatchObject({
      kind: 'distanceMeter',
      protocol: 'leicaDisto',
      parser: 'distance',
    });
    expect(listValues()).toEqual(['3.200']);
  });

  test('a DISTO that displays feet gives an error and no value', async () => {
    const { ble, listValues } = await connectReader(FAKE_BLE_IDS.disto);
    const disto = ble.getPeripheral(FAKE_BLE_IDS.disto);

    disto.setValue(DISTO_UNIT_UUID, Uint8Array.of(4, 0));
    disto.emitBytes(hexToBytes('5bd34c40'));

    expect(listValues()).toEqual([expect.stringMatching(/display to meters/)]);
  });

  test('a Bosch meter receives its opening command once', async () => {
    const onWrite = jest.fn();

    await connectReader(
      FAKE_BLE_IDS.bosch,
      ({ ble }) => (ble.getPeripheral(FAKE_BLE_IDS.bosch).onWrite = onWrite),
    );

    expect(onWrite.mock.calls).toEqual([[hexToBytes('c0550201001a')]]);
  });
});
