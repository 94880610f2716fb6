import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../../ui/theme';

/** The weakest signal that fills each bar. */
const BAR_THRESHOLDS_DBM = [-Infinity, -80, -68, -56];

/** Decorative: the row's text states the signal strength. */
export function SignalBars({ rssiDbm }: { rssiDbm: number }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.bars}>
      {BAR_THRESHOLDS_DBM.map((thresholdDbm, index) => (
        <View
          key={thresholdDbm}
          style={[styles.bar, { height: 6 + 4 * index }, rssiDbm >= thresholdDbm && styles.filled]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 4, borderRadius: 2, backgroundColor: colors.border },
  filled: { backgroundColor: colors.accent },
}));
