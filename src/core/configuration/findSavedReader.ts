import type { Device, DeviceKind } from './schemas/deviceSchema';

/** A tablet has one keyboard source and one NFC chip. */
const SINGLETON_KINDS: readonly DeviceKind[] = ['keyboard', 'builtinNfc'];

/** Returns the device in `devices` that already represents the physical `reader`. */
export function findSavedReader(
  devices: readonly Device[],
  reader: { kind: DeviceKind; bleId?: string | null },
): Device | undefined {
  if (reader.bleId) return devices.find(({ bleId }) => bleId === reader.bleId);
  return devices.find(({ kind }) => kind === reader.kind && SINGLETON_KINDS.includes(kind));
}
