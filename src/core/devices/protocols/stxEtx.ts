import type { CreateProtocol } from './Protocol';
import { TelnetFilter } from './support/TelnetFilter';
import { TextFrameBuffer } from './support/TextFrameBuffer';

const STX = 0x02;
const ETX = 0x03;

/** A frame lies between STX and ETX. Bytes outside a frame are ignored. */
export const createStxEtxProtocol: CreateProtocol = (context) => {
  const telnetFilter = new TelnetFilter(context.clock);
  const buffer = new TextFrameBuffer(context);
  let isInsideFrame = false;
  return {
    pushBytes(chunk) {
      for (const byte of telnetFilter.filterChunk(chunk)) {
        if (byte === STX) {
          buffer.abortFrame();
          isInsideFrame = true;
        } else if (byte === ETX) {
          buffer.endFrame();
          isInsideFrame = false;
        } else if (isInsideFrame) {
          buffer.appendByte(byte);
        }
      }
    },
  };
};
