import type { ScanStatus } from '../scanning/ScanResult';

/** The operator's word for each status, on screen and in the CSV file. */
export const STATUS_LABELS: Record<ScanStatus, string> = {
  posted: 'Posted',
  duplicate: 'Duplicate',
  noTarget: 'No target',
  error: 'Error',
};
