import type { ReactElement } from 'react';
import { View } from 'react-native';
import { showControlCharacters } from '../../../ui/showControlCharacters';
import { Text } from '../../../ui/Text';
import { getValueVariant } from '../../../ui/typography';

interface LabeledValueProps {
  label: string;
  value: string;
  unit?: string;
}

/** A reading in full. A short one is large enough to check at arm's length. */
export function LabeledValue({ label, value, unit }: LabeledValueProps): ReactElement {
  return (
    <View>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text selectable variant={getValueVariant(value)}>
        {showControlCharacters(value)}
        {unit !== undefined && <Text variant="mono" color="textMuted">{` ${unit}`}</Text>}
      </Text>
    </View>
  );
}
