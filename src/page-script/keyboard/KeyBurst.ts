import type { KeyboardSettings } from '../../core/bridge/messages/connectionMessages';

/** Bluetooth and a busy system delay keys. A pause up to this long does not split a scan. */
export const MAX_STALL_MS = 200;
const MIN_SCAN_LENGTH = 2;
const MIN_UNTERMINATED_SCAN_LENGTH = 6;
/** One character more than the app accepts, so that it reports an oversized scan. */
const MAX_TEXT_LENGTH = 4097;

/** Characters that arrived with no long pause between them. Times are event timestamps. */
export class KeyBurst {
  text = '';
  /** An input method committed several characters at once. */
  hasCommittedText = false;
  #lastTimeMs: number;
  readonly #intervalsMs: number[] = [];
  #fastIntervalCount = 0;
  readonly #settings: KeyboardSettings;

  constructor(
    readonly startTimeMs: number,
    settings: KeyboardSettings,
  ) {
    this.#settings = settings;
    this.#lastTimeMs = startTimeMs;
  }

  /** True if at least half of the intervals so far are under `maxKeyIntervalMs`. */
  get isFast(): boolean {
    return this.#fastIntervalCount > 0 && this.#fastIntervalCount * 2 >= this.#intervalsMs.length;
  }

  /** True until the intervals show that a person is typing. */
  get canBeScan(): boolean {
    return this.isFast || this.#intervalsMs.length < MIN_SCAN_LENGTH;
  }

  /** The pause that ends the burst. */
  get timeoutMs(): number {
    return Math.max(MAX_STALL_MS, this.#settings.maxKeyIntervalMs * 2);
  }

  /** Adds one key's character, or the text that an input method committed at once. */
  addText(text: string, timeMs: number): void {
    const characters = [...text.slice(0, MAX_TEXT_LENGTH - this.text.length)];
    this.hasCommittedText ||= characters.length > 1;
    for (const character of characters) {
      if (this.text !== '') this.#addInterval(timeMs - this.#lastTimeMs);
      this.text += character;
      this.#lastTimeMs = timeMs;
    }
    this.#lastTimeMs = timeMs;
  }

  isContinuedAt(timeMs: number): boolean {
    return timeMs - this.#lastTimeMs <= this.timeoutMs;
  }

  /** Tells whether a key at `timeMs` follows at a scanner's speed. */
  isFastKeyAt(timeMs: number): boolean {
    return timeMs - this.#lastTimeMs < this.#settings.maxKeyIntervalMs;
  }

  isScanWithTerminatorAt(timeMs: number): boolean {
    // A word suggestion is committed at once too; only the speed of Enter tells them apart.
    if (this.hasCommittedText && !this.isFastKeyAt(timeMs)) return false;
    return this.#isScanOfLength(MIN_SCAN_LENGTH);
  }

  isScanWithoutTerminator(): boolean {
    return (
      this.#settings.terminator === 'none' &&
      !this.hasCommittedText &&
      this.#isScanOfLength(MIN_UNTERMINATED_SCAN_LENGTH)
    );
  }

  getMedianIntervalMs(): number {
    const intervalsMs = [...this.#intervalsMs].sort((left, right) => left - right);
    const { length } = intervalsMs;
    return ((intervalsMs[(length - 1) >> 1] ?? 0) + (intervalsMs[length >> 1] ?? 0)) / 2;
  }

  #isScanOfLength(minLength: number): boolean {
    return (
      this.isFast &&
      this.text.length >= minLength &&
      this.getMedianIntervalMs() < this.#settings.maxKeyIntervalMs
    );
  }

  #addInterval(intervalMs: number): void {
    this.#intervalsMs.push(intervalMs);
    if (intervalMs < this.#settings.maxKeyIntervalMs) this.#fastIntervalCount += 1;
  }
}
