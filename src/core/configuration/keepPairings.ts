import type { Configuration } from './Configuration';

/** Gives each imported device the `bleId` that the device with its `id` has in `current`. */
export function keepPairings(imported: Configuration, current: Configuration): Configuration {
  const bleIdsByDeviceId = new Map(current.devices.map((device) => [device.id, device.bleId]));
  const devices = imported.devices.map((device) => ({
    ...device,
    bleId: bleIdsByDeviceId.get(device.id) ?? null,
  }));
  return { ...imported, devices };
}
