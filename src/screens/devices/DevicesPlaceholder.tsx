import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { EmptyState } from '../../ui/EmptyState';
import { useRuntime } from '../common/AppContext';
import { FirstStepsPane } from '../common/FirstStepsPane';

export function DevicesPlaceholder(): ReactElement {
  const hasDevices = useStore(
    useRuntime().configuration.store,
    (state) => state.devices.length > 0,
  );
  return hasDevices ? (
    <EmptyState
      icon={ScanBarcode}
      tone="neutral"
      title="No device selected"
      message="Choose a device to test it or change its setup."
    />
  ) : (
    <FirstStepsPane
      title="How to connect a reader"
      steps={[
        'Switch the reader on and keep it close.',
        'Tap Add device and choose it from the list.',
        'Take one test reading to see what it sends.',
      ]}
      footer="A scanner that is paired as a keyboard works without being added."
    />
  );
}
