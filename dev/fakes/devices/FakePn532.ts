import { hexToBytes } from '@noble/hashes/utils.js';
import {
  MAX_MEMORY_BYTES,
  PAGE_BYTES,
  READ_BLOCK_BYTES,
} from '../../../src/core/devices/ndef/Type2Memory';
import {
  encodePn532Frame,
  PN532_ACK_FRAME,
} from '../../../src/core/devices/protocols/support/Pn532Link';

const CAPABILITY_CONTAINER_ADDRESS = 12;
const EMPTY_NTAG213_HEX = 'E11012000103A00C340300FE';
const HOST_TO_CHIP = 0xd4;
const CHIP_TO_HOST = 0xd5;
const COMMAND = { samConfiguration: 0x14, dataExchange: 0x40, listPassiveTarget: 0x4a };
const TAG_WRITE_COMMAND = 0xa2;
const STATUS = { success: 0x00, tagTimeout: 0x01 };

export interface FakeType2Tag {
  uid: Uint8Array;
  memory: Uint8Array;
  /** The tag leaves the field after this many page writes. */
  remainingWriteCount: number;
}

/** `memoryHex` is the memory from page 3, the capability container, onward. */
export function createType2Tag(memoryHex = EMPTY_NTAG213_HEX): FakeType2Tag {
  const memory = new Uint8Array(MAX_MEMORY_BYTES);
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
    if (direction !== HOST_TO_CHIP) return;
    this.emitBytes(PN532_ACK_FRAME);
    if (command === COMMAND.samConfiguration) this.sendResponse(command, []);
    if (command === COMMAND.dataExchange) {
      this.sendResponse(command, this.runTagCommand(tagCommand, pageIndex, data));
    }
    if (command === COMMAND.listPassiveTarget) {
      this.isWaitingForTag = true;
      this.reportTag();
    }
  }

  private reportTag(): void {
    if (!this.tag || !this.isWaitingForTag) return;
    this.isWaitingForTag = false;
    const { uid } = this.tag;
    // Target count, target number, ATQA (2), SAK, UID length, UID.
    this.sendResponse(COMMAND.listPassiveTarget, [1, 1, 0x00, 0x44, 0x00, uid.length, ...uid]);
  }

  private runTagCommand(command: number | undefined, pageIndex: number, data: number[]): number[] {
    const isWrite = command === TAG_WRITE_COMMAND;
    if (isWrite && this.tag && this.tag.remainingWriteCount-- <= 0) this.removeTag();
    if (!this.tag) return [STATUS.tagTimeout];
    const address = pageIndex * PAGE_BYTES;
    if (!isWrite) {
      return [STATUS.success, ...this.tag.memory.subarray(address, address + READ_BLOCK_BYTES)];
    }
    this.tag.memory.set(data, address);
    return [STATUS.success];
  }

  private sendResponse(command: number, parameters: number[]): void {
    this.emitBytes(encodePn532Frame([CHIP_TO_HOST, command + 1, ...parameters]));
  }
}
