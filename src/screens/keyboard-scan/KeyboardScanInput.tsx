import { useRef, type ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import type { KeystrokeBurst } from '../../core/browser/KeystrokeRecorder';
import { VERBATIM_INPUT_PROPS } from '../../ui/TextField';
import { useKeystrokeBursts } from './useKeystrokeBursts';

interface KeyboardScanInputProps {
  /** Receives every burst of keys, however slow, so that Test read can measure a slow scanner. */
  onScan(burst: KeystrokeBurst): void;
}

/**
 * An invisible input that captures keyboard-mode scans where no page script runs. It takes focus
 * on mount. Its text is never cleared, since clearing races with the next scan's keys.
 */
export function KeyboardScanInput({ onScan }: KeyboardScanInputProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const { recorder, recordChange } = useKeystrokeBursts(onScan);

  function handleTerminator(): void {
    const burst = recorder.takeBurst();
    if (!burst) return;
    // A Tab terminator moves the focus away.
    inputRef.current?.focus();
    onScan(burst);
  }

  return (
    <TextInput
      {...VERBATIM_INPUT_PROPS}
      ref={inputRef}
      aria-label="Scanner input"
      autoFocus
      showSoftInputOnFocus={false}
      caretHidden
      contextMenuHidden
      blurOnSubmit={false}
      onChangeText={recordChange}
      onSubmitEditing={handleTerminator}
      onBlur={handleTerminator}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  // Android gives no focus to a view of zero size.
  input: { position: 'absolute', top: 0, left: 0, width: 1, height: 1, padding: 0, opacity: 0 },
});
