import type { Unsubscribe } from '../../common/Unsubscribe';

/** `unknown` means that the user has not been asked for the permission yet. */
export type BluetoothState = 'unknown' | 'on' | 'off' | 'denied' | 'unsupported';

/** The permission and power state that BLE and Bluetooth Classic share. */
export interface BluetoothRadio {
  /** Never shows a permission prompt. */
  getState(): Promise<BluetoothState>;
  /** Shows the system's permission prompt if the system still allows one. */
  requestAccess(): Promise<BluetoothState>;
  subscribeToState(listener: (state: BluetoothState) => void): Unsubscribe;
}
