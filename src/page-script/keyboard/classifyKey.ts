import type { KeyboardSettings } from '../../core/bridge/messages/connectionMessages';
import { findKeyByCode } from '../input/usKeyboardLayout';

/** What a keydown means to a scan. */
export type KeyMeaning =
  | { kind: 'character'; character: string }
  /** Ctrl with a letter or symbol: an ASCII control character from a scanner, or a shortcut. */
  | { kind: 'control'; character: string }
  /** One digit of a character code typed with Alt, such as 029. */
  | { kind: 'altDigit'; digit: string }
  /** A modifier, or a key whose text arrives in an input event. */
  | { kind: 'neutral' }
  | { kind: 'enter' | 'tab' | 'other' };

const NEUTRAL_KEY_PATTERN =
  /^(Shift|Control|Alt|AltGraph|Meta|CapsLock|NumLock|Dead|Unidentified|Process)$/;
const INPUT_METHOD_KEY_CODE = 229;
const CONTROL_CODE_MASK = 0x1f;

export function classifyKey(
  event: KeyboardEvent,
  keyLayout: KeyboardSettings['keyLayout'],
): KeyMeaning {
  const { key, code, altKey, ctrlKey } = event;
  if (event.isComposing || event.keyCode === INPUT_METHOD_KEY_CODE) return { kind: 'neutral' };
  if (key === 'Enter') return { kind: 'enter' };
  if (key === 'Tab' && !event.shiftKey) return { kind: 'tab' };

  const systemCharacter = [...key].length === 1 ? key : undefined;
  const hasModifier = altKey || ctrlKey || event.metaKey;
  if (systemCharacter && keyLayout === 'system' && !hasModifier)
    return { kind: 'character', character: key };

  // With Num Lock off, a keypad key has its digit only in `code`.
  const digit = /^Numpad(\d)$/.exec(code)?.[1] ?? /^\d$/.exec(key)?.[0];
  if (altKey && !ctrlKey && digit) return { kind: 'altDigit', digit };

  const usCharacter = findKeyByCode(code)?.characters[event.shiftKey ? 1 : 0];
  // Ctrl with Alt is AltGr, which types a character.
  if (ctrlKey && !altKey) {
    const symbol = /^[@-_a-z]$/.test(key) ? key : code === 'Digit6' ? '^' : usCharacter;
    if (symbol && /[@-_a-z]/.test(symbol)) {
      return {
        kind: 'control',
        character: String.fromCharCode(symbol.charCodeAt(0) & CONTROL_CODE_MASK),
      };
    }
  } else if (!event.metaKey) {
    const character =
      keyLayout === 'us' ? (usCharacter ?? digit ?? systemCharacter) : systemCharacter;
    if (character) return { kind: 'character', character };
  }
  return { kind: NEUTRAL_KEY_PATTERN.test(key) ? 'neutral' : 'other' };
}
