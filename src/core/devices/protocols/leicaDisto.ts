import { createDataView, formatSpacedHex } from '../bytes';
import { ERROR_PREVIEW_LENGTH } from '../frameLimits';
import type { CreateProtocol } from './Protocol';
import { emitDistance } from './support/emitDistance';

const FLOAT32_BYTES = 4;

/**
 * Each BLE indication is one little-endian float32 in meters. There is no header or checksum, so
 * chunks are never joined: after one lost byte, every later value would be wrong.
 */
export const createLeicaDistoProtocol: CreateProtocol = (context) => ({
  pushBytes(bytes) {
    if (bytes.length === FLOAT32_BYTES) {
      emitDistance(context, createDataView(bytes).getFloat32(0, true), bytes);
    } else if (bytes.length > 0) {
      const rawValue = formatSpacedHex(bytes.subarray(0, ERROR_PREVIEW_LENGTH));
      context.emitError('Incomplete measurement. Measure again.', rawValue);
    }
  },
});
