import { useRef } from 'react';
import {
  deviceSchema,
  MAX_NAME_LENGTH,
  type DeviceInput,
} from '../../../core/configuration/schemas/deviceSchema';
import { useRuntime, useServices } from '../../common/AppContext';
import { useRunAction } from '../../common/useRunAction';

type NewDevice = Omit<DeviceInput, 'id'> & { id?: string };

/** A tablet has one keyboard source and one NFC chip. */
const SINGLE_DEVICE_KINDS = ['keyboard', 'builtinNfc'];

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
    const savedDevice = configuration.store
      .getState()
      .devices.find(({ kind, bleId }) =>
        device.bleId
          ? bleId === device.bleId
          : kind === device.kind && SINGLE_DEVICE_KINDS.includes(kind),
      );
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
