const CONTROL_CHARACTER_PATTERN = /[\u0000-\u001f\u007f]/g;
const CONTROL_PICTURES_START = 0x2400;
const DELETE_CHARACTER = '\u007f';
const DELETE_PICTURE = '\u2421';

/** Replaces each ASCII control character with its Unicode control picture, such as `␝` for GS. */
export function showControlCharacters(text: string): string {
  return text.replace(CONTROL_CHARACTER_PATTERN, (character) =>
    character === DELETE_CHARACTER
      ? DELETE_PICTURE
      : String.fromCharCode(CONTROL_PICTURES_START + character.charCodeAt(0)),
  );
}
