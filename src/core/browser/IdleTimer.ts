import type { CancelTimer, Clock } from '../common/Clock';

/** Calls `onIdle` once after each period without activity. Recording activity is O(1). */
export class IdleTimer {
  private timeoutMs: number | null = null;
  private lastActivityTimeMs = 0;
  private cancelTimer: CancelTimer | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly onIdle: () => void,
  ) {}

  /** `null` stops the timer. */
  setTimeoutMs(timeoutMs: number | null): void {
    if (timeoutMs === this.timeoutMs) return;
    this.timeoutMs = timeoutMs;
    this.cancelTimer?.();
    this.cancelTimer = null;
    this.recordActivity();
  }

  recordActivity(): void {
    if (this.timeoutMs === null) return;
    this.lastActivityTimeMs = this.clock.getMonotonicTimeMs();
    if (!this.cancelTimer) this.checkDeadline(this.timeoutMs);
  }

  private checkDeadline(timeoutMs: number): void {
    const remainingMs = this.lastActivityTimeMs + timeoutMs - this.clock.getMonotonicTimeMs();
    if (remainingMs > 0) {
      this.cancelTimer = this.clock.startTimer(remainingMs, () => this.checkDeadline(timeoutMs));
    } else {
      this.cancelTimer = null;
      this.onIdle();
    }
  }
}
