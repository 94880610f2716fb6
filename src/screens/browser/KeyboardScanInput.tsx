import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import {
  BURST_TIMEOUT_MS,
  KeystrokeRecorder,
  type KeystrokeBurst,
} from '../../core/browser/KeystrokeRecorder';
import type { CancelTimer } from '../../core/common/Clock';
import { useServices } from '../common/AppContext';

interface KeyboardScanInputProps {
  /** Receives every burst of keys, however slow, so that Test read can measure a slow scanner. */
  onScan(burst: KeystrokeBurst): void;
}

/**
 * An invisible input that hears keyboard-mode scanners where no page listens. It takes focus when
 * it mounts. Its text is never cleared, since clearing races with the next scan's keys.
 */
export function KeyboardScanInput({ onScan }: KeyboardScanInputProps): ReactElement {
  const { clock } = useServices();
  const [recorder] = useState(() => new KeystrokeRecorder(clock));
  const inputRef = useRef<TextInput>(null);
  const cancelTimerRef = useRef<CancelTimer | null>(null);
  useEffect(() => () => cancelTimerRef.current?.(), []);

  function reportBurst(): void {
    cancelTimerRef.current?.();
    const burst = recorder.takeBurst();
    if (!burst) return;
    // A Tab terminator moves the focus away.
    inputRef.current?.focus();
    onScan(burst);
  }

  function handleChangeText(text: string): void {
    recorder.recordChange(text);
    cancelTimerRef.current?.();
    cancelTimerRef.current = clock.startTimer(BURST_TIMEOUT_MS, reportBurst);
  }

  return (
    <TextInput
      ref={inputRef}
      accessibilityLabel="Scanner input"
      autoFocus
      showSoftInputOnFocus={false}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      caretHidden
      contextMenuHidden
      submitBehavior="submit"
      onChangeText={handleChangeText}
      onSubmitEditing={reportBurst}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  // Android gives no focus to a view of zero size.
  input: { position: 'absolute', top: 0, left: 0, width: 1, height: 1, padding: 0, opacity: 0 },
});
