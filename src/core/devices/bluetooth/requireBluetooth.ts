import { runOnAbort, throwIfAborted } from '../abortSignals';
import { ConnectionError, type ConnectionFailure } from '../transports/ConnectionError';
import type { BluetoothRadio, BluetoothState } from './BluetoothRadio';

const FAILURES_BY_STATE: Record<Exclude<BluetoothState, 'on'>, ConnectionFailure> = {
  unknown: 'unreachable',
  off: 'bluetoothOff',
  denied: 'bluetoothDenied',
  unsupported: 'bluetoothUnsupported',
};

/**
 * Rejects with a `ConnectionError` unless Bluetooth is on, then calls `onLost` if it becomes
 * unavailable before `signal` aborts. It prompts only a user who was never asked, so that
 * automatic retries do not repeat the prompt.
 */
export async function requireBluetooth(
  radio: BluetoothRadio,
  onLost: () => void,
  signal: AbortSignal,
): Promise<void> {
  let state = await radio.getState();
  if (state === 'unknown') state = await radio.requestAccess();
  if (state !== 'on') throw new ConnectionError(FAILURES_BY_STATE[state]);
  throwIfAborted(signal);

  // Switching the radio off does not always produce a disconnect event for each reader.
  const unsubscribe = radio.subscribeToState((newState) => {
    if (newState !== 'on') onLost();
  });
  runOnAbort(signal, unsubscribe);
}
