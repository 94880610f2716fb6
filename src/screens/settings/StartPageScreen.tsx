import { zodResolver } from '@hookform/resolvers/zod';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { parseAddress } from '../../core/browser/parseAddress';
import { profileSchema } from '../../core/configuration/schemas/profileSchema';
import { FormTextField } from '../../ui/FormTextField';
import { ActionRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useRuntime } from '../common/AppContext';
import { useOpenPageUrl } from '../common/useOpenPageUrl';
import { describeStartPage } from './settingDescriptions';
import { SettingsForm } from './SettingsForm';

export function StartPageScreen(): ReactElement {
  const { configuration } = useRuntime();
  const openPageUrl = parseAddress(useOpenPageUrl() ?? '');
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: configuration.store.getState().profile,
  });
  const typedAddress = useWatch({ control: form.control, name: 'startUrl' }) ?? '';

  function fillAddress(url: string): void {
    form.setValue('startUrl', url, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <SettingsForm
      title="Start page"
      form={form}
      onSave={({ startUrl }) => configuration.updateProfile({ startUrl })}
    >
      {(submitForm) => (
        <>
          <Text color="textMuted">
            This page opens when the app starts, and kiosk mode returns to it.
          </Text>
          <FormTextField
            control={form.control}
            name="startUrl"
            label="Web address"
            placeholder="Blank page"
            hint={describeTypedAddress(typedAddress)}
            isTechnical
            inputMode="url"
            returnKeyType="done"
            onSubmitEditing={submitForm}
          />
          {openPageUrl !== null && openPageUrl !== parseAddress(typedAddress) && (
            <Section footer={describeStartPage({ startUrl: openPageUrl })}>
              <ActionRow
                icon={Globe}
                title="Use the open page"
                onPress={() => fillAddress(openPageUrl)}
              />
            </Section>
          )}
        </>
      )}
    </SettingsForm>
  );
}

/** Shows the full URL where it differs from the text, so that the chosen scheme is no surprise. */
function describeTypedAddress(typedAddress: string): string {
  const url = parseAddress(typedAddress);
  return url === null || url === typedAddress
    ? 'Such as wms.example.com/receiving, or empty for a blank page.'
    : `Opens ${url}`;
}
