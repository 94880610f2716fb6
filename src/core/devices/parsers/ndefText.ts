import { hexToBytes } from '@noble/hashes/utils.js';
import { encodeLatin1, normalizeHex } from '../bytes';
import { decodeNdefMessage } from '../ndef/ndefMessage';
import { defineParser } from './Parser';

/** Accepts an NDEF message as hex, or as its bytes in Latin-1. */
export const createNdefTextParser = defineParser((text) => {
  const hex = normalizeHex(text);
  try {
    const message = hex ? hexToBytes(hex) : encodeLatin1(text);
    const [record] = decodeNdefMessage(message);
    return record?.payload
      ? { kind: 'value', parsedValue: record.payload }
      : { kind: 'error', errorText: 'Tag holds no text or link. Use another tag.' };
  } catch {
    return { kind: 'error', errorText: 'Tag data is damaged or not NDEF. Read the tag again.' };
  }
});
