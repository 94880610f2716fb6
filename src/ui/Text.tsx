import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useColors } from './theme';
import type { ColorName } from './tokens';
import { TEXT_STYLES, type TextVariant } from './typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText {...textProps} style={[TEXT_STYLES[variant], { color: colors[color] }, style]} />
  );
}
