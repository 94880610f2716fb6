import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { ChoiceProps } from './Choice';
import { StatusPill } from './StatusPill';
import { SPACING } from './tokens';
import { Touchable } from './Touchable';

/** One horizontally scrolling row of chips, of which at most one is chosen. */
export function FilterChips<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value> & { label: string }): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {options.map((option) => (
        <Touchable
          key={String(option.value)}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
        >
          <StatusPill
            isLarge
            isSolid={option.value === value}
            label={option.label}
            tone={option.value === value ? 'accent' : 'neutral'}
          />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The negative margin lets chips scroll to the edge of the screen.
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  chips: { gap: 6, paddingHorizontal: SPACING.lg },
});
