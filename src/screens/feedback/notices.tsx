import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { useStore } from 'zustand';
import { SheetOverlayContext } from '../../ui/SheetOverlayContext';
import { MOTION_DURATION_MS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useRuntime } from '../common/AppContext';
import { NoticeToast, type Notice } from './NoticeToast';

const NOTICE_DURATION_MS = 5000;
// The library restarts its animation whenever it receives a new configuration object.
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;
const ENTER_ANIMATION = {
  enter: { type: 'timing', duration: MOTION_DURATION_MS },
  exit: NO_ANIMATION,
} as const;
const PLACEMENT = { width: '100%', alignItems: 'center', paddingHorizontal: SPACING.md } as const;

export const LOG_FAILURE_NOTICE = {
  tone: 'warning',
  title: 'The scan log isn’t being saved',
  message: 'Scans still reach the page. Free up storage on this device.',
} satisfies Notice;

/** Shows a toast at the top of any screen and announces it to a screen reader. */
export function showNotice(notice: Notice): void {
  Toast.show({ type: 'notice', props: notice });
  AccessibilityInfo.announceForAccessibility(formatNotice(notice));
}

function formatNotice({ title, message }: Notice): string {
  return message ? `${title}. ${message}` : title;
}

/** Displays the notices of `showNotice` over `children`, and one when the scan log starts to fail. */
export function NoticeHost({ children }: { children: ReactNode }): ReactElement {
  const { scanLog } = useRuntime();
  const hasWriteFailure = useStore(scanLog.store, (state) => state.hasWriteFailure);
  const topOffset = useSafeAreaInsets().top + SPACING.sm;
  const isMotionReduced = useReducedMotion();
  const [visibleNotice, setVisibleNotice] = useState<Notice | null>(null);

  useEffect(() => {
    if (hasWriteFailure) showNotice(LOG_FAILURE_NOTICE);
  }, [hasWriteFailure]);

  const sheetOverlay = visibleNotice && (
    <View aria-hidden style={[styles.sheetOverlay, { top: topOffset }]}>
      <NoticeToast notice={visibleNotice} />
    </View>
  );
  return (
    <SheetOverlayContext value={sheetOverlay}>
      {children}
      <Toast
        config={{ notice: renderNotice }}
        topOffset={topOffset}
        visibilityTime={NOTICE_DURATION_MS}
        animationConfig={isMotionReduced ? NO_ANIMATION : ENTER_ANIMATION}
        onShow={({ props }) => setVisibleNotice(props)}
        onHide={() => setVisibleNotice(null)}
      />
    </SheetOverlayContext>
  );
}

function renderNotice({ props, isVisible, hide }: ToastConfigParams<Notice>): ReactElement {
  // The library keeps the last toast mounted outside the screen, where a screen reader finds it.
  return (
    <Touchable
      role="button"
      aria-label={`Dismiss: ${formatNotice(props)}`}
      aria-hidden={!isVisible}
      onPress={() => hide()}
      style={styles.toast}
    >
      <NoticeToast notice={props} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toast: PLACEMENT,
  sheetOverlay: { ...PLACEMENT, position: 'absolute', pointerEvents: 'none' },
});
