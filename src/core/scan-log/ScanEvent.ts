import type { ScanStatus } from '../scanning/ScanResult';

/** One row of the scan log. */
export interface ScanEvent {
  id: string;
  /** Orders the rows by arrival, also across restarts. */
  sequenceNumber: number;
  /** ISO 8601. */
  at: string;
  deviceId: string;
  deviceName: string;
  rawValue: string;
  parsedValue: string;
  unit: string | null;
  ruleId: string | null;
  ruleName: string | null;
  /** Origin and path only. Empty if no page was open. */
  pageUrl: string;
  status: ScanStatus;
  errorText: string | null;
  repeatCount: number;
}
