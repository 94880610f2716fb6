import type { FieldValue } from '../bridge/messages/deliveryMessages';
import type { Rule } from '../configuration/schemas/ruleSchema';
import { extractFields, VALUE_REJECTED_TEXT } from './extractFields';
import { matchesUrlPattern } from './urlPattern';

export type RuleMatch =
  | { kind: 'noRule' }
  | { kind: 'rejected'; rule: Rule; errorText: string }
  /** `fields` is never empty. It starts with `rule.selector`, unless a GS1 scan holds no key. */
  | { kind: 'matched'; rule: Rule; fields: FieldValue[] };

/** The rules of the last URL, keyed by the identity of the immutable rule list. */
const pageRulesCache = new WeakMap<readonly Rule[], { url: string; pageRules: Rule[] }>();

/** Finds the first rule that takes the scan. `rules` is in priority order. */
export function matchRule(
  rules: readonly Rule[],
  { url, deviceId, value }: { url: string; deviceId: string; value: string },
): RuleMatch {
  let skippedRule: Rule | null = null;
  for (const rule of listPageRules(rules, url)) {
    if (!acceptsDevice(rule, deviceId)) continue;
    const extraction = extractFields(rule, value);
    if (extraction.kind === 'extracted') {
      return { kind: 'matched', rule, fields: extraction.fields };
    }
    if (extraction.kind === 'invalid' || rule.onMismatch === 'reject') {
      return { kind: 'rejected', rule, errorText: extraction.errorText };
    }
    skippedRule = rule;
  }
  // A value that every rule passed on must not reach whichever field has the focus.
  if (skippedRule) return { kind: 'rejected', rule: skippedRule, errorText: VALUE_REJECTED_TEXT };
  return { kind: 'noRule' };
}

export function isRuleApplicable(rule: Rule, url: string, deviceId: string): boolean {
  return acceptsPage(rule, url) && acceptsDevice(rule, deviceId);
}

function listPageRules(rules: readonly Rule[], url: string): Rule[] {
  const cached = pageRulesCache.get(rules);
  if (cached?.url === url) return cached.pageRules;
  const pageRules = rules.filter((rule) => acceptsPage(rule, url));
  pageRulesCache.set(rules, { url, pageRules });
  return pageRules;
}

function acceptsPage(rule: Rule, url: string): boolean {
  return rule.enabled && matchesUrlPattern(rule.urlPattern, url);
}

function acceptsDevice(rule: Rule, deviceId: string): boolean {
  return rule.sourceDeviceId === null || rule.sourceDeviceId === deviceId;
}
