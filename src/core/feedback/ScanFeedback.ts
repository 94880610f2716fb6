import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CancelTimer, Clock } from '../common/Clock';
import type { FeedbackPlayer, FeedbackSignal } from '../common/systemServices';
import type { UpdateScheduler } from '../common/UpdateScheduler';
import type { ConfigurationStore } from '../configuration/ConfigurationStore';
import type { ScanResult } from '../scanning/ScanResult';
import { DuplicateStreamDetector } from './DuplicateStreamDetector';
import { getFeedbackSignal, hasHigherPriority } from './feedbackSignal';
import { SignalThrottle } from './SignalThrottle';

/** How long a notice stays on screen before one of lower priority can replace it. */
export const NOTICE_HOLD_MS: Record<FeedbackSignal, number> = {
  posted: 700,
  duplicate: 0,
  failed: 3000,
};

/** How long a notice stays on screen if no other follows. */
export const NOTICE_DURATIONS_MS: Record<FeedbackSignal, number> = {
  posted: 3000,
  duplicate: 3000,
  failed: 6000,
};

export interface ScanNotice {
  signal: FeedbackSignal;
  result: ScanResult;
  /** The number of failures that this one replaced before their hold time had elapsed. */
  replacedFailureCount: number;
}

interface ScanFeedbackState {
  notice: ScanNotice | null;
}

interface ScanFeedbackOptions {
  configuration: ConfigurationStore;
  feedbackPlayer: FeedbackPlayer;
  clock: Clock;
  scheduler: UpdateScheduler;
}

/** Tells the operator the result of each scan, with a notice, a sound and a vibration. */
export class ScanFeedback {
  readonly store: StoreApi<ScanFeedbackState> = createStore<ScanFeedbackState>(() => ({
    notice: null,
  }));

  private readonly signalThrottle: SignalThrottle;
  private readonly duplicateStream: DuplicateStreamDetector;
  private pendingNotice: ScanNotice | null = null;
  private isNoticeHeld = false;
  private cancelTimer: CancelTimer | null = null;

  constructor(private readonly options: ScanFeedbackOptions) {
    const { clock, configuration, feedbackPlayer } = options;
    this.duplicateStream = new DuplicateStreamDetector(clock);
    this.signalThrottle = new SignalThrottle({
      clock,
      playSignal(signal) {
        if (configuration.store.getState().profile.soundOn) feedbackPlayer.playSound(signal);
        feedbackPlayer.playVibration(signal);
      },
    });
  }

  reportResult(result: ScanResult): void {
    const signal = getFeedbackSignal(result.status);
    if (signal === 'duplicate' && !this.duplicateStream.recordDuplicate(result.duplicateKey))
      return;
    this.signalThrottle.requestSignal(signal);

    if (this.pendingNotice && hasHigherPriority(this.pendingNotice.signal, signal)) return;
    const replacedFailureCount = signal === 'failed' ? this.countReplacedFailures() : 0;
    this.pendingNotice = { signal, result, replacedFailureCount };
    this.options.scheduler.scheduleUpdate(this.publishPendingNotice);
  }

  dispose(): void {
    this.signalThrottle.dispose();
    this.cancelTimer?.();
    this.pendingNotice = null;
  }

  private getHeldNotice(): ScanNotice | null {
    return this.isNoticeHeld ? this.store.getState().notice : null;
  }

  private countReplacedFailures(): number {
    const notice =
      this.pendingNotice?.signal === 'failed' ? this.pendingNotice : this.getHeldNotice();
    return notice?.signal === 'failed' ? notice.replacedFailureCount + 1 : 0;
  }

  private readonly publishPendingNotice = (): void => {
    const notice = this.pendingNotice;
    const heldNotice = this.getHeldNotice();
    if (!notice || (heldNotice && hasHigherPriority(heldNotice.signal, notice.signal))) return;

    this.pendingNotice = null;
    this.isNoticeHeld = true;
    this.restartTimer(NOTICE_HOLD_MS[notice.signal], () => this.releaseNotice(notice));
    this.store.setState({ notice });
  };

  private releaseNotice(notice: ScanNotice): void {
    const { signal } = notice;
    this.isNoticeHeld = false;
    const remainingMs = NOTICE_DURATIONS_MS[signal] - NOTICE_HOLD_MS[signal];
    this.restartTimer(remainingMs, () => this.expireNotice(notice));
    if (this.pendingNotice) this.options.scheduler.scheduleUpdate(this.publishPendingNotice);
  }

  private expireNotice(notice: ScanNotice): void {
    this.options.scheduler.scheduleUpdate(() => {
      // An earlier update of the same batch may have published a new notice.
      if (this.store.getState().notice === notice) this.store.setState({ notice: null });
    });
  }

  private restartTimer(delayMs: number, callback: () => void): void {
    this.cancelTimer?.();
    this.cancelTimer = this.options.clock.startTimer(delayMs, callback);
  }
}
