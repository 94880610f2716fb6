import type { FieldValue } from '../../bridge/messages/deliveryMessages';
import type { Rule } from '../../configuration/schemas/ruleSchema';
import type { Extraction } from '../Extraction';
import { getAiFamily, getAiName, isMeasureAi } from './applicationIdentifiers';
import { parseGs1, type Gs1Element } from './parseGs1';

/** In order of preference: GTIN, SSCC, GTIN of the contained items. */
const KEY_AIS = ['01', '00', '02'];
const AMOUNT_WITH_CURRENCY_AI_PATTERN = /^39[13]/;
const CURRENCY_CODE_LENGTH = 3;

/** Maps the key to `rule.selector`, then each element to its target. Absent ones are left out. */
export function extractGs1Fields(rule: Rule, value: string): Extraction {
  const result = parseGs1(value);
  if (result.kind === 'notGs1') {
    return { kind: 'mismatch', errorText: 'Not a GS1 barcode. Scan another code on the label.' };
  }
  if (result.kind === 'invalid') return result;

  const { elements } = result;
  const keyAi = KEY_AIS.find((ai) => findElement(elements, ai));
  const keyTargets = keyAi ? [{ ai: keyAi, selector: rule.selector }] : [];
  const fields: FieldValue[] = [];
  for (const { ai, selector } of [...keyTargets, ...rule.gs1Targets]) {
    const element = findElement(elements, ai);
    if (!element) continue;
    const content = formatElement(element);
    if (!content) {
      return {
        kind: 'invalid',
        errorText: `${getAiName(ai)} in GS1 barcode isn’t valid. Check the label.`,
      };
    }
    fields.push({ selector, ...content });
  }
  if (fields.length > 0) return { kind: 'extracted', fields };
  return {
    kind: 'mismatch',
    errorText: 'GS1 barcode holds none of the rule’s fields. Scan another code on the label.',
  };
}

function findElement(elements: Gs1Element[], ai: string): Gs1Element | undefined {
  const family = getAiFamily(ai);
  return elements.find((element) => getAiFamily(element.ai) === family);
}

/** Returns `null` for a date that does not exist or a measure that is not a number. */
function formatElement({ ai, raw, isoDate }: Gs1Element): Omit<FieldValue, 'selector'> | null {
  if (isoDate) return isExistingDate(raw, isoDate) ? { text: raw, dateText: isoDate } : null;
  if (!isMeasureAi(ai)) return { text: raw };
  const digits = AMOUNT_WITH_CURRENCY_AI_PATTERN.test(ai) ? raw.slice(CURRENCY_CODE_LENGTH) : raw;
  return /^\d+$/.test(digits) ? { text: insertDecimalPoint(digits, Number(ai[3])) } : null;
}

/** The parser rolls a YYMMDD date such as 30 February over into the next month. */
function isExistingDate(raw: string, isoDate: string): boolean {
  if (raw.length !== 'YYMMDD'.length) return true;
  return /^\d+$/.test(raw) && raw.slice(2, 4) === isoDate.slice(5, 7);
}

function insertDecimalPoint(digits: string, decimalCount: number): string {
  const paddedDigits = digits.replace(/^0+/, '').padStart(decimalCount + 1, '0');
  if (decimalCount === 0) return paddedDigits;
  return `${paddedDigits.slice(0, -decimalCount)}.${paddedDigits.slice(-decimalCount)}`;
}
