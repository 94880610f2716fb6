import { isScannerBurst, type KeystrokeBurst } from '../../core/browser/KeystrokeRecorder';
import { getKeyboardDevice } from '../../core/configuration/keyboardDevice';
import { useRuntime } from '../common/AppContext';

/** Returns a function that reports a burst as a scan if a scanner typed it, and says if it did. */
export function useReportKeyboardScan(): (burst: KeystrokeBurst) => boolean {
  const { configuration, devices } = useRuntime();
  return (burst) => {
    const { maxKeyIntervalMs } = getKeyboardDevice(configuration.store.getState());
    const isScan = isScannerBurst(burst, maxKeyIntervalMs);
    if (isScan) devices.handleKeyboardScan({ isIncomplete: false, ...burst });
    return isScan;
  };
}
