import { Fraction } from 'fraction.js';
import { z } from 'zod';
import { formatDistance, METERS_PER_UNIT } from '../../measurement/formatDistance';
import { defineParser } from './Parser';

const DISTANCE_PATTERN = /^([-+]?(?:\d{1,15}(?:[.,]\d{1,24})?|\.\d{1,24})) *(mm|cm|m|in|ft)?$/;
const jsonDistanceSchema = z.object({ distance_m: z.union([z.number(), z.string()]) });

export const createDistanceParser = defineParser((text, { getMeasurement }) => {
  const meters = parseMeters(text.trim());
  return meters
    ? { kind: 'value', ...formatDistance(meters, getMeasurement()) }
    : { kind: 'error', errorText: 'Not a distance. Measure again, or check the parser.' };
});

function parseMeters(text: string): Fraction | null {
  const distanceText = text.startsWith('{') ? readJsonDistance(text) : text;
  const [, amount, unit = 'm'] = DISTANCE_PATTERN.exec(distanceText.toLowerCase()) ?? [];
  if (!amount) return null;
  const metersPerUnit = METERS_PER_UNIT[unit as keyof typeof METERS_PER_UNIT];
  return new Fraction(amount.replace(',', '.')).mul(metersPerUnit);
}

/** Returns `distance_m` as text, or an empty string if `json` does not hold it. */
function readJsonDistance(json: string): string {
  try {
    return String(jsonDistanceSchema.parse(JSON.parse(json)).distance_m);
  } catch {
    return '';
  }
}
