import type { PageBridge } from '../bridge/PageBridge';
import type { Clock } from '../common/Clock';
import type { KeyboardScan } from '../devices/KeyboardSource';

/** Both documents can hear a part of one scan, and the operator needs to be told once. */
const INCOMPLETE_SCAN_MERGE_MS = 500;

/** Calls `onScan` for each keyboard scan in the page, including one that a page load cuts short. */
export function subscribeToKeyboardScans(
  bridge: PageBridge,
  clock: Clock,
  onScan: (scan: KeyboardScan) => void,
): void {
  let isScanArriving = false;
  let lastIncompleteTimeMs = -Infinity;

  function handleScan(scan: KeyboardScan): void {
    isScanArriving = false;
    if (scan.isIncomplete) {
      const timeMs = clock.getMonotonicTimeMs();
      if (timeMs - lastIncompleteTimeMs < INCOMPLETE_SCAN_MERGE_MS) return;
      lastIncompleteTimeMs = timeMs;
    }
    // A fragment gets no target, so nothing tells whether it is a part of a password.
    onScan(scan.isIncomplete ? { ...scan, text: '' } : scan);
  }

  bridge.subscribe('keyboardScan', handleScan);
  bridge.subscribe('keyBurst', ({ isArriving }) => (isScanArriving = isArriving));
  // A message that a document sends while it unloads is often lost.
  bridge.subscribe('ready', () => {
    if (isScanArriving) handleScan({ text: '', medianIntervalMs: 0, isIncomplete: true });
  });
}
