import type { Clock } from '../common/Clock';

const REQUIRED_TAP_COUNT = 5;
const TAP_WINDOW_MS = 3000;

/** Recognizes the gesture that opens the PIN prompt: consecutive taps in the exit corner. */
export class ExitTapDetector {
  private tapTimesMs: number[] = [];

  constructor(private readonly clock: Clock) {}

  /** Returns `true` if this tap completes the gesture. A tap outside the corner starts it over. */
  recordTap({ isInCorner }: { isInCorner: boolean }): boolean {
    const nowMs = this.clock.getMonotonicTimeMs();
    const recentTimesMs = this.tapTimesMs.filter((timeMs) => nowMs - timeMs <= TAP_WINDOW_MS);
    const isComplete = isInCorner && recentTimesMs.length + 1 === REQUIRED_TAP_COUNT;
    this.tapTimesMs = isInCorner && !isComplete ? [...recentTimesMs, nowMs] : [];
    return isComplete;
  }
}
