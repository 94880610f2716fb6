import type { CancelTimer, Clock } from '../../src/core/common/Clock';

interface Timer {
  dueTimeMs: number;
  callback: () => void;
}

export class FakeClock implements Clock {
  private monotonicTimeMs = 0;
  private wallTimeOffsetMs = Date.UTC(2027, 0, 1, 9);
  private readonly timers = new Set<Timer>();

  get pendingTimerCount(): number {
    return this.timers.size;
  }

  getWallTimeMs(): number {
    return this.wallTimeOffsetMs + this.monotonicTimeMs;
  }

  getMonotonicTimeMs(): number {
    return this.monotonicTimeMs;
  }

  startTimer(delayMs: number, callback: () => void): CancelTimer {
    const timer = { dueTimeMs: this.monotonicTimeMs + delayMs, callback };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  /** Changes the wall clock alone, as a user does in the system settings. */
  shiftWallTimeByMs(offsetMs: number): void {
    this.wallTimeOffsetMs += offsetMs;
  }

  /** Advances both clocks and runs the due timers synchronously, in order. */
  advanceByMs(durationMs: number): void {
    const endTimeMs = this.monotonicTimeMs + durationMs;
    while (this.runNextTimer(endTimeMs));
    this.monotonicTimeMs = endTimeMs;
  }

  /** Advances both clocks and runs no timer, as Android does behind another activity. */
  advanceWithoutTimersByMs(durationMs: number): void {
    this.monotonicTimeMs += durationMs;
  }

  /** Like `advanceByMs`, but lets promises settle before and after each timer. */
  async advanceByMsAsync(durationMs: number): Promise<void> {
    const endTimeMs = this.monotonicTimeMs + durationMs;
    do await new Promise((resolve) => setImmediate(resolve));
    while (this.runNextTimer(endTimeMs));
    this.monotonicTimeMs = endTimeMs;
  }

  private runNextTimer(endTimeMs: number): boolean {
    const [timer] = [...this.timers].sort((left, right) => left.dueTimeMs - right.dueTimeMs);
    if (!timer || timer.dueTimeMs > endTimeMs) return false;
    this.timers.delete(timer);
    this.monotonicTimeMs = Math.max(this.monotonicTimeMs, timer.dueTimeMs);
    timer.callback();
    return true;
  }
}
