import { parse } from 'css-what';

export const INVALID_SELECTOR_TEXT = 'This isn’t a valid CSS selector.';

const DOUBLE_QUOTED_VALUE_PATTERN = /=\s*["“”„«»]((?:\\.|[^\\])*?)["“”«»](?=\s*(?:[is]\s*)?\])/g;
const SINGLE_QUOTED_VALUE_PATTERN = /=\s*['‘’‚]((?:\\.|[^\\])*?)['‘’](?=\s*(?:[is]\s*)?\])/g;

/** Straightens the quotes around attribute values. A curly quote inside a value is content. */
export function straightenQuotes(selector: string): string {
  return selector
    .replace(DOUBLE_QUOTED_VALUE_PATTERN, '="$1"')
    .replace(SINGLE_QUOTED_VALUE_PATTERN, "='$1'");
}

/** css-what accepts some selectors that browsers refuse, such as `#123`; only a page is exact. */
export function isParsableSelector(selector: string): boolean {
  try {
    parse(selector);
    return true;
  } catch {
    return false;
  }
}
