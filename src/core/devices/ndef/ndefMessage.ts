import { concatBytes } from '@noble/hashes/utils.js';
import { createDataView, decodeLatin1 } from '../bytes';
import {
  decodeTextPayload,
  decodeUriPayload,
  encodeTextPayload,
  encodeUriPayload,
} from './ndefPayloads';
import { NdefError } from './NdefError';
import type { NdefRecord } from './NdefTagAccess';

const FIRST_RECORD_FLAG = 0x80;
const LAST_RECORD_FLAG = 0x40;
const CHUNK_FLAG = 0x20;
const SHORT_RECORD_FLAG = 0x10;
const ID_FLAG = 0x08;
const TNF_MASK = 0x07;
const TNF_WELL_KNOWN = 1;
const TNF_ABSOLUTE_URI = 3;
const MAX_SHORT_PAYLOAD_BYTES = 0xff;

/** A record of any type, as it is laid out on a tag. */
interface RawRecord {
  tnf: number;
  type: string;
  payload: Uint8Array;
}

export function encodeNdefMessage(records: NdefRecord[]): Uint8Array {
  const encodedRecords = records.map((record, index) => {
    const isText = record.kind === 'text';
    const payload = isText ? encodeTextPayload(record.payload) : encodeUriPayload(record.payload);
    const isShort = payload.length <= MAX_SHORT_PAYLOAD_BYTES;
    const header =
      TNF_WELL_KNOWN |
      (index === 0 ? FIRST_RECORD_FLAG : 0) |
      (index === records.length - 1 ? LAST_RECORD_FLAG : 0) |
      (isShort ? SHORT_RECORD_FLAG : 0);
    const lengthBytes = (isShort ? [0] : [24, 16, 8, 0]).map((shift) => payload.length >> shift);
    const typeByte = (isText ? 'T' : 'U').charCodeAt(0);
    return concatBytes(Uint8Array.of(header, 1, ...lengthBytes, typeByte), payload);
  });
  return concatBytes(...encodedRecords);
}

/** Returns the text and URI records of `message`. Throws an `NdefError` if it is malformed. */
export function decodeNdefMessage(message: Uint8Array): NdefRecord[] {
  return splitRecords(message).flatMap((record) =>
    // A smart poster wraps a message that holds its URI.
    record.tnf === TNF_WELL_KNOWN && record.type === 'Sp'
      ? splitRecords(record.payload)
          .flatMap(decodeRecord)
          .filter(({ kind }) => kind === 'uri')
      : decodeRecord(record),
  );
}

function decodeRecord({ tnf, type, payload }: RawRecord): NdefRecord[] {
  if (tnf === TNF_ABSOLUTE_URI) return [{ kind: 'uri', payload: type }];
  if (tnf !== TNF_WELL_KNOWN) return [];
  if (type === 'T') return [{ kind: 'text', payload: decodeTextPayload(payload) }];
  if (type === 'U') return [{ kind: 'uri', payload: decodeUriPayload(payload) }];
  return [];
}

function splitRecords(message: Uint8Array): RawRecord[] {
  if (message.length === 0) return [];
  let offset = 0;
  function readBytes(byteCount: number): Uint8Array {
    if (offset + byteCount > message.length) throw new NdefError('malformed');
    offset += byteCount;
    return message.subarray(offset - byteCount, offset);
  }
  const readUint8 = (): number => createDataView(readBytes(1)).getUint8(0);
  const readUint32 = (): number => createDataView(readBytes(4)).getUint32(0);

  const records: RawRecord[] = [];
  let chunkedRecord: RawRecord | null = null;
  let header: number;
  do {
    const isFirst = offset === 0;
    header = readUint8();
    if (isFirst && !(header & FIRST_RECORD_FLAG)) throw new NdefError('malformed');
    const typeLength = readUint8();
    const payloadLength = header & SHORT_RECORD_FLAG ? readUint8() : readUint32();
    const idLength = header & ID_FLAG ? readUint8() : 0;
    const type = decodeLatin1(readBytes(typeLength));
    readBytes(idLength);
    const payload = readBytes(payloadLength);

    const record: RawRecord = chunkedRecord ?? { tnf: header & TNF_MASK, type, payload };
    if (chunkedRecord) record.payload = concatBytes(record.payload, payload);
    else records.push(record);
    chunkedRecord = header & CHUNK_FLAG ? record : null;
  } while (chunkedRecord || !(header & LAST_RECORD_FLAG));
  return records;
}
