import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { showControlCharacters } from './showControlCharacters';
import { Text } from './Text';
import type { ColorName } from './tokens';

const MAX_UNSPLIT_LENGTH = 16;
const TAIL_LENGTH = 8;

interface MonoValueProps {
  value: string;
  variant?: 'mono' | 'monoCaption' | 'monoTitle' | 'monoLarge';
  color?: ColorName;
  maxFontSizeMultiplier?: number;
}

/** One line of a scanned value. It is shortened in the middle, because RFID tags differ at the end. */
export function MonoValue({
  value,
  variant = 'mono',
  ...styleProps
}: MonoValueProps): ReactElement {
  const text = showControlCharacters(value);
  const textProps = { ...styleProps, variant, numberOfLines: 1 };
  if (text.length <= MAX_UNSPLIT_LENGTH) {
    return (
      <Text {...textProps} ellipsizeMode="middle" style={styles.shrinking}>
        {text}
      </Text>
    );
  }
  // A no-break space keeps its width at the boundary between the two parts.
  const characters = Array.from(text.replaceAll(' ', '\u00a0'));
  return (
    <View accessible aria-label={text} style={styles.row}>
      <Text {...textProps} style={styles.shrinking}>
        {characters.slice(0, -TAIL_LENGTH).join('')}
      </Text>
      <Text {...textProps} style={styles.tail}>
        {characters.slice(-TAIL_LENGTH).join('')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexShrink: 1, overflow: 'hidden' },
  shrinking: { flexShrink: 1 },
  tail: { flexShrink: 0 },
});
