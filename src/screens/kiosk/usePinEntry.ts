import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import { useRuntime, useServices } from '../common/AppContext';
import { useAnnouncement } from '../common/useAnnouncement';

/** An open prompt suspends scanning, so one that was opened by accident must not stay. */
export const PROMPT_IDLE_TIMEOUT_MS = 30_000;

export interface PinEntryCallbacks {
  /** Resolves to the error text to show, or `null`. It must not reject. */
  onSubmit(pin: string): Promise<string | null>;
  onCancel(): void;
}

interface PinEntry {
  pin: string;
  errorText: string | null;
  lockoutSeconds: number;
  changePin(pin: string): void;
  submitPin(): Promise<void>;
}

/** Holds the typed digits and the last error, and cancels after `PROMPT_IDLE_TIMEOUT_MS` idle. */
export function usePinEntry({ onSubmit, onCancel }: PinEntryCallbacks): PinEntry {
  const { kiosk } = useRuntime();
  const { clock } = useServices();
  const lockoutSeconds = useStore(kiosk.pin.store, (state) => state.lockoutSeconds);
  const [pin, setPin] = useState('');
  const [errorText, setErrorText] = useState<string | null>(null);
  const isLockedOut = lockoutSeconds > 0;

  const handleIdleTimeout = useEffectEvent(onCancel);
  // Each change of `pin` restarts the timer. It waits for a lockout, which the user is watching.
  useEffect(() => {
    if (!isLockedOut) return clock.startTimer(PROMPT_IDLE_TIMEOUT_MS, () => handleIdleTimeout());
  }, [clock, pin, isLockedOut]);

  useAnnouncement(isLockedOut ? 'Too many wrong tries. Wait a minute.' : errorText);

  async function submitPin(): Promise<void> {
    setPin('');
    setErrorText(null);
    setErrorText(await onSubmit(pin));
  }

  return { pin, errorText, lockoutSeconds, changePin: setPin, submitPin };
}
