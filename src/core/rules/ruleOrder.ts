import type { Rule } from '../configuration/schemas/ruleSchema';

export interface RulePosition {
  rule: Rule;
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
}

/**
 * Groups only adjacent rules with one URL pattern. Collecting all of a pattern's rules would show
 * an order other than the one in which they are tried.
 */
export function groupRules(rules: readonly Rule[]): RulePosition[] {
  return rules.map((rule, index) => ({
    rule,
    isFirstInGroup: rules[index - 1]?.urlPattern !== rule.urlPattern,
    isLastInGroup: rules[index + 1]?.urlPattern !== rule.urlPattern,
  }));
}

/** Returns the rule IDs in order, with `ruleId` at `targetIndex` (clamped to the list). */
export function moveRule(rules: readonly Rule[], ruleId: string, targetIndex: number): string[] {
  const ruleIds = rules.map(({ id }) => id).filter((id) => id !== ruleId);
  ruleIds.splice(Math.max(0, targetIndex), 0, ruleId);
  return ruleIds;
}
