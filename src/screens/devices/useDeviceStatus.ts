import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { getDeviceStatus, type DeviceStatus } from '../../core/devices/DevicesState';
import { useRuntime, useServices } from '../common/AppContext';
import { describeProblem } from './connectionStatus';

const COUNTDOWN_INTERVAL_MS = 1000;

/** Renders the caller again every `intervalMs`, or never if it is null. */
export function usePeriodicRender(intervalMs: number | null): void {
  const { clock } = useServices();
  const [renderCount, setRenderCount] = useState(0);
  useEffect(() => {
    if (intervalMs === null) return;
    return clock.startTimer(intervalMs, () => setRenderCount(renderCount + 1));
  }, [clock, intervalMs, renderCount]);
}

export function useDeviceStatus(deviceId: string): DeviceStatus {
  return useStore(useRuntime().devices.store, (state) => getDeviceStatus(state, deviceId));
}

/** Returns the connection's problem, with a live countdown to the next attempt. */
export function useProblemText(status: DeviceStatus): string | null {
  const { clock } = useServices();
  usePeriodicRender(status.nextRetryTimeMs === null ? null : COUNTDOWN_INTERVAL_MS);
  return describeProblem(status, clock.getMonotonicTimeMs());
}
