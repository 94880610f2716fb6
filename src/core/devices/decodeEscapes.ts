const ESCAPE_PATTERN = /\\(?:x([0-9a-fA-F]{2})|([trn\\]))/g;
const NAMED_ESCAPES: Record<string, string> = { t: '\t', r: '\r', n: '\n', '\\': '\\' };

/** Replaces `\t`, `\r`, `\n`, `\\` and `\xNN`. Any other backslash is literal. */
export function decodeEscapes(text: string): string {
  return text.replace(
    ESCAPE_PATTERN,
    (_escape, hexDigits: string, name: string) =>
      NAMED_ESCAPES[name] ?? String.fromCharCode(parseInt(hexDigits, 16)),
  );
}
