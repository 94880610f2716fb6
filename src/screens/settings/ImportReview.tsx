import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { Configuration } from '../../core/configuration/Configuration';
import { needsPairing } from '../../core/configuration/deviceTraits';
import { Banner } from '../../ui/Banner';
import { useRuntime } from '../common/AppContext';
import { formatCount } from '../common/formatCount';
import { ConfigurationSummary } from './ConfigurationSummary';
import { UnpairedReadersBanner } from './UnpairedReadersBanner';

interface ImportReviewProps {
  fileName: string;
  imported: Configuration;
}

/** Shows what a valid file holds and what importing it will do. */
export function ImportReview({ fileName, imported }: ImportReviewProps): ReactElement {
  const { configuration, kiosk } = useRuntime();
  const current = useStore(configuration.store);
  const hasPin = useStore(kiosk.store, (state) => state.hasPin);
  return (
    <>
      <Banner
        tone="warning"
        icon={TriangleAlert}
        title="Replaces your current setup"
        message={describeReplacedRecords(current)}
      />
      {imported.profile.kioskEnabled && (
        <Banner
          tone="accent"
          icon={Lock}
          title="Kiosk mode starts right away"
          message={describeKioskStart(hasPin, imported)}
        />
      )}
      <ConfigurationSummary title={`In ${fileName}`} configuration={imported} />
      <UnpairedReadersBanner devices={imported.devices} />
    </>
  );
}

function describeKioskStart(hasPin: boolean, { devices }: Configuration): string {
  const pinText = hasPin ? 'Your current PIN exits it.' : 'You’ll be asked to set a PIN first.';
  return devices.some(needsPairing)
    ? `${pinText} To pair your readers, tap the top-right corner five times and enter the PIN.`
    : pinText;
}

function describeReplacedRecords({ rules, devices }: Configuration): string {
  const counts = [
    ...(rules.length > 0 ? [formatCount(rules.length, 'rule')] : []),
    ...(devices.length > 0 ? [formatCount(devices.length, 'device')] : []),
  ];
  return counts.length === 0
    ? 'All settings are replaced. The scan log stays.'
    : `All settings and your ${counts.join(' and ')} are replaced. The scan log stays.`;
}
