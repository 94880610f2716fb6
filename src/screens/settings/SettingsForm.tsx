import type { ReactElement, ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Button } from '../../ui/Button';
import { DetailScreen } from '../../ui/Screen';
import { useDiscardConfirmation } from '../common/useDiscardConfirmation';
import { useRunAction } from '../common/useRunAction';

interface SettingsFormProps<Input extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Input, unknown, Output>;
  onSave(values: Output): Promise<void>;
  /** Receives the function that Save calls, for a field's return key. */
  children(submitForm: () => void): ReactNode;
}

/** A Settings page with Save. It stays open after a failed save, and asks before discarding edits. */
export function SettingsForm<Input extends FieldValues, Output>({
  title,
  form,
  onSave,
  children,
}: SettingsFormProps<Input, Output>): ReactElement {
  const runAction = useRunAction();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const { closeScreen } = useDiscardConfirmation(isDirty);

  function submitForm(): void {
    void form.handleSubmit(async (values) => {
      if (await runAction(() => onSave(values))) closeScreen();
    })();
  }

  return (
    <DetailScreen
      title={title}
      actions={<Button isCompact label="Save" isBusy={isSubmitting} onPress={submitForm} />}
    >
      {children(submitForm)}
    </DetailScreen>
  );
}
