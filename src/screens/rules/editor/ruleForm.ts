import { zodResolver } from '@hookform/resolvers/zod';
import { z } from 'zod';
import { ruleSchema, type Rule } from '../../../core/configuration/schemas/ruleSchema';

export type SelectorFieldName = 'selector' | 'nextSelector' | `gs1Targets.${number}.selector`;

/** Validates with the import's schema, after resetting the fields that the form is not showing. */
export const ruleResolver = zodResolver(
  z
    .custom<Rule>()
    .transform((values): z.input<typeof ruleSchema> => ({
      ...values,
      nextSelector: values.afterAction === 'tab' ? values.nextSelector : null,
      captureGroup: values.valueRegex ? values.captureGroup : 0,
    }))
    .pipe(ruleSchema),
);

/** Returns a rule with the schema's defaults and no name or selector. */
export function createDraftRule(id: string, urlPattern: string): Rule {
  return {
    ...ruleSchema.parse({ id, urlPattern: '*', selector: '*' }),
    name: '',
    selector: '',
    urlPattern,
  };
}

/** An emptied text field holds `''`, and `enabled` belongs to the list; neither counts as an edit. */
export function convertToFormValues(rule: Rule): Rule {
  return {
    ...rule,
    nextSelector: rule.nextSelector ?? '',
    valueRegex: rule.valueRegex ?? '',
    enabled: true,
  };
}

export function listSelectorFields(rule: Rule): { name: SelectorFieldName; selector: string }[] {
  const { selector, nextSelector, gs1Targets } = rule;
  return [
    { name: 'selector', selector },
    ...(nextSelector === null ? [] : [{ name: 'nextSelector' as const, selector: nextSelector }]),
    ...gs1Targets.map((target, index) => ({
      name: `gs1Targets.${index}.selector` as const,
      selector: target.selector,
    })),
  ];
}
