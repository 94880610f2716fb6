import { isDateInput, isEditor, isSelect } from '../dom/fields';
import { GROUP_SEPARATOR } from '../input/keyEvents';
import type { PageChannel } from '../PageChannel';
import { classifyKey } from './classifyKey';
import { MAX_STALL_MS } from './KeyBurst';
import { isTypingTarget } from './PendingInput';
import type { ScanDetector } from './ScanDetector';

export function getEventTarget(event: Event): HTMLElement {
  return event.composedPath()[0] as HTMLElement;
}

/** Feeds key events to the detector and keeps a scan's keys from the page's own listeners. */
export class KeyListener {
  /** True from a keydown until its text is inserted, so that the text is not counted again. */
  isKeyTextPending = false;
  /** The keys whose `keypress` and `keyup` the page must not see, having missed their keydown. */
  readonly #hiddenKeyCodes = new Set<string>();
  #altDigits = '';
  readonly #detector: ScanDetector;
  readonly #channel: PageChannel;

  constructor(detector: ScanDetector, channel: PageChannel) {
    this.#detector = detector;
    this.#channel = channel;
  }

  handleKeyDown(event: KeyboardEvent, timeMs: number): void {
    const meaning = classifyKey(event, this.#channel.settings.keyboard.keyLayout);
    this.isKeyTextPending = meaning.kind !== 'neutral';
    if (event.repeat) return this.#handleRepeat(event);
    this.#hiddenKeyCodes.delete(event.code);

    switch (meaning.kind) {
      case 'character':
        return this.#handleCharacter(event, meaning.character, timeMs);
      case 'control':
        return this.#handleControlCharacter(event, meaning.character, timeMs);
      case 'altDigit':
        this.#altDigits += meaning.digit;
        if (this.#detector.getCandidateAt(timeMs)) this.#hideKey(event, true);
        return;
      case 'enter':
      case 'tab':
        return this.#handleTerminator(event, meaning.kind, timeMs);
      case 'other':
        return this.#detector.endWithoutTerminator();
    }
  }

  handleKeyPress(event: KeyboardEvent): void {
    if (this.#hiddenKeyCodes.has(event.code)) event.stopImmediatePropagation();
  }

  handleKeyUp(event: KeyboardEvent, timeMs: number): void {
    this.isKeyTextPending = false;
    if (this.#hiddenKeyCodes.delete(event.code)) event.stopImmediatePropagation();
    if (event.key !== 'Alt') return;
    // A character code is complete when Alt is released. Fewer digits are a shortcut.
    if (this.#altDigits.length >= 3)
      this.#detector.addText(String.fromCharCode(Number(this.#altDigits)), timeMs);
    this.#altDigits = '';
  }

  /** A late key-up from a scanner makes the system repeat the key, even the terminator. */
  #handleRepeat(event: KeyboardEvent): void {
    if (this.#hiddenKeyCodes.has(event.code) && event.key === 'Enter') this.#hideKey(event, true);
  }

  #handleCharacter(event: KeyboardEvent, character: string, timeMs: number): void {
    const previousBurst = this.#detector.getCandidateAt(timeMs)?.burst;
    // A scanner that commits its text at once does not go on with keys.
    if (previousBurst?.hasCommittedText) this.#detector.endWithoutTerminator();
    const isFastKey = previousBurst?.isFastKeyAt(timeMs) ?? false;
    const { burst, input, isIsolated } = this.#detector.addText(character, timeMs);
    const target = getEventTarget(event);
    const isField = isTypingTarget(target);
    // An editor may render keys too late to undo them, and its selection holds markup.
    const isEditorAtRisk =
      isEditor(target) && (isFastKey || !target.ownerDocument.getSelection()?.isCollapsed);
    const canEnterField = isField && !isIsolated && !isEditorAtRisk && !input.hasWithheldKeys;
    // A select's own search would miss the replayed keys, so it gets all keys by replay.
    const isWithheld = isSelect(target) || (burst.canBeScan && !canEnterField);

    if (isField && !isWithheld) input.rememberField(target);
    if (isWithheld) input.withholdKey(event);
    if (!burst.canBeScan) input.replayKeys();
    // Space opens the picker of a date input, which then takes the remaining keys.
    if (character === ' ' && isFastKey && isDateInput(target)) event.preventDefault();
    // A person's Space must still press a button or scroll, which a replayed key cannot do.
    if (isWithheld) this.#hideKey(event, isField || isSelect(target) || isFastKey || burst.isFast);
  }

  #handleControlCharacter(event: KeyboardEvent, character: string, timeMs: number): void {
    if (character === '\n' || character === '\r')
      return this.#handleTerminator(event, 'enter', timeMs);
    if (character === '\t') return this.#handleTerminator(event, 'tab', timeMs);
    const burst = this.#detector.getCandidateAt(timeMs)?.burst;
    if (character === GROUP_SEPARATOR || burst?.isFast) {
      this.#detector.addText(character, timeMs);
      // With no key before it, Ctrl+] may be a person's shortcut.
      if (burst) this.#hideKey(event, true);
    } else {
      this.#detector.endWithoutTerminator();
    }
  }

  #handleTerminator(event: KeyboardEvent, key: 'enter' | 'tab', timeMs: number): void {
    const { terminator, maxKeyIntervalMs } = this.#channel.settings.keyboard;
    const burst = this.#detector.getCandidateAt(timeMs)?.burst;

    // The line feed of a CR LF terminator comes as Ctrl+J, or as a second Enter.
    const lineFeedTimeoutMs = event.ctrlKey ? MAX_STALL_MS : maxKeyIntervalMs;
    if (!burst && key === 'enter' && timeMs - this.#detector.lastScanTimeMs < lineFeedTimeoutMs) {
      return this.#hideKey(event, true);
    }

    if (key === terminator || burst?.isScanWithoutTerminator()) {
      if (this.#detector.endWithTerminator(timeMs)) this.#hideKey(event, true);
    } else if (key === 'tab' && burst?.isFast && burst.isFastKeyAt(timeMs)) {
      // A barcode can hold a tab. Ending the burst here would post only the text after it.
      this.#detector.addText('\t', timeMs);
    } else {
      this.#detector.endWithoutTerminator();
    }
  }

  #hideKey(event: KeyboardEvent, shouldCancel: boolean): void {
    this.#hiddenKeyCodes.add(event.code);
    event.stopImmediatePropagation();
    if (shouldCancel) event.preventDefault();
  }
}
