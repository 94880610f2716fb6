export type ScanStatus = 'posted' | 'duplicate' | 'noTarget' | 'error';

/** Replaces the value of a scan that is aimed at a password field or comes from a masked device. */
export const MASKED_VALUE = '••••••••';

/** The single outcome of a reading. The log, the feedback and the device list consume it. */
export interface ScanResult {
  /** Increases in the order of arrival, from 1 at app start. Results can complete out of order. */
  sequenceNumber: number;
  /** Wall time of arrival. */
  timeMs: number;
  deviceId: string;
  deviceName: string;
  /** Already masked where required. */
  rawValue: string;
  /** Already masked where required. Empty if the reading had no value. */
  parsedValue: string;
  unit: string | null;
  status: ScanStatus;
  /** Text for the operator; set for `noTarget` and `error`. */
  errorText: string | null;
  ruleId: string | null;
  ruleName: string | null;
  /** The page's label of the field that received the value. */
  fieldLabel: string | null;
  /** Origin and path only. Empty if no page was open. */
  pageUrl: string;
  /** The number of reads that this result stands for; above 1 only for `duplicate`. */
  repeatCount: number;
  /** Equal for the same device and unmasked value. It must never be stored or shown. */
  duplicateKey: string;
}
