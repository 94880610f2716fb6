import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Text } from '../../ui/Text';
import { createThemedStyles, useColors } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';

/** Tells the user what to do while the app waits for a reader. */
export function WaitingPanel({ title, message }: { title: string; message: string }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View accessible aria-live="polite" style={styles.panel}>
      <View style={styles.indicator}>
        <ActivityIndicator color={colors.accent} />
      </View>
      <Text variant="headline" style={styles.text}>
        {title}
      </Text>
      <Text variant="caption" color="textMuted" style={styles.text}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.sm },
  indicator: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.xs,
    borderRadius: 24,
    backgroundColor: colors.accentFill,
  },
  text: { textAlign: 'center' },
}));
