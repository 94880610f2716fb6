import NfcManager, {
  Ndef,
  NdefStatus,
  NfcError,
  type NdefRecord,
  type TagEvent,
} from 'react-native-nfc-manager';
import { decodeLatin1 } from '../../core/devices/bytes';
import { decodeNdefMessage, encodeNdefMessage } from '../../core/devices/ndef/ndefMessage';
import { NdefError } from '../../core/devices/ndef/NdefError';
import type { NfcTag, NfcTagContent } from '../../core/devices/nfc/NfcAdapter';

/** Both systems hand over parsed records, whose `type` is bytes; the encoder expects text. */
function encodeRecords(records: NdefRecord[] = []): Uint8Array {
  const encodableRecords = records.map(({ tnf, type, payload }) => ({
    tnf,
    type: typeof type === 'string' ? type : decodeLatin1(type),
    id: [],
    payload,
  }));
  return Uint8Array.from(Ndef.encodeMessage(encodableRecords));
}

export function mapTagContent(tag: TagEvent | null): NfcTagContent {
  return { uid: tag?.id ?? '', ndefMessage: encodeRecords(tag?.ndefMessage) };
}

async function readMessage(): Promise<Uint8Array> {
  try {
    const tag = await NfcManager.ndefHandler.getNdefMessage();
    // A write is verified byte by byte, and the library lays out a 255-byte payload differently.
    return encodeNdefMessage(decodeNdefMessage(encodeRecords(tag?.ndefMessage)));
  } catch (error) {
    // iOS reports an empty tag as an error.
    if (error instanceof NfcError.ZeroLengthMessage) return new Uint8Array();
    throw error;
  }
}

/** The tag of the library's current technology request. */
export const nativeNfcTag: NfcTag = {
  readContent: async () => mapTagContent(await NfcManager.getTag()),

  async openNdef() {
    const { status, capacity } = await NfcManager.ndefHandler.getNdefStatus();
    if (status === NdefStatus.NotSupported) throw new NdefError('notNdef');
    return {
      isWritable: status === NdefStatus.ReadWrite,
      capacityBytes: capacity,
      readMessage,
      // Android refreshes its view of the tag only on a new connection.
      writeMessage: (message) =>
        NfcManager.ndefHandler.writeNdefMessage([...message], { reconnectAfterWrite: true }),
    };
  },
};
