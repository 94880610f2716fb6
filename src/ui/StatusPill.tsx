import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';
import { MAX_BAR_FONT_SCALE, RADIUS, SPACING, TONES, type Tone } from './tokens';

interface StatusPillProps {
  label: string;
  tone: Tone;
  icon?: IconSource;
  isLarge?: boolean;
  /** Fills the pill with the tone's strong color, for a chosen or an urgent pill. */
  isSolid?: boolean;
}

export function StatusPill({
  label,
  tone,
  icon,
  isLarge = false,
  isSolid = false,
}: StatusPillProps): ReactElement {
  const colors = useColors();
  const { foreground, fill } = isSolid
    ? ({ foreground: 'onAccent', fill: TONES[tone].foreground } as const)
    : TONES[tone];
  return (
    <View style={[styles.pill, isLarge && styles.largePill, { backgroundColor: colors[fill] }]}>
      {icon && (
        <Icon source={icon} size={isLarge ? 16 : 13} color={foreground} strokeWidth={2.25} />
      )}
      <Text
        variant={isLarge ? 'label' : 'badge'}
        color={foreground}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 9,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.full,
  },
  largePill: { gap: 6, paddingHorizontal: SPACING.md, paddingVertical: 7 },
  label: { flexShrink: 1 },
});
