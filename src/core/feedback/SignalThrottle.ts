import type { CancelTimer, Clock } from '../common/Clock';
import type { FeedbackSignal } from '../common/systemServices';
import { hasHigherPriority } from './feedbackSignal';

/** The length of each sound and vibration, plus a gap that keeps two signals distinct. */
export const SIGNAL_DURATIONS_MS: Record<FeedbackSignal, number> = {
  posted: 150,
  duplicate: 300,
  failed: 600,
};

interface SignalThrottleOptions {
  clock: Clock;
  playSignal(signal: FeedbackSignal): void;
}

/**
 * Plays one signal at a time. A signal of higher priority interrupts the active one. Of the
 * others, the one with the highest priority plays when the active one ends.
 */
export class SignalThrottle {
  private activeSignal: FeedbackSignal | null = null;
  private activeEndTimeMs = 0;
  private pendingSignal: FeedbackSignal | null = null;
  private cancelTimer: CancelTimer | null = null;

  constructor(private readonly options: SignalThrottleOptions) {}

  requestSignal(signal: FeedbackSignal): void {
    // Android stops timers behind another activity, where the sound is the only feedback.
    if (this.options.clock.getMonotonicTimeMs() > this.activeEndTimeMs) this.endSignal();
    if (!this.activeSignal || hasHigherPriority(signal, this.activeSignal)) {
      this.startSignal(signal);
    } else if (!this.pendingSignal || hasHigherPriority(signal, this.pendingSignal)) {
      this.pendingSignal = signal;
    }
  }

  dispose(): void {
    this.cancelTimer?.();
  }

  private startSignal(signal: FeedbackSignal): void {
    this.activeSignal = signal;
    this.activeEndTimeMs = this.options.clock.getMonotonicTimeMs() + SIGNAL_DURATIONS_MS[signal];
    this.pendingSignal = null;
    this.cancelTimer?.();
    this.cancelTimer = this.options.clock.startTimer(SIGNAL_DURATIONS_MS[signal], () =>
      this.endSignal(),
    );
    this.options.playSignal(signal);
  }

  private endSignal(): void {
    this.activeSignal = null;
    if (this.pendingSignal) this.startSignal(this.pendingSignal);
  }
}
