import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { NdefError, toNdefError } from '../../../core/devices/ndef/NdefError';
import type { NdefRecord, NdefTagAccess } from '../../../core/devices/ndef/NdefTagAccess';
import { useRuntime } from '../../common/AppContext';

export type NdefOutcome =
  | { phase: 'read'; records: NdefRecord[] }
  | { phase: 'written' }
  | { phase: 'failed'; error: NdefError };

export type NdefState = { phase: 'idle' } | { phase: 'waiting' } | NdefOutcome;
type OperationKind = 'read' | 'write';

interface NdefOperation {
  /** Only the latest operation has a state other than `idle`. */
  states: Record<OperationKind, NdefState>;
  readTag(): Promise<void>;
  writeTag(record: NdefRecord): Promise<void>;
  cancelOperation(): void;
}

const IDLE_STATES: NdefOperation['states'] = { read: { phase: 'idle' }, write: { phase: 'idle' } };

/** Runs one Read NDEF or Write NDEF at a time, and cancels it when the screen loses focus. */
export function useNdefOperation(deviceId: string): NdefOperation {
  const { devices } = useRuntime();
  const [states, setStates] = useState(IDLE_STATES);
  const controllerRef = useRef<AbortController | null>(null);
  const cancelOperation = useCallback(() => controllerRef.current?.abort(), []);
  useFocusEffect(useCallback(() => cancelOperation, [cancelOperation]));

  async function runOperation(
    kind: OperationKind,
    operation: (tagAccess: NdefTagAccess, signal: AbortSignal) => Promise<NdefOutcome>,
  ): Promise<void> {
    const setState = (state: NdefState): void => setStates({ ...IDLE_STATES, [kind]: state });
    cancelOperation();
    devices.stopTestRead();
    const controller = new AbortController();
    controllerRef.current = controller;
    setState({ phase: 'waiting' });

    let nextState: NdefState;
    try {
      const tagAccess = devices.getTagAccess(deviceId);
      if (!tagAccess) throw new NdefError('readerUnavailable');
      nextState = await operation(tagAccess, controller.signal);
    } catch (cause) {
      const error = toNdefError(cause, 'readerUnavailable');
      nextState = error.code === 'cancelled' ? { phase: 'idle' } : { phase: 'failed', error };
    }
    if (controllerRef.current === controller) setState(nextState);
  }

  return {
    states,
    cancelOperation,
    readTag: () =>
      runOperation('read', async (tagAccess, signal) => ({
        phase: 'read',
        records: await tagAccess.readNdef(signal),
      })),
    writeTag: (record) =>
      runOperation('write', async (tagAccess, signal) => {
        await tagAccess.writeNdef(record, signal);
        return { phase: 'written' };
      }),
  };
}
