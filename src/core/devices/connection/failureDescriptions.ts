import type { ConnectionFailure } from '../transports/ConnectionError';

interface FailureDescription {
  errorText: string;
  /**
   * `timer`: the reader may come back at any time. `system`: a change of Bluetooth or NFC state
   * starts the next attempt. `setup`: the device's settings are incomplete, so it is not lost.
   */
  recovery: 'timer' | 'system' | 'setup';
}

export const FAILURE_DESCRIPTIONS: Record<ConnectionFailure, FailureDescription> = {
  unreachable: { errorText: 'Can’t reach it. Check that it’s on and in range.', recovery: 'timer' },
  refused: { errorText: 'The adapter refused to connect. Check the port.', recovery: 'timer' },
  // The first attempt shows the system's prompt and fails, and no event reports the answer.
  localNetworkDenied: {
    errorText: 'Can’t reach the local network. Check Wi-Fi, and allow Local Network in settings.',
    recovery: 'timer',
  },
  bluetoothDenied: {
    errorText: 'Bluetooth access is off. Allow it in settings.',
    recovery: 'system',
  },
  bluetoothOff: { errorText: 'Bluetooth is off. Turn it on to connect.', recovery: 'system' },
  bluetoothUnsupported: {
    errorText: 'This device has no Bluetooth. Use a Wi-Fi adapter.',
    recovery: 'setup',
  },
  nfcOff: { errorText: 'NFC is off. Turn it on in the system settings.', recovery: 'system' },
  nfcAbsent: { errorText: 'This device has no NFC. Use an external reader.', recovery: 'setup' },
  needsPairing: { errorText: 'Choose the reader to use with this device.', recovery: 'setup' },
  needsCharacteristic: {
    errorText: 'Choose the channel that sends the readings.',
    recovery: 'setup',
  },
  noCharacteristic: {
    errorText: 'This reader offers no readings. Switch it to its BLE serial mode.',
    recovery: 'setup',
  },
};
