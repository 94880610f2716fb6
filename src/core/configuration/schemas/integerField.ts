import { z } from 'zod';

/** Both bounds are inclusive. */
export interface IntegerRange {
  min: number;
  max: number;
}

/** Returns NaN unless `input` is a number or the text of an integer. Accepts U+2212 as a minus. */
export function parseInteger(input: number | string): number {
  if (typeof input === 'number') return input;
  const text = input.trim().replace('−', '-');
  return /^-?\d+$/.test(text) ? Number(text) : NaN;
}

export function isIntegerInRange(value: number, range: IntegerRange): boolean {
  return Number.isInteger(value) && value >= range.min && value <= range.max;
}

/** An integer that a file gives as a number and a form as text. */
export function createIntegerField(
  range: IntegerRange,
  errorText: string,
): z.ZodType<number, number | string> {
  return z
    .union([z.number(), z.string()], errorText)
    .transform(parseInteger)
    .refine((value) => isIntegerInRange(value, range), errorText);
}
