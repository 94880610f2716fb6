import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useColors } from './theme';
import type { ColorName } from './tokens';

/** The default export of a `lucide-react-native/icons/<name>` module. */
export type IconSource = LucideIcon;

interface IconProps {
  source: IconSource;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
}

/** A decorative icon. The text or control around it carries the accessibility label. */
export function Icon({
  source: Glyph,
  size = 20,
  color = 'text',
  strokeWidth = 2,
}: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
}
