import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Modal, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { describeFailureCount } from '../../core/feedback/describeNotice';
import type { ScanNotice } from '../../core/feedback/ScanFeedback';
import { formatScanValue } from '../../core/scan-log/formatScanValue';
import { Button } from '../../ui/Button';
import { showControlCharacters } from '../../ui/showControlCharacters';
import { StatusPill } from '../../ui/StatusPill';
import { createThemedStyles } from '../../ui/theme';
import { MIN_TARGET_SIZE, SPACING } from '../../ui/tokens';
import { useRuntime } from '../common/AppContext';
import { EdgeFlash } from '../feedback/EdgeFlash';
import { KeyboardScanInput } from '../keyboard-scan/KeyboardScanInput';
import { useReportKeyboardScan } from '../keyboard-scan/useReportKeyboardScan';
import { KEYPAD_ROW_COUNT, KEYPAD_ROW_GAP, PinKeypad } from './PinKeypad';
import { PinPromptHeader } from './PinPromptHeader';
import { usePinEntry, type PinEntryCallbacks } from './usePinEntry';

const MAX_KEY_SIZE = 78;
const FAILURE_ROW_HEIGHT = 32;
/** The height of everything but the keys and the icon in the stacked layout. */
const STACKED_CHROME_HEIGHT = 258;
const MIN_STACKED_HEIGHT = 500;
const MIN_HEIGHT_WITH_ICON = { stacked: 720, sideBySide: 380 };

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
  const failureNotice = useStore(useRuntime().feedback.store, ({ notice }) =>
    notice?.signal === 'failed' ? notice : null,
  );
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
            {/* The modal hides the Browser's toast. This row is always laid out, so no key moves. */}
            <View testID="pin-prompt-failure" style={styles.failureRow}>
              {failureNotice && <FailedScanPill notice={failureNotice} />}
            </View>
            <PinPromptHeader
              title={title}
              hint={hint}
              errorText={errorText}
              lockoutSeconds={lockoutSeconds}
              digitCount={pin.length}
              hasIcon={hasIcon}
            />
            {isSideBySide && cancelButton}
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
        {failureNotice && <EdgeFlash notice={failureNotice} />}
        <KeyboardScanInput onScan={reportScan} />
      </View>
    </Modal>
  );
}

function FailedScanPill({ notice }: { notice: ScanNotice }): ReactElement {
  const value = showControlCharacters(formatScanValue(notice.result));
  const label = `${describeFailureCount(notice)} · ${value}`;
  return <StatusPill isLarge isSolid tone="danger" icon={X} label={label} />;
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
  failureRow: { height: FAILURE_ROW_HEIGHT, alignItems: 'center', justifyContent: 'center' },
}));
