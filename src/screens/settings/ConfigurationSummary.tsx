import Copy from 'lucide-react-native/icons/copy';
import Crosshair from 'lucide-react-native/icons/crosshair';
import House from 'lucide-react-native/icons/house';
import Lock from 'lucide-react-native/icons/lock';
import Ruler from 'lucide-react-native/icons/ruler';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactElement } from 'react';
import type { Configuration } from '../../core/configuration/Configuration';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { formatCount } from '../common/formatCount';
import {
  describeDuplicateFilter,
  describeMeasurement,
  describeStartPage,
  formatNames,
} from './settingDescriptions';

interface ConfigurationSummaryProps {
  title: string;
  configuration: Configuration;
  footer?: string;
}

/** The contents of a configuration file, as shown before an export or an import. */
export function ConfigurationSummary({
  title,
  configuration,
  footer,
}: ConfigurationSummaryProps): ReactElement {
  const { profile, measurement, devices, rules } = configuration;
  return (
    <Section title={title} footer={footer}>
      <ListRow
        icon={Crosshair}
        title={formatCount(rules.length, 'rule')}
        subtitle={formatNames(rules)}
      />
      <ListRow
        icon={ScanBarcode}
        title={formatCount(devices.length, 'device')}
        subtitle={formatNames(devices)}
      />
      <ListRow icon={House} title="Start page" subtitle={describeStartPage(profile)} />
      <ListRow icon={Lock} title="Kiosk mode" subtitle={profile.kioskEnabled ? 'On' : 'Off'} />
      <ListRow icon={Copy} title="Duplicate filter" subtitle={describeDuplicateFilter(profile)} />
      <ListRow icon={Ruler} title="Measurement" subtitle={describeMeasurement(measurement)} />
    </Section>
  );
}
