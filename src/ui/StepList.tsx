import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Section } from './Section';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { RADIUS, SPACING } from './tokens';

export interface StepListProps {
  title: string;
  steps: readonly string[];
  footer?: string;
}

/** A card of numbered instructions. */
export function StepList({ title, steps, footer }: StepListProps): ReactElement {
  const styles = useStyles();
  return (
    <Section title={title} footer={footer} isPadded>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View style={styles.number}>
            <Text variant="label" color="accent">
              {index + 1}
            </Text>
          </View>
          <Text style={styles.text}>{step}</Text>
        </View>
      ))}
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  number: {
    minWidth: 24,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.accentFill,
  },
  text: { flex: 1 },
}));
