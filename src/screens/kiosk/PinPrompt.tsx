import type { ReactElement } from 'react';
import { Modal, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Button } from '../../ui/Button';
import { createThemedStyles } from '../../ui/theme';
import { MIN_TARGET_SIZE, SPACING } from '../../ui/tokens';
import { KeyboardScanInput } from '../browser/KeyboardScanInput';
import { useReportKeyboardScan } from '../browser/useReportKeyboardScan';
import { useRuntime } from '../common/AppContext';
import { ScanToast } from '../feedback/ScanToast';
import { KEYPAD_ROW_COUNT, KEYPAD_ROW_GAP, PinKeypad } from './PinKeypad';
import { PinPromptHeader } from './PinPromptHeader';
import { usePinEntry, type PinEntryCallbacks } from './usePinEntry';

const MAX_KEY_SIZE = 78;
/** The height that the header, Cancel and the gaps take in the stacked layout, without the icon. */
const STACKED_CHROME_HEIGHT = 210;
const MIN_STACKED_HEIGHT = 500;
const MIN_HEIGHT_WITH_ICON = { stacked: 690, sideBySide: 330 };

interface PinPromptProps extends PinEntryCallbacks {
  title: string;
  hint: string;
}

/** A full-screen keypad. A scan that arrives meanwhile is reported as failed, never typed. */
export function PinPrompt({ title, hint, onSubmit, onCancel }: PinPromptProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isSideBySide, keySize, hasIcon } = usePromptLayout();
  const { pin, errorText, lockoutSeconds, changePin, submitPin } = usePinEntry({
    onSubmit,
    onCancel,
  });
  const reportScan = useReportKeyboardScan();
  const cancelButton = <Button label="Cancel" variant="plain" onPress={onCancel} />;
  const safeArea = {
    marginTop: insets.top,
    marginBottom: insets.bottom,
    marginLeft: insets.left,
    marginRight: insets.right,
  };

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onCancel}
    >
      <View style={styles.screen} onAccessibilityEscape={onCancel}>
        <ScrollView
          style={safeArea}
          contentContainerStyle={[styles.content, isSideBySide && styles.sideBySideContent]}
          // Otherwise a tap would only blur the scanner input.
          keyboardShouldPersistTaps="always"
        >
          <View style={styles.headerColumn}>
            <PinPromptHeader
              title={title}
              hint={hint}
              errorText={errorText}
              lockoutSeconds={lockoutSeconds}
              digitCount={pin.length}
              hasIcon={hasIcon}
            />
            {isSideBySide && cancelButton}
            <FailedScanToast />
          </View>
          <PinKeypad
            pin={pin}
            keySize={keySize}
            isDisabled={lockoutSeconds > 0}
            onChange={changePin}
            onSubmit={submitPin}
          />
          {!isSideBySide && cancelButton}
        </ScrollView>
        <KeyboardScanInput onScan={reportScan} />
      </View>
    </Modal>
  );
}

/** Repeats the Browser's toast, which the modal hides. It covers the header and moves no key. */
function FailedScanToast(): ReactElement | null {
  const styles = useStyles();
  const notice = useStore(useRuntime().feedback.store, (state) => state.notice);
  if (notice?.signal !== 'failed') return null;
  return (
    <View testID="pin-prompt-toast" style={styles.toast}>
      <ScanToast notice={notice} />
    </View>
  );
}

function usePromptLayout(): { isSideBySide: boolean; keySize: number; hasIcon: boolean } {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const safeHeight = height - insets.top - insets.bottom;
  const isSideBySide = width > height && safeHeight < MIN_STACKED_HEIGHT;
  const keypadHeight = safeHeight - (isSideBySide ? SPACING.xl : STACKED_CHROME_HEIGHT);
  const fittingKeySize = Math.floor(keypadHeight / KEYPAD_ROW_COUNT) - KEYPAD_ROW_GAP;
  return {
    isSideBySide,
    keySize: Math.max(MIN_TARGET_SIZE, Math.min(MAX_KEY_SIZE, fittingKeySize)),
    hasIcon: safeHeight >= MIN_HEIGHT_WITH_ICON[isSideBySide ? 'sideBySide' : 'stacked'],
  };
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  sideBySideContent: { flexDirection: 'row' },
  headerColumn: { width: '100%', maxWidth: 360, flexShrink: 1, gap: SPACING.lg },
  toast: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
}));
