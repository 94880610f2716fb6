import { zodResolver } from '@hookform/resolvers/zod';
import Nfc from 'lucide-react-native/icons/nfc';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { ndefRecordSchema } from '../../../core/devices/ndef/ndefRecordSchema';
import type { NdefRecord } from '../../../core/devices/ndef/NdefTagAccess';
import { Button } from '../../../ui/Button';
import { Divider } from '../../../ui/Card';
import { FormTextField } from '../../../ui/FormTextField';
import { Section } from '../../../ui/Section';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { WaitingPanel } from '../WaitingPanel';
import { NdefOutcomeView } from './NdefOutcomeView';
import { useNdefOperation } from './useNdefOperation';

const KIND_OPTIONS = [
  { value: 'text', label: 'Text' },
  { value: 'uri', label: 'Link' },
] as const;

export function NdefSection({ deviceId }: { deviceId: string }): ReactElement {
  const { state, readTag, writeTag, cancelOperation } = useNdefOperation(deviceId);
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

  if (state.phase === 'waiting') {
    return (
      <Section isPadded title="NFC tag">
        <WaitingPanel
          title="Hold a tag to the reader"
          message="Keep it still until this finishes."
        />
        <Button label="Cancel" variant="tonal" tone="neutral" onPress={cancelOperation} />
      </Section>
    );
  }
  return (
    <Section isPadded title="NFC tag">
      {state.phase !== 'idle' && <NdefOutcomeView outcome={state} />}
      <Button label="Read NDEF" icon={Nfc} variant="tonal" onPress={readTag} />
      <Divider />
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
        placeholder={kind === 'text' ? 'BIN-42' : 'https://'}
        keyboardType={kind === 'text' ? 'default' : 'url'}
        hint="Replaces everything on the tag."
      />
      <Button label="Write NDEF" icon={Pencil} variant="tonal" onPress={submitForm} />
    </Section>
  );
}
