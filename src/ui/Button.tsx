import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';
import { MAX_BAR_FONT_SCALE, MIN_TARGET_SIZE, RADIUS, SPACING, TONES, type Tone } from './tokens';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress(): void;
  icon?: IconSource;
  variant?: 'filled' | 'tonal' | 'plain';
  tone?: Tone;
  /** Draws a lower button for headers and rows. The touch target keeps its size. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Distinguishes buttons that share a `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'filled',
  tone = 'accent',
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { foreground, fill } = TONES[tone];
  const contentColor = variant === 'filled' ? 'onAccent' : foreground;
  const backgroundColor = { filled: colors[foreground], tonal: colors[fill], plain: undefined }[
    variant
  ];
  return (
    <Touchable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={style}
    >
      <View style={[styles.face, isCompact && styles.compactFace, { backgroundColor }]}>
        {isBusy && <ActivityIndicator size="small" color={colors[contentColor]} />}
        {icon && !isBusy && <Icon source={icon} size={18} color={contentColor} />}
        <Text
          variant={isCompact ? 'control' : 'headline'}
          color={contentColor}
          maxFontSizeMultiplier={isCompact ? MAX_BAR_FONT_SCALE : undefined}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  face: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  compactFace: { minHeight: 40, gap: 6, paddingHorizontal: 14 },
  label: { flexShrink: 1, textAlign: 'center' },
});
