import { decodeLatin1, formatSpacedHex } from '../../bytes';
import { ERROR_PREVIEW_LENGTH, MAX_FRAME_BYTES, OVERSIZED_FRAME_TEXT } from '../../frameLimits';
import type { ProtocolContext } from '../Protocol';

/** WiFly's greeting, which has no terminator, and the banner line of ser2net. */
const ADAPTER_BANNER_PATTERN = /^(?:\*HELLO\*|ser2net port .*[\r\n]*)/;
const ADAPTER_BUSY_BANNER = 'Port already in use';
const REPLACEMENT_CHARACTER = '\uFFFD';
const NUL = 0x00;
export const LF = 0x0a;
export const CR = 0x0d;

const utf8Decoder = new TextDecoder();

/** Collects the bytes of one frame of a text protocol, then decodes and emits it. */
export class TextFrameBuffer {
  private readonly bytes = new Uint8Array(MAX_FRAME_BYTES);
  private byteCount = 0;
  private isOversized = false;
  private isFirstFrame = true;

  constructor(private readonly context: ProtocolContext) {}

  appendByte(byte: number): void {
    // Telnet sends NUL after a bare CR, and a serial line often delivers one at power-up.
    if (this.byteCount === 0 && (byte === NUL || byte === CR || byte === LF)) return;
    if (this.byteCount < MAX_FRAME_BYTES) {
      this.bytes[this.byteCount++] = byte;
    } else if (!this.isOversized) {
      this.isOversized = true;
      this.context.emitError(OVERSIZED_FRAME_TEXT, this.decodePreview());
    }
  }

  endFrame(): void {
    const { byteCount, isOversized } = this;
    this.clearBuffer();
    if (byteCount === 0 || isOversized) return;

    const frame = this.bytes.subarray(0, byteCount);
    if (this.context.expectsNdef && frame.some((byte) => byte > 0x7f)) {
      this.context.emitFrame(decodeLatin1(frame), formatSpacedHex(frame));
      return;
    }
    let endIndex = byteCount;
    while (frame[endIndex - 1] === CR || frame[endIndex - 1] === LF) endIndex--;
    const text = utf8Decoder.decode(endIndex === byteCount ? frame : frame.subarray(0, endIndex));
    if (text.includes(REPLACEMENT_CHARACTER)) {
      const rawValue = formatSpacedHex(frame.subarray(0, ERROR_PREVIEW_LENGTH));
      this.context.emitError('Unreadable data. Scan again, or check the baud rate.', rawValue);
    } else if (this.isFirstFrame) {
      this.emitFirstFrame(text);
    } else {
      this.context.emitFrame(text, text);
    }
  }

  /** Discards a frame whose end was lost, and reports it if it held data. */
  abortFrame(): void {
    if (this.byteCount > 0 && !this.isOversized) {
      this.context.emitError('Incomplete reading. Scan again.', this.decodePreview());
    }
    this.clearBuffer();
  }

  private emitFirstFrame(text: string): void {
    this.isFirstFrame = false;
    if (text === ADAPTER_BUSY_BANNER) {
      this.context.emitError('Adapter is in use. Disconnect its other client.', text);
      return;
    }
    const value = text.replace(ADAPTER_BANNER_PATTERN, '');
    if (value === '') this.isFirstFrame = true;
    else this.context.emitFrame(value, value);
  }

  private decodePreview(): string {
    const byteCount = Math.min(this.byteCount, ERROR_PREVIEW_LENGTH);
    return utf8Decoder.decode(this.bytes.subarray(0, byteCount));
  }

  private clearBuffer(): void {
    this.byteCount = 0;
    this.isOversized = false;
  }
}
