import type { CancelTimer } from '../../common/Clock';
import type { CreateProtocol } from './Protocol';
import { TelnetFilter } from './support/TelnetFilter';
import { TextFrameBuffer } from './support/TextFrameBuffer';

export const IDLE_TIMEOUT_MS = 100;

/** A frame ends when the device has been silent for `IDLE_TIMEOUT_MS`. */
export const createIdleTimeoutProtocol: CreateProtocol = (context) => {
  const telnetFilter = new TelnetFilter(context.clock);
  const buffer = new TextFrameBuffer(context);
  let cancelTimer: CancelTimer | null = null;
  return {
    pushBytes(chunk) {
      // A binary NDEF message can contain FF, which would start a telnet sequence.
      const bytes = context.expectsNdef ? chunk : telnetFilter.filterChunk(chunk);
      cancelTimer?.();
      cancelTimer = context.clock.startTimer(IDLE_TIMEOUT_MS, () => buffer.endFrame());
      bytes.forEach((byte) => buffer.appendByte(byte));
    },
    dispose: () => cancelTimer?.(),
  };
};
