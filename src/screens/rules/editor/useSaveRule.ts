import type { UseFormSetError } from 'react-hook-form';
import type { Rule } from '../../../core/configuration/schemas/ruleSchema';
import { shouldEnableOnSave } from '../../../core/rules/ruleSource';
import { INVALID_SELECTOR_TEXT } from '../../../core/rules/selectorSyntax';
import { matchesUrlPattern } from '../../../core/rules/urlPattern';
import { useRuntime, useServices } from '../../common/AppContext';
import { useRunAction } from '../../common/useRunAction';
import { useOpenPageUrl } from '../../common/useOpenPageUrl';
import { useSourceDevices } from '../useSourceDevices';
import { listSelectorFields } from './ruleForm';

/** Returns a function that checks a valid rule on the open page and resolves to whether it saved. */
export function useSaveRule(
  savedRule: Rule | undefined,
  setError: UseFormSetError<Rule>,
): (rule: Rule) => Promise<boolean> {
  const { configuration, inspector } = useRuntime();
  const { dialogs } = useServices();
  const runAction = useRunAction();
  const pageUrl = useOpenPageUrl();
  const devices = useSourceDevices();

  async function confirmSelectors(rule: Rule): Promise<boolean> {
    const fields = listSelectorFields(rule);
    const statuses = await inspector.checkSelectors(fields.map(({ selector }) => selector));
    if (!statuses) return true;

    const invalidFields = fields.filter((_, index) => statuses[index] === 'invalid');
    for (const { name } of invalidFields) {
      setError(name, { message: INVALID_SELECTOR_TEXT }, { shouldFocus: true });
    }
    if (invalidFields.length > 0) return false;

    const missingField = fields[statuses.indexOf('missing')];
    if (!missingField || !pageUrl || !matchesUrlPattern(rule.urlPattern, pageUrl)) return true;
    return dialogs.askConfirmation({
      title: 'Field not found',
      message: `Nothing on the open page matches ${missingField.selector}. Save anyway if the field appears later.`,
      confirmLabel: 'Save anyway',
      cancelLabel: 'Keep editing',
    });
  }

  return async (rule) => {
    if (!(await confirmSelectors(rule))) return false;
    const enabled = shouldEnableOnSave(rule, savedRule, devices);
    return runAction(() => configuration.saveRule({ ...rule, enabled }));
  };
}
