import type { ReactElement } from 'react';
import { useController, useFormContext, useFormState } from 'react-hook-form';
import type { Rule } from '../../../core/configuration/schemas/ruleSchema';
import { SelectRow, type ChoiceOption } from '../../../ui/Choice';
import { Disclosure } from '../../../ui/Disclosure';
import { Section } from '../../../ui/Section';
import { Gs1Fields } from './Gs1Fields';
import { IntegerField } from './IntegerField';

const MISMATCH_OPTIONS: ChoiceOption<Rule['onMismatch']>[] = [
  { value: 'reject', label: 'Reject', description: 'The operator hears an error.' },
  {
    value: 'nextRule',
    label: 'Try the next rule',
    description: 'Lets one reader send bins to one field and SKUs to another.',
  },
];

const INPUT_MODE_OPTIONS: ChoiceOption<Rule['inputMode']>[] = [
  { value: 'setValue', label: 'Whole value', description: 'Fastest, and right for most pages.' },
  {
    value: 'keystrokes',
    label: 'Keystrokes',
    description: 'For pages that listen for a keyboard scanner or react to each key.',
  },
  {
    value: 'event',
    label: 'Page event',
    description: 'For your own web app, which listens for the scanbrowser:scan event.',
  },
];

const INSERT_MODE_OPTIONS: ChoiceOption<Rule['insertMode']>[] = [
  { value: 'replace', label: 'Replace', description: 'The field holds the last scan.' },
  { value: 'appendLine', label: 'Add a line', description: 'Collects a list in a text area.' },
];

export function AdvancedFields(): ReactElement {
  const { control, getValues } = useFormContext<Rule>();
  const { errors } = useFormState({ control, name: ['actionDelayMs', 'gs1Targets'] });
  const { field: onMismatch } = useController({ control, name: 'onMismatch' });
  const { field: inputMode } = useController({ control, name: 'inputMode' });
  const { field: insertMode } = useController({ control, name: 'insertMode' });
  return (
    <Disclosure
      title="Advanced"
      isInitiallyExpanded={hasAdvancedSettings(getValues())}
      hasError={Boolean(errors.actionDelayMs ?? errors.gs1Targets)}
    >
      <Section>
        <SelectRow
          title="Other values"
          footer="Applies to a value that doesn’t fit the value pattern or the GS1 fields."
          options={MISMATCH_OPTIONS}
          value={onMismatch.value}
          onChange={onMismatch.onChange}
        />
        <SelectRow
          title="Send as"
          options={INPUT_MODE_OPTIONS}
          value={inputMode.value}
          onChange={inputMode.onChange}
        />
        <SelectRow
          title="Existing text"
          options={INSERT_MODE_OPTIONS}
          value={insertMode.value}
          onChange={insertMode.onChange}
        />
      </Section>
      <IntegerField
        name="actionDelayMs"
        label="Wait before Tab, Enter or Submit (ms)"
        hint="Gives a list of suggestions time to load. 1000 is one second."
      />
      <Gs1Fields />
    </Disclosure>
  );
}

function hasAdvancedSettings(rule: Rule): boolean {
  return (
    rule.onMismatch !== 'reject' ||
    rule.inputMode !== 'setValue' ||
    rule.insertMode !== 'replace' ||
    rule.actionDelayMs > 0 ||
    rule.gs1Targets.length > 0
  );
}
