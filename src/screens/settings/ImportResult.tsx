import CircleCheck from 'lucide-react-native/icons/circle-check';
import Globe from 'lucide-react-native/icons/globe';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { Configuration } from '../../core/configuration/Configuration';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useRuntime } from '../common/AppContext';
import { formatCount } from '../common/formatCount';
import { useOpenTab } from '../common/routes';
import { UnpairedReadersBanner } from './UnpairedReadersBanner';

interface ImportResultProps {
  imported: Configuration;
  /** The file asked for kiosk mode, and the user cancelled the PIN setup. */
  isKioskSkipped: boolean;
}

export function ImportResult({ imported, isKioskSkipped }: ImportResultProps): ReactElement {
  const { configuration, browser } = useRuntime();
  const openTab = useOpenTab();
  const devices = useStore(configuration.store, (state) => state.devices);
  const { startUrl } = imported.profile;

  function openStartPage(): void {
    browser.openUrl(startUrl);
    openTab('Browser');
  }

  return (
    <>
      <EmptyState
        icon={CircleCheck}
        tone="success"
        title="Configuration imported"
        message={`${formatCount(imported.rules.length, 'rule')} · ${formatCount(imported.devices.length, 'device')}`}
      >
        {startUrl !== '' && <Button icon={Globe} label="Open start page" onPress={openStartPage} />}
      </EmptyState>
      {isKioskSkipped && (
        <Banner
          tone="warning"
          icon={LockOpen}
          title="Kiosk mode is off"
          message="It needs a PIN. Switch it on in Settings, under Kiosk mode."
        />
      )}
      <UnpairedReadersBanner
        devices={devices}
        action={{ label: 'Open Devices', onPress: () => openTab('Devices') }}
      />
    </>
  );
}
