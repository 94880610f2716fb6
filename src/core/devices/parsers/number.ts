import { normalizeDecimal } from './normalizeDecimal';
import { defineParser } from './Parser';

const NUMBER_PATTERN = /((?:[-+] *)?(?:\d+(?:\.\d+)?|\.\d+))(e[-+]?\d{1,2}(?![\d.]))?/gi;
/** A lone comma between digits, on a line with no point, is a decimal comma. */
const DECIMAL_COMMA_PATTERN = /^[^.,]*\d,\d[^.,]*$/;
const DEVICE_ERROR_PATTERN = /^\W*err/i;

export const createNumberParser = defineParser((text) => {
  if (DEVICE_ERROR_PATTERN.test(text)) {
    return { kind: 'error', errorText: 'The device reported an error. Check its display.' };
  }
  const line = DECIMAL_COMMA_PATTERN.test(text) ? text.replace(',', '.') : text;
  const [, decimal, exponent = ''] = [...line.matchAll(NUMBER_PATTERN)].pop() ?? [];
  return decimal
    ? { kind: 'value', parsedValue: normalizeDecimal(decimal) + exponent }
    : { kind: 'error', errorText: 'No number in this reading. Try again, or check the parser.' };
});
