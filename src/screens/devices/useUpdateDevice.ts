import type { Device } from '../../core/configuration/schemas/deviceSchema';
import { useRuntime } from '../common/AppContext';
import { useRunAction } from '../common/useRunAction';

/** Resolves to `false` if the save failed. The failure has then been shown. */
type UpdateDevice = (changes: Partial<Device>) => Promise<boolean>;

/** Saves `device` with some fields changed. A device that is not saved yet is added. */
export function useUpdateDevice(device: Device): UpdateDevice {
  const { configuration } = useRuntime();
  const runAction = useRunAction();
  return (changes) => runAction(() => configuration.saveDevice({ ...device, ...changes }));
}
