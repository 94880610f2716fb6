import { dispatchEvent } from '../dom/dispatchEvent';
import { getFocusedElement } from '../dom/focus';
import { findKeyByCharacter } from './usKeyboardLayout';

export interface KeyDescription {
  key: string;
  code?: string;
  keyCode?: number;
  shiftKey?: boolean;
  ctrlKey?: boolean;
  /** Set for a key that fires `keypress`. */
  charCode?: number;
}

export const ENTER_KEY: KeyDescription = { key: 'Enter', code: 'Enter', keyCode: 13, charCode: 13 };
export const TAB_KEY: KeyDescription = { key: 'Tab', code: 'Tab', keyCode: 9 };
/** What an on-screen keyboard reports. It wakes key listeners but triggers no shortcut. */
export const UNIDENTIFIED_KEY: KeyDescription = { key: 'Unidentified' };

export const GROUP_SEPARATOR = '\x1d';

/** Returns the key that types `character` on a US keyboard, as a scanner would send it. */
export function describeCharacterKey(character: string): KeyDescription {
  const charCode = character.codePointAt(0);
  if (character === GROUP_SEPARATOR)
    return { ...describeCharacterKey(']'), ctrlKey: true, charCode };
  const usKey = findKeyByCharacter(character);
  const shiftKey = usKey !== undefined && !usKey.characters.startsWith(character);
  return { key: character, code: usKey?.code, keyCode: usKey?.keyCode, shiftKey, charCode };
}

/** Returns false if the page cancelled the event. */
export function dispatchKeyEvent(
  target: Element,
  type: 'keydown' | 'keypress' | 'keyup',
  key: KeyDescription,
): boolean {
  const charCode = type === 'keypress' ? key.charCode : 0;
  const keyCode = charCode || key.keyCode;
  const init = { ...key, keyCode, charCode, which: keyCode, cancelable: true };
  return dispatchEvent(target, 'KeyboardEvent', type, init);
}

/** Presses `key`. A synthetic key has no default action, so the caller supplies it. */
export function pressKey(
  target: Element,
  key: KeyDescription,
  runDefaultAction?: () => void,
): void {
  const wasFocused = getFocusedElement() === target;
  const isDefaultAllowed =
    dispatchKeyEvent(target, 'keydown', key) &&
    (!key.charCode || dispatchKeyEvent(target, 'keypress', key));
  if (isDefaultAllowed) runDefaultAction?.();
  dispatchKeyEvent(wasFocused ? getFocusedElement() : target, 'keyup', key);
}
