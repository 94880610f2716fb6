import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import type { FeedbackSignal } from '../../core/common/systemServices';
import { NOTICE_HOLD_MS, type ScanNotice } from '../../core/feedback/ScanFeedback';
import { useIsWideLayout } from '../../ui/theme';
import { MOTION_DURATION_MS } from '../../ui/tokens';
import { useServices } from '../common/AppContext';

/** Scans that come faster keep the edge lit, so it never strobes. */
const MIN_FLASH_DURATION_MS = 800;

const EDGE_SIZES = {
  phone: { borderWidth: 4, glowRadius: 24 },
  tablet: { borderWidth: 8, glowRadius: 48 },
};

/** The edge lies on the web page, whose background does not follow the app's color scheme. */
const EDGE_COLORS: Record<FeedbackSignal, string> = {
  posted: '#22B873',
  duplicate: '#F5A81C',
  failed: '#EE3446',
};

/** Lights the edge of the page for each new `notice`. Reduce Motion removes the fade. */
export function EdgeFlash({ notice }: { notice: ScanNotice }): ReactElement {
  const { clock } = useServices();
  const { borderWidth, glowRadius } = EDGE_SIZES[useIsWideLayout() ? 'tablet' : 'phone'];
  const opacity = useSharedValue(1);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(1);
    const durationMs = Math.max(MIN_FLASH_DURATION_MS, NOTICE_HOLD_MS[notice.signal]);
    return clock.startTimer(durationMs, () =>
      opacity.set(withTiming(0, { duration: MOTION_DURATION_MS })),
    );
  }, [clock, notice, opacity]);

  const color = EDGE_COLORS[notice.signal];
  const edgeStyle = {
    borderWidth,
    borderColor: color,
    boxShadow: `inset 0 0 ${glowRadius}px ${color}99`,
  };
  return <Animated.View style={[StyleSheet.absoluteFill, styles.edge, edgeStyle, opacityStyle]} />;
}

const styles = StyleSheet.create({
  edge: { pointerEvents: 'none' },
});
