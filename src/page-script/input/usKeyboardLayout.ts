export interface UsKey {
  code: string;
  /** The legacy key code, which scan-detection libraries still decode. */
  keyCode: number;
  /** The character without and with Shift. */
  characters: string;
}

const PUNCTUATION_KEYS: [code: string, keyCode: number, characters: string][] = [
  ['Space', 32, '  '],
  ['Semicolon', 186, ';:'],
  ['Equal', 187, '=+'],
  ['Comma', 188, ',<'],
  ['Minus', 189, '-_'],
  ['Period', 190, '.>'],
  ['Slash', 191, '/?'],
  ['Backquote', 192, '`~'],
  ['BracketLeft', 219, '[{'],
  ['Backslash', 220, '\\|'],
  ['BracketRight', 221, ']}'],
  ['Quote', 222, `'"`],
];

const US_KEYS: UsKey[] = [
  ...[...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'].map((letter) => ({
    code: `Key${letter}`,
    keyCode: letter.charCodeAt(0),
    characters: letter.toLowerCase() + letter,
  })),
  ...[...')!@#$%^&*('].map((symbol, digit) => ({
    code: `Digit${digit}`,
    keyCode: 48 + digit,
    characters: digit + symbol,
  })),
  ...PUNCTUATION_KEYS.map(([code, keyCode, characters]) => ({ code, keyCode, characters })),
];

export function findKeyByCode(code: string): UsKey | undefined {
  return US_KEYS.find((key) => key.code === code);
}

export function findKeyByCharacter(character: string): UsKey | undefined {
  return US_KEYS.find((key) => key.characters.includes(character));
}
