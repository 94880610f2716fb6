import { Fraction } from 'fraction.js';
import type { MeasurementSettings } from '../configuration/schemas/measurementSchema';
import { parseStep } from './parseStep';

export const METERS_PER_UNIT = {
  mm: new Fraction(1, 1000),
  cm: new Fraction(1, 100),
  m: new Fraction(1),
  in: new Fraction(254, 10_000),
  ft: new Fraction(3048, 10_000),
};

/** Limits a decimal expansion that does not terminate, such as that of 1/12. */
const MAX_DECIMAL_COUNT = 8;

export interface FormattedDistance {
  /** `12 3/8` in feet or inches, `3.200` in meters. */
  parsedValue: string;
  /** The same distance for a number input: `12.375`. */
  decimalValue: string;
  unit: MeasurementSettings['unit'];
}

/** Converts `meters` to `unit` and rounds it to a multiple of `step`, halves away from zero. */
export function formatDistance(
  meters: Fraction | string,
  { unit, step: stepText }: MeasurementSettings,
): FormattedDistance {
  const step = parseStep(stepText);
  if (!step) throw new RangeError(`step must be a number above 0, received "${stepText}"`);

  const distance = new Fraction(meters).div(METERS_PER_UNIT[unit]);
  // Fraction.round takes halves toward positive infinity, so the sign is applied afterwards.
  const rounded = distance.abs().div(step).round().mul(step).mul(distance.s);

  if (unit === 'm') {
    const typedDecimalCount = /[.,](\d+)/.exec(stepText)?.[1]?.length;
    const decimalValue = rounded.toFixed(typedDecimalCount ?? countDecimals(step));
    return { parsedValue: decimalValue, decimalValue, unit };
  }
  const decimalValue = rounded.toFixed(countDecimals(rounded));
  return { parsedValue: rounded.toFraction(true), decimalValue, unit };
}

function countDecimals(value: Fraction): number {
  let decimalCount = 0;
  while (decimalCount < MAX_DECIMAL_COUNT && value.mul(10 ** decimalCount).d !== 1n) decimalCount++;
  return decimalCount;
}
