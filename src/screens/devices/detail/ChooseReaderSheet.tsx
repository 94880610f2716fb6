import type { ReactElement } from 'react';
import type { Device } from '../../../core/configuration/schemas/deviceSchema';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { useRuntime, useServices } from '../../common/AppContext';
import { NearbyReaders } from '../add/NearbyReaders';
import { PairedReaders } from '../add/PairedReaders';
import { useUpdateDevice } from '../useUpdateDevice';

/** Pairs a saved device with a physical reader, as after an import or when a reader is replaced. */
export function ChooseReaderSheet({
  device,
  onClose,
}: {
  device: Device;
  onClose(): void;
}): ReactElement {
  const { configuration, devices } = useRuntime();
  const { dialogs } = useServices();
  const updateDevice = useUpdateDevice(device);

  async function pairReader(changes: Partial<Device> & { bleId: string }): Promise<void> {
    const otherDevice = configuration.store
      .getState()
      .devices.find(({ id, bleId }) => bleId === changes.bleId && id !== device.id);
    if (otherDevice) {
      const message = `It belongs to ${otherDevice.name}. Forget that device, or choose another reader.`;
      return dialogs.showMessage({ title: 'Reader already added', message });
    }
    if (!(await updateDevice(changes))) return;
    devices.connectDevice(device.id);
    onClose();
  }

  return (
    <Sheet isVisible isTall title="Choose reader" onClose={onClose}>
      <Text color="textMuted">{`${device.name} keeps its setup and its rules.`}</Text>
      {device.kind === 'bluetoothClassic' ? (
        <PairedReaders onChoose={({ bleId }) => pairReader({ bleId })} />
      ) : (
        <NearbyReaders
          onChoose={({ bleId, settings }) =>
            // Only a recognized meter brings settings that are more reliable than the saved ones.
            pairReader(settings.kind === 'distanceMeter' ? { ...settings, bleId } : { bleId })
          }
        />
      )}
    </Sheet>
  );
}
