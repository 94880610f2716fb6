import type { Rule } from '../configuration/schemas/ruleSchema';
import { coversUrlPattern } from './urlPattern';

/** Maps the ID of each enabled rule that no scan can reach to the earlier rule that hides it. */
export function findHidingRules(rules: readonly Rule[]): Map<string, Rule> {
  const hidingRules = new Map<string, Rule>();
  const reachableRules: Rule[] = [];
  for (const rule of rules) {
    if (!rule.enabled) continue;
    const hidingRule = findHidingRule(reachableRules, rule);
    if (hidingRule) hidingRules.set(rule.id, hidingRule);
    else reachableRules.push(rule);
  }
  return hidingRules;
}

export function findHidingRule(earlierRules: readonly Rule[], rule: Rule): Rule | undefined {
  return earlierRules.find((earlierRule) => earlierRule.enabled && hidesRule(earlierRule, rule));
}

function hidesRule(earlierRule: Rule, rule: Rule): boolean {
  return (
    (earlierRule.sourceDeviceId === null || earlierRule.sourceDeviceId === rule.sourceDeviceId) &&
    coversValues(earlierRule, rule) &&
    coversUrlPattern(earlierRule.urlPattern, rule.urlPattern)
  );
}

function coversValues(earlierRule: Rule, rule: Rule): boolean {
  if (earlierRule.onMismatch === 'reject') return true;
  if (earlierRule.gs1Targets.length > 0) return false;
  return (
    earlierRule.valueRegex === null ||
    (earlierRule.valueRegex === rule.valueRegex && earlierRule.captureGroup === rule.captureGroup)
  );
}
