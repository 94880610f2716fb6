import { hexToBytes } from '@noble/hashes/utils.js';
import { PAGE_BYTES, READ_BLOCK_BYTES } from '../../src/core/devices/ndef/openType2Tag';
import {
  encodePn532Frame,
  PN532_ACK_FRAME,
} from '../../src/core/devices/protocols/support/Pn532Link';

const CAPABILITY_CONTAINER_ADDRESS = 12;
const MEMORY_BYTES = 1024;
const EMPTY_NTAG213_HEX = 'E11012000103A00C340300FE';
const STATUS = { success: 0x00, tagTimeout: 0x01 };

export interface FakeType2Tag {
  uid: Uint8Array;
  memory: Uint8Array;
  /** The tag leaves the field after this many page writes. */
  remainingWriteCount: number;
}

/** `memoryHex` is the memory from page 3, the capability container, onward. */
export function createType2Tag(memoryHex = EMPTY_NTAG213_HEX): FakeType2Tag {
  const memory = new Uint8Array(MEMORY_BYTES);
  memory.set(hexToBytes(memoryHex), CAPABILITY_CONTAINER_ADDRESS);
  return { uid: hexToBytes('0416C6C2D73881'), memory, remainingWriteCount: Infinity };
}

/** A PN532 on its serial interface. It expects each host frame in one `receiveBytes` call. */
export class FakePn532 {
  private tag: FakeType2Tag | null = null;
  private isWaitingForTag = false;

  constructor(private readonly emitBytes: (bytes: Uint8Array) => void) {}

  presentTag(tag: FakeType2Tag): void {
    this.tag = tag;
    this.reportTag();
  }

  removeTag(): void {
    this.tag = null;
  }

  receiveBytes(frame: Uint8Array): void {
    this.isWaitingForTag = false;
    const [direction, command, , tagCommand, pageIndex = 0, ...data] = frame.subarray(5, -2);
    if (direction !== 0xd4) return;
    this.emitBytes(PN532_ACK_FRAME);
    if (command === 0x14) this.sendResponse([0x15]);
    if (command === 0x40)
      this.sendResponse([0x41, ...this.runTagCommand(tagCommand, pageIndex, data)]);
    if (command === 0x4a) {
      this.isWaitingForTag = true;
      this.reportTag();
    }
  }

  private reportTag(): void {
    if (!this.tag || !this.isWaitingForTag) return;
    this.isWaitingForTag = false;
    this.sendResponse([0x4b, 0x01, 0x01, 0x00, 0x44, 0x00, this.tag.uid.length, ...this.tag.uid]);
  }

  private runTagCommand(command: number | undefined, pageIndex: number, data: number[]): number[] {
    const isWrite = command === 0xa2;
    if (isWrite && this.tag && this.tag.remainingWriteCount-- <= 0) this.removeTag();
    if (!this.tag) return [STATUS.tagTimeout];
    const address = pageIndex * PAGE_BYTES;
    if (!isWrite)
      return [STATUS.success, ...this.tag.memory.subarray(address, address + READ_BLOCK_BYTES)];
    this.tag.memory.set(data, address);
    return [STATUS.success];
  }

  private sendResponse(data: number[]): void {
    this.emitBytes(encodePn532Frame([0xd5, ...data]));
  }
}
