import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  BURST_TIMEOUT_MS,
  KeystrokeRecorder,
  type KeystrokeBurst,
} from '../../core/browser/KeystrokeRecorder';
import type { CancelTimer } from '../../core/common/Clock';
import { useServices } from '../common/AppContext';

interface KeystrokeBursts {
  recorder: KeystrokeRecorder;
  /** The input's `onChangeText`. */
  recordChange(text: string): void;
}

/** Records a text input's changes, and reports a burst that no terminator has taken. */
export function useKeystrokeBursts(onSilence: (burst: KeystrokeBurst) => void): KeystrokeBursts {
  const { clock } = useServices();
  const [recorder] = useState(() => new KeystrokeRecorder(clock));
  const cancelTimerRef = useRef<CancelTimer | null>(null);
  const reportInterruptedBurst = useEffectEvent(() => {
    cancelTimerRef.current?.();
    const burst = recorder.takeBurst();
    if (burst) onSilence({ ...burst, isIncomplete: true });
  });
  useEffect(() => () => reportInterruptedBurst(), []);

  function recordChange(text: string): void {
    recorder.recordChange(text);
    cancelTimerRef.current?.();
    cancelTimerRef.current = clock.startTimer(BURST_TIMEOUT_MS, () => {
      const burst = recorder.takeBurst();
      if (burst) onSilence(burst);
    });
  }

  return { recorder, recordChange };
}
