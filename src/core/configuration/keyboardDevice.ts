import type { Configuration } from './Configuration';
import { deviceSchema, type Device } from './schemas/deviceSchema';

/** The keyboard source of a configuration that has no saved one. */
export const DEFAULT_KEYBOARD_DEVICE: Device = deviceSchema.parse({
  id: 'keyboard',
  name: 'Keyboard-mode scanner',
  kind: 'keyboard',
});

/** Returns the one keyboard source, which always exists. */
export function getKeyboardDevice({ devices }: Pick<Configuration, 'devices'>): Device {
  return devices.find((device) => device.kind === 'keyboard') ?? DEFAULT_KEYBOARD_DEVICE;
}
