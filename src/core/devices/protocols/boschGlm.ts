import { createDataView, formatSpacedHex } from '../bytes';
import type { CreateProtocol, ProtocolContext } from './Protocol';
import { BinaryFramer } from './support/BinaryFramer';
import { emitDistance, MEASUREMENT_FAILED_TEXT } from './support/emitDistance';

// Command or event: C0, command, length, data, CRC. Reply: status, length, data, CRC.
const COMMAND_HEADER = 0xc0;
const SUCCESS_STATUS = 0x00;
const SYNC_COMMAND = 0x55;
const EVENT_DATA_BYTES = 16;
const EVENT_KIND = { status: 0x02, distance: 0x06, error: 0xfe };
const EVENT_KIND_OFFSET = 3;
const EVENT_RESULT_OFFSET = 7;
const RAW_DISTANCE_DATA_BYTES = 4;
const RAW_DISTANCE_UNITS_PER_METER = 20_000;
const CRC_POLYNOMIAL = 0xa6;
const CRC_INITIAL_VALUE = 0xaa;
const ENABLE_SYNC_FRAME = Uint8Array.of(COMMAND_HEADER, SYNC_COMMAND, 0x02, 0x01, 0x00, 0x1a);

export const createBoschGlmProtocol: CreateProtocol = (context) => {
  const framer = new BinaryFramer({
    clock: context.clock,
    getFrameLength,
    isFrameValid: (frame) => computeCrc(frame.subarray(0, -1)) === frame[frame.length - 1],
    onFrame: (frame) => handleFrame(context, frame),
    onCorruptFrame(frame) {
      if (!isEvent(frame) || frame[EVENT_KIND_OFFSET] === EVENT_KIND.status) return;
      context.emitError(
        'Measurement was damaged in transit. Measure again.',
        formatSpacedHex(frame),
      );
    },
  });
  return {
    start: () => context.write(ENABLE_SYNC_FRAME),
    pushBytes: (bytes) => framer.pushBytes(bytes),
    dispose: () => framer.dispose(),
  };
};

function getFrameLength(bytes: Uint8Array, offset: number): number | null {
  const isCommand = bytes[offset] === COMMAND_HEADER;
  if (!isCommand && bytes[offset] !== SUCCESS_STATUS) return null;
  const headerLength = isCommand ? 3 : 2;
  const dataLength = bytes[offset + headerLength - 1] ?? 0;
  return dataLength <= EVENT_DATA_BYTES ? headerLength + dataLength + 1 : null;
}

function isEvent([header, command, dataLength]: Uint8Array): boolean {
  return header === COMMAND_HEADER && command === SYNC_COMMAND && dataLength === EVENT_DATA_BYTES;
}

function handleFrame(context: ProtocolContext, frame: Uint8Array): void {
  const view = createDataView(frame);
  if (frame[0] === SUCCESS_STATUS && frame[1] === RAW_DISTANCE_DATA_BYTES) {
    emitDistance(context, view.getUint32(2, true) / RAW_DISTANCE_UNITS_PER_METER, frame);
  }
  if (!isEvent(frame)) return;
  switch (frame[EVENT_KIND_OFFSET]) {
    case EVENT_KIND.status:
      return;
    case EVENT_KIND.distance:
      return emitDistance(context, view.getFloat32(EVENT_RESULT_OFFSET, true), frame);
    case EVENT_KIND.error:
      return context.emitError(MEASUREMENT_FAILED_TEXT, formatSpacedHex(frame));
    default:
      return context.emitError('Set the meter to measure a single length.', formatSpacedHex(frame));
  }
}

function computeCrc(bytes: Uint8Array): number {
  let crc = CRC_INITIAL_VALUE;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bitIndex = 0; bitIndex < 8; bitIndex++) {
      crc = (crc & 0x80 ? (crc << 1) ^ CRC_POLYNOMIAL : crc << 1) & 0xff;
    }
  }
  return crc;
}
