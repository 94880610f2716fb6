import type { NdefTag } from './createNdefTagAccess';
import { NdefError } from './NdefError';
import { MAX_MEMORY_BYTES, Type2Memory, type Type2Commands } from './Type2Memory';

const STATIC_LOCK_ADDRESS = 10;
const CAPABILITY_CONTAINER_ADDRESS = 12;
const DATA_ADDRESS = 16;
const NDEF_MAGIC_NUMBER = 0xe1;
const TLV = { padding: 0, lockControl: 1, memoryControl: 2, ndef: 3, terminator: 0xfe };
const LONG_LENGTH_MARKER = 0xff;

/** Reads the tag's layout. Rejects with `notNdef` if the tag is not formatted. */
export async function openType2Tag(commands: Type2Commands): Promise<NdefTag> {
  const memory = new Type2Memory(commands);
  const [magicNumber, , sizeCode = 0, access = 0] = await memory.readBytes(
    listAddresses(CAPABILITY_CONTAINER_ADDRESS, DATA_ADDRESS),
  );
  if (magicNumber !== NDEF_MAGIC_NUMBER) throw new NdefError('notNdef');
  const [lowLockBits = 0, highLockBits = 0] = await memory.readBytes(
    listAddresses(STATIC_LOCK_ADDRESS, CAPABILITY_CONTAINER_ADDRESS),
  );
  // The low nibble of the first lock byte does not cover data pages.
  const hasLockedPages = (lowLockBits & 0xf0) !== 0 || highLockBits !== 0;
  const endAddress = Math.min(DATA_ADDRESS + sizeCode * 8, MAX_MEMORY_BYTES);
  const addresses = await findMessageAddresses(memory, listAddresses(DATA_ADDRESS, endAddress));

  return {
    isWritable: (access & 0x0f) === 0 && !hasLockedPages,
    capacityBytes: Math.max(0, addresses.length - (addresses.length > 256 ? 4 : 2)),
    async readMessage() {
      const [type] = await memory.readBytes(addresses.slice(0, 1));
      if (type !== TLV.ndef) return new Uint8Array();
      const { valueIndex, endIndex } = await readTlvBounds(memory, addresses);
      return memory.readBytes(addresses.slice(valueIndex, endIndex));
    },
    async writeMessage(message) {
      const { length } = message;
      const [firstLengthByte = 0, ...otherLengthBytes] =
        length < LONG_LENGTH_MARKER ? [length] : [LONG_LENGTH_MARKER, length >> 8, length & 0xff];
      // The length stays 0 until the last write, so an interrupted write leaves an empty message.
      const tlvBytes = [TLV.ndef, 0, ...otherLengthBytes, ...message, TLV.terminator];
      await memory.writeBytes(addresses, tlvBytes);
      await memory.writeBytes(addresses.slice(1), [firstLengthByte]);
      memory.clearCache();
    },
  };
}

/** Returns the usable addresses from the NDEF TLV, or the first free byte, to the end of the data. */
async function findMessageAddresses(memory: Type2Memory, dataArea: number[]): Promise<number[]> {
  let addresses = dataArea;
  let firstPadding: number[] | null = null;
  while (addresses.length > 0) {
    const [type] = await memory.readBytes(addresses.slice(0, 1));
    if (type === TLV.ndef) return addresses;
    if (type === TLV.terminator) break;
    if (type === TLV.padding) {
      firstPadding ??= addresses;
      addresses = addresses.slice(1);
      continue;
    }
    const { valueIndex, endIndex } = await readTlvBounds(memory, addresses);
    const valueAddresses = addresses.slice(valueIndex, endIndex);
    addresses = addresses.slice(endIndex);
    firstPadding = null;
    if (type === TLV.lockControl || type === TLV.memoryControl) {
      const [position = 0, size = 0, pageControl = 0] = await memory.readBytes(valueAddresses);
      const start = (position >> 4) * 2 ** (pageControl & 0x0f) + (position & 0x0f);
      const end = start + Math.ceil((size || 256) / (type === TLV.lockControl ? 8 : 1));
      addresses = addresses.filter((address) => address < start || address >= end);
    }
  }
  return firstPadding ?? addresses;
}

/** Locates the value of the TLV that starts at `addresses[0]`, as indexes into `addresses`. */
async function readTlvBounds(
  memory: Type2Memory,
  addresses: number[],
): Promise<{ valueIndex: number; endIndex: number }> {
  const [length = 0, high = 0, low = 0] = await memory.readBytes(addresses.slice(1, 4));
  const isLong = length === LONG_LENGTH_MARKER;
  const valueIndex = isLong ? 4 : 2;
  const endIndex = valueIndex + (isLong ? (high << 8) | low : length);
  if (endIndex > addresses.length) throw new NdefError('malformed');
  return { valueIndex, endIndex };
}

function listAddresses(startAddress: number, endAddress: number): number[] {
  return Array.from({ length: endAddress - startAddress }, (_, index) => startAddress + index);
}
