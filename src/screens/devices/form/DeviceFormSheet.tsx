import type { ReactElement } from 'react';
import type { Device } from '../../../core/configuration/schemas/deviceSchema';
import { Button } from '../../../ui/Button';
import { Sheet } from '../../../ui/Sheet';
import { useUpdateDevice } from '../useUpdateDevice';
import { DeviceFields } from './DeviceFields';
import type { TextFieldName } from './textFields';
import { useDeviceForm, useLeaveForm } from './useDeviceForm';

export interface DeviceEdit {
  title: string;
  fieldNames: readonly TextFieldName[];
  /** Saved together with the fields. */
  changes?: Partial<Device>;
}

/** Edits some text fields of a saved device. */
export function DeviceFormSheet({
  device,
  edit: { title, fieldNames, changes },
  onClose,
}: {
  device: Device;
  edit: DeviceEdit;
  onClose(): void;
}): ReactElement {
  const form = useDeviceForm({ ...device, ...changes });
  const updateDevice = useUpdateDevice(device);
  const confirmLeave = useLeaveForm(form);
  const submitForm = form.handleSubmit(async (editedDevice) => {
    if (await updateDevice(editedDevice)) onClose();
  });
  return (
    <Sheet
      isVisible
      title={title}
      onClose={() => void confirmLeave(onClose)}
      footer={<Button label="Save" isBusy={form.formState.isSubmitting} onPress={submitForm} />}
    >
      <DeviceFields form={form} fieldNames={fieldNames} onSubmit={submitForm} />
    </Sheet>
  );
}
