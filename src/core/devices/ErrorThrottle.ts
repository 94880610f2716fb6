import type { Clock } from '../common/Clock';
import type { Reading } from './Reading';

export const MAX_REPEATED_ERROR_COUNT = 5;
export const ERROR_REMINDER_INTERVAL_MS = 30_000;
/** Longer than the interval of a polled device. */
const ERROR_RUN_TIMEOUT_MS = 1500;
const MAX_DISTINCT_ERROR_COUNT = 8;

/**
 * Limits the errors of a device that streams them. A run of errors ends with a value or a pause.
 * Within a run each text passes a few times, and after that one error passes as a reminder.
 */
export class ErrorThrottle {
  private readonly countsByErrorText = new Map<string, number>();
  private lastErrorTimeMs = -Infinity;
  private lastReportTimeMs = -Infinity;

  constructor(private readonly clock: Clock) {}

  /** Returns false if `reading` is an error that must be dropped. */
  admitReading(reading: Reading): boolean {
    if (reading.kind === 'value') {
      this.lastErrorTimeMs = -Infinity;
      return true;
    }
    const timeMs = this.clock.getMonotonicTimeMs();
    if (timeMs - this.lastErrorTimeMs > ERROR_RUN_TIMEOUT_MS) this.countsByErrorText.clear();
    this.lastErrorTimeMs = timeMs;

    const count = this.countsByErrorText.get(reading.errorText) ?? 0;
    const isWithinLimits =
      count < MAX_REPEATED_ERROR_COUNT && this.countsByErrorText.size < MAX_DISTINCT_ERROR_COUNT;
    if (isWithinLimits) this.countsByErrorText.set(reading.errorText, count + 1);
    else if (timeMs - this.lastReportTimeMs < ERROR_REMINDER_INTERVAL_MS) return false;
    this.lastReportTimeMs = timeMs;
    return true;
  }
}
