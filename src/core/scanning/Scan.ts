import type { Device } from '../configuration/schemas/deviceSchema';
import type { Rule } from '../configuration/schemas/ruleSchema';
import type { Reading, ValueReading } from '../devices/Reading';
import type { ScanStatus } from './ScanResult';

/** A reading with the circumstances of its arrival. */
export interface Scan<ScanReading extends Reading = ValueReading> {
  sequenceNumber: number;
  wallTimeMs: number;
  monotonicTimeMs: number;
  device: Device;
  reading: ScanReading;
  duplicateKey: string;
  /** The origin that was open on arrival. No other origin may receive the scan. */
  origin: string | null;
}

export interface ScanOutcome {
  status: ScanStatus;
  errorText?: string;
  rule?: Rule | null;
  fieldLabel?: string;
  /** The URL that rules were matched against, if the scan got that far. */
  url?: string;
  isPasswordField?: boolean;
  /** The scan was aimed at a rule's `nextSelector`. */
  isChained?: boolean;
  repeatCount?: number;
}
