import type { ReactNode } from 'react';
import { FormTextField } from '../../../ui/FormTextField';
import { TEXT_FIELDS, type TextFieldName } from './textFields';
import type { DeviceForm } from './useDeviceForm';

interface DeviceFieldsProps {
  form: DeviceForm;
  fieldNames: readonly TextFieldName[];
  /** Called by the keyboard's return key in the last field. */
  onSubmit(): void;
}

export function DeviceFields({ form, fieldNames, onSubmit }: DeviceFieldsProps): ReactNode {
  return fieldNames.map((name, index) => {
    const nextName = fieldNames[index + 1];
    return (
      <FormTextField
        key={name}
        {...TEXT_FIELDS[name]}
        control={form.control}
        name={name}
        returnKeyType={nextName ? 'next' : 'done'}
        submitBehavior="submit"
        onSubmitEditing={() => (nextName ? form.setFocus(nextName) : onSubmit())}
      />
    );
  });
}
