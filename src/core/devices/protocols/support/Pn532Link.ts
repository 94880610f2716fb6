import type { Clock } from '../../../common/Clock';
import { sumBytes } from '../../bytes';
import { BinaryFramer } from './BinaryFramer';

// Frame: preamble 00, start code 00 FF, length, length checksum, data, data checksum, postamble 00.
export const PN532_ACK_FRAME = Uint8Array.of(0x00, 0x00, 0xff, 0x00, 0xff, 0x00);
const ACK_LENGTH = 4;
const DATA_OFFSET = 4;
const HOST_TO_CHIP = 0xd4;
const CHIP_TO_HOST = 0xd5;
const WAKE_UP_BYTES = Uint8Array.of(0x55, 0x55, ...new Uint8Array(14));
export const PN532_RESPONSE_TIMEOUT_MS = 800;

export function encodePn532Frame(data: number[]): Uint8Array {
  return Uint8Array.of(0x00, 0x00, 0xff, data.length, -data.length, ...data, -sumBytes(data), 0x00);
}

interface Pn532LinkOptions {
  clock: Clock;
  write(bytes: Uint8Array): void;
  /** Receives every response, before the promise of its command resolves. */
  onResponse(command: number, parameters: Uint8Array): void;
}

/** Exchanges commands and responses with a PN532 on its serial interface, one at a time. */
export class Pn532Link {
  /** False if the chip has not even acknowledged the latest command. */
  isChipResponding = false;
  private pendingCommand: { command: number; settle(response: Uint8Array | null): void } | null =
    null;
  private isDisposed = false;
  private readonly framer: BinaryFramer;

  constructor(private readonly options: Pn532LinkOptions) {
    this.framer = new BinaryFramer({
      clock: options.clock,
      getFrameLength,
      isFrameValid: (frame) =>
        frame.length === ACK_LENGTH || sumBytes(frame.subarray(DATA_OFFSET)) === 0,
      onFrame: (frame) => this.handleData(frame.subarray(DATA_OFFSET, -1)),
    });
  }

  pushBytes(bytes: Uint8Array): void {
    this.framer.pushBytes(bytes);
  }

  wakeChip(): void {
    this.options.write(WAKE_UP_BYTES);
  }

  /** Resolves to the response's parameters, or to null on an error frame or a timeout. */
  sendCommand(command: number, parameters: number[]): Promise<Uint8Array | null> {
    if (this.isDisposed) return Promise.resolve(null);
    const { clock, write } = this.options;
    return new Promise((resolve) => {
      const cancelTimer = clock.startTimer(PN532_RESPONSE_TIMEOUT_MS, () => {
        // An ACK from the host cancels the pending command.
        write(PN532_ACK_FRAME);
        settle(null);
      });
      const settle = (response: Uint8Array | null): void => {
        cancelTimer();
        this.pendingCommand = null;
        resolve(response);
      };
      this.pendingCommand = { command, settle };
      this.isChipResponding = false;
      write(encodePn532Frame([HOST_TO_CHIP, command, ...parameters]));
    });
  }

  dispose(): void {
    this.isDisposed = true;
    this.framer.dispose();
    this.pendingCommand?.settle(null);
  }

  private handleData(data: Uint8Array): void {
    const [direction, responseCode = 0] = data;
    if (direction === HOST_TO_CHIP) return;
    this.isChipResponding = true;
    if (direction === CHIP_TO_HOST) {
      const command = responseCode - 1;
      this.options.onResponse(command, data.subarray(2));
      if (this.pendingCommand?.command === command) this.pendingCommand.settle(data.subarray(2));
    } else if (data.length > 0) {
      this.pendingCommand?.settle(null);
    }
  }
}

/** Measures from the start code through the data checksum; the other zeros are padding. */
function getFrameLength(bytes: Uint8Array, offset: number): number | null {
  const [first, second = 0xff, length, lengthChecksum] = bytes.subarray(offset, offset + 4);
  if (first !== 0x00 || second !== 0xff) return null;
  if (length === undefined || lengthChecksum === undefined) return ACK_LENGTH;
  if (length === 0) return lengthChecksum === 0xff ? ACK_LENGTH : null;
  return sumBytes([length, lengthChecksum]) === 0 ? DATA_OFFSET + length + 1 : null;
}
