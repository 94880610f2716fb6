import { normalizeDecimal } from './normalizeDecimal';

export interface ScaleWeight {
  kind: 'weight';
  value: string;
  /** Lower case. A Sartorius scale omits it while the weight is unstable. */
  unit: string | null;
  isStable: boolean;
}

export type ScaleLine = ScaleWeight | { kind: 'error'; errorText: string };

const MAX_SCALE_LINE_LENGTH = 64;
const VALUE = String.raw`((?:[-+] *)?\d+(?:[.,]\d+)?)`;
const UNIT = '([a-zA-Z%]{1,4})';

/**
 * Each `pattern` captures the value and the unit. None accepts `18.45kg` or `+18.45kg`, which can be
 * the end of the unstable `US,GS,+118.45kg` or `US,GS,+18.45kg`.
 */
const WEIGHT_FORMATS = [
  // Mettler Toledo MT-SICS: `S S     100.00 g`
  { pattern: new RegExp(`^S +[SD] +${VALUE} +${UNIT}$`), unstablePattern: /^S +D/ },
  // A&D and CAS: `ST,+0000.000  g`, `ST,GS,+  1.500kg`
  {
    pattern: new RegExp(`^(?:ST|US),(?:(?:GS|NT),?)? *${VALUE}[ ,]*${UNIT}$`),
    unstablePattern: /^US/,
  },
  // Ohaus and stable Sartorius SBI: `53.98     g ? N`, `N     +   123.56 g`
  {
    pattern: new RegExp(`^(?:[NG]#? +)?${VALUE} +${UNIT}(?: *\\?)?(?: +(?:N|G|NET))?$`),
    unstablePattern: /\?/,
  },
  // Unstable Sartorius SBI, which has no unit: `N     -     0.12`
  { pattern: new RegExp(`^(?:[NG]#? +|(?=[-+]))${VALUE}$`), unstablePattern: /^/ },
];

const STATUS_FORMATS = [
  { pattern: /^(?:S +\+$|OL\b(?!,-)|Stat +H)/, errorText: 'Scale is overloaded. Remove the load.' },
  { pattern: /^(?:S +-$|OL,-|Stat +L)/, errorText: 'Scale is below its range. Zero the scale.' },
  { pattern: /^S +I$/, errorText: 'Scale is busy. Weigh again.' },
  { pattern: /^(?:E[STL]$|EC,|Stat\b)/, errorText: 'Scale reported an error. Check its display.' },
];

export function parseScaleLine(text: string): ScaleLine {
  const line = text.trim();
  const status = STATUS_FORMATS.find(({ pattern }) => pattern.test(line));
  if (status) return { kind: 'error', errorText: status.errorText };

  const formats = line.length <= MAX_SCALE_LINE_LENGTH ? WEIGHT_FORMATS : [];
  for (const { pattern, unstablePattern } of formats) {
    const [, value, unit] = pattern.exec(line) ?? [];
    if (!value) continue;
    return {
      kind: 'weight',
      value: normalizeDecimal(value),
      unit: unit?.toLowerCase().replace('lbs', 'lb') ?? null,
      isStable: !unstablePattern.test(line),
    };
  }
  return { kind: 'error', errorText: 'Not a weight. Weigh again, or check the parser.' };
}
