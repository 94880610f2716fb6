import type { Rule } from '../../core/configuration/schemas/ruleSchema';

export const AFTER_ACTION_LABELS: Record<Rule['afterAction'], string> = {
  none: 'Nothing',
  tab: 'Tab',
  enter: 'Enter',
  submit: 'Submit',
};

/** Explains why `hidingRule` leaves no scan for a later rule. */
export function describeHidingRule({ name, valueRegex, gs1Targets, onMismatch }: Rule): string {
  const isFiltering = valueRegex !== null || gs1Targets.length > 0;
  return isFiltering && onMismatch === 'reject'
    ? `“${name}” comes first and rejects other values instead of passing them on.`
    : `“${name}” comes first and takes the same scans.`;
}
