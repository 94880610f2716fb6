import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import type { Rule } from '../../../core/configuration/schemas/ruleSchema';
import { SelectRow } from '../../../ui/Choice';
import { FormTextField } from '../../../ui/FormTextField';
import { Section } from '../../../ui/Section';
import { useSourceDevices } from '../useSourceDevices';
import { IntegerField } from './IntegerField';

/** Which scans the rule takes, and which part of their value. */
export function FilterFields(): ReactElement {
  const { control } = useFormContext<Rule>();
  const { field: sourceDeviceId } = useController({ control, name: 'sourceDeviceId' });
  const valueRegex = useWatch({ control, name: 'valueRegex' });
  const devices = [...useSourceDevices().values()];
  return (
    <>
      <Section>
        <SelectRow
          title="From device"
          placeholder="Forgotten device"
          options={[
            { value: null, label: 'Any device' },
            ...devices.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={sourceDeviceId.value}
          onChange={sourceDeviceId.onChange}
        />
      </Section>
      <FormTextField
        control={control}
        name="valueRegex"
        label="Value pattern"
        placeholder="Any value"
        hint={'Optional regular expression. ^\\d{13}$ means 13 digits.'}
        isTechnical
      />
      {valueRegex ? (
        <IntegerField
          name="captureGroup"
          label="Capture group"
          hint="0 sends the whole match, 1 the first part in parentheses."
        />
      ) : null}
    </>
  );
}
