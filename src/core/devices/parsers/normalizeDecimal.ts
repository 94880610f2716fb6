/** Turns `+ 001,230` into `1.230`. Trailing zeros are kept, because they state the resolution. */
export function normalizeDecimal(text: string): string {
  const magnitude = text
    .replace(/^[-+ ]*0*/, '')
    .replace(',', '.')
    .replace(/^(?!\d)/, '0');
  return text.includes('-') && Number(magnitude) !== 0 ? `-${magnitude}` : magnitude;
}
