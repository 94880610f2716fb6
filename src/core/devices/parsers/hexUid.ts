import { normalizeHex } from '../bytes';
import { defineParser } from './Parser';

export const createHexUidParser = defineParser((text) => {
  const uid = normalizeHex(text);
  return uid && uid.length % 2 === 0
    ? { kind: 'value', parsedValue: uid }
    : { kind: 'error', errorText: 'Not a hex UID. Scan again, or check the parser.' };
});
