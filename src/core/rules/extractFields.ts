import type { Rule } from '../configuration/schemas/ruleSchema';
import type { Extraction } from './Extraction';
import { extractGs1Fields } from './gs1/extractGs1Fields';
import { extractCapture } from './valueRegex';

export const VALUE_REJECTED_TEXT = 'Value rejected by rule';

/** Applies the rule's regex to `value`, then its GS1 targets to the capture. */
export function extractFields(rule: Rule, value: string): Extraction {
  const { valueRegex, captureGroup, gs1Targets, selector } = rule;
  const text = valueRegex === null ? value : extractCapture(valueRegex, captureGroup, value);
  if (text === null) return { kind: 'mismatch', errorText: VALUE_REJECTED_TEXT };
  if (gs1Targets.length > 0) return extractGs1Fields(rule, text);
  return { kind: 'extracted', fields: [{ selector, text }] };
}
