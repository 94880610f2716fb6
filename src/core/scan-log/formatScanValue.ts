import type { ScanEvent } from './ScanEvent';

type ScanValue = Pick<ScanEvent, 'rawValue' | 'parsedValue' | 'unit'>;

/** Returns the parsed value with its unit, or the reader's text if it could not be parsed. */
export function formatScanValue({ rawValue, parsedValue, unit }: ScanValue): string {
  if (parsedValue === '') return rawValue || 'No value';
  return unit ? `${parsedValue} ${unit}` : parsedValue;
}
