import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Field, type FieldProps } from './Field';
import { createThemedStyles, useActiveColorScheme, useColors } from './theme';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from './tokens';
import { TEXT_STYLES } from './typography';

/** Stops the keyboard from rewriting addresses, selectors and scanned values. */
export const VERBATIM_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
} as const satisfies TextInputProps;

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  /** Uses the monospaced font and turns autocorrection off. */
  isTechnical?: boolean;
  /** A control beside the input. It moves below the input when both do not fit. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  hintTone,
  isTechnical = false,
  accessory,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const colorScheme = useActiveColorScheme();
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize } = TEXT_STYLES[isTechnical ? 'mono' : 'body'];
  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      error={error}
      hint={hint}
      hintTone={hintTone}
    >
      <View style={styles.row}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textMuted}
          keyboardAppearance={colorScheme}
          {...(isTechnical && VERBATIM_INPUT_PROPS)}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            { fontFamily, fontSize },
            (isFocused || error !== undefined) && styles.emphasized,
            error !== undefined && styles.invalid,
          ]}
        />
        {accessory}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  input: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 150,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
    color: colors.text,
  },
  // The padding shrinks by the added border width, so the text does not move.
  emphasized: {
    borderWidth: 2,
    borderColor: colors.accent,
    paddingHorizontal: 13,
    paddingVertical: SPACING.sm - 1,
  },
  invalid: { borderColor: colors.danger },
}));
