import Gauge from 'lucide-react-native/icons/gauge';
import IdCard from 'lucide-react-native/icons/id-card';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Nfc from 'lucide-react-native/icons/nfc';
import Radio from 'lucide-react-native/icons/radio';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Ruler from 'lucide-react-native/icons/ruler';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Weight from 'lucide-react-native/icons/weight';
import type { Device, DeviceKind } from '../../core/configuration/schemas/deviceSchema';
import type { IconSource } from '../../ui/Icon';

/** What a reader reads, as opposed to how it is connected. */
interface DeviceRole {
  label: string;
  icon: IconSource;
  /** Tells the user how to produce a reading. */
  prompt: string;
}

const ROLES = {
  barcode: { label: 'Barcode', icon: ScanBarcode, prompt: 'Scan any barcode or tag.' },
  keyboard: { label: 'Barcode', icon: Keyboard, prompt: 'Scan any barcode.' },
  distance: { label: 'Distance', icon: Ruler, prompt: 'Take a measurement.' },
  weight: { label: 'Weight', icon: Weight, prompt: 'Put a load on the scale, or press Print.' },
  number: { label: 'Number', icon: Gauge, prompt: 'Send a reading from the device.' },
  rfid: { label: 'RFID', icon: RadioTower, prompt: 'Start the inventory or pull the trigger.' },
  nfc: { label: 'Tags and cards', icon: Nfc, prompt: 'Hold a tag to the reader.' },
  card: { label: 'Cards', icon: IdCard, prompt: 'Hold a card to the reader.' },
  beacon: { label: 'Bluetooth beacons', icon: Radio, prompt: 'Bring a tag into range.' },
} satisfies Record<string, DeviceRole>;

const ROLES_BY_PARSER: Record<Device['parser'], DeviceRole> = {
  rawLine: ROLES.barcode,
  hexUid: ROLES.card,
  ndefText: ROLES.nfc,
  distance: ROLES.distance,
  weight: ROLES.weight,
  number: ROLES.number,
  epc: ROLES.rfid,
  wiegand: ROLES.card,
};

export const KIND_LABELS: Record<DeviceKind, string> = {
  ble: 'Bluetooth LE',
  distanceMeter: 'Bluetooth meter',
  bluetoothClassic: 'Paired Bluetooth',
  wifiSerial: 'Wi-Fi serial',
  keyboard: 'Keyboard mode',
  builtinNfc: 'Built-in NFC',
  beacon: 'Active tags',
};

export function getDeviceRole({ kind, protocol, parser }: Device): DeviceRole {
  if (kind === 'keyboard') return ROLES.keyboard;
  if (kind === 'beacon') return ROLES.beacon;
  if (kind === 'builtinNfc' || protocol === 'pn532') return ROLES.nfc;
  if (protocol === 'tslAscii' || protocol === 'r200') return ROLES.rfid;
  return ROLES_BY_PARSER[parser];
}

export function getDeviceIcon(device: Device): IconSource {
  return getDeviceRole(device).icon;
}

export function formatAddress({ host, port }: Device): string {
  return host?.includes(':') ? `[${host}]:${port}` : `${host}:${port}`;
}

/** Returns a subtitle such as "Bluetooth LE · Barcode". */
export function describeDevice(device: Device): string {
  const detail = device.kind === 'wifiSerial' ? formatAddress(device) : getDeviceRole(device).label;
  return `${KIND_LABELS[device.kind]} · ${detail}`;
}

export function formatSignalStrength(rssiDbm: number): string {
  return `${String(rssiDbm).replace('-', '−')}\u00a0dBm`;
}
