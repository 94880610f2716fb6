import { AccessibilityInfo } from 'react-native';
import type { Rule } from '../../../core/configuration/schemas/ruleSchema';
import { moveRule } from '../../../core/rules/ruleOrder';
import { useRuntime } from '../../common/AppContext';
import { useRunAction } from '../../common/useRunAction';

interface RuleActions {
  setEnabled(enabled: boolean): void;
  moveByOffset(offset: number): void;
  moveAbove(otherRule: Rule): void;
}

/** The actions read the order when they run, so a row need not render when other rules change. */
export function useRuleActions(rule: Rule): RuleActions {
  const { configuration } = useRuntime();
  const runAction = useRunAction();

  async function moveRelativeTo(anchorRule: Rule, offset: number): Promise<void> {
    const { rules } = configuration.store.getState();
    const anchorIndex = rules.findIndex(({ id }) => id === anchorRule.id);
    const ruleIds = moveRule(rules, rule.id, anchorIndex + offset);
    if (!(await runAction(() => configuration.reorderRules(ruleIds)))) return;
    AccessibilityInfo.announceForAccessibility(
      `${rule.name} is rule ${ruleIds.indexOf(rule.id) + 1} of ${ruleIds.length}`,
    );
  }

  return {
    setEnabled: (enabled) => void runAction(() => configuration.saveRule({ ...rule, enabled })),
    moveByOffset: (offset) => void moveRelativeTo(rule, offset),
    moveAbove: (otherRule) => void moveRelativeTo(otherRule, 0),
  };
}
