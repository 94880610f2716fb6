import type { ReactElement } from 'react';
import { Switch as NativeSwitch, StyleSheet, View } from 'react-native';
import { RowContent, useRowStyles, type RowContentProps } from './RowContent';
import { useColors } from './theme';
import { Touchable } from './Touchable';

interface SwitchValueProps {
  value: boolean;
  onChange(value: boolean): void;
}

/** A switch without visible text, for a row that is itself a button. */
export function Switch({
  label,
  value,
  onChange,
  isDisabled,
}: SwitchValueProps & { label: string; isDisabled?: boolean }): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <SwitchIndicator value={value} />
    </Touchable>
  );
}

export function SwitchRow({
  value,
  onChange,
  ...contentProps
}: SwitchValueProps & RowContentProps): ReactElement {
  const rowStyles = useRowStyles();
  const { title, subtitle } = contentProps;
  return (
    <Touchable
      role="switch"
      aria-label={title}
      accessibilityHint={typeof subtitle === 'string' ? subtitle : undefined}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={rowStyles.row}
      pressedStyle={rowStyles.pressed}
    >
      <RowContent {...contentProps} />
      <SwitchIndicator value={value} />
    </Touchable>
  );
}

/** The platform's switch is smaller than a gloved finger, so the surrounding control takes the touch. */
function SwitchIndicator({ value }: { value: boolean }): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.indicator}>
      <NativeSwitch
        value={value}
        focusable={false}
        trackColor={{ false: colors.controlBorder, true: colors.accent }}
        thumbColor={colors.switchThumb}
        ios_backgroundColor={colors.controlBorder}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
