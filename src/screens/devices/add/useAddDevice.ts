import { useRef } from 'react';
import { findSavedReader } from '../../../core/configuration/findSavedReader';
import {
  deviceSchema,
  MAX_NAME_LENGTH,
  type DeviceInput,
} from '../../../core/configuration/schemas/deviceSchema';
import { useRuntime, useServices } from '../../common/AppContext';
import { useRunAction } from '../../common/useRunAction';

type NewDevice = Omit<DeviceInput, 'id'> & { id?: string };

/** Returns a function that saves a new device, unless the same reader is saved already. */
export function useAddDevice(
  onDeviceAdded: (deviceId: string) => void,
): (device: NewDevice) => Promise<void> {
  const { configuration } = useRuntime();
  const { generateId } = useServices();
  const runAction = useRunAction();
  const isSavingRef = useRef(false);

  return async (device) => {
    // A double tap must not add the reader twice.
    if (isSavingRef.current) return;
    const savedDevice = findSavedReader(configuration.store.getState().devices, device);
    if (savedDevice) return onDeviceAdded(savedDevice.id);

    const id = device.id ?? generateId();
    // A reader can advertise a blank name, or a longer one than a device may have.
    const name = device.name.trim().slice(0, MAX_NAME_LENGTH) || 'Reader';
    isSavingRef.current = true;
    const isSaved = await runAction(() =>
      configuration.saveDevice(deviceSchema.parse({ ...device, id, name })),
    );
    isSavingRef.current = false;
    if (isSaved) onDeviceAdded(id);
  };
}
