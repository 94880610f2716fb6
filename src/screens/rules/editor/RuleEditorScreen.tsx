import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useStore } from 'zustand';
import type { Rule } from '../../../core/configuration/schemas/ruleSchema';
import { suggestUrlPattern } from '../../../core/rules/urlPattern';
import { Button } from '../../../ui/Button';
import { FormTextField } from '../../../ui/FormTextField';
import { ActionRow } from '../../../ui/ListRow';
import { DetailScreen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { useRuntime, useServices } from '../../common/AppContext';
import { useDiscardConfirmation } from '../../common/useDiscardConfirmation';
import type { RulesParamList } from '../routes';
import { useDeleteRule } from '../useDeleteRule';
import { useOpenPageUrl } from '../../common/useOpenPageUrl';
import { AdvancedFields } from './AdvancedFields';
import { FilterFields } from './FilterFields';
import { convertToFormValues, createDraftRule, ruleResolver } from './ruleForm';
import { RuleTestBar } from './RuleTestBar';
import { RuleWarning } from './RuleWarning';
import { TargetFields } from './TargetFields';
import { UrlPatternField } from './UrlPatternField';
import { useSaveRule } from './useSaveRule';

export function RuleEditorScreen({
  route,
}: NativeStackScreenProps<RulesParamList, 'RuleEditor'>): ReactElement {
  const { ruleId } = route.params;
  const { generateId } = useServices();
  const pageUrl = useOpenPageUrl();
  const savedRule = useStore(useRuntime().configuration.store, ({ rules }) =>
    rules.find(({ id }) => id === ruleId),
  );
  const [initialRule] = useState(
    () => savedRule ?? createDraftRule(generateId(), pageUrl ? suggestUrlPattern(pageUrl) : ''),
  );
  const form = useForm<Rule>({
    resolver: ruleResolver,
    // An import can replace the rule while its editor is open in this tab.
    values: convertToFormValues(savedRule ?? initialRule),
  });
  const { isDirty, isSubmitting } = form.formState;
  const { closeScreen } = useDiscardConfirmation(isDirty);
  const saveRule = useSaveRule(savedRule, form.setError);
  const deleteRule = useDeleteRule();

  const isDeleted = ruleId !== undefined && !savedRule;
  const closeDeletedRule = useEffectEvent(closeScreen);
  useEffect(() => {
    if (isDeleted) closeDeletedRule();
  }, [isDeleted]);

  const submitForm = form.handleSubmit(async (rule) => {
    if (await saveRule(rule)) closeScreen();
  });

  return (
    <FormProvider {...form}>
      <DetailScreen
        title={ruleId === undefined ? 'New rule' : 'Edit rule'}
        actions={<Button label="Save" isCompact isBusy={isSubmitting} onPress={submitForm} />}
        footer={<RuleTestBar />}
      >
        <FormTextField
          control={form.control}
          name="name"
          label="Name"
          placeholder="Suggested when you pick a field"
        />
        <UrlPatternField />
        <TargetFields isNewRule={ruleId === undefined} />
        <RuleWarning />
        <FilterFields />
        <AdvancedFields />
        {savedRule && (
          <Section>
            <ActionRow
              title="Delete rule"
              icon={Trash2}
              isDestructive
              onPress={() => void deleteRule(savedRule)}
            />
          </Section>
        )}
      </DetailScreen>
    </FormProvider>
  );
}
