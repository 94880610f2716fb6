import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import type { DevicesState } from '../../core/devices/DevicesState';
import { Banner } from '../../ui/Banner';
import { useRuntime } from '../common/AppContext';
import { useOpenSettings } from './useOpenSettings';

export function isBluetoothUnavailable(bluetooth: DevicesState['bluetooth']): boolean {
  return bluetooth !== 'on' && bluetooth !== 'unknown';
}

/** Explains why Bluetooth cannot be used. Renders nothing while it can. */
export function BluetoothBanner(): ReactElement | null {
  const bluetooth = useStore(useRuntime().devices.store, (state) => state.bluetooth);
  const openSettings = useOpenSettings();
  switch (bluetooth) {
    case 'denied':
      return (
        <Banner
          tone="warning"
          icon={BluetoothOff}
          title="Bluetooth access is off"
          message="Allow it to find and connect readers."
          action={{ label: 'Open settings', onPress: openSettings }}
        />
      );
    case 'off':
      return (
        <Banner
          tone="warning"
          icon={BluetoothOff}
          title="Bluetooth is off"
          message={`Turn it on in ${Platform.OS === 'android' ? 'Quick Settings' : 'the Settings app'}.`}
        />
      );
    case 'unsupported':
      return (
        <Banner
          tone="neutral"
          icon={BluetoothOff}
          title="No Bluetooth"
          message="Use a Wi-Fi adapter or a keyboard-mode scanner."
        />
      );
    default:
      return null;
  }
}
