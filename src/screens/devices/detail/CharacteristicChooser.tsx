import Bluetooth from 'lucide-react-native/icons/bluetooth';
import type { ReactElement } from 'react';
import type { Device } from '../../../core/configuration/schemas/deviceSchema';
import type { CharacteristicOption } from '../../../core/devices/transports/Transport';
import { ChoiceList } from '../../../ui/Choice';
import { useUpdateDevice } from '../useUpdateDevice';

interface CharacteristicChooserProps {
  device: Device;
  characteristics: readonly CharacteristicOption[];
}

export function CharacteristicChooser({
  device,
  characteristics,
}: CharacteristicChooserProps): ReactElement {
  const updateDevice = useUpdateDevice(device);

  function chooseCharacteristic(index: number): void {
    const { serviceUuid = null, charUuid = null } = characteristics[index] ?? {};
    void updateDevice({ serviceUuid, charUuid });
  }

  return (
    <ChoiceList
      title="Channel (Bluetooth characteristic)"
      footer="Choose one and run a test read. If nothing arrives, choose the next under Advanced."
      options={characteristics.map(({ serviceUuid, charUuid }, index) => ({
        value: index,
        icon: Bluetooth,
        label: `Channel ${index + 1}`,
        description: `${charUuid.toUpperCase()} in service ${serviceUuid.toUpperCase()}`,
      }))}
      value={characteristics.findIndex(({ isSelected }) => isSelected)}
      onChange={chooseCharacteristic}
    />
  );
}
