import { RE2JS, RE2JSSyntaxException } from 're2js';
import { memoizeByText } from './memoizeByText';

type CompiledRegex = { regex: RE2JS } | { errorText: string };

/** Valid in JavaScript but not in RE2, keyed by the fragment that the parser stopped at. */
const UNSUPPORTED_SYNTAX: [fragment: RegExp, errorText: string][] = [
  [/^\(\?[=!]/, 'Lookahead, (?= or (?!, isn’t supported. Use a capture group instead.'],
  [/^\(\?<[=!]/, 'Lookbehind, (?<= or (?<!, isn’t supported. Use a capture group instead.'],
  [/^\\[1-9k]/, 'Backreferences such as \\1 aren’t supported. Repeat the pattern instead.'],
  [/^\\u/, '\\u escapes aren’t supported. Write \\x{001D} instead of \\u001D.'],
  [/^\{\d/, 'A repeat count must be at most 1000, with the smaller number first.'],
];

/** Compiles `source` for the linear-time engine, or explains to the user why it cannot run. */
export const compileValueRegex = memoizeByText((source): CompiledRegex => {
  try {
    return { regex: RE2JS.compile(source) };
  } catch (error) {
    if (!(error instanceof RE2JSSyntaxException)) throw error;
    const fragment = error.getPattern() ?? '';
    const knownCause = UNSUPPORTED_SYNTAX.find(([pattern]) => pattern.test(fragment));
    return { errorText: knownCause?.[1] ?? `This pattern isn’t valid: ${error.getDescription()}.` };
  }
});

/** Returns group `captureGroup` of the first match, or `null` if there is none or it is empty. */
export function extractCapture(source: string, captureGroup: number, value: string): string | null {
  const compiled = compileValueRegex(source);
  // `test` tracks no groups, so it refuses a value in less than half the time of a matcher.
  if (!('regex' in compiled) || !compiled.regex.test(value)) return null;
  const matcher = compiled.regex.matcher(value);
  return (matcher.find() && matcher.group(captureGroup)) || null;
}
