import type { BluetoothState } from './bluetooth/BluetoothRadio';
import type { NfcState } from './nfc/NfcAdapter';
import type { Reading } from './Reading';
import type { ConnectionFailure } from './transports/ConnectionError';
import type { CharacteristicOption } from './transports/Transport';

export type ConnectionState = 'disconnected' | 'connecting' | 'connected' | 'error';

export interface DeviceStatus {
  state: ConnectionState;
  /**
   * The reader should be connected and is not: it dropped or an attempt failed. Stays `true`
   * during retries. A manual disconnect clears it.
   */
  isLost: boolean;
  /** The cause of the last failed attempt. */
  failure: ConnectionFailure | null;
  /** Text for the operator that describes `failure`. */
  errorText: string | null;
  /** The monotonic time of the next automatic attempt. */
  nextRetryTimeMs: number | null;
  batteryPercent: number | null;
  /** `null` unless a connected reader's protocol has an RFID inventory. */
  inventory: 'stopped' | 'running' | null;
  /** The choices that a BLE reader offered in its last connection attempt. */
  characteristics: readonly CharacteristicOption[];
}

export const DISCONNECTED_STATUS: DeviceStatus = {
  state: 'disconnected',
  isLost: false,
  failure: null,
  errorText: null,
  nextRetryTimeMs: null,
  batteryPercent: null,
  inventory: null,
  characteristics: [],
};

export interface LastRead {
  /** Wall time. */
  timeMs: number;
  /** Already masked where required. `null` for a read before this app start. */
  value: string | null;
  unit: string | null;
}

export interface TestReadState {
  deviceId: string;
  phase: 'waiting' | 'received' | 'timedOut';
  reading: Reading | null;
  /** The median interval between the keys of a keyboard-mode scan. */
  keyIntervalMs: number | null;
  /** Set if the scanner is too slow for the current `maxKeyIntervalMs` and this value fits it. */
  suggestedMaxKeyIntervalMs: number | null;
}

export interface DevicesState {
  /** By device ID. The keyboard source has no connection and no entry. */
  statuses: Readonly<Record<string, DeviceStatus>>;
  /** By device ID. */
  lastReads: Readonly<Record<string, LastRead>>;
  bluetooth: BluetoothState;
  nfc: NfcState;
  /** A built-in NFC device is connected on a system that reads tags only on request. */
  canScanTag: boolean;
  testRead: TestReadState | null;
}

export function getDeviceStatus(state: DevicesState, deviceId: string): DeviceStatus {
  return state.statuses[deviceId] ?? DISCONNECTED_STATUS;
}
