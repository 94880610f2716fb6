import type { ReactElement } from 'react';
import { isBluetoothReader, isStreamDevice } from '../../../core/configuration/deviceTraits';
import type { Device } from '../../../core/configuration/schemas/deviceSchema';
import { SelectRow } from '../../../ui/Choice';
import { ListRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';
import { SwitchRow } from '../../../ui/Switch';
import { formatAddress, formatSignalStrength } from '../deviceLabels';
import {
  KEY_LAYOUT_OPTIONS,
  PARSER_OPTIONS,
  PROTOCOL_OPTIONS,
  TERMINATOR_OPTIONS,
  WEIGHT_UNIT_OPTIONS,
  WIEGAND_FORMAT_OPTIONS,
} from '../form/choiceOptions';
import type { DeviceEdit } from '../form/DeviceFormSheet';
import { useUpdateDevice } from '../useUpdateDevice';
import { MeasurementRow } from './MeasurementRow';

/** The built-in chip delivers a UID or an NDEF message, which no other parser takes. */
const NFC_PARSERS: Device['parser'][] = ['rawLine', 'hexUid', 'ndefText'];

interface SetupSectionProps {
  device: Device;
  onEdit(edit: DeviceEdit): void;
  onChooseReader(): void;
}

export function SetupSection({ device, onEdit, onChooseReader }: SetupSectionProps): ReactElement {
  const updateDevice = useUpdateDevice(device);
  const { kind, parser } = device;
  const parserOptions = PARSER_OPTIONS.filter(
    ({ value }) => kind !== 'builtinNfc' || NFC_PARSERS.includes(value) || value === parser,
  );

  function changeProtocol(protocol: Device['protocol']): void {
    const isMeter = protocol === 'leicaDisto' || protocol === 'boschGlm';
    void updateDevice({ protocol, parser: isMeter ? 'distance' : parser });
  }

  return (
    <Section title="Setup">
      <ListRow
        title="Name"
        value={device.name}
        onPress={() => onEdit({ title: 'Rename', fieldNames: ['name'] })}
      />
      {kind === 'wifiSerial' && (
        <ListRow
          isValueMono
          title="Address"
          value={formatAddress(device)}
          onPress={() => onEdit({ title: 'Address', fieldNames: ['host', 'port'] })}
        />
      )}
      {isBluetoothReader(device) && (
        <ListRow
          title="Reader"
          value={device.bleId === null ? 'Not chosen' : 'Paired'}
          onPress={onChooseReader}
        />
      )}
      {kind === 'beacon' && (
        <ListRow
          title="Tags"
          subtitle={`IDs that start with ${device.beaconIdPrefix}, at ${formatSignalStrength(device.minRssiDbm)} or stronger`}
          onPress={() => onEdit({ title: 'Tags', fieldNames: ['beaconIdPrefix', 'minRssiDbm'] })}
        />
      )}
      {kind === 'keyboard' && [
        <ListRow
          key="interval"
          title="Time between keys"
          value={`Under ${device.maxKeyIntervalMs} ms`}
          onPress={() => onEdit({ title: 'Scanner speed', fieldNames: ['maxKeyIntervalMs'] })}
        />,
        <SelectRow
          key="terminator"
          title="Scan ends with"
          options={TERMINATOR_OPTIONS}
          value={device.terminator}
          onChange={(terminator) => updateDevice({ terminator })}
        />,
        <SelectRow
          key="layout"
          title="Keyboard layout"
          options={KEY_LAYOUT_OPTIONS}
          value={device.keyLayout}
          onChange={(keyLayout) => updateDevice({ keyLayout })}
        />,
      ]}
      {isStreamDevice(device) && (
        <SelectRow
          title="Protocol"
          options={PROTOCOL_OPTIONS}
          value={device.protocol}
          onChange={changeProtocol}
        />
      )}
      <SelectRow
        title="Parser"
        options={parserOptions}
        value={parser}
        onChange={(value) => updateDevice({ parser: value })}
      />
      {parser === 'distance' && <MeasurementRow />}
      {parser === 'weight' && (
        <SelectRow
          title="Weight unit"
          footer="A weight in another unit is refused, never converted."
          options={WEIGHT_UNIT_OPTIONS}
          value={device.weightUnit}
          onChange={(weightUnit) => updateDevice({ weightUnit })}
        />
      )}
      {parser === 'wiegand' && (
        <SelectRow
          title="Card format"
          options={WIEGAND_FORMAT_OPTIONS}
          value={device.wiegandFormat}
          onChange={(wiegandFormat) => updateDevice({ wiegandFormat })}
        />
      )}
      {kind !== 'keyboard' && (
        <SwitchRow
          title="Connect automatically"
          value={device.autoConnect}
          onChange={(autoConnect) => updateDevice({ autoConnect })}
        />
      )}
    </Section>
  );
}
