import type { Device, DeviceKind } from '../../configuration/schemas/deviceSchema';

type DeviceField = keyof Device;

const BLE_FIELDS: readonly DeviceField[] = ['bleId', 'serviceUuid', 'charUuid'];

/** The fields that each kind's transport reads when it connects. */
const TRANSPORT_FIELDS: Record<DeviceKind, readonly DeviceField[]> = {
  ble: BLE_FIELDS,
  distanceMeter: BLE_FIELDS,
  bluetoothClassic: ['bleId'],
  wifiSerial: ['host', 'port'],
  beacon: ['beaconIdPrefix', 'minRssiDbm'],
  builtinNfc: ['parser'],
  keyboard: [],
};

const DECODER_FIELDS: readonly DeviceField[] = [
  'protocol',
  'parser',
  'stripPrefix',
  'stripSuffix',
  'wiegandFormat',
  'weightUnit',
  'pollCommand',
];

export function hasTransportChange(previous: Device, next: Device): boolean {
  const fields = TRANSPORT_FIELDS[next.kind];
  // `ble` and `distanceMeter` share one list, so a switch between them keeps the connection.
  if (fields !== TRANSPORT_FIELDS[previous.kind]) return true;
  return fields.some((field) => previous[field] !== next[field]);
}

export function hasDecoderChange(previous: Device, next: Device): boolean {
  return DECODER_FIELDS.some((field) => previous[field] !== next[field]);
}
