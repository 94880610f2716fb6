import BluetoothConnected from 'lucide-react-native/icons/bluetooth-connected';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Nfc from 'lucide-react-native/icons/nfc';
import Radio from 'lucide-react-native/icons/radio';
import Wifi from 'lucide-react-native/icons/wifi';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { DEFAULT_KEYBOARD_DEVICE } from '../../../core/configuration/keyboardDevice';
import { Button } from '../../../ui/Button';
import { ListRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';
import { Sheet } from '../../../ui/Sheet';
import { useRuntime, useServices } from '../../common/AppContext';
import { KIND_LABELS } from '../deviceLabels';
import { DeviceFields } from '../form/DeviceFields';
import { useDeviceForm, useLeaveForm } from '../form/useDeviceForm';
import { NearbyBeacons } from './NearbyBeacons';
import { NearbyReaders } from './NearbyReaders';
import { PairedReaders } from './PairedReaders';
import { useAddDevice } from './useAddDevice';

const STEP_TITLES = {
  overview: 'Add device',
  wifiSerial: 'Wi-Fi serial adapter',
  bluetoothClassic: 'Paired Bluetooth reader',
  beacon: 'Active tags',
};

const FORM_STEPS = {
  wifiSerial: {
    fieldNames: ['host', 'port', 'name'],
    defaultValues: { name: 'Wi-Fi adapter', host: '', port: '' },
  },
  beacon: {
    fieldNames: ['beaconIdPrefix', 'minRssiDbm', 'name'],
    defaultValues: { name: 'Active tags', beaconIdPrefix: '', minRssiDbm: '-70' },
  },
} as const;

interface AddDeviceSheetProps {
  onClose(): void;
  onDeviceAdded(deviceId: string): void;
}

export function AddDeviceSheet({ onClose, onDeviceAdded }: AddDeviceSheetProps): ReactElement {
  const hasNfc = useStore(useRuntime().devices.store, (state) => state.nfc !== 'absent');
  const { generateId } = useServices();
  const [step, setStep] = useState<keyof typeof STEP_TITLES>('overview');
  const addDevice = useAddDevice(onDeviceAdded);
  const form = useDeviceForm();
  const confirmLeave = useLeaveForm(form);
  const submitForm = form.handleSubmit((device) => addDevice(device));
  const formStep = step === 'wifiSerial' || step === 'beacon' ? FORM_STEPS[step] : null;

  function openForm(kind: keyof typeof FORM_STEPS): void {
    form.reset({ id: generateId(), kind, ...FORM_STEPS[kind].defaultValues });
    setStep(kind);
  }

  function openOverview(): void {
    form.reset();
    setStep('overview');
  }

  return (
    <Sheet
      isVisible
      isTall
      title={STEP_TITLES[step]}
      onClose={() => void confirmLeave(onClose)}
      onBack={step === 'overview' ? undefined : () => void confirmLeave(openOverview)}
      footer={
        formStep && <Button label="Add" isBusy={form.formState.isSubmitting} onPress={submitForm} />
      }
    >
      {step === 'overview' && (
        <>
          <NearbyReaders
            onChoose={({ name, bleId, settings }) => addDevice({ name, bleId, ...settings })}
          />
          <Section title="Other ways to connect">
            <ListRow
              icon={Wifi}
              iconTone="neutral"
              title={STEP_TITLES.wifiSerial}
              subtitle="Host and port"
              onPress={() => openForm('wifiSerial')}
            />
            <ListRow
              icon={Keyboard}
              iconTone="neutral"
              title={DEFAULT_KEYBOARD_DEVICE.name}
              subtitle="Paired in system settings"
              onPress={() => addDevice(DEFAULT_KEYBOARD_DEVICE)}
            />
            <ListRow
              icon={BluetoothConnected}
              iconTone="neutral"
              title={STEP_TITLES.bluetoothClassic}
              subtitle="Serial (SPP) or MFi"
              onPress={() => setStep('bluetoothClassic')}
            />
            {hasNfc && (
              <ListRow
                icon={Nfc}
                iconTone="neutral"
                title={KIND_LABELS.builtinNfc}
                subtitle="Tags and cards"
                onPress={() => addDevice({ name: KIND_LABELS.builtinNfc, kind: 'builtinNfc' })}
              />
            )}
            <ListRow
              icon={Radio}
              iconTone="neutral"
              title={STEP_TITLES.beacon}
              subtitle="Bluetooth beacons nearby"
              onPress={() => openForm('beacon')}
            />
          </Section>
        </>
      )}
      {step === 'bluetoothClassic' && (
        <PairedReaders onChoose={(reader) => addDevice({ ...reader, kind: 'bluetoothClassic' })} />
      )}
      {formStep && (
        <DeviceFields form={form} fieldNames={formStep.fieldNames} onSubmit={submitForm} />
      )}
      {step === 'beacon' && (
        <NearbyBeacons
          onChoose={(beaconId) =>
            form.setValue('beaconIdPrefix', beaconId, { shouldDirty: true, shouldValidate: true })
          }
        />
      )}
    </Sheet>
  );
}
