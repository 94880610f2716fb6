import type { Device } from '../../../core/configuration/schemas/deviceSchema';
import type { ChoiceOption } from '../../../ui/Choice';
import { KIND_LABELS } from '../deviceLabels';

type Options<Field extends keyof Device> = readonly ChoiceOption<Device[Field]>[];

/** The kinds that deliver a byte stream. A device can change between them. */
export const STREAM_KIND_OPTIONS: Options<'kind'> = [
  { value: 'ble', label: KIND_LABELS.ble, description: 'Scanners, RFID readers, serial adapters' },
  {
    value: 'distanceMeter',
    label: KIND_LABELS.distanceMeter,
    description: 'Laser distance meters',
  },
  {
    value: 'bluetoothClassic',
    label: KIND_LABELS.bluetoothClassic,
    description: 'Serial (SPP) or MFi',
  },
  {
    value: 'wifiSerial',
    label: KIND_LABELS.wifiSerial,
    description: 'An adapter with a host and port',
  },
];

export const PARSER_OPTIONS: Options<'parser'> = [
  { value: 'rawLine', label: 'Raw line', description: 'Exactly what the reader sends' },
  { value: 'hexUid', label: 'Hex UID', description: 'Card and tag IDs, such as 04A1B2' },
  { value: 'ndefText', label: 'NDEF text', description: 'The text or link on an NFC tag' },
  { value: 'distance', label: 'Distance', description: 'Converted to your unit and rounded' },
  { value: 'weight', label: 'Weight', description: 'Stable weights from a scale' },
  { value: 'number', label: 'Number', description: 'Calipers and sensors' },
  { value: 'epc', label: 'EPC', description: 'The GS1 product code in an RFID tag' },
  { value: 'wiegand', label: 'Wiegand card', description: 'Facility code and card number' },
];

export const PROTOCOL_OPTIONS: Options<'protocol'> = [
  { value: 'line', label: 'Text lines', description: 'Most readers: each reading ends a line' },
  { value: 'stxEtx', label: 'STX and ETX', description: 'Start and end characters' },
  { value: 'idleTimeout', label: 'No line ending', description: 'A pause ends each reading' },
  { value: 'leicaDisto', label: 'Leica DISTO', description: 'Laser meters' },
  { value: 'boschGlm', label: 'Bosch GLM', description: 'Laser meters' },
  { value: 'tslAscii', label: 'TSL ASCII 2', description: 'UHF RFID readers' },
  { value: 'r200', label: 'R200 or YRM100', description: 'UHF RFID modules' },
  { value: 'pn532', label: 'PN532', description: 'NFC readers' },
];

export const WEIGHT_UNIT_OPTIONS: Options<'weightUnit'> = [
  { value: 'kg', label: 'Kilograms' },
  { value: 'g', label: 'Grams' },
  { value: 'lb', label: 'Pounds' },
  { value: 'oz', label: 'Ounces' },
];

export const WIEGAND_FORMAT_OPTIONS: Options<'wiegandFormat'> = [
  { value: 'h10301', label: '26-bit H10301', description: 'The most common format' },
  { value: 'h10306', label: '34-bit H10306' },
  { value: 'corporate1000', label: '35-bit Corporate 1000' },
  { value: 'h10302', label: '37-bit H10302', description: 'No facility code' },
  { value: 'h10304', label: '37-bit H10304', description: 'With a facility code' },
];

export const TERMINATOR_OPTIONS: Options<'terminator'> = [
  { value: 'enter', label: 'Enter' },
  { value: 'tab', label: 'Tab' },
  { value: 'none', label: 'Nothing', description: 'A pause ends a scan of 6 or more characters' },
];

export const KEY_LAYOUT_OPTIONS: Options<'keyLayout'> = [
  { value: 'system', label: 'Same as system' },
  { value: 'us', label: 'US', description: 'Choose this if letters or symbols arrive wrong' },
];
