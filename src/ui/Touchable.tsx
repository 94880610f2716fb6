import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { DISABLED_OPACITY, MIN_TARGET_SIZE, PRESSED_OPACITY } from './tokens';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  role: Role;
  'aria-label': string;
  style?: StyleProp<ViewStyle>;
  /** Replaces the default pressed feedback, a lower opacity. */
  pressedStyle?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a label, a full-size target and pressed feedback. */
export function Touchable({
  style,
  pressedStyle = styles.pressed,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      {...pressableProps}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && pressedStyle,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
