import { useEffect, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { createThemedStyles } from '../../ui/theme';
import { useRuntime } from '../common/AppContext';
import { useIsKioskLocked } from '../common/useIsKioskLocked';
import { showNotice } from '../feedback/notices';
import { KioskExit } from '../kiosk/KioskExit';
import { PickerFooter, PickerHeader } from '../rules/PickerBars';
import { ActionBar } from './ActionBar';
import { BrowserToolbar } from './BrowserToolbar';
import { LostReaderBar } from './LostReaderBar';
import { PageArea } from './PageArea';
import { useHardwareBack } from './useHardwareBack';

/** PageArea has one position in the tree in every mode, so the web view keeps its form. */
export function BrowserTab(): ReactElement {
  const { browser, inspector } = useRuntime();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isLocked = useIsKioskLocked();
  const isPicking = useStore(inspector.store, (state) => state.picking !== null);
  const isBlank = useStore(browser.store, (state) => state.source === null);
  const hasFailed = useStore(browser.store, (state) => state.failure !== null);
  useHardwareBack();
  useEffect(
    () => browser.subscribeToNotices((notice) => showNotice({ tone: 'danger', ...notice })),
    [browser],
  );

  // The picker's bars and the tab bar apply their own insets.
  const safeArea = {
    paddingTop: isPicking ? 0 : insets.top,
    paddingBottom: isLocked ? insets.bottom : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    // An edge-to-edge Android window is not resized for the keyboard. The iOS web view scrolls its
    // focused field into view by itself.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android' || isBlank}
      style={styles.screen}
    >
      {isPicking && <PickerHeader />}
      <KioskExit>
        <View
          style={[styles.screen, safeArea, isLocked && hasFailed && styles.failedKiosk]}
          onTouchStart={() => browser.recordActivity()}
        >
          {!isPicking && !isLocked && <BrowserToolbar />}
          {isLocked && <LostReaderBar />}
          <PageArea />
          {!isPicking && <ActionBar />}
        </View>
      </KioskExit>
      {isPicking && <PickerFooter />}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  failedKiosk: { backgroundColor: colors.background },
}));
