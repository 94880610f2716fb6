import { useState } from 'react';
import type { Configuration } from '../../core/configuration/Configuration';
import { ConfigurationError } from '../../core/configuration/ConfigurationError';
import { keepPairings } from '../../core/configuration/keepPairings';
import { readConfigurationFile } from '../../core/configuration/parseConfigurationFile';
import { useRuntime, useServices } from '../common/AppContext';
import { useRunAction } from '../common/useRunAction';

const UNREADABLE_FILE_TEXT =
  'The file couldn’t be read. Save it to this device, then choose it again.';

type ImportStep =
  | { name: 'choosing' }
  | { name: 'refused'; problems: readonly string[] }
  | { name: 'reviewing'; fileName: string; imported: Configuration }
  | { name: 'finished'; imported: Configuration; isKioskSkipped: boolean };

interface ConfigurationImport {
  step: ImportStep;
  isBusy: boolean;
  chooseFile(): Promise<void>;
  applyImport(imported: Configuration): Promise<void>;
}

/** `requestPinSetup` resolves to `true` once a PIN is saved, and to `false` on cancel. */
export function useConfigurationImport(
  requestPinSetup: () => Promise<boolean>,
): ConfigurationImport {
  const { configuration, kiosk } = useRuntime();
  const { filePicker, generateId } = useServices();
  const runAction = useRunAction();
  const [step, setStep] = useState<ImportStep>({ name: 'choosing' });
  const [isBusy, setIsBusy] = useState(false);

  async function chooseFile(): Promise<void> {
    setIsBusy(true);
    try {
      const file = await filePicker.pickFile();
      if (file) {
        const current = configuration.store.getState();
        const imported = await readConfigurationFile(file, { current, generateId });
        setStep({ name: 'reviewing', fileName: file.fileName, imported });
      }
    } catch (error) {
      const problems =
        error instanceof ConfigurationError ? error.problems : [UNREADABLE_FILE_TEXT];
      setStep({ name: 'refused', problems });
    }
    setIsBusy(false);
  }

  async function applyImport(imported: Configuration): Promise<void> {
    setIsBusy(true);
    const isKioskRequested = imported.profile.kioskEnabled;
    const kioskEnabled =
      isKioskRequested && (kiosk.store.getState().hasPin || (await requestPinSetup()));
    const profile = { ...imported.profile, kioskEnabled };
    // A reader can have been paired in the Devices tab while the summary was open.
    const next = keepPairings({ ...imported, profile }, configuration.store.getState());
    if (await runAction(() => configuration.replaceConfiguration(next))) {
      setStep({ name: 'finished', imported, isKioskSkipped: isKioskRequested && !kioskEnabled });
      // A kiosk that was exited with the PIN for this import locks again.
      if (kioskEnabled) kiosk.resumeKiosk();
    }
    setIsBusy(false);
  }

  return { step, isBusy, chooseFile, applyImport };
}
