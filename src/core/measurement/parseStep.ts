import { Fraction } from 'fraction.js';

const MAX_STEP_LENGTH = 16;
const DECIMAL_PATTERN = /^(?:\d+(?:\.\d+)?|\.\d+)$/;
const FRACTION_PATTERN = /^(?:\d+ )?\d+\/0*[1-9]\d*$/;

/** Parses a rounding step such as `0.005`, `0,005` or `1/16`. Returns null unless it is above 0. */
export function parseStep(stepText: string): Fraction | null {
  const text = stepText.trim();
  if (text.length > MAX_STEP_LENGTH) return null;
  const normalizedText = text.replace(',', '.').replace(/\s*\/\s*/, '/');
  if (!DECIMAL_PATTERN.test(normalizedText) && !FRACTION_PATTERN.test(normalizedText)) return null;
  const step = new Fraction(normalizedText);
  return step.gt(0) ? step : null;
}
