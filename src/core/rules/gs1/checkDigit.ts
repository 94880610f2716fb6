/** The number of leading digits that end in a check digit, by application identifier. */
const CHECKED_LENGTHS: [ai: RegExp, digitCount: number][] = [
  [/^(00|801[78])$/, 18],
  [/^402$/, 17],
  [/^(0[123]|800[36]|8026)$/, 14],
  [/^(25[35]|41[0-7])$/, 13],
];

/** Returns `true` also for an application identifier that has no check digit. */
export function hasValidElementCheckDigit(ai: string, data: string): boolean {
  const digitCount = CHECKED_LENGTHS.find(([pattern]) => pattern.test(ai))?.[1];
  if (digitCount === undefined) return true;
  return data.length >= digitCount && hasValidCheckDigit(data.slice(0, digitCount));
}

/** Checks an EAN-8, UPC-E, UPC-A, EAN-13 or ITF-14 number. */
export function hasValidGtinCheckDigit(digits: string): boolean {
  const mayBeUpcE = /^0\d{7}$/.test(digits);
  return hasValidCheckDigit(digits) || (mayBeUpcE && hasValidCheckDigit(expandUpcE(digits)));
}

function hasValidCheckDigit(digits: string): boolean {
  if (!/^\d+$/.test(digits)) return false;
  const weightedSum = [...digits]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3), 0);
  return weightedSum % 10 === 0;
}

/** UPC-E carries the check digit of its UPC-A form. Its seventh digit locates the omitted zeros. */
function expandUpcE(digits: string): string {
  const layoutDigit = Number(digits[6]);
  const checkDigit = digits.slice(7);
  if (layoutDigit <= 2) {
    return `${digits.slice(0, 3)}${layoutDigit}0000${digits.slice(3, 6)}${checkDigit}`;
  }
  if (layoutDigit <= 4) {
    const zeroOffset = layoutDigit + 1;
    return `${digits.slice(0, zeroOffset)}00000${digits.slice(zeroOffset, 6)}${checkDigit}`;
  }
  return `${digits.slice(0, 6)}0000${layoutDigit}${checkDigit}`;
}
