import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useStore } from 'zustand';
import type { Rule } from '../../../core/configuration/schemas/ruleSchema';
import { findHidingRule } from '../../../core/rules/findHidingRules';
import { isSourceForgotten } from '../../../core/rules/ruleSource';
import { Banner } from '../../../ui/Banner';
import { useRuntime } from '../../common/AppContext';
import { describeHidingRule } from '../ruleTexts';
import { useSourceDevices } from '../useSourceDevices';

/** Warns while the rule, as edited, would receive no scans. */
export function RuleWarning(): ReactElement | null {
  const { control } = useFormContext<Rule>();
  const draft = useWatch({ control, compute: (values: Rule) => values });
  const rules = useStore(useRuntime().configuration.store, (state) => state.rules);
  const devices = useSourceDevices();

  if (isSourceForgotten(draft, devices)) {
    return (
      <Banner
        tone="warning"
        icon={TriangleAlert}
        title="Its device was forgotten"
        message="Choose another device and save to switch this rule on again."
      />
    );
  }

  const ruleIndex = rules.findIndex(({ id }) => id === draft.id);
  const earlierRules = ruleIndex === -1 ? rules : rules.slice(0, ruleIndex);
  const hidingRule = draft.selector && draft.urlPattern && findHidingRule(earlierRules, draft);
  if (!hidingRule) return null;
  return (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      title="This rule gets no scans"
      message={`${describeHidingRule(hidingRule)} Save, then move this rule up in the list.`}
    />
  );
}
