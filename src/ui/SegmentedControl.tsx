import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ChoiceProps } from './Choice';
import { Field, type FieldProps } from './Field';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { MAX_BAR_FONT_SCALE, RADIUS, SPACING } from './tokens';
import { Touchable } from './Touchable';

const SEGMENT_INSET = 3;

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: ChoiceProps<Value> & FieldProps): ReactElement {
  const styles = useStyles();
  return (
    <Field {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} style={styles.track}>
        {options.map((option) => {
          const isChosen = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-label={option.label}
              aria-checked={isChosen}
              onPress={() => onChange(option.value)}
              style={styles.segment}
            >
              <View style={[styles.face, isChosen && styles.chosenFace]}>
                <Text
                  variant="control"
                  color={isChosen ? 'text' : 'textMuted'}
                  maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                  style={styles.label}
                >
                  {option.label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: SEGMENT_INSET,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
  segment: { flexGrow: 1, flexShrink: 1, paddingVertical: SEGMENT_INSET },
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.control - SEGMENT_INSET,
  },
  chosenFace: { backgroundColor: colors.surfaceRaised, boxShadow: '0 1px 3px #0B0E1329' },
  label: { textAlign: 'center', fontSize: 14 },
}));
