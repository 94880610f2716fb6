import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { createThemedStyles } from '../../ui/theme';
import { MOTION_DURATION_MS } from '../../ui/tokens';
import { useRuntime } from '../common/AppContext';

export function LoadProgressBar(): ReactElement | null {
  const progress = useStore(useRuntime().browser.store, (state) => state.loadProgress);
  return progress < 1 ? <Bar percent={Math.round(progress * 100)} /> : null;
}

function Bar({ percent }: { percent: number }): ReactElement {
  const styles = useStyles();
  // withTiming follows the system's Reduce Motion setting.
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: MOTION_DURATION_MS }),
  }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading page"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, widthStyle]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { position: 'absolute', top: 0, left: 0, height: 3, backgroundColor: colors.accent },
}));
