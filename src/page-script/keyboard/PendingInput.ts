import { isEditor, isSelect, isTextControl } from '../dom/fields';
import { getFocusedElement } from '../dom/focus';
import { announceChange, setSelectedOptions } from '../input/editing';
import type { KeyDescription } from '../input/keyEvents';
import { typeKey } from '../input/typeKey';
import { captureFieldState } from './captureFieldState';

export function isTypingTarget(element: Element): boolean {
  return isTextControl(element) ? !element.readOnly : isEditor(element);
}

/** What a burst has done to the page, or has been kept from doing, until it is known to be a scan. */
export class PendingInput {
  readonly #fieldRestorers = new Map<HTMLElement, () => void>();
  readonly #withheldKeys: KeyDescription[] = [];
  #replayedText = '';

  get hasWithheldKeys(): boolean {
    return this.#withheldKeys.length > 0;
  }

  /** Call it before a key changes `field`. */
  rememberField(field: HTMLElement): void {
    if (!this.#fieldRestorers.has(field)) this.#fieldRestorers.set(field, captureFieldState(field));
  }

  withholdKey({ key, code, keyCode, shiftKey }: KeyboardEvent): void {
    const charCode = [...key].length === 1 ? key.codePointAt(0) : undefined;
    this.#withheldKeys.push({ key, code, keyCode, shiftKey, charCode });
  }

  /** The burst was a scan: undoes its keys. The first field is last, so that it gets the focus. */
  restoreFields(): void {
    [...this.#fieldRestorers.values()].reverse().forEach((restoreField) => restoreField());
  }

  /** The burst was a person's typing: gives the withheld keys to the page. */
  replayKeys(): void {
    for (const key of this.#withheldKeys.splice(0)) {
      typeKey(key);
      this.#replayedText += key.key;
      const element = getFocusedElement();
      if (isSelect(element)) selectByPrefix(element, this.#replayedText);
    }
  }
}

/** The default action of typing in a select. */
function selectByPrefix(select: HTMLSelectElement, prefix: string): void {
  const option = [...select.options].find(
    ({ disabled, label }) => !disabled && label.toLowerCase().startsWith(prefix.toLowerCase()),
  );
  if (!option || option.selected) return;
  setSelectedOptions(select, [option]);
  announceChange(select);
}
