import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { useStore } from 'zustand';
import type { IconSource } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { MOTION_DURATION_MS, SPACING, type Tone } from '../../ui/tokens';
import { useRuntime } from '../common/AppContext';
import { MAX_TOAST_FONT_SCALE, ToastCard } from './ToastCard';

const NOTICE_DURATION_MS = 5000;

const TONE_ICONS: Record<Tone, IconSource> = {
  neutral: Info,
  accent: Info,
  success: Check,
  warning: TriangleAlert,
  danger: X,
};

interface Notice {
  tone: Tone;
  title: string;
  message?: string;
}

export const LOG_FAILURE_NOTICE = {
  tone: 'warning',
  title: 'The scan log isn’t being saved',
  message: 'Scans still reach the page. Free up storage on this device.',
} satisfies Notice;

/** Shows a toast at the top of any screen and announces it to a screen reader. */
export function showNotice(notice: Notice): void {
  Toast.show({ type: 'notice', props: notice });
  AccessibilityInfo.announceForAccessibility([notice.title, notice.message].join('. '));
}

/** Displays the notices of `showNotice`, and one each time the scan log starts to fail. */
export function NoticeHost(): ReactElement {
  const { scanLog } = useRuntime();
  const hasWriteFailure = useStore(scanLog.store, (state) => state.hasWriteFailure);
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (hasWriteFailure) showNotice(LOG_FAILURE_NOTICE);
  }, [hasWriteFailure]);

  return (
    <Toast
      config={{ notice: renderNotice }}
      topOffset={insets.top + SPACING.sm}
      visibilityTime={NOTICE_DURATION_MS}
      animationConfig={{ type: 'timing', duration: isMotionReduced ? 0 : MOTION_DURATION_MS }}
    />
  );
}

function renderNotice({ props: notice, isVisible }: ToastConfigParams<Notice>): ReactElement {
  // The library keeps the last toast mounted outside the screen.
  return (
    <View aria-hidden={!isVisible} style={styles.placement}>
      <ToastCard icon={TONE_ICONS[notice.tone]} tone={notice.tone}>
        <Text variant="headline" color="onToast" maxFontSizeMultiplier={MAX_TOAST_FONT_SCALE}>
          {notice.title}
        </Text>
        {notice.message !== undefined && (
          <Text
            variant="caption"
            color="onToastMuted"
            numberOfLines={4}
            maxFontSizeMultiplier={MAX_TOAST_FONT_SCALE}
          >
            {notice.message}
          </Text>
        )}
      </ToastCard>
    </View>
  );
}

const styles = StyleSheet.create({
  placement: {
    width: '100%',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    pointerEvents: 'box-none',
  },
});
