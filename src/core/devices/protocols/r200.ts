import { formatHex, formatSpacedHex, sumBytes } from '../bytes';
import type { CreateProtocol } from './Protocol';
import { BinaryFramer } from './support/BinaryFramer';
import { Inventory } from './support/Inventory';

// Frame: header, type, command, payload length (2, big-endian), payload, checksum, trailer.
/** R200 modules use AA and DD; M100 and YRM100 modules use BB and 7E. */
const TRAILERS_BY_HEADER = new Map([
  [0xaa, 0xdd],
  [0xbb, 0x7e],
]);
const FRAME_TYPE = { command: 0, response: 1, notification: 2 };
const COMMAND = { singlePoll: 0x22, repeatedPoll: 0x27, stop: 0x28, error: 0xff };
const PAYLOAD_OFFSET = 5;
const FRAME_OVERHEAD_BYTES = 7;
/** RSSI, PC, the longest EPC (62 bytes) and CRC. */
const MAX_PAYLOAD_BYTES = 67;
/** A reserved byte, then the largest poll count. */
const REPEATED_POLL_PAYLOAD = [0x22, 0xff, 0xff];
const NO_TAG_ERROR_CODE = 0x15;

export const createR200Protocol: CreateProtocol = (context) => {
  let moduleHeader: number | undefined;
  let hasReportedSincePoll = false;

  /** Until the module has sent a frame its variant is unknown, so both are sent. */
  function sendCommand(command: number, payload: number[]): void {
    const body = [FRAME_TYPE.command, command, 0, payload.length, ...payload];
    for (const [header, trailer] of TRAILERS_BY_HEADER) {
      if (header !== (moduleHeader ?? header)) continue;
      context.write(Uint8Array.of(header, ...body, sumBytes(body), trailer));
    }
  }

  const inventory = new Inventory({
    clock: context.clock,
    sendPollCommand() {
      // The module polls by itself until its count runs out.
      if (hasReportedSincePoll) hasReportedSincePoll = false;
      else sendCommand(COMMAND.repeatedPoll, REPEATED_POLL_PAYLOAD);
    },
    sendStopCommand: () => sendCommand(COMMAND.stop, []),
  });

  function handleFrame(frame: Uint8Array): void {
    const [header, type, command] = frame;
    const payload = frame.subarray(PAYLOAD_OFFSET, -2);
    moduleHeader = header;
    hasReportedSincePoll = true;
    if (type === FRAME_TYPE.notification && command === COMMAND.singlePoll) {
      // RSSI (1) and PC (2) precede the EPC, and the tag's CRC (2) follows it.
      const epc = formatHex(payload.subarray(3, -2));
      if (epc && inventory.recordTag(epc)) context.emitFrame(epc, formatSpacedHex(frame));
    } else if (type === FRAME_TYPE.response && command === COMMAND.stop) {
      inventory.handleReaderStopped();
    } else if (command === COMMAND.error && payload[0] !== NO_TAG_ERROR_CODE) {
      const errorText = `Reader error ${formatHex(payload.subarray(0, 1))}. Check the reader.`;
      context.emitError(errorText, formatSpacedHex(frame));
    }
  }

  // A corrupt frame is not reported: the module reads the same tag again in its next round.
  const framer = new BinaryFramer({
    clock: context.clock,
    getFrameLength,
    isFrameValid,
    onFrame: handleFrame,
  });
  return {
    inventory: {
      start() {
        hasReportedSincePoll = false;
        inventory.start();
      },
      stop: () => inventory.stop(),
    },
    pushBytes: (bytes) => framer.pushBytes(bytes),
    dispose() {
      framer.dispose();
      inventory.dispose();
    },
  };
};

function getFrameLength(bytes: Uint8Array, offset: number): number | null {
  if (!TRAILERS_BY_HEADER.has(bytes[offset] ?? 0)) return null;
  const type = bytes[offset + 1] ?? 0;
  const payloadLength = ((bytes[offset + 3] ?? 0) << 8) | (bytes[offset + 4] ?? 0);
  if (type > FRAME_TYPE.notification || payloadLength > MAX_PAYLOAD_BYTES) return null;
  return payloadLength + FRAME_OVERHEAD_BYTES;
}

function isFrameValid(frame: Uint8Array): boolean {
  return (
    frame[frame.length - 1] === TRAILERS_BY_HEADER.get(frame[0] ?? 0) &&
    frame[frame.length - 2] === sumBytes(frame.subarray(1, -2))
  );
}
