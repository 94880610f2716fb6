import type { ReactElement } from 'react';
import {
  isBleReader,
  isPairingKeptAs,
  isStreamDevice,
} from '../../../core/configuration/deviceTraits';
import type { Device, DeviceKind } from '../../../core/configuration/schemas/deviceSchema';
import type { DeviceStatus } from '../../../core/devices/DevicesState';
import { ChoiceList } from '../../../ui/Choice';
import { Disclosure } from '../../../ui/Disclosure';
import { ListRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';
import { SwitchRow } from '../../../ui/Switch';
import { useServices } from '../../common/AppContext';
import { STREAM_KIND_OPTIONS } from '../form/choiceOptions';
import type { DeviceEdit } from '../form/DeviceFormSheet';
import { useUpdateDevice } from '../useUpdateDevice';
import { CharacteristicChooser } from './CharacteristicChooser';

const UNPAIR_CONFIRMATION = {
  title: 'Unpair this reader?',
  message: 'Its pairing doesn’t work with the new type. Its setup and rules are kept.',
  confirmLabel: 'Change type',
  isDestructive: true,
};

interface AdvancedSettingsProps {
  device: Device;
  status: DeviceStatus;
  onEdit(edit: DeviceEdit): void;
}

export function AdvancedSettings({ device, status, onEdit }: AdvancedSettingsProps): ReactElement {
  const { dialogs } = useServices();
  const updateDevice = useUpdateDevice(device);
  const { stripPrefix, stripSuffix, pollCommand, serviceUuid, charUuid } = device;
  const { characteristics, failure } = status;

  async function changeKind(kind: DeviceKind): Promise<void> {
    if (kind === device.kind) return;
    const bleId = isPairingKeptAs(device, kind) ? device.bleId : null;
    if (bleId !== device.bleId && !(await dialogs.askConfirmation(UNPAIR_CONFIRMATION))) return;
    if (kind === 'wifiSerial') {
      onEdit({ title: 'Address', fieldNames: ['host', 'port'], changes: { kind, bleId } });
    } else {
      await updateDevice({ kind, bleId });
    }
  }

  return (
    <Disclosure title="Advanced">
      <Section>
        <ListRow
          title="Remove prefix and suffix"
          value={stripPrefix || stripSuffix ? `${stripPrefix}…${stripSuffix}` : 'None'}
          onPress={() =>
            onEdit({ title: 'Prefix and suffix', fieldNames: ['stripPrefix', 'stripSuffix'] })
          }
        />
        {isStreamDevice(device) && (
          <ListRow
            title="Poll command"
            value={pollCommand ?? 'None'}
            onPress={() => onEdit({ title: 'Polling', fieldNames: ['pollCommand'] })}
          />
        )}
        {isBleReader(device) && (
          <ListRow
            title="Bluetooth UUIDs"
            value={(serviceUuid ?? charUuid) ? 'Custom' : 'Automatic'}
            onPress={() =>
              onEdit({ title: 'Bluetooth UUIDs', fieldNames: ['serviceUuid', 'charUuid'] })
            }
          />
        )}
        <SwitchRow
          title="Hide values"
          subtitle="Keeps badge numbers out of the scan log and messages"
          value={device.maskValues}
          onChange={(maskValues) => updateDevice({ maskValues })}
        />
      </Section>
      {characteristics.length > 1 && failure !== 'needsCharacteristic' && (
        <CharacteristicChooser device={device} characteristics={characteristics} />
      )}
      {/* A list and not a sheet: iOS cannot open the address sheet while another one closes. */}
      {isStreamDevice(device) && (
        <ChoiceList
          title="Type"
          options={STREAM_KIND_OPTIONS}
          value={device.kind}
          onChange={changeKind}
        />
      )}
    </Disclosure>
  );
}
