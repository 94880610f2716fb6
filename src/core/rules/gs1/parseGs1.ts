import { parseBarcode, type ParsedElement } from 'gs1-barcode-parser-mod';
import { hasValidElementCheckDigit, hasValidGtinCheckDigit } from './checkDigit';
import { splitDigitalLink } from './digitalLink';

const GROUP_SEPARATOR = '\x1d';
const SYMBOLOGY_IDENTIFIER_PATTERN = /^\][A-Za-z][\dA-Za-z]/;
const GS1_SYMBOLOGY_IDENTIFIER_PATTERN = /^\](C1|e[0-2]|d2|Q3|J1)/;
const PLAIN_GTIN_PATTERN = /^(\d{8}|\d{12,14})$/;
const BRACKETED_AI_PATTERN = /^\(\d{2,4}\)/;
const LEADING_KEY_PATTERN = /^(00\d{18}|0[12]\d{14})/;
/** Lot, serial and variant. Longer data means that the scanner dropped the separator after it. */
const SHORT_TEXT_AIS = ['10', '21', '22'];
const MAX_SHORT_TEXT_LENGTH = 20;

const WRONG_CHECK_DIGIT_TEXT = 'Wrong check digit in GS1 barcode. Scan again.';
const MALFORMED_TEXT = 'Incomplete or damaged GS1 barcode. Scan again.';
const MISSING_SEPARATOR_TEXT = 'Separator missing in GS1 barcode. Set the scanner to send GS.';

export type Gs1Element = ParsedElement;

export type Gs1Result =
  | { kind: 'notGs1' }
  | { kind: 'invalid'; errorText: string }
  | { kind: 'parsed'; elements: Gs1Element[] };

/** Parses an element string, its bracketed form, a Digital Link or a plain EAN or UPC number. */
export function parseGs1(value: string): Gs1Result {
  const isDeclaredGs1 = GS1_SYMBOLOGY_IDENTIFIER_PATTERN.test(value);
  const text = value.replace(SYMBOLOGY_IDENTIFIER_PATTERN, '').trim();
  if (!isDeclaredGs1 && PLAIN_GTIN_PATTERN.test(text)) return parsePlainGtin(text);

  try {
    const elements = splitElements(text, isDeclaredGs1);
    return elements ? validateElements(elements) : { kind: 'notGs1' };
  } catch {
    return { kind: 'invalid', errorText: MALFORMED_TEXT };
  }
}

function parsePlainGtin(digits: string): Gs1Result {
  return hasValidGtinCheckDigit(digits)
    ? { kind: 'parsed', elements: [{ ai: '01', raw: digits, isoDate: '' }] }
    : { kind: 'invalid', errorText: WRONG_CHECK_DIGIT_TEXT };
}

/** Returns `null` if nothing marks `text` as GS1 data, and throws if it is malformed. */
function splitElements(text: string, isDeclaredGs1: boolean): Gs1Element[] | null {
  const linkPairs = splitDigitalLink(text);
  if (linkPairs) return linkPairs.map(([ai, data]) => parseSingleElement(ai, data));
  if (BRACKETED_AI_PATTERN.test(text)) return parseBarcode(text.replace(/ /g, '')).parsedCodeItems;

  // Some scanners send the leading FNC1 as a separator.
  const elementString = text.startsWith(GROUP_SEPARATOR) ? text.slice(1) : text;
  const hasSeparator = text.includes(GROUP_SEPARATOR) && /^\d\d/.test(elementString);
  // Without one of these marks, a bin code such as "10A4" would be read as a lot number.
  if (!isDeclaredGs1 && !hasSeparator && !LEADING_KEY_PATTERN.test(elementString)) return null;
  return parseBarcode(elementString).parsedCodeItems;
}

function parseSingleElement(ai: string, data: string): Gs1Element {
  const [element] = parseBarcode(ai + data).parsedCodeItems;
  if (element?.ai !== ai || element.raw !== data) {
    throw new SyntaxError(`data "${data}" does not fit application identifier ${ai}`);
  }
  return element;
}

function validateElements(elements: Gs1Element[]): Gs1Result {
  if (elements.length === 0 || elements.some(({ raw }) => raw === '')) {
    return { kind: 'invalid', errorText: MALFORMED_TEXT };
  }
  if (!elements.every(({ ai, raw }) => hasValidElementCheckDigit(ai, raw))) {
    return { kind: 'invalid', errorText: WRONG_CHECK_DIGIT_TEXT };
  }
  if (elements.some(lacksSeparator)) return { kind: 'invalid', errorText: MISSING_SEPARATOR_TEXT };
  return { kind: 'parsed', elements };
}

function lacksSeparator({ ai, raw }: Gs1Element): boolean {
  return SHORT_TEXT_AIS.includes(ai) && raw.length > MAX_SHORT_TEXT_LENGTH;
}
