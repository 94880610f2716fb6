import type { PageChannel } from '../PageChannel';
import { getEventTarget } from './KeyListener';
import type { ScanDetector } from './ScanDetector';

/** Autocorrection deletes a word and commits its replacement within this time. */
const CORRECTION_INTERVAL_MS = 50;

/** Hears the Android scanners that act as an input method: their text comes with no key. */
export class InputMethodListener {
  #lastOtherEditTimeMs = -Infinity;
  readonly #detector: ScanDetector;
  readonly #channel: PageChannel;

  constructor(detector: ScanDetector, channel: PageChannel) {
    this.#detector = detector;
    this.#channel = channel;
  }

  handleBeforeInput(event: InputEvent, timeMs: number): void {
    const { inputType, isComposing } = event;
    const isLineBreak = inputType === 'insertLineBreak' || inputType === 'insertParagraph';
    const isCorrection = timeMs - this.#lastOtherEditTimeMs < CORRECTION_INTERVAL_MS;

    if (isComposing || isCorrection || (inputType !== 'insertText' && !isLineBreak)) {
      // A paste, autofill, composition or deletion is a person's work.
      if (!isCorrection || inputType !== 'insertText') this.#lastOtherEditTimeMs = timeMs;
      return this.#detector.endWithoutTerminator();
    }

    const data = isLineBreak ? '\n' : (event.data ?? '');
    const text = data.replace(/[\r\n]+$/, '');
    if (text !== '')
      this.#detector.addText(text, timeMs).input.rememberField(getEventTarget(event));
    if (
      text !== data &&
      this.#channel.settings.keyboard.terminator === 'enter' &&
      this.#detector.endWithTerminator(timeMs)
    ) {
      event.preventDefault();
      event.stopImmediatePropagation();
    }
  }
}
