import { zodResolver } from '@hookform/resolvers/zod';
import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useStore } from 'zustand';
import {
  DEDUP_RANGE_SECONDS,
  profileSchema,
  type Profile,
} from '../../core/configuration/schemas/profileSchema';
import { ChoiceList, type ChoiceOption } from '../../ui/Choice';
import { FormTextField } from '../../ui/FormTextField';
import { ActionRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { useRuntime } from '../common/AppContext';
import { showNotice } from '../feedback/notices';
import { SettingsForm } from './SettingsForm';

const MODE_OPTIONS: ChoiceOption<Profile['dedupMode']>[] = [
  { value: 'off', label: 'Off', description: 'Every scan is sent to the page' },
  {
    value: 'window',
    label: 'For a set time',
    description: 'A repeat is sent again once the time has passed',
  },
  {
    value: 'session',
    label: 'For the session',
    description: 'Each value is sent once until the app restarts',
  },
];

export function DuplicateFilterScreen(): ReactElement {
  const { configuration, scanning } = useRuntime();
  const profile = useStore(configuration.store, (state) => state.profile);
  const form = useForm({ resolver: zodResolver(profileSchema), defaultValues: profile });
  const { field: modeField } = useController({ control: form.control, name: 'dedupMode' });

  function chooseMode(mode: Profile['dedupMode']): void {
    // The hidden field must not keep an invalid entry that would block Save.
    if (mode !== 'window') form.resetField('dedupSeconds');
    modeField.onChange(mode);
  }

  function clearMemory(): void {
    scanning.clearDuplicateMemory();
    showNotice({
      tone: 'success',
      title: 'Memory cleared',
      message: 'Every value can be scanned again.',
    });
  }

  return (
    <SettingsForm
      title="Duplicate filter"
      form={form}
      onSave={({ dedupMode, dedupSeconds }) =>
        configuration.updateProfile({ dedupMode, dedupSeconds })
      }
    >
      {(submitForm) => (
        <>
          <ChoiceList
            title="Ignore repeated scans"
            footer="A repeat is the same value from the same device. A scan that failed can always be repeated."
            options={MODE_OPTIONS}
            value={modeField.value ?? profile.dedupMode}
            onChange={chooseMode}
          />
          {modeField.value === 'window' && (
            <FormTextField
              control={form.control}
              name="dedupSeconds"
              label="Time in seconds"
              hint={`From ${DEDUP_RANGE_SECONDS.min} to ${DEDUP_RANGE_SECONDS.max}, since the value was last sent.`}
              inputMode="numeric"
              returnKeyType="done"
              selectTextOnFocus
              onSubmitEditing={submitForm}
            />
          )}
          {profile.dedupMode !== 'off' && (
            <Section footer="Lets you scan the same items again, for example to start a new count.">
              <ActionRow icon={Eraser} title="Clear remembered scans" onPress={clearMemory} />
            </Section>
          )}
        </>
      )}
    </SettingsForm>
  );
}
