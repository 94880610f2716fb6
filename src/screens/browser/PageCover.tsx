import Play from 'lucide-react-native/icons/play';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ScanLine from 'lucide-react-native/icons/scan-line';
import ShieldBan from 'lucide-react-native/icons/shield-ban';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useIsFocused } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { PageFailure } from '../../core/browser/browserState';
import { describeAddress } from '../../core/browser/describeAddress';
import { SAMPLE_PAGE } from '../../core/browser/samplePage';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { useRuntime } from '../common/AppContext';
import { useAnnouncement } from '../common/useAnnouncement';
import { useIsKioskLocked } from '../common/useIsKioskLocked';
import { KeyboardScanInput } from '../keyboard-scan/KeyboardScanInput';
import { useReportKeyboardScan } from '../keyboard-scan/useReportKeyboardScan';

/** Fills the page area on the blank page or over a failed one, and listens for scanners there. */
export function PageCover({ failure }: { failure: PageFailure | null }): ReactElement {
  const { browser, kiosk } = useRuntime();
  const styles = useStyles();
  const reportScan = useReportKeyboardScan();
  const isTabFocused = useIsFocused();
  const isEditingAddress = useStore(browser.store, (state) => state.isEditingAddress);
  const isExitPromptOpen = useStore(kiosk.store, (state) => state.isExitPromptOpen);
  const shouldListen = isTabFocused && !isEditingAddress && !isExitPromptOpen;
  return (
    <View style={[StyleSheet.absoluteFill, styles.cover]}>
      <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="always">
        {failure ? <FailureMessage failure={failure} /> : <WelcomeMessage />}
      </ScrollView>
      {shouldListen && <KeyboardScanInput onScan={reportScan} />}
    </View>
  );
}

function WelcomeMessage(): ReactElement {
  const { browser } = useRuntime();
  return (
    <EmptyState
      icon={ScanLine}
      title="Scan into any web page"
      message="Open your web app, connect a reader, and scans land in the right field."
    >
      <Button
        label="Try the sample page"
        icon={Play}
        variant="tonal"
        onPress={() => browser.openUrl(SAMPLE_PAGE.url)}
      />
    </EmptyState>
  );
}

function FailureMessage({ failure }: { failure: PageFailure }): ReactElement {
  const { browser } = useRuntime();
  const isRetrying = useStore(browser.store, (state) => state.isRetrying);
  const isLocked = useIsKioskLocked();
  const description = describeFailure(failure);
  useAnnouncement(description.title);
  return (
    <EmptyState {...description}>
      <Button label="Retry" icon={RotateCw} isBusy={isRetrying} onPress={() => browser.reload()} />
      {(isLocked || failure.reason === 'rendererCrashed') && (
        <Text variant="caption" color="textMuted">
          Retrying automatically
        </Text>
      )}
    </EmptyState>
  );
}

function describeFailure({ reason, url, detail }: PageFailure): ComponentProps<typeof EmptyState> {
  switch (reason) {
    case 'loadFailed':
      return {
        icon: WifiOff,
        tone: 'neutral',
        title: 'This page didn’t load',
        message: `${describeAddress(url).host} can’t be reached.\nCheck the network, then retry.`,
        detail,
      };
    case 'rendererCrashed':
      return {
        icon: TriangleAlert,
        tone: 'warning',
        title: 'This page stopped working',
        message: 'Check your last entry when it’s back.',
      };
    case 'notAllowed':
      return {
        icon: ShieldBan,
        tone: 'danger',
        title: 'This site is blocked',
        message: `Kiosk mode doesn’t allow ${detail || 'this page'}. If you need it, ask your administrator.`,
      };
  }
}

const useStyles = createThemedStyles((colors) => ({
  cover: { backgroundColor: colors.background },
  content: { flexGrow: 1 },
}));
