import type { CDPSession } from 'playwright-core';
import { findKeyByCharacter } from '../../../src/page-script/input/usKeyboardLayout';

export const MODIFIERS = { alt: 1, control: 2, shift: 8 };

interface KeyStroke {
  key: string;
  code?: string;
  windowsVirtualKeyCode?: number;
  text?: string;
  modifiers?: number;
  autoRepeat?: boolean;
  /** Sends only this half of the stroke. */
  type?: 'keyDown' | 'keyUp';
}

/** A string is typed on a US keyboard, and `commit` is text from an input method. */
export type KeyInput = string | KeyStroke | { commit: string };

function describeCharacter(character: string): KeyStroke {
  if (character === '\n')
    return { key: 'Enter', code: 'Enter', windowsVirtualKeyCode: 13, text: '\r' };
  if (character === '\t') return { key: 'Tab', code: 'Tab', windowsVirtualKeyCode: 9 };
  const usKey = findKeyByCharacter(character);
  const modifiers = usKey?.characters.startsWith(character) === false ? MODIFIERS.shift : 0;
  return {
    key: character,
    text: character,
    code: usKey?.code,
    windowsVirtualKeyCode: usKey?.keyCode,
    modifiers,
  };
}

/** Sends trusted keys without waiting between them, so a busy machine does not slow the scanner. */
export async function sendKeys(devtools: CDPSession, ...inputs: KeyInput[]) {
  const steps = inputs.flatMap((input) =>
    typeof input === 'string' ? [...input].map(describeCharacter) : [input],
  );
  await Promise.all(
    steps.flatMap((step) => {
      if ('commit' in step) return [devtools.send('Input.insertText', { text: step.commit })];
      const types = step.type ? [step.type] : (['keyDown', 'keyUp'] as const);
      return types.map((type) => devtools.send('Input.dispatchKeyEvent', { ...step, type }));
    }),
  );
}
