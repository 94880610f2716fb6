import type { Device } from '../../configuration/schemas/deviceSchema';
import { normalizeHex } from '../bytes';
import { defineParser } from './Parser';

const MAX_HEX_DIGIT_COUNT = 16;

/** Inclusive bit indexes. Bit 0 is transmitted first. */
type BitRange = [firstIndex: number, lastIndex: number];

interface ParityCheck {
  parity: 'even' | 'odd';
  /** Includes the parity bit. */
  range: BitRange;
  excludesIndex?: (index: number) => boolean;
}

interface WiegandLayout {
  bitCount: number;
  facility: BitRange | null;
  card: BitRange;
  parityChecks: ParityCheck[];
}

/** A leading even parity bit and a trailing odd one, each over half of the bits. */
function listHalfParityChecks(bitCount: number): ParityCheck[] {
  return [
    { parity: 'even', range: [0, Math.ceil(bitCount / 2) - 1] },
    { parity: 'odd', range: [Math.floor(bitCount / 2), bitCount - 1] },
  ];
}

const LAYOUTS: Record<Device['wiegandFormat'], WiegandLayout> = {
  h10301: { bitCount: 26, facility: [1, 8], card: [9, 24], parityChecks: listHalfParityChecks(26) },
  h10306: {
    bitCount: 34,
    facility: [1, 16],
    card: [17, 32],
    parityChecks: listHalfParityChecks(34),
  },
  corporate1000: {
    bitCount: 35,
    facility: [2, 13],
    card: [14, 33],
    parityChecks: [
      { parity: 'even', range: [1, 33], excludesIndex: (index) => index > 1 && index % 3 === 1 },
      { parity: 'odd', range: [1, 34], excludesIndex: (index) => index % 3 === 0 },
      { parity: 'odd', range: [0, 34] },
    ],
  },
  h10302: { bitCount: 37, facility: null, card: [1, 35], parityChecks: listHalfParityChecks(37) },
  h10304: {
    bitCount: 37,
    facility: [1, 16],
    card: [17, 35],
    parityChecks: listHalfParityChecks(37),
  },
};

export const createWiegandParser = defineParser((text, { device }) => {
  const { bitCount, facility, card, parityChecks } = LAYOUTS[device.wiegandFormat];
  const bits = parseBits(text, bitCount);
  if (!bits) {
    return { kind: 'error', errorText: `Not a ${bitCount}-bit card. Check the card format.` };
  }
  if (!parityChecks.every((check) => passesParityCheck(bits, check))) {
    return { kind: 'error', errorText: 'Card failed its parity check. Present it again.' };
  }
  const fields = facility ? [facility, card] : [card];
  const numbers = fields.map(([first, last]) => parseInt(bits.slice(first, last + 1), 2));
  return { kind: 'value', parsedValue: numbers.join(':') };
});

/** Returns `bitCount` bits from a bit string or from right-aligned hex. */
function parseBits(text: string, bitCount: number): string | null {
  const digits = normalizeHex(text);
  if (!digits) return null;
  if (/^[01]+$/.test(digits)) {
    if (digits.length === bitCount) return digits;
    // Too short for padded hex, so this is a truncated bit string.
    if (digits.length * 4 < bitCount) return null;
  }
  if (digits.length > MAX_HEX_DIGIT_COUNT) return null;
  const bits = BigInt(`0x${digits}`).toString(2).padStart(bitCount, '0');
  return bits.length === bitCount ? bits : null;
}

function passesParityCheck(bits: string, { parity, range, excludesIndex }: ParityCheck): boolean {
  let setBitCount = 0;
  for (let index = range[0]; index <= range[1]; index++) {
    if (bits[index] === '1' && !excludesIndex?.(index)) setBitCount++;
  }
  return setBitCount % 2 === (parity === 'even' ? 0 : 1);
}
