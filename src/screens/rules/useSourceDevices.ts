import { useMemo } from 'react';
import { useStore } from 'zustand';
import { getKeyboardDevice } from '../../core/configuration/keyboardDevice';
import type { Device } from '../../core/configuration/schemas/deviceSchema';
import { useRuntime } from '../common/AppContext';

/** Returns the devices that a rule can name, by ID. The keyboard source is always among them. */
export function useSourceDevices(): ReadonlyMap<string, Device> {
  const devices = useStore(useRuntime().configuration.store, (state) => state.devices);
  return useMemo(
    () =>
      new Map([...devices, getKeyboardDevice({ devices })].map((device) => [device.id, device])),
    [devices],
  );
}
