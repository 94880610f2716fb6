import type { Clock } from '../common/Clock';
import type { ConfigurationStore } from '../configuration/ConfigurationStore';
import { getKeyboardDevice } from '../configuration/keyboardDevice';
import type { Device } from '../configuration/schemas/deviceSchema';
import type { Reading } from './Reading';
import { createReadingDecoder } from './ReadingDecoder';

export interface KeyboardScan {
  text: string;
  medianIntervalMs: number;
  /** A page load or a closing screen may have cut off some of the characters. */
  isIncomplete: boolean;
}

interface KeyboardSourceOptions {
  configuration: ConfigurationStore;
  clock: Clock;
  onReading(device: Device, reading: Reading, keyIntervalMs: number): void;
}

/** Turns the scans of keyboard-mode scanners into readings. */
export class KeyboardSource {
  constructor(private readonly options: KeyboardSourceOptions) {}

  handleScan({ text, medianIntervalMs, isIncomplete }: KeyboardScan): void {
    const { configuration, clock } = this.options;
    const state = configuration.store.getState();
    const device = getKeyboardDevice(state);
    const onReading = (reading: Reading): void =>
      this.options.onReading(device, reading, medianIntervalMs);

    if (isIncomplete) {
      const errorText = 'Part of the scan was missed. Scan again.';
      return onReading({ kind: 'error', rawValue: text, errorText });
    }
    // Each scan is a deliberate key press, so no parser state carries over to the next one.
    const decoder = createReadingDecoder({
      device,
      getMeasurement: () => state.measurement,
      clock,
      write: () => undefined,
      onReading,
    });
    decoder.pushText(text);
    decoder.dispose();
  }
}
