import BatteryFull from 'lucide-react-native/icons/battery-full';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';

const MAX_LOW_PERCENT = 20;
const MIN_FULL_PERCENT = 80;

export function describeBattery(percent: number): string {
  return `${percent <= MAX_LOW_PERCENT ? 'Low battery' : 'Battery'} ${percent}%`;
}

export function BatteryLevel({ percent }: { percent: number }): ReactElement {
  const isLow = percent <= MAX_LOW_PERCENT;
  const chargedIcon = percent >= MIN_FULL_PERCENT ? BatteryFull : BatteryMedium;
  const color = isLow ? 'danger' : 'textMuted';
  return (
    <View accessible aria-label={describeBattery(percent)} style={styles.row}>
      <Icon source={isLow ? BatteryLow : chargedIcon} size={18} color={color} />
      <Text variant={isLow ? 'label' : 'caption'} color={color}>
        {isLow ? `Low · ${percent}%` : `${percent}%`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
