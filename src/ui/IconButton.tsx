import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconSource } from './Icon';
import { createThemedStyles } from './theme';
import { RADIUS, type ColorName } from './tokens';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconSource;
  label: string;
  onPress(): void;
  color?: ColorName;
  iconSize?: number;
  /** Draws a muted circle behind the icon. */
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  iconSize = 22,
  isFilled = false,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <View style={isFilled && styles.circle}>
        <Icon source={icon} size={iconSize} color={color} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { alignItems: 'center' },
  circle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.surfaceMuted,
  },
}));
