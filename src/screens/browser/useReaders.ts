import { useStore } from 'zustand';
import type { Device } from '../../core/configuration/schemas/deviceSchema';
import { DISCONNECTED_STATUS, type DeviceStatus } from '../../core/devices/DevicesState';
import { useRuntime } from '../common/AppContext';

export interface Reader {
  device: Device;
  status: DeviceStatus;
}

/** Returns the saved devices with their connection status. Reads do not render the caller. */
export function useReaders(): Reader[] {
  const { configuration, devices } = useRuntime();
  const savedDevices = useStore(configuration.store, (state) => state.devices);
  const statuses = useStore(devices.store, (state) => state.statuses);
  return savedDevices.map((device) => ({
    device,
    status: statuses[device.id] ?? DISCONNECTED_STATUS,
  }));
}
