import { useState, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import type { Rule } from '../../../core/configuration/schemas/ruleSchema';
import { TextField } from '../../../ui/TextField';

interface IntegerFieldProps {
  name: 'captureGroup' | 'actionDelayMs';
  label: string;
  hint: string;
}

/** Stores a number, and shows the text as typed so that the field can be emptied. */
export function IntegerField({ name, ...fieldProps }: IntegerFieldProps): ReactElement {
  const { control } = useFormContext<Rule>();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [typedText, setTypedText] = useState(String(value));
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={Object.is(Number(typedText), value) ? typedText : String(value)}
      onChangeText={(text) => {
        setTypedText(text);
        onChange(Number(text));
      }}
      onBlur={onBlur}
      error={error?.message}
      placeholder="0"
      keyboardType="number-pad"
      isTechnical
    />
  );
}
