import type { FakeBlePeripheralOptions } from './FakeBlePeripheral';
import { createDuplex, createInput, createNordicUuid, createOutput } from './fakeCharacteristics';

export const FAKE_BLE_IDS = {
  disto: 'fake-disto',
  scanner: 'fake-scanner',
  serialAdapter: 'fake-serial-adapter',
  bosch: 'fake-bosch',
  uhfReader: 'fake-uhf-reader',
  unknown: 'fake-unknown',
} as const;

const createDistoUuid = (prefix: string): string => `${prefix}-f831-4395-b29d-570977d5bf94`;
const createBoschUuid = (prefix: string): string => `${prefix}-0451-4000-b000-fb3210111989`;

export const FAKE_BLE_READERS: readonly FakeBlePeripheralOptions[] = [
  {
    peripheralId: FAKE_BLE_IDS.disto,
    name: 'DISTO 51234567',
    rssiDbm: -48,
    advertisedServiceUuids: [],
    characteristics: [
      createInput(createDistoUuid('3ab10100'), createDistoUuid('3ab10101')),
      createInput(createDistoUuid('3ab10100'), createDistoUuid('3ab10102')),
    ],
    dataUuid: createDistoUuid('3ab10101'),
    batteryPercent: 64,
  },
  {
    peripheralId: FAKE_BLE_IDS.scanner,
    name: 'BarCode Scanner BLE',
    rssiDbm: -61,
    advertisedServiceUuids: [createNordicUuid('6e400001')],
    characteristics: [
      createOutput(createNordicUuid('6e400001'), createNordicUuid('6e400002')),
      createInput(createNordicUuid('6e400001'), createNordicUuid('6e400003')),
    ],
    dataUuid: createNordicUuid('6e400003'),
    batteryPercent: 82,
  },
  {
    peripheralId: FAKE_BLE_IDS.bosch,
    name: 'GLM 50-27 CG',
    rssiDbm: -66,
    advertisedServiceUuids: [createBoschUuid('02a6c0d0')],
    characteristics: [createDuplex(createBoschUuid('02a6c0d0'), createBoschUuid('02a6c0d1'))],
    dataUuid: createBoschUuid('02a6c0d1'),
  },
  {
    peripheralId: FAKE_BLE_IDS.uhfReader,
    name: 'UHF sled',
    rssiDbm: -72,
    advertisedServiceUuids: ['fff0'],
    characteristics: [createInput('fff0', 'fff1'), createOutput('fff0', 'fff2')],
    dataUuid: 'fff1',
    batteryPercent: 12,
  },
  {
    peripheralId: FAKE_BLE_IDS.unknown,
    name: 'BT-2D Ring',
    rssiDbm: -77,
    advertisedServiceUuids: ['fee7'],
    characteristics: [createInput('fee7', 'fec8'), createInput('feea', '2aa1')],
    dataUuid: '2aa1',
  },
  {
    peripheralId: FAKE_BLE_IDS.serialAdapter,
    name: 'HMSoft',
    rssiDbm: -83,
    advertisedServiceUuids: ['ffe0'],
    characteristics: [createDuplex('ffe0', 'ffe1')],
    dataUuid: 'ffe1',
  },
];
