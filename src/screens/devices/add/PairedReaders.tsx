import BluetoothConnected from 'lucide-react-native/icons/bluetooth-connected';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { PairedReader } from '../../../core/devices/bluetooth/ClassicBluetooth';
import { ActionRow, ListRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';
import { useRuntime } from '../../common/AppContext';
import { BluetoothBanner, isBluetoothUnavailable } from '../BluetoothBanner';
import { WaitingPanel } from '../WaitingPanel';

const PAIRING_HINT =
  'Pair the reader in the system’s Bluetooth settings first, in its serial (SPP) or MFi mode.';

export function PairedReaders({
  onChoose,
}: {
  onChoose(reader: PairedReader): void;
}): ReactElement {
  const { devices } = useRuntime();
  const bluetooth = useStore(devices.store, (state) => state.bluetooth);
  const [readers, setReaders] = useState<PairedReader[] | 'failed' | null>(null);
  const [refreshCount, setRefreshCount] = useState(0);
  const isBluetoothOn = bluetooth === 'on';

  useEffect(() => {
    let isCurrent = true;
    void devices.discovery
      .listPairedReaders()
      .catch(() => 'failed' as const)
      .then((result) => isCurrent && setReaders(result));
    return () => {
      isCurrent = false;
    };
  }, [devices, isBluetoothOn, refreshCount]);

  if (isBluetoothUnavailable(bluetooth)) return <BluetoothBanner />;
  if (readers === null) return <WaitingPanel title="Listing readers" message={PAIRING_HINT} />;
  return (
    <Section title="Paired with this device" footer={PAIRING_HINT}>
      {readers === 'failed' || readers.length === 0 ? (
        <ListRow
          icon={SearchX}
          iconTone="neutral"
          title={readers === 'failed' ? 'Couldn’t list the readers' : 'No paired readers'}
        />
      ) : (
        readers.map((reader) => (
          <ListRow
            key={reader.bleId}
            icon={BluetoothConnected}
            title={reader.name}
            subtitle={reader.bleId}
            onPress={() => onChoose(reader)}
          />
        ))
      )}
      <ActionRow
        icon={RefreshCw}
        title="Refresh"
        onPress={() => setRefreshCount(refreshCount + 1)}
      />
    </Section>
  );
}
