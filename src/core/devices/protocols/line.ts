import type { CreateProtocol } from './Protocol';
import { TelnetFilter } from './support/TelnetFilter';
import { CR, LF, TextFrameBuffer } from './support/TextFrameBuffer';

/** A frame ends at CR or LF. */
export const createLineProtocol: CreateProtocol = (context) => {
  const telnetFilter = new TelnetFilter(context.clock);
  const buffer = new TextFrameBuffer(context);
  return {
    pushBytes(chunk) {
      const bytes = telnetFilter.filterChunk(chunk);
      // An index loop: without a JIT, an iterator allocates an object for each byte.
      for (let index = 0; index < bytes.length; index++) {
        const byte = bytes[index] as number;
        if (byte === CR || byte === LF) buffer.endFrame();
        else buffer.appendByte(byte);
      }
    },
  };
};
