import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { VERBATIM_INPUT_PROPS } from './TextField';
import { createThemedStyles, useColors } from './theme';
import { MAX_BAR_FONT_SCALE, MIN_TARGET_SIZE, RADIUS, SPACING } from './tokens';
import { TEXT_STYLES } from './typography';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.field}>
      <Icon source={Search} size={18} color="textMuted" />
      <TextInput
        {...VERBATIM_INPUT_PROPS}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={CircleX}
          iconSize={18}
          color="textMuted"
          label="Clear search"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.sm,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    color: colors.text,
  },
}));
