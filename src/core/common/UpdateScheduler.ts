import type { CancelTimer, Clock } from './Clock';

export const MIN_UPDATE_INTERVAL_MS = 110;

/**
 * Batches the store updates that scans cause, so that React renders fewer than 10 times a second
 * at any read rate. The first update after an idle interval runs in the next task.
 */
export class UpdateScheduler {
  private readonly pendingUpdates = new Set<() => void>();
  private lastFlushTimeMs = -Infinity;
  private cancelTimer: CancelTimer | null = null;

  constructor(private readonly clock: Clock) {}

  /** Runs `update` once in the next batch, however often the same function is scheduled. */
  scheduleUpdate(update: () => void): void {
    this.pendingUpdates.add(update);
    if (this.cancelTimer) return;
    const elapsedMs = this.clock.getMonotonicTimeMs() - this.lastFlushTimeMs;
    const delayMs = Math.max(0, MIN_UPDATE_INTERVAL_MS - elapsedMs);
    this.cancelTimer = this.clock.startTimer(delayMs, () => this.flushUpdates());
  }

  dispose(): void {
    this.cancelTimer?.();
    this.cancelTimer = null;
    this.pendingUpdates.clear();
  }

  private flushUpdates(): void {
    this.cancelTimer = null;
    this.lastFlushTimeMs = this.clock.getMonotonicTimeMs();
    const updates = [...this.pendingUpdates];
    this.pendingUpdates.clear();
    updates.forEach((update) => update());
  }
}
