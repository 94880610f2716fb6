import { bytesToHex } from '@noble/hashes/utils.js';

/** Returns `04A1B2`. */
export function formatHex(bytes: Uint8Array): string {
  return bytesToHex(bytes).toUpperCase();
}

/** Returns `04 A1 B2`. */
export function formatSpacedHex(bytes: Uint8Array): string {
  return formatHex(bytes).replace(/..(?=.)/g, '$& ');
}

/** Reduces `04:a1:b2`, `04 A1 B2` or `0x04a1b2` to `04A1B2`. Returns null for other text. */
export function normalizeHex(text: string): string | null {
  const digits = text.replace(/\b0x|[\s:-]/gi, '').toUpperCase();
  return /^[0-9A-F]+$/.test(digits) ? digits : null;
}

/** Returns one character for each byte. Expo's TextDecoder supports only UTF-8. */
export function decodeLatin1(bytes: Uint8Array | number[]): string {
  return String.fromCharCode(...bytes);
}

export function encodeLatin1(text: string): Uint8Array {
  return Uint8Array.from(text, (character) => character.charCodeAt(0));
}

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Returns the low byte of the sum. */
export function sumBytes(bytes: Uint8Array | number[]): number {
  let sum = 0;
  for (const byte of bytes) sum += byte;
  return sum & 0xff;
}
