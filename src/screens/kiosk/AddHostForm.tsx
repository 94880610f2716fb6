import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { profileFieldsSchema } from '../../core/configuration/schemas/profileSchema';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/FormTextField';
import { useDiscardConfirmation } from '../common/useDiscardConfirmation';

const formSchema = z.object({ host: profileFieldsSchema.shape.allowedHosts.unwrap().element });

/** `onAdd` resolves to `false` if saving failed; the typed text then stays. */
export function AddHostForm({ onAdd }: { onAdd(host: string): Promise<boolean> }): ReactElement {
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { host: '' },
  });
  const hasText = useWatch({ control, name: 'host' }).trim() !== '';
  useDiscardConfirmation(hasText);

  const submitHost = handleSubmit(async ({ host }) => {
    if (await onAdd(host)) reset();
  });

  return (
    <FormTextField
      control={control}
      name="host"
      label="Add a host"
      placeholder="login.example.com"
      hint="Use *.example.com to include subdomains."
      isTechnical
      keyboardType="url"
      returnKeyType="done"
      onSubmitEditing={() => void submitHost()}
      accessory={<Button label="Add" isDisabled={!hasText} onPress={submitHost} />}
    />
  );
}
