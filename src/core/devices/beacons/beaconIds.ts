import type { BleAdvertisement } from '../bluetooth/BleCentral';
import { createDataView, formatHex } from '../bytes';

const APPLE_COMPANY_ID = 0x004c;
const IBEACON_HEADER = 0x0215;
const IBEACON_BYTE_COUNT = 23;

const EDDYSTONE_SERVICE_UUID = 'feaa';
const EDDYSTONE_UID_FRAME = 0x00;
const EDDYSTONE_URL_FRAME = 0x10;
/** Without the two reserved bytes, which some beacons omit. */
const EDDYSTONE_UID_BYTE_COUNT = 18;
const URL_SCHEMES = ['http://www.', 'https://www.', 'http://', 'https://'];
const URL_DOMAINS = ['.com', '.org', '.edu', '.net', '.info', '.biz', '.gov'];
/** Indexed by the byte that stands for the text. */
const URL_EXPANSIONS = [...URL_DOMAINS.map((domain) => `${domain}/`), ...URL_DOMAINS];

/** Returns `UUID:major:minor`. */
function decodeIBeacon(bytes: Uint8Array): string | null {
  const view = createDataView(bytes);
  if (bytes.length < IBEACON_BYTE_COUNT || view.getUint16(0) !== IBEACON_HEADER) return null;
  const uuid = formatHex(bytes.subarray(2, 18)).replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  return `${uuid}:${view.getUint16(18)}:${view.getUint16(20)}`;
}

function decodeEddystoneUrl([, , schemeCode, ...codes]: Uint8Array): string | null {
  let url = schemeCode === undefined ? undefined : URL_SCHEMES[schemeCode];
  if (url === undefined || codes.length === 0) return null;
  for (const code of codes) {
    const isPrintable = code > 0x20 && code < 0x7f;
    const text = isPrintable ? String.fromCharCode(code) : URL_EXPANSIONS[code];
    if (text === undefined) return null;
    url += text;
  }
  return url;
}

/** Returns `namespace:instance` or a URL. Telemetry frames identify nothing. */
function decodeEddystone(bytes: Uint8Array): string | null {
  if (bytes[0] === EDDYSTONE_URL_FRAME) return decodeEddystoneUrl(bytes);
  if (bytes[0] !== EDDYSTONE_UID_FRAME || bytes.length < EDDYSTONE_UID_BYTE_COUNT) return null;
  return `${formatHex(bytes.subarray(2, 12))}:${formatHex(bytes.subarray(12, 18))}`;
}

/** Returns the value that a beacon posts, or `null` for any other advertisement. */
export function getBeaconId({ manufacturerData, serviceData }: BleAdvertisement): string | null {
  const appleBytes = manufacturerData.get(APPLE_COMPANY_ID);
  const eddystoneBytes = serviceData.get(EDDYSTONE_SERVICE_UUID);
  return (
    (appleBytes ? decodeIBeacon(appleBytes) : null) ??
    (eddystoneBytes ? decodeEddystone(eddystoneBytes) : null)
  );
}

/**
 * Returns the form in which an ID and a typed prefix are compared: no case, spaces or hyphens.
 * Colons stay, so that the prefix `UUID:1:` does not match major 12.
 */
export function normalizeBeaconId(text: string): string {
  return text.replace(/[\s-]/g, '').toUpperCase();
}
