import type { Reading } from '../devices/Reading';
import type { Scan, ScanOutcome } from './Scan';
import { MASKED_VALUE, type ScanResult } from './ScanResult';

/** Captures the scheme and the rest of a URL without credentials, query and fragment. */
const LOGGED_URL_PATTERN = /^([^:]*:\/*)(?:[^/?#]*@)?([^?#]*)/;

/** Combines `scan` and `outcome`, and removes what must not be shown or stored. */
export function createScanResult(
  scan: Scan<Reading>,
  outcome: ScanOutcome,
  url: string,
): ScanResult {
  const { device, reading } = scan;
  const isMasked = device.maskValues || outcome.isPasswordField === true;
  const maskValue = (value: string): string => (isMasked && value ? MASKED_VALUE : value);
  const valueReading = reading.kind === 'value' ? reading : null;
  // A page's validation message can quote the value.
  const errorText =
    isMasked && valueReading?.parsedValue
      ? outcome.errorText?.replaceAll(valueReading.parsedValue, MASKED_VALUE)
      : outcome.errorText;
  const [, scheme = '', location = ''] = LOGGED_URL_PATTERN.exec(url) ?? [];
  return {
    sequenceNumber: scan.sequenceNumber,
    timeMs: scan.wallTimeMs,
    deviceId: device.id,
    deviceName: device.name,
    rawValue: maskValue(reading.rawValue),
    parsedValue: maskValue(valueReading?.parsedValue ?? ''),
    unit: valueReading?.unit ?? null,
    status: outcome.status,
    errorText: errorText ?? null,
    ruleId: outcome.rule?.id ?? null,
    ruleName: outcome.rule?.name ?? null,
    fieldLabel: outcome.fieldLabel || null,
    pageUrl: scheme + location,
    repeatCount: outcome.repeatCount ?? 1,
    duplicateKey: scan.duplicateKey,
  };
}
