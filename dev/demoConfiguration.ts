import { FAKE_BLE_IDS } from './fakes/devices/fakeBleReaders';
import type { Scenario } from './Scenario';
import { LOOPBACK_HOST, TCP_ADAPTER_PORT } from './tcp-adapter/ports';

export const DEMO_SCALE_PORT = 2101;

/** Only `tcpAdapter` has a socket behind it. The simulator drives the others. */
export const DEMO_DEVICES = {
  scanner: { id: 'scanner', name: 'Ring scanner', kind: 'ble', bleId: FAKE_BLE_IDS.scanner },
  meter: {
    id: 'meter',
    name: 'DISTO D2',
    kind: 'distanceMeter',
    bleId: FAKE_BLE_IDS.disto,
    protocol: 'leicaDisto',
    parser: 'distance',
  },
  scale: {
    id: 'scale',
    name: 'Dock scale',
    kind: 'wifiSerial',
    host: '10.0.4.21',
    port: DEMO_SCALE_PORT,
    parser: 'weight',
  },
  uhfReader: {
    id: 'uhfReader',
    name: 'UHF sled',
    kind: 'ble',
    bleId: FAKE_BLE_IDS.uhfReader,
    parser: 'epc',
  },
  nfc: { id: 'nfc', name: 'Built-in NFC', kind: 'builtinNfc', parser: 'hexUid' },
  tcpAdapter: {
    id: 'tcpAdapter',
    name: 'TCP adapter',
    kind: 'wifiSerial',
    host: LOOPBACK_HOST,
    port: TCP_ADAPTER_PORT,
  },
};

const DEMO_RULES = [
  { name: 'SKU', urlPattern: '*/receiving*', selector: '#sku', afterAction: 'tab' },
  {
    name: 'Parcel weight',
    urlPattern: '*/shipping*',
    selector: '#weight',
    sourceDeviceId: DEMO_DEVICES.scale.id,
  },
  {
    name: 'Parcel length',
    urlPattern: '*/shipping*',
    selector: '#length',
    sourceDeviceId: DEMO_DEVICES.meter.id,
  },
  { name: 'Tracking number', urlPattern: '*/shipping*', selector: '#tracking' },
  { name: 'Badge', urlPattern: '*/access*', selector: '#badge', afterAction: 'submit' },
];

export function createDemoConfiguration(
  startUrl: string,
): Required<NonNullable<Scenario['configuration']>> {
  return {
    profile: { startUrl, dedupMode: 'window' },
    measurement: { unit: 'in', step: '1/8' },
    devices: Object.values(DEMO_DEVICES),
    rules: DEMO_RULES,
  };
}
