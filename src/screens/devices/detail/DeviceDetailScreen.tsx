import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import Trash from 'lucide-react-native/icons/trash-2';
import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { Device } from '../../../core/configuration/schemas/deviceSchema';
import { ActionRow } from '../../../ui/ListRow';
import { DetailScreen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { useRuntime } from '../../common/AppContext';
import { needsSetup } from '../connectionStatus';
import { DeviceFormSheet, type DeviceEdit } from '../form/DeviceFormSheet';
import type { DevicesParamList } from '../routes';
import { useDeviceStatus } from '../useDeviceStatus';
import { AdvancedSettings } from './AdvancedSettings';
import { CharacteristicChooser } from './CharacteristicChooser';
import { ChooseReaderSheet } from './ChooseReaderSheet';
import { ConnectionCard } from './ConnectionCard';
import { InventorySection } from './InventorySection';
import { NdefSection } from './NdefSection';
import { SetupSection } from './SetupSection';
import { TestReadSection } from './TestReadSection';
import { useForgetDevice } from './useForgetDevice';

export function DeviceDetailScreen({
  route,
  navigation,
}: NativeStackScreenProps<DevicesParamList, 'DeviceDetail'>): ReactElement | null {
  const { deviceId, isNew = false } = route.params;
  const device = useStore(useRuntime().configuration.store, ({ devices }) =>
    devices.find(({ id }) => id === deviceId),
  );
  // Forget removes the device, and so can an import while another tab is showing.
  const isRemoved = device === undefined;
  useEffect(() => {
    if (isRemoved) navigation.popToTop();
  }, [isRemoved, navigation]);
  return device ? <DeviceDetail device={device} isNew={isNew} /> : null;
}

function DeviceDetail({ device, isNew }: { device: Device; isNew: boolean }): ReactElement {
  const hasBuiltinNfc = useStore(useRuntime().devices.store, (state) => state.nfc !== 'absent');
  const status = useDeviceStatus(device.id);
  const forgetDevice = useForgetDevice(device);
  const [edit, setEdit] = useState<DeviceEdit | null>(null);
  const [isChoosingReader, setIsChoosingReader] = useState(false);
  const chooseReader = (): void => setIsChoosingReader(true);
  const hasNdef = device.kind === 'builtinNfc' ? hasBuiltinNfc : device.protocol === 'pn532';

  return (
    <DetailScreen title={device.name}>
      <ConnectionCard device={device} status={status} onChooseReader={chooseReader} />
      {status.failure === 'needsCharacteristic' && (
        <CharacteristicChooser device={device} characteristics={status.characteristics} />
      )}
      {status.inventory && (
        <InventorySection deviceId={device.id} isRunning={status.inventory === 'running'} />
      )}
      {!needsSetup(status) && (
        <TestReadSection device={device} status={status} shouldStart={isNew} />
      )}
      {hasNdef && <NdefSection deviceId={device.id} />}
      <SetupSection device={device} onEdit={setEdit} onChooseReader={chooseReader} />
      <AdvancedSettings device={device} status={status} onEdit={setEdit} />
      <Section>
        <ActionRow isDestructive icon={Trash} title="Forget device" onPress={forgetDevice} />
      </Section>
      {edit && <DeviceFormSheet device={device} edit={edit} onClose={() => setEdit(null)} />}
      {isChoosingReader && (
        <ChooseReaderSheet device={device} onClose={() => setIsChoosingReader(false)} />
      )}
    </DetailScreen>
  );
}
