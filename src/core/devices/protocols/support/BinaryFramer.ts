import { concatBytes } from '@noble/hashes/utils.js';
import type { CancelTimer, Clock } from '../../../common/Clock';

/** A frame that stays incomplete for this long was truncated, or was noise. */
export const INCOMPLETE_FRAME_TIMEOUT_MS = 1000;

export interface BinaryFramerOptions {
  clock: Clock;
  /**
   * Returns the length of the frame that starts at `offset`, or null if none can start there.
   * While the header is incomplete, it returns any length that reaches past the end of `bytes`.
   */
  getFrameLength(bytes: Uint8Array, offset: number): number | null;
  isFrameValid(frame: Uint8Array): boolean;
  onFrame(frame: Uint8Array): void;
  /** Receives a frame that is truncated or fails `isFrameValid`. */
  onCorruptFrame?(frame: Uint8Array): void;
}

/** Finds length-prefixed frames in a stream. It buffers less than one frame between chunks. */
export class BinaryFramer {
  private pendingBytes: Uint8Array = new Uint8Array();
  private cancelTimer: CancelTimer | null = null;

  constructor(private readonly options: BinaryFramerOptions) {}

  pushBytes(chunk: Uint8Array): void {
    this.extractFrames(concatBytes(this.pendingBytes, chunk), { isFinal: false });
  }

  dispose(): void {
    this.cancelTimer?.();
  }

  private extractFrames(bytes: Uint8Array, { isFinal }: { isFinal: boolean }): void {
    const { clock, getFrameLength, isFrameValid, onFrame, onCorruptFrame } = this.options;
    this.cancelTimer?.();
    const callbacks: (() => void)[] = [];
    let offset = 0;
    while (offset < bytes.length) {
      const frameLength = getFrameLength(bytes, offset);
      if (frameLength === null) {
        offset++;
        continue;
      }
      const frame = bytes.subarray(offset, offset + frameLength);
      const isComplete = frame.length === frameLength;
      if (!isComplete && !isFinal) break;
      const isValid = isComplete && isFrameValid(frame);
      callbacks.push(() => (isValid ? onFrame(frame) : onCorruptFrame?.(frame)));
      // A good frame may start inside a corrupt one.
      offset += isValid ? frameLength : 1;
    }

    this.pendingBytes = bytes.slice(offset);
    if (this.pendingBytes.length > 0) {
      this.cancelTimer = clock.startTimer(INCOMPLETE_FRAME_TIMEOUT_MS, () =>
        this.extractFrames(this.pendingBytes, { isFinal: true }),
      );
    }
    // The callbacks run last, because one may dispose of this framer.
    callbacks.forEach((callback) => callback());
  }
}
