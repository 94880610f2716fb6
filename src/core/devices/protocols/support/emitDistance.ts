import { formatSpacedHex } from '../../bytes';
import type { ProtocolContext } from '../Protocol';

// A value outside the range of any laser meter is a failed measurement or noise.
const MIN_DISTANCE_METERS = 0.0001;
const MAX_DISTANCE_METERS = 10_000;
/** Further digits of a float32 are conversion error, and would decide how a half is rounded. */
const FLOAT32_DIGIT_COUNT = 7;

export const MEASUREMENT_FAILED_TEXT = 'Measurement failed. Aim at the target and measure again.';

/** Emits a laser meter's result as decimal text in meters, or an error if it is implausible. */
export function emitDistance(context: ProtocolContext, meters: number, frame: Uint8Array): void {
  const rawValue = formatSpacedHex(frame);
  if (meters >= MIN_DISTANCE_METERS && meters <= MAX_DISTANCE_METERS) {
    context.emitFrame(String(Number(meters.toPrecision(FLOAT32_DIGIT_COUNT))), rawValue);
  } else {
    context.emitError(MEASUREMENT_FAILED_TEXT, rawValue);
  }
}
