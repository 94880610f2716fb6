import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { MOTION_DURATION_MS, SPACING } from '../../ui/tokens';
import { useRuntime } from '../common/AppContext';
import { EdgeFlash } from './EdgeFlash';
import { ScanToast } from './ScanToast';
import { useKeyboardOverlap } from './useKeyboardOverlap';
import { useScanAnnouncements } from './useScanAnnouncements';
import { WaitingIndicator } from './WaitingIndicator';

// Reanimated skips these under Reduce Motion.
const TOAST_ENTERING = FadeIn.duration(MOTION_DURATION_MS);
const TOAST_EXITING = FadeOut.duration(MOTION_DURATION_MS);

/** Covers the page with the result of the last scan. It takes no touches. */
export function ScanFeedbackOverlay(): ReactElement {
  const { feedback, scanning } = useRuntime();
  const notice = useStore(feedback.store, (state) => state.notice);
  const waitingCount = useStore(scanning.store, (state) => state.waitingCount);
  const overlayRef = useRef<View>(null);
  // On iOS the keyboard covers the bottom of the page instead of resizing it.
  const { overlapHeight, measureView } = useKeyboardOverlap(overlayRef);
  useScanAnnouncements();

  return (
    <View
      ref={overlayRef}
      testID="scan-feedback"
      onLayout={measureView}
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      {notice && <EdgeFlash notice={notice} />}
      {/* Padding could enlarge the measured view, which would feed back into `overlapHeight`. */}
      <View style={[styles.stack, { bottom: overlapHeight }]}>
        {waitingCount > 0 && <WaitingIndicator waitingCount={waitingCount} />}
        {notice && (
          <Animated.View entering={TOAST_ENTERING} exiting={TOAST_EXITING} style={styles.toast}>
            <ScanToast notice={notice} />
          </Animated.View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
  stack: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
  },
  toast: { width: '100%', alignItems: 'center' },
});
