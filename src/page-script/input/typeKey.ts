import { isEditor, isTextControl } from '../dom/fields';
import { getFocusedElement } from '../dom/focus';
import { runEditingCommand } from './editing';
import { pressKey, type KeyDescription } from './keyEvents';

/** Presses a character key on the focused element, which inserts the character in a text field. */
export function typeKey(key: KeyDescription): void {
  pressKey(getFocusedElement(), key, () => {
    // A key handler may have moved the focus into a field.
    const element = getFocusedElement();
    if (key.charCode && (isTextControl(element) || isEditor(element))) {
      runEditingCommand(element, 'insertText', String.fromCodePoint(key.charCode));
    }
  });
}
