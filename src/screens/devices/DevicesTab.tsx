import { useState, type ReactElement } from 'react';
import { createListDetailNavigator } from '../../ui/createListDetailNavigator';
import { MeasurementScreen } from '../settings/MeasurementScreen';
import { AddDeviceSheet } from './add/AddDeviceSheet';
import { DeviceDetailScreen } from './detail/DeviceDetailScreen';
import { DevicesPlaceholder } from './DevicesPlaceholder';
import { DevicesScreen } from './list/DevicesScreen';
import type { DevicesParamList } from './routes';

const Stack = createListDetailNavigator<DevicesParamList>();

/** The sheet lives here, because a rotation can remount the list and would lose a typed address. */
export function DevicesTab(): ReactElement {
  const [isAdding, setIsAdding] = useState(false);
  const [addedDeviceId, setAddedDeviceId] = useState<string | null>(null);

  function handleDeviceAdded(deviceId: string): void {
    setIsAdding(false);
    setAddedDeviceId(deviceId);
  }

  return (
    <>
      <Stack.Navigator
        list={
          <DevicesScreen
            addedDeviceId={addedDeviceId}
            onAddedDeviceOpened={() => setAddedDeviceId(null)}
            onAddDevice={() => setIsAdding(true)}
          />
        }
        placeholder={<DevicesPlaceholder />}
      >
        <Stack.Screen name="DeviceDetail" component={DeviceDetailScreen} />
        <Stack.Screen name="Measurement" component={MeasurementScreen} />
      </Stack.Navigator>
      {isAdding && (
        <AddDeviceSheet onClose={() => setIsAdding(false)} onDeviceAdded={handleDeviceAdded} />
      )}
    </>
  );
}
