import { STATUS_LABELS } from '../scan-log/statusLabels';
import type { ScanNotice } from './ScanFeedback';

/** Returns the line below the value in the scan toast, such as "Posted to SKU · Ring scanner". */
export function describeNotice({ signal, result }: ScanNotice): string {
  switch (signal) {
    case 'posted': {
      const outcome = result.fieldLabel ? `Posted to ${result.fieldLabel}` : 'Posted';
      return `${outcome} · ${result.deviceName}`;
    }
    case 'duplicate':
      return 'Duplicate, not posted';
    case 'failed':
      return result.errorText ?? STATUS_LABELS[result.status];
  }
}

/** Returns the headline of a failure. It avoids "not posted": an unconfirmed scan may have been. */
export function describeFailureCount({ replacedFailureCount }: ScanNotice): string {
  return replacedFailureCount === 0 ? 'Scan failed' : `${replacedFailureCount + 1} scans failed`;
}
