import { zodResolver } from '@hookform/resolvers/zod';
import Nfc from 'lucide-react-native/icons/nfc';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement, ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { ndefRecordSchema } from '../../../core/devices/ndef/ndefRecordSchema';
import type { NdefRecord } from '../../../core/devices/ndef/NdefTagAccess';
import { Button } from '../../../ui/Button';
import { FormTextField } from '../../../ui/FormTextField';
import { Section } from '../../../ui/Section';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { WaitingPanel } from '../WaitingPanel';
import { NdefOutcomeView } from './NdefOutcomeView';
import { useNdefOperation, type NdefState } from './useNdefOperation';

const KIND_OPTIONS = [
  { value: 'text', label: 'Text' },
  { value: 'uri', label: 'Link' },
] as const;

export function NdefSection({ deviceId }: { deviceId: string }): ReactElement {
  const { states, readTag, writeTag, cancelOperation } = useNdefOperation(deviceId);
  const { control, handleSubmit, setValue, clearErrors } = useForm<NdefRecord>({
    resolver: zodResolver(ndefRecordSchema),
    defaultValues: { kind: 'text', payload: '' },
  });
  const kind = useWatch({ control, name: 'kind' });
  const submitForm = handleSubmit((record) => {
    Keyboard.dismiss();
    void writeTag(record);
  });

  function changeKind(nextKind: NdefRecord['kind']): void {
    setValue('kind', nextKind);
    clearErrors();
  }

  return (
    <>
      <Section isPadded title="Read a tag">
        <OperationControls state={states.read} onCancel={cancelOperation}>
          <Button label="Read NDEF" icon={Nfc} variant="tonal" onPress={readTag} />
        </OperationControls>
      </Section>
      <Section isPadded title="Write a tag">
        <SegmentedControl
          label="Record type"
          options={KIND_OPTIONS}
          value={kind}
          onChange={changeKind}
        />
        <FormTextField
          isTechnical
          control={control}
          name="payload"
          label={kind === 'text' ? 'Text to write' : 'Link to write'}
          placeholder={kind === 'uri' ? 'https://' : undefined}
          keyboardType={kind === 'text' ? 'default' : 'url'}
          hint="Replaces everything on the tag."
          editable={states.write.phase !== 'waiting'}
        />
        <OperationControls state={states.write} onCancel={cancelOperation}>
          <Button label="Write NDEF" icon={Pencil} variant="tonal" onPress={submitForm} />
        </OperationControls>
      </Section>
    </>
  );
}

interface OperationControlsProps {
  state: NdefState;
  onCancel(): void;
  /** The button that starts the operation. */
  children: ReactNode;
}

/** Shows progress and outcome at the position of the button, where the user is looking. */
function OperationControls({ state, onCancel, children }: OperationControlsProps): ReactElement {
  if (state.phase === 'waiting') {
    return (
      <>
        <WaitingPanel
          title="Hold a tag to the reader"
          message="Keep it still until this finishes."
        />
        <Button label="Cancel" variant="tonal" tone="neutral" onPress={onCancel} />
      </>
    );
  }
  return (
    <>
      {state.phase !== 'idle' && <NdefOutcomeView outcome={state} />}
      {children}
    </>
  );
}
