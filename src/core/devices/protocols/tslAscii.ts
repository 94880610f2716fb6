import type { CreateProtocol } from './Protocol';
import { Inventory } from './support/Inventory';
import { TelnetFilter } from './support/TelnetFilter';
import { CR, LF, TextFrameBuffer } from './support/TextFrameBuffer';

const INVENTORY_COMMAND = '.iv';
const ABORT_COMMAND = '.ab';
/** The pause between the end of one response and the next inventory command. */
export const TSL_POLL_DELAY_MS = 50;
const RESPONSE_LINE_PATTERN = /^([A-Z]{2}): ?(.*)$/;
const EPC_PATTERN = /^(?:[0-9A-F]{2})+$/;
/** "No tag found" and "no barcode found". */
const EMPTY_RESULT_CODES = ['005', '006'];
const STRAY_BYTES = [0x00, 0xff];

/** TSL ASCII 2. Each response line is two letters, a colon and a value. */
export const createTslAsciiProtocol: CreateProtocol = (context) => {
  const sendCommand = (command: string): void =>
    context.write(new TextEncoder().encode(`${command}\r\n`));
  const inventory = new Inventory({
    clock: context.clock,
    sendPollCommand: () => sendCommand(INVENTORY_COMMAND),
    sendStopCommand: () => sendCommand(ABORT_COMMAND),
  });
  let readerMessage = '';

  function handleLine(line: string): void {
    const [, field, value = ''] = RESPONSE_LINE_PATTERN.exec(line) ?? [];
    switch (field) {
      case 'EP': {
        const epc = value.trim().toUpperCase();
        if (EPC_PATTERN.test(epc) && inventory.recordTag(epc)) context.emitFrame(epc, line);
        return;
      }
      case 'BC':
        return context.emitFrame(value, line);
      case 'CS':
        if (value.startsWith(ABORT_COMMAND)) inventory.handleReaderStopped();
        return;
      case 'ME':
        readerMessage = value.trim();
        return;
      case 'ER':
        if (!EMPTY_RESULT_CODES.includes(value.trim())) {
          const errorText = `Reader error ${value.trim()}. ${readerMessage || 'Check the reader.'}`;
          context.emitError(errorText, line);
        }
        return endResponse();
      case 'OK':
        return endResponse();
    }
  }

  function endResponse(): void {
    readerMessage = '';
    inventory.schedulePoll(TSL_POLL_DELAY_MS);
  }

  const telnetFilter = new TelnetFilter(context.clock);
  const buffer = new TextFrameBuffer({ ...context, emitFrame: handleLine });
  return {
    inventory,
    pushBytes(chunk) {
      telnetFilter.filterChunk(chunk).forEach((byte) => {
        if (byte === CR || byte === LF) buffer.endFrame();
        else if (!STRAY_BYTES.includes(byte)) buffer.appendByte(byte);
      });
    },
    dispose: () => inventory.dispose(),
  };
};
