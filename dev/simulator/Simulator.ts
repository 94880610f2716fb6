import { DEMO_SCALE_PORT } from '../demoConfiguration';
import type { FakeDeviceServices } from '../fakes/devices/createFakeDeviceServices';
import { FAKE_BLE_IDS } from '../fakes/devices/fakeBleReaders';

type Controls = FakeDeviceServices['controls'];

const FAULTS = {
  'Bluetooth denied': ({ radio }, isActive) => radio.setState(isActive ? 'denied' : 'on'),
  'Bluetooth off': ({ radio }, isActive) => radio.setState(isActive ? 'off' : 'on'),
  'Scanner lost': ({ ble }, isActive) =>
    ble.getPeripheral(FAKE_BLE_IDS.scanner).setInRange(!isActive),
  'No readers nearby': ({ ble }, isActive) => ble.setAdvertising(!isActive),
  'Wi-Fi adapters unreachable': ({ tcp }, isActive) => tcp.setFault(isActive ? 'refused' : null),
  'Local network denied': ({ tcp }, isActive) =>
    tcp.setFault(isActive ? 'localNetworkDenied' : null),
  'NFC off': ({ nfc }, isActive) => nfc.setState(isActive ? 'off' : 'on'),
  'Tag locked': ({ nfc }, isActive) => (nfc.tag.isReadOnly = isActive),
  'Tag removed while writing': ({ nfc }, isActive) => (nfc.tag.isRemovedDuringWrite = isActive),
} satisfies Record<string, (controls: Controls, isActive: boolean) => void>;

export type FaultName = keyof typeof FAULTS;
export const FAULT_NAMES = Object.keys(FAULTS) as FaultName[];

function encodeLine(text: string): Uint8Array {
  return new TextEncoder().encode(`${text}\r\n`);
}

/** Makes the fake readers send the bytes that real ones send. */
export class Simulator {
  constructor(private readonly controls: Controls) {}

  sendBarcode(text: string): void {
    this.controls.ble.getPeripheral(FAKE_BLE_IDS.scanner).emitBytes(encodeLine(text));
  }

  sendRfidTag(hexEpc: string): void {
    this.controls.ble.getPeripheral(FAKE_BLE_IDS.uhfReader).emitBytes(encodeLine(hexEpc));
  }

  presentNfcTag(): void {
    this.controls.nfc.presentTag();
  }

  /** Sends a stable MT-SICS reading. */
  sendWeightKg(weightKg: number): void {
    const line = `S S ${weightKg.toFixed(2).padStart(10)} kg`;
    this.controls.tcp.emitBytes(encodeLine(line), DEMO_SCALE_PORT);
  }

  /** Sends a Leica DISTO frame: one little-endian float32. */
  sendDistanceMeters(distanceMeters: number): void {
    const frame = new Uint8Array(Float32Array.BYTES_PER_ELEMENT);
    new DataView(frame.buffer).setFloat32(0, distanceMeters, true);
    this.controls.ble.getPeripheral(FAKE_BLE_IDS.disto).emitBytes(frame);
  }

  setFault(name: FaultName, isActive: boolean): void {
    FAULTS[name](this.controls, isActive);
  }
}
