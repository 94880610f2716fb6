import type { Clock } from '../common/Clock';

/** A longer silence ends a burst. It exceeds the slowest scanner setting, 200 ms a key. */
export const BURST_TIMEOUT_MS = 300;
const MIN_SCAN_LENGTH = 2;

export interface KeystrokeBurst {
  text: string;
  medianIntervalMs: number;
  /** The input was removed before the burst ended. */
  isIncomplete?: boolean;
}

export function isScannerBurst(burst: KeystrokeBurst, maxKeyIntervalMs: number): boolean {
  return burst.text.length >= MIN_SCAN_LENGTH && burst.medianIntervalMs < maxKeyIntervalMs;
}

/** Measures how fast text arrives in a native input, which reports only its whole value. */
export class KeystrokeRecorder {
  private inputText = '';
  private burstText = '';
  private changeTimesMs: number[] = [];

  constructor(private readonly clock: Clock) {}

  recordChange(inputText: string): void {
    const isAppended = inputText.startsWith(this.inputText);
    if (!isAppended || this.getSilenceMs() > BURST_TIMEOUT_MS) this.clearBurst();
    this.burstText += isAppended ? inputText.slice(this.inputText.length) : inputText;
    this.inputText = inputText;
    this.changeTimesMs.push(this.clock.getMonotonicTimeMs());
  }

  /** Returns the input's value without `burst`. The caller must put it into the input. */
  removeBurst(burst: KeystrokeBurst): string {
    this.inputText = this.inputText.slice(0, -burst.text.length);
    return this.inputText;
  }

  /** Returns and clears the latest burst, or returns `null` if there is none. */
  takeBurst(): KeystrokeBurst | null {
    const { burstText: text, changeTimesMs } = this;
    const intervalsMs = changeTimesMs
      .slice(1)
      .map((timeMs, index) => timeMs - (changeTimesMs[index] ?? timeMs))
      .sort((left, right) => left - right);
    // Some scanners commit the whole text at once; only the terminator's delay can be measured.
    const medianIntervalMs = intervalsMs[Math.floor(intervalsMs.length / 2)] ?? this.getSilenceMs();
    this.clearBurst();
    return text === '' ? null : { text, medianIntervalMs };
  }

  private getSilenceMs(): number {
    return this.clock.getMonotonicTimeMs() - (this.changeTimesMs.at(-1) ?? -Infinity);
  }

  private clearBurst(): void {
    this.burstText = '';
    this.changeTimesMs = [];
  }
}
