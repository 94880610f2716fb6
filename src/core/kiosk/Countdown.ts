import type { CancelTimer, Clock } from '../common/Clock';

const TICK_INTERVAL_MS = 1000;

/** Counts down on the monotonic clock and reports the remaining whole seconds, ending with 0. */
export class Countdown {
  private cancelTimer: CancelTimer | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly onTick: (remainingSeconds: number) => void,
  ) {}

  start(durationMs: number): void {
    this.stop();
    this.reportTick(this.clock.getMonotonicTimeMs() + durationMs);
  }

  stop(): void {
    this.cancelTimer?.();
    this.cancelTimer = null;
  }

  // Timers on iOS follow the wall clock and fire early if it is moved forward, so each tick
  // measures the remaining time again.
  private reportTick(endTimeMs: number): void {
    const remainingMs = Math.max(0, endTimeMs - this.clock.getMonotonicTimeMs());
    if (remainingMs > 0) {
      const delayMs = remainingMs % TICK_INTERVAL_MS || TICK_INTERVAL_MS;
      this.cancelTimer = this.clock.startTimer(delayMs, () => this.reportTick(endTimeMs));
    }
    this.onTick(Math.ceil(remainingMs / TICK_INTERVAL_MS));
  }
}
