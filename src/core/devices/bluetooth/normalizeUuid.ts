const BASE_UUID_PATTERN = /^0000([\da-f]{4})-0000-1000-8000-00805f9b34fb$/;

/** Returns `uuid` in lower case, and as four digits if it is a 16-bit Bluetooth UUID. */
export function normalizeUuid(uuid: string): string {
  return uuid.toLowerCase().replace(BASE_UUID_PATTERN, '$1');
}
