import Bluetooth from 'lucide-react-native/icons/bluetooth';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Ruler from 'lucide-react-native/icons/ruler';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { NearbyReader } from '../../../core/devices/bluetooth/describeAdvertisement';
import { ActionRow, ListRow } from '../../../ui/ListRow';
import { useRuntime } from '../../common/AppContext';
import { formatSignalStrength } from '../deviceLabels';
import { SearchSection } from './SearchSection';
import { SignalBars } from './SignalBars';

const MAX_INITIAL_ROW_COUNT = 6;

export function NearbyReaders({
  onChoose,
}: {
  onChoose(reader: NearbyReader): void;
}): ReactElement {
  const { devices, configuration } = useRuntime();
  const readers = useStore(devices.discovery.store, (state) => state.readers);
  const savedDevices = useStore(configuration.store, (state) => state.devices);
  const [isExpanded, setIsExpanded] = useState(false);

  // A warehouse has dozens of phones and headsets, which would push the other options out of view.
  const shownReaders = readers.filter(
    (reader, index) => isExpanded || reader.isRecognized || index < MAX_INITIAL_ROW_COUNT,
  );
  const rows = shownReaders.map((reader) => {
    const isSaved = savedDevices.some(({ bleId }) => bleId === reader.bleId);
    const description = isSaved ? 'Already added' : reader.description;
    return (
      <ListRow
        key={reader.bleId}
        icon={reader.settings.kind === 'distanceMeter' ? Ruler : Bluetooth}
        iconTone={reader.isRecognized ? 'accent' : 'neutral'}
        title={reader.name}
        subtitle={`${description} · ${formatSignalStrength(reader.rssiDbm)}`}
        trailing={<SignalBars rssiDbm={reader.rssiDbm} />}
        onPress={() => onChoose(reader)}
      />
    );
  });
  const hiddenCount = readers.length - shownReaders.length;
  if (hiddenCount > 0) {
    const title = `Show ${hiddenCount} more`;
    rows.push(
      <ActionRow key="more" icon={ChevronDown} title={title} onPress={() => setIsExpanded(true)} />,
    );
  }
  return (
    <SearchSection
      title="Nearby Bluetooth devices"
      hint="Switch the reader on and set it to Bluetooth LE mode."
      rows={rows}
    />
  );
}
