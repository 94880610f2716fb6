import { normalizeHex } from '../bytes';
import { defineParser } from './Parser';

/** Some readers print `4 A1 B` for the bytes 04 A1 0B. */
const UNPADDED_BYTE_PATTERN = /(^|[\s:-]|0x)([0-9a-f])(?=$|[\s:-])/gi;

export const createHexUidParser = defineParser((text) => {
  const uid = normalizeHex(
    text.replace(UNPADDED_BYTE_PATTERN, (_match, separator, digit) => `${separator}0${digit}`),
  );
  return uid && uid.length % 2 === 0
    ? { kind: 'value', parsedValue: uid }
    : { kind: 'error', errorText: 'Not a hex UID. Scan again, or check the parser.' };
});
