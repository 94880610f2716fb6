import type { CancelTimer } from '../../common/Clock';
import type { CreateProtocol } from './Protocol';
import { TelnetFilter } from './support/TelnetFilter';
import { TextFrameBuffer } from './support/TextFrameBuffer';

export const IDLE_TIMEOUT_MS = 100;
/**
 * Android stops timers behind another activity. After a longer interval in which the timer did
 * not fire, the buffer may hold several frames.
 */
export const MAX_CHUNK_INTERVAL_MS = 500;

/** A frame ends when the device has been silent for `IDLE_TIMEOUT_MS`. */
export const createIdleTimeoutProtocol: CreateProtocol = (context) => {
  const telnetFilter = new TelnetFilter(context.clock);
  const buffer = new TextFrameBuffer(context);
  let cancelTimer: CancelTimer | null = null;
  let lastChunkTimeMs = 0;
  let hasMissedTimeout = false;

  function handleTimeout(): void {
    if (hasMissedTimeout) buffer.abortFrame();
    else buffer.endFrame();
    hasMissedTimeout = false;
    cancelTimer = null;
  }

  return {
    pushBytes(chunk) {
      // A binary NDEF message can contain FF, which would start a telnet sequence.
      const bytes = context.expectsNdef ? chunk : telnetFilter.filterChunk(chunk);
      const timeMs = context.clock.getMonotonicTimeMs();
      if (cancelTimer && timeMs - lastChunkTimeMs > MAX_CHUNK_INTERVAL_MS) hasMissedTimeout = true;
      lastChunkTimeMs = timeMs;
      cancelTimer?.();
      cancelTimer = context.clock.startTimer(IDLE_TIMEOUT_MS, handleTimeout);
      bytes.forEach((byte) => buffer.appendByte(byte));
    },
    dispose: () => cancelTimer?.(),
  };
};
