import { useRef, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import type { PickedField } from '../../../core/bridge/messages/inspectionMessages';
import { ruleSchema, type Rule } from '../../../core/configuration/schemas/ruleSchema';
import { suggestUrlPattern } from '../../../core/rules/urlPattern';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { useRuntime } from '../../common/AppContext';
import { AFTER_ACTION_LABELS } from '../ruleTexts';
import { SelectorField } from './SelectorField';

const AFTER_ACTION_OPTIONS = ruleSchema.shape.afterAction
  .unwrap()
  .options.map((value) => ({ value, label: AFTER_ACTION_LABELS[value] }));

/** Where the value goes, and what happens after it. */
export function TargetFields({ isNewRule }: { isNewRule: boolean }): ReactElement {
  const { control, getValues, setValue } = useFormContext<Rule>();
  const { browser } = useRuntime();
  const { field: afterAction } = useController({ control, name: 'afterAction' });
  const suggestedNameRef = useRef('');
  const suggestedPatternRef = useRef(getValues('urlPattern'));

  /** Replaces only what the editor itself suggested, never what the user typed. */
  function completeFromPick({ label }: PickedField): void {
    const { name, urlPattern } = getValues();
    if (label !== null && ['', suggestedNameRef.current].includes(name.trim())) {
      suggestedNameRef.current = label;
      setValue('name', label, { shouldDirty: true });
    }
    // The page may have been opened, or navigated, after the editor suggested its pattern.
    const pageUrl = browser.store.getState().url;
    if (isNewRule && pageUrl !== null && urlPattern === suggestedPatternRef.current) {
      suggestedPatternRef.current = suggestUrlPattern(pageUrl);
      setValue('urlPattern', suggestedPatternRef.current, { shouldValidate: true });
    }
  }

  return (
    <>
      <SelectorField name="selector" label="Send to field" onPick={completeFromPick} />
      <SegmentedControl
        label="Then"
        options={AFTER_ACTION_OPTIONS}
        value={afterAction.value}
        onChange={afterAction.onChange}
      />
      {afterAction.value === 'tab' && (
        <SelectorField
          name="nextSelector"
          label="Next scan goes to"
          hint="Optional. Scans then alternate between the two fields."
        />
      )}
    </>
  );
}
