import type { Clock } from '../common/Clock';

/** A stream of duplicates ends after this long without one. */
export const DUPLICATE_STREAM_TIMEOUT_MS = 3000;
const MAX_REPORTED_KEYS_PER_STREAM = 100;

/**
 * An RFID reader repeats every tag in its range without end, so only the first duplicate of each
 * value in a stream is reported.
 */
export class DuplicateStreamDetector {
  private readonly reportedKeys = new Set<string>();
  private lastDuplicateTimeMs = -Infinity;

  constructor(private readonly clock: Clock) {}

  /** Records a duplicate read and returns whether it should be reported. */
  recordDuplicate(duplicateKey: string): boolean {
    const timeMs = this.clock.getMonotonicTimeMs();
    if (timeMs - this.lastDuplicateTimeMs >= DUPLICATE_STREAM_TIMEOUT_MS) this.reportedKeys.clear();
    this.lastDuplicateTimeMs = timeMs;

    if (this.reportedKeys.size >= MAX_REPORTED_KEYS_PER_STREAM) return false;
    if (this.reportedKeys.has(duplicateKey)) return false;
    this.reportedKeys.add(duplicateKey);
    return true;
  }
}
