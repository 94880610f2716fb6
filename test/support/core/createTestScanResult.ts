import type { ScanResult } from '../../../src/core/scanning/ScanResult';

/** Returns a posted scan of `value`, with `overrides` applied. */
export function createTestScanResult(
  value: string,
  overrides: Partial<ScanResult> = {},
): ScanResult {
  const deviceId = overrides.deviceId ?? 'ring-scanner';
  return {
    sequenceNumber: 1,
    timeMs: Date.UTC(2027, 0, 1, 9),
    deviceId,
    deviceName: 'Ring scanner',
    rawValue: value,
    parsedValue: value,
    unit: null,
    status: 'posted',
    errorText: null,
    ruleId: null,
    ruleName: null,
    fieldLabel: null,
    pageUrl: 'https://wms.example.test/receiving',
    repeatCount: 1,
    duplicateKey: `${deviceId}:${value}`,
    ...overrides,
  };
}
