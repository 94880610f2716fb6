/** The fourth digit of a measure or amount is its number of decimals; `n` stands for any. */
const MEASURE_AI_PATTERN = /^3[1-69]\d[\dn]$/;

/** The application identifiers that the editor offers by name. A rule can hold any other. */
export const NAMED_AIS: readonly { ai: string; name: string }[] = [
  { ai: '10', name: 'Lot' },
  { ai: '17', name: 'Expiry date' },
  { ai: '21', name: 'Serial' },
  { ai: '11', name: 'Production date' },
  { ai: '13', name: 'Packaging date' },
  { ai: '15', name: 'Best before date' },
  { ai: '30', name: 'Item count' },
  { ai: '37', name: 'Units contained' },
  { ai: '310n', name: 'Net weight (kg)' },
  { ai: '320n', name: 'Net weight (lb)' },
  { ai: '330n', name: 'Gross weight (kg)' },
  { ai: '311n', name: 'Length (m)' },
  { ai: '315n', name: 'Net volume (l)' },
  { ai: '01', name: 'Product (GTIN)' },
  { ai: '02', name: 'Contained product (GTIN)' },
  { ai: '00', name: 'Shipping container (SSCC)' },
  { ai: '400', name: 'Purchase order' },
  { ai: '414', name: 'Location (GLN)' },
  { ai: '8003', name: 'Returnable asset (GRAI)' },
  { ai: '8004', name: 'Individual asset (GIAI)' },
];

export function isMeasureAi(ai: string): boolean {
  return MEASURE_AI_PATTERN.test(ai);
}

/** Maps `310`, `3102` and `3103` to `310n`, since they differ only in precision. */
export function getAiFamily(ai: string): string {
  const family = `${ai.slice(0, 3)}n`;
  return isMeasureAi(family) ? family : ai;
}

export function getAiName(ai: string): string {
  const family = getAiFamily(ai);
  return NAMED_AIS.find((entry) => entry.ai === family)?.name ?? `Identifier (${ai})`;
}
