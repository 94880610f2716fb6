import type { Device, DeviceKind } from './schemas/deviceSchema';

export function isBleReader({ kind }: Pick<Device, 'kind'>): boolean {
  return kind === 'ble' || kind === 'distanceMeter';
}

export function isBluetoothReader(device: Device): boolean {
  return isBleReader(device) || device.kind === 'bluetoothClassic';
}

export function needsPairing(device: Device): boolean {
  return isBluetoothReader(device) && device.bleId === null;
}

/** Returns true if the device delivers bytes, which need a protocol, instead of whole values. */
export function isStreamDevice(device: Device): boolean {
  return isBluetoothReader(device) || device.kind === 'wifiSerial';
}

/** Each transport identifies a reader differently, so only the BLE kinds share a `bleId`. */
export function isPairingKeptAs(device: Device, kind: DeviceKind): boolean {
  return isBleReader(device) && isBleReader({ kind });
}
