import type { Device, DeviceKind } from './schemas/deviceSchema';

const PAIRED_KINDS: readonly DeviceKind[] = ['ble', 'bluetoothClassic', 'distanceMeter'];

/** Returns the Bluetooth devices that have no reader chosen on this tablet. */
export function listUnpairedDevices(devices: readonly Device[]): Device[] {
  return devices.filter(({ kind, bleId }) => PAIRED_KINDS.includes(kind) && bleId === null);
}
