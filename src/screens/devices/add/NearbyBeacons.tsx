import Radio from 'lucide-react-native/icons/radio';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { ListRow } from '../../../ui/ListRow';
import { useRuntime } from '../../common/AppContext';
import { formatSignalStrength } from '../deviceLabels';
import { SearchSection } from './SearchSection';
import { SignalBars } from './SignalBars';

export function NearbyBeacons({ onChoose }: { onChoose(beaconId: string): void }): ReactElement {
  const beacons = useStore(useRuntime().devices.discovery.store, (state) => state.beacons);
  const rows = beacons.map(({ beaconId, rssiDbm }) => (
    <ListRow
      key={beaconId}
      icon={Radio}
      title={beaconId}
      subtitle={`Tap to use this ID · ${formatSignalStrength(rssiDbm)}`}
      trailing={<SignalBars rssiDbm={rssiDbm} />}
      onPress={() => onChoose(beaconId)}
    />
  ));
  return (
    <SearchSection
      title="Nearby tags"
      hint={
        Platform.OS === 'ios'
          ? 'Bring an Eddystone tag close. This device can’t see iBeacons.'
          : 'Bring a tag close.'
      }
      rows={rows}
    />
  );
}
