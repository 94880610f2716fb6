import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { showControlCharacters } from './showControlCharacters';
import { Text } from './Text';
import type { ColorName } from './tokens';

interface MonoValueProps {
  value: string;
  variant?: 'mono' | 'monoCaption' | 'monoTitle' | 'monoLarge';
  color?: ColorName;
  maxFontSizeMultiplier?: number;
}

/** One line of a scanned value. It is shortened in the middle, because RFID tags differ at the end. */
export function MonoValue({ value, variant = 'mono', ...textProps }: MonoValueProps): ReactElement {
  return (
    <Text
      {...textProps}
      testID="mono-value"
      variant={variant}
      numberOfLines={1}
      ellipsizeMode="middle"
      style={styles.value}
    >
      {showControlCharacters(value)}
    </Text>
  );
}

const styles = StyleSheet.create({
  value: { flexShrink: 1 },
});
