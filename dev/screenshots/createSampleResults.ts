import type { ScanResult } from '../../src/core/scanning/ScanResult';
import { createTestScanResult } from '../../test/support/core/createTestScanResult';

const SECONDS_PER_DAY = 86_400;
const SKU_RULE = { ruleName: 'SKU, then quantity', fieldLabel: 'SKU' };
const TAG = 'E2801160600002084A1B3C4D';

/** Each entry is an age in seconds, a value and the fields that differ from a posted barcode. */
const SAMPLES: [number, string, Partial<ScanResult>][] = [
  [SECONDS_PER_DAY + 90, '••••••••', { deviceName: 'Badge reader', ruleName: 'Badge' }],
  [SECONDS_PER_DAY, '010400638133393110LOT7\x1d17270331', { ruleName: 'Lot and expiry' }],
  [587, '5901234123457', SKU_RULE],
  [
    552,
    '18.45',
    {
      deviceName: 'Dock scale',
      rawValue: 'ST,GS,+  18.45kg',
      unit: 'kg',
      ruleName: 'Parcel weight',
    },
  ],
  [365, 'BIN-42', { status: 'noTarget', errorText: 'No target field' }],
  [
    267,
    'ABC',
    { status: 'error', errorText: 'Value rejected by rule', ruleName: SKU_RULE.ruleName },
  ],
  [235, '12 3/8', { deviceName: 'DISTO D2', rawValue: '0.3143', unit: 'in' }],
  [9, TAG, { deviceName: 'UHF sled', status: 'duplicate', repeatCount: 12 }],
  [0, '4006381333931', SKU_RULE],
];

/** Returns results of every kind from today and yesterday, oldest first. */
export function createSampleResults(): ScanResult[] {
  return SAMPLES.map(([ageSeconds, value, overrides], index) =>
    createTestScanResult(value, {
      ...overrides,
      sequenceNumber: index + 1,
      timeMs: Date.now() - ageSeconds * 1000,
    }),
  );
}

/** Returns a full log with 200-character values and long names. */
export function createOversizedResults(): ScanResult[] {
  return Array.from({ length: 500 }, (_, index) =>
    createTestScanResult(`${TAG.repeat(8)}${String(index).padStart(8, '0')}`, {
      sequenceNumber: index + 1,
      timeMs: Date.now() - (500 - index) * 1000,
      deviceName: 'Fixed UHF portal at the north loading dock, door 14',
      fieldLabel: 'Serial shipping container code',
      status: index % 4 === 2 ? 'duplicate' : 'posted',
    }),
  );
}
