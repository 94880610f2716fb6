import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import {
  deviceSchema,
  type Device,
  type DeviceInput,
} from '../../../core/configuration/schemas/deviceSchema';
import { useServices } from '../../common/AppContext';
import { askToDiscardEdits } from '../../common/useDiscardConfirmation';

export type DeviceForm = UseFormReturn<DeviceInput, unknown, Device>;

export function useDeviceForm(defaultValues?: DeviceInput): DeviceForm {
  return useForm<DeviceInput, unknown, Device>({
    resolver: zodResolver(deviceSchema),
    defaultValues,
  });
}

/** Returns a function that calls `leaveForm`, after a confirmation if the form has edits. */
export function useLeaveForm(form: DeviceForm): (leaveForm: () => void) => Promise<void> {
  const { dialogs } = useServices();
  const { isDirty } = form.formState;
  return async (leaveForm) => {
    if (!isDirty || (await askToDiscardEdits(dialogs))) leaveForm();
  };
}
