import { formatHex } from '../bytes';
import { decodeNdefMessage, encodeNdefMessage } from './ndefMessage';
import { NdefError, toNdefError } from './NdefError';
import type { NdefTagAccess } from './NdefTagAccess';

/** A tag in a reader's field. */
export interface NdefTag {
  isWritable: boolean;
  /** The size of the largest message that fits. */
  capacityBytes: number;
  /** Reads from the tag, never from a cache. An empty tag gives no bytes. */
  readMessage(): Promise<Uint8Array>;
  writeMessage(message: Uint8Array): Promise<void>;
}

/** Waits for a tag, runs `action` on it and releases it. An abort rejects with `cancelled`. */
export type RunWithTag = <Result>(
  signal: AbortSignal,
  action: (tag: NdefTag) => Promise<Result>,
) => Promise<Result>;

/** The read and write procedures that every NFC reader shares. */
export function createNdefTagAccess(runWithTag: RunWithTag): NdefTagAccess {
  return {
    async readNdef(signal) {
      try {
        return decodeNdefMessage(await runWithTag(signal, (tag) => tag.readMessage()));
      } catch (error) {
        throw toNdefError(error, 'readFailed');
      }
    },
    async writeNdef(record, signal) {
      try {
        await runWithTag(signal, (tag) => writeAndVerifyMessage(tag, encodeNdefMessage([record])));
      } catch (error) {
        throw toNdefError(error, 'writeFailed');
      }
    },
  };
}

async function writeAndVerifyMessage(tag: NdefTag, message: Uint8Array): Promise<void> {
  if (!tag.isWritable) throw new NdefError('readOnly');
  if (message.length > tag.capacityBytes) throw new NdefError('tooLarge');
  await tag.writeMessage(message);
  const storedMessage = await tag.readMessage();
  if (formatHex(storedMessage) !== formatHex(message)) throw new NdefError('writeFailed');
}
