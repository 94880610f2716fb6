import type { ScanResult, ScanStatus } from '../scanning/ScanResult';

/** One row of the scan log. */
export interface ScanEvent {
  id: string;
  /** Orders the rows by arrival, also across restarts. */
  sequenceNumber: number;
  /** ISO 8601. For `duplicate`, the time of the latest read. */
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
  /** The number of reads in this row; above 1 only for `duplicate`. */
  repeatCount: number;
}

/** Copies the fields by name, because `duplicateKey` holds the unmasked value. */
export function createEventFromResult(
  result: ScanResult,
  id: string,
  sequenceNumber: number,
): ScanEvent {
  return {
    id,
    sequenceNumber,
    at: new Date(result.timeMs).toISOString(),
    deviceId: result.deviceId,
    deviceName: result.deviceName,
    rawValue: result.rawValue,
    parsedValue: result.parsedValue,
    unit: result.unit,
    ruleId: result.ruleId,
    ruleName: result.ruleName,
    pageUrl: result.pageUrl,
    status: result.status,
    errorText: result.errorText,
    repeatCount: result.repeatCount,
  };
}
