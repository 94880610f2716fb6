import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MonoValue } from './MonoValue';
import { showControlCharacters } from './showControlCharacters';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { RADIUS, SPACING, type ColorName } from './tokens';

/** A selector or pattern inside a line of text. */
export function CodeChip({ text, color }: { text: string; color?: ColorName }): ReactElement {
  return (
    <View style={useStyles().chip}>
      <MonoValue variant="monoCaption" color={color} value={text} />
    </View>
  );
}

/** A value in full: wrapped, selectable and with its control characters visible. */
export function CodeBlock({ text }: { text: string }): ReactElement {
  return (
    <View style={useStyles().block}>
      <Text selectable variant="monoCaption">
        {showControlCharacters(text)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexShrink: 1,
    maxWidth: '100%',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADIUS.chip,
    backgroundColor: colors.surfaceMuted,
  },
  block: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: SPACING.sm,
    backgroundColor: colors.surfaceMuted,
  },
}));
