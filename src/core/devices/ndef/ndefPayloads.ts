import { concatBytes } from '@noble/hashes/utils.js';
import { createDataView } from '../bytes';
import { NdefError } from './NdefError';

const UTF16_FLAG = 0x80;
const LANGUAGE_LENGTH_MASK = 0x3f;
const LANGUAGE_CODE = 'en';

/** Indexed by the first byte of a URI payload. */
// prettier-ignore
const URI_PREFIXES = [
  '', 'http://www.', 'https://www.', 'http://', 'https://', 'tel:', 'mailto:',
  'ftp://anonymous:anonymous@', 'ftp://ftp.', 'ftps://', 'sftp://', 'smb://', 'nfs://', 'ftp://',
  'dav://', 'news:', 'telnet://', 'imap:', 'rtsp://', 'urn:', 'pop:', 'sip:', 'sips:', 'tftp:',
  'btspp://', 'btl2cap://', 'btgoep://', 'tcpobex://', 'irdaobex://', 'file://', 'urn:epc:id:',
  'urn:epc:tag:', 'urn:epc:pat:', 'urn:epc:raw:', 'urn:epc:', 'urn:nfc:',
];

export function encodeTextPayload(text: string): Uint8Array {
  return concatBytes(
    Uint8Array.of(LANGUAGE_CODE.length),
    new TextEncoder().encode(LANGUAGE_CODE + text),
  );
}

export function decodeTextPayload(payload: Uint8Array): string {
  const status = payload[0] ?? 0;
  const textOffset = 1 + (status & LANGUAGE_LENGTH_MASK);
  if (textOffset > payload.length) throw new NdefError('malformed');
  const textBytes = payload.subarray(textOffset);
  return status & UTF16_FLAG ? decodeUtf16(textBytes) : decodeUtf8(textBytes);
}

export function encodeUriPayload(uri: string): Uint8Array {
  const prefix = URI_PREFIXES.reduce((longest, candidate) =>
    uri.startsWith(candidate) && candidate.length > longest.length ? candidate : longest,
  );
  return concatBytes(
    Uint8Array.of(URI_PREFIXES.indexOf(prefix)),
    new TextEncoder().encode(uri.slice(prefix.length)),
  );
}

export function decodeUriPayload(payload: Uint8Array): string {
  const [prefixCode] = payload;
  if (prefixCode === undefined) throw new NdefError('malformed');
  return (URI_PREFIXES[prefixCode] ?? '') + decodeUtf8(payload.subarray(1));
}

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new NdefError('malformed', { cause: error });
  }
}

// Expo's TextDecoder supports only UTF-8.
function decodeUtf16(bytes: Uint8Array): string {
  if (bytes.length % 2 !== 0) throw new NdefError('malformed');
  const isLittleEndian = bytes[0] === 0xff && bytes[1] === 0xfe;
  const view = createDataView(bytes);
  let text = '';
  for (let offset = 0; offset < bytes.length; offset += 2) {
    text += String.fromCharCode(view.getUint16(offset, isLittleEndian));
  }
  return text.replace(/^\uFEFF/, '');
}
