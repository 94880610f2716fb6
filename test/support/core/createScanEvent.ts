import { createEventFromResult, type ScanEvent } from '../../../src/core/scan-log/ScanEvent';
import { createTestScanResult } from './createTestScanResult';

/** Returns the log row of a posted scan of `value`, with `overrides` applied. */
export function createScanEvent(value: string, overrides: Partial<ScanEvent> = {}): ScanEvent {
  return { ...createEventFromResult(createTestScanResult(value), value, 1), ...overrides };
}
