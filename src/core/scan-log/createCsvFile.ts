import Papa from 'papaparse';
import type { TextFile } from '../common/systemServices';
import type { ScanEvent } from './ScanEvent';
import { STATUS_LABELS } from './statusLabels';

/** A spreadsheet may trim leading spaces, and may accept the full-width forms of `= + - @`. */
const FORMULA_PATTERN = /^\s*[=+\-@\t\r\n＝＋－＠]/;

const COLUMNS: Record<string, (event: ScanEvent) => string | number | null> = {
  Time: (event) => event.at,
  Device: (event) => event.deviceName,
  Value: (event) => event.parsedValue,
  Unit: (event) => event.unit,
  'Raw value': (event) => event.rawValue,
  Status: (event) => STATUS_LABELS[event.status],
  Reason: (event) => event.errorText,
  Reads: (event) => event.repeatCount,
  Rule: (event) => event.ruleName,
  Page: (event) => event.pageUrl,
};

/** Returns a CSV file with one row for each of `events`, named after `exportTimeMs` in UTC. */
export function createCsvFile(events: readonly ScanEvent[], exportTimeMs: number): TextFile {
  const cellReaders = Object.values(COLUMNS);
  const rows = events.map((event) => cellReaders.map((readCell) => readCell(event)));
  const csv = Papa.unparse([Object.keys(COLUMNS), ...rows], {
    quotes: true,
    escapeFormulae: FORMULA_PATTERN,
  });
  const timestamp = new Date(exportTimeMs).toISOString().replace(/[-:]|\.\d+/g, '');
  return {
    fileName: `scan-log-${timestamp}.csv`,
    mimeType: 'text/csv',
    // Excel reads a file as UTF-8 only if it starts with a byte order mark.
    text: Papa.BYTE_ORDER_MARK + csv,
  };
}
