import ArrowDown from 'lucide-react-native/icons/arrow-down';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MeasurementSettings } from '../../core/configuration/schemas/measurementSchema';
import { formatDistance } from '../../core/measurement/formatDistance';
import { Icon } from '../../ui/Icon';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';

const EXAMPLE_METERS = '2.4478';

/** Shows what a page would receive. `settings` is `undefined` while the typed step is invalid. */
export function MeasurementExample({ settings }: { settings?: MeasurementSettings }): ReactElement {
  const distance = settings && formatDistance(EXAMPLE_METERS, settings);
  const hasFraction = distance && distance.parsedValue !== distance.decimalValue;
  return (
    <Section isPadded title="Example">
      <View accessible aria-live="polite" style={styles.example}>
        <Text color="textMuted" style={styles.centered}>
          A laser meter reads {EXAMPLE_METERS} m
        </Text>
        <Icon source={ArrowDown} size={18} color="textMuted" />
        <Text variant="monoLarge" color={distance ? 'accent' : 'textMuted'} style={styles.centered}>
          {distance?.parsedValue ?? '–'}
        </Text>
        <Text variant="caption" color="textMuted" style={styles.centered}>
          {distance ? 'Sent without the unit.' : 'Enter a step to see what is sent.'}
          {hasFraction && ` A number field gets ${distance.decimalValue}.`}
        </Text>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  example: { alignItems: 'center', gap: SPACING.sm },
  centered: { textAlign: 'center' },
});
