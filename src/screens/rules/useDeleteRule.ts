import type { Rule } from '../../core/configuration/schemas/ruleSchema';
import { useRuntime, useServices } from '../common/AppContext';
import { useRunAction } from '../common/useRunAction';

/** Returns a function that deletes a rule after a confirmation. */
export function useDeleteRule(): (rule: Rule) => Promise<void> {
  const { configuration } = useRuntime();
  const { dialogs } = useServices();
  const runAction = useRunAction();
  return async (rule) => {
    const isConfirmed = await dialogs.askConfirmation({
      title: `Delete “${rule.name}”?`,
      message: 'Its scans will go to the next matching rule, or to the focused field.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await runAction(() => configuration.deleteRule(rule.id));
  };
}
