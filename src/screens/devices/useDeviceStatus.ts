import { useStore } from 'zustand';
import { getDeviceStatus, type DeviceStatus } from '../../core/devices/DevicesState';
import { useRuntime, useServices } from '../common/AppContext';
import { describeProblem } from './connectionStatus';
import { usePeriodicRender } from './usePeriodicRender';

const COUNTDOWN_INTERVAL_MS = 1000;

export function useDeviceStatus(deviceId: string): DeviceStatus {
  return useStore(useRuntime().devices.store, (state) => getDeviceStatus(state, deviceId));
}

/** Returns the connection's problem, with a live countdown to the next attempt. */
export function useProblemText(status: DeviceStatus): string | null {
  const { clock } = useServices();
  usePeriodicRender(status.nextRetryTimeMs === null ? null : COUNTDOWN_INTERVAL_MS);
  return describeProblem(status, clock.getMonotonicTimeMs());
}
