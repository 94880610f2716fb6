import Crosshair from 'lucide-react-native/icons/crosshair';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { PickedField } from '../../../core/bridge/messages/inspectionMessages';
import type { Rule } from '../../../core/configuration/schemas/ruleSchema';
import { Button } from '../../../ui/Button';
import type { FieldProps } from '../../../ui/Field';
import { FormTextField } from '../../../ui/FormTextField';
import { useRuntime, useServices } from '../../common/AppContext';
import { useOpenTab } from '../../common/routes';
import { useOpenPageUrl } from '../../common/useOpenPageUrl';
import type { SelectorFieldName } from './ruleForm';

interface SelectorFieldProps extends Pick<FieldProps, 'label' | 'isLabelHidden' | 'hint'> {
  name: SelectorFieldName;
  onPick?(field: PickedField): void;
}

/** A CSS selector input with Pick on page. */
export function SelectorField({ name, onPick, ...fieldProps }: SelectorFieldProps): ReactElement {
  const { control, setValue } = useFormContext<Rule>();
  const { inspector } = useRuntime();
  const { dialogs } = useServices();
  const openTab = useOpenTab();
  const pageUrl = useOpenPageUrl();

  async function pickOnPage(): Promise<void> {
    Keyboard.dismiss();
    const field = await inspector.pickField();
    if (!field) return;
    setValue(name, field.selector, { shouldDirty: true, shouldValidate: true });
    onPick?.(field);
  }

  async function offerBrowser(): Promise<void> {
    const shouldOpenBrowser = await dialogs.askConfirmation({
      title: 'No page open',
      message: 'Open your page in the Browser, then come back to Rules. Your edits stay here.',
      confirmLabel: 'Open Browser',
    });
    if (shouldOpenBrowser) openTab('Browser');
  }

  return (
    <FormTextField
      {...fieldProps}
      control={control}
      name={name}
      placeholder="CSS selector"
      isTechnical
      accessory={
        <Button
          label="Pick on page"
          accessibilityLabel={`Pick on page: ${fieldProps.label}`}
          icon={Crosshair}
          variant="tonal"
          onPress={pageUrl === null ? offerBrowser : pickOnPage}
        />
      }
    />
  );
}
