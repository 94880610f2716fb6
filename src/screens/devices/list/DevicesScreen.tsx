import Plus from 'lucide-react-native/icons/plus';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { useListDetail } from '../../../ui/ListDetailContext';
import { ListScreen } from '../../../ui/Screen';
import { SPACING } from '../../../ui/tokens';
import { useRuntime } from '../../common/AppContext';
import { BluetoothBanner } from '../BluetoothBanner';
import type { DevicesParamList } from '../routes';
import { DeviceCard } from './DeviceCard';

interface DevicesScreenProps {
  /** The device that Add device has just saved. Its detail opens. */
  addedDeviceId: string | null;
  onAddedDeviceOpened(): void;
  onAddDevice(): void;
}

export function DevicesScreen({
  addedDeviceId,
  onAddedDeviceOpened,
  onAddDevice,
}: DevicesScreenProps): ReactElement {
  const devices = useStore(useRuntime().configuration.store, (state) => state.devices);
  const { openDetail, selectedRoute } = useListDetail<DevicesParamList>();

  useEffect(() => {
    if (addedDeviceId === null) return;
    onAddedDeviceOpened();
    openDetail('DeviceDetail', { deviceId: addedDeviceId, isNew: true });
  }, [addedDeviceId, onAddedDeviceOpened, openDetail]);

  const hasDevices = devices.length > 0;
  const addButton = (
    <Button label="Add device" icon={Plus} isCompact={hasDevices} onPress={onAddDevice} />
  );
  return (
    <ListScreen title="Devices" actions={hasDevices && addButton}>
      <BluetoothBanner />
      {hasDevices ? (
        <View style={styles.cards}>
          {devices.map((device) => (
            <DeviceCard
              key={device.id}
              device={device}
              isSelected={selectedRoute?.params?.deviceId === device.id}
              onPress={() => openDetail('DeviceDetail', { deviceId: device.id })}
            />
          ))}
        </View>
      ) : (
        <EmptyState
          icon={ScanBarcode}
          title="Add a reader to start."
          message="Barcode, RFID and NFC readers, scales and laser meters."
        >
          {addButton}
        </EmptyState>
      )}
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.md },
});
