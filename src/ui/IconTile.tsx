import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconSource } from './Icon';
import { useColors } from './theme';
import { RADIUS, TONES, type Tone } from './tokens';

const TILE_SIZES = {
  small: { side: 32, iconSize: 16, radius: 10, strokeWidth: 2.25 },
  medium: { side: 40, iconSize: 20, radius: RADIUS.control, strokeWidth: 2 },
  large: { side: 88, iconSize: 42, radius: 26, strokeWidth: 1.75 },
};

interface IconTileProps {
  icon: IconSource;
  tone?: Tone;
  size?: keyof typeof TILE_SIZES;
  isRound?: boolean;
}

export function IconTile({
  icon,
  tone = 'accent',
  size = 'medium',
  isRound = false,
}: IconTileProps): ReactElement {
  const colors = useColors();
  const { side, iconSize, radius, strokeWidth } = TILE_SIZES[size];
  const { foreground, fill } = TONES[tone];
  const borderRadius = isRound ? RADIUS.full : radius;
  return (
    <View
      style={[
        styles.tile,
        { width: side, height: side, borderRadius, backgroundColor: colors[fill] },
      ]}
    >
      <Icon source={icon} size={iconSize} color={foreground} strokeWidth={strokeWidth} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
