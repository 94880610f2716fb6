import type { FeedbackPlayer, FeedbackSignal } from '../../src/core/common/systemServices';

/** Records the signals in place of playing them. */
export class FakeFeedbackPlayer implements FeedbackPlayer {
  readonly sounds: FeedbackSignal[] = [];
  readonly vibrations: FeedbackSignal[] = [];

  playSound(signal: FeedbackSignal): void {
    this.sounds.push(signal);
  }

  playVibration(signal: FeedbackSignal): void {
    this.vibrations.push(signal);
  }
}
