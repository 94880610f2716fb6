import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import type { Device } from '../../../core/configuration/schemas/deviceSchema';
import { Card, Divider } from '../../../ui/Card';
import { IconTile } from '../../../ui/IconTile';
import { MonoValue } from '../../../ui/MonoValue';
import { useRowStyles } from '../../../ui/RowContent';
import { StatusPill } from '../../../ui/StatusPill';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { useRuntime, useServices } from '../../common/AppContext';
import { BatteryLevel, describeBattery } from '../BatteryLevel';
import { getStatusAppearance } from '../connectionStatus';
import { describeDevice, getDeviceIcon } from '../deviceLabels';
import { useDeviceStatus, useProblemText } from '../useDeviceStatus';
import { usePeriodicRender } from '../usePeriodicRender';
import { formatLastReadTime, MINUTE_MS } from './formatLastReadTime';

/** The battery level wraps below the last read when less than this width would remain. */
const MIN_ACTIVITY_WIDTH = 190;

interface DeviceCardProps {
  device: Device;
  isSelected: boolean;
  onPress(): void;
}

export function DeviceCard({ device, isSelected, onPress }: DeviceCardProps): ReactElement {
  const rowStyles = useRowStyles();
  const { fontScale } = useWindowDimensions();
  const status = useDeviceStatus(device.id);
  const problemText = useProblemText(status);
  const appearance = getStatusAppearance(device, status);
  const { batteryPercent, errorText } = status;
  const isActive = status.state === 'connected' || device.kind === 'keyboard';
  const batteryText = batteryPercent === null ? null : describeBattery(batteryPercent);
  const labelParts = [
    device.name,
    appearance.label,
    describeDevice(device),
    errorText,
    batteryText,
  ];

  return (
    <Card>
      <Touchable
        role="button"
        aria-label={labelParts.filter(Boolean).join(', ')}
        aria-selected={isSelected}
        onPress={() => onPress()}
        style={[styles.content, isSelected && rowStyles.selected]}
        pressedStyle={rowStyles.pressed}
      >
        <View style={styles.row}>
          <IconTile icon={getDeviceIcon(device)} tone={isActive ? 'accent' : 'neutral'} />
          <View style={rowStyles.texts}>
            <View style={styles.titleRow}>
              <Text variant="headline" numberOfLines={2} style={styles.name}>
                {device.name}
              </Text>
              <StatusPill {...appearance} />
            </View>
            <Text variant="caption" color="textMuted" numberOfLines={2}>
              {describeDevice(device)}
            </Text>
          </View>
        </View>
        <Divider />
        <View style={styles.footer}>
          <View style={[styles.activity, { flexBasis: MIN_ACTIVITY_WIDTH * fontScale }]}>
            {problemText === null ? (
              <LastRead deviceId={device.id} />
            ) : (
              <Text variant="caption" color="textMuted" style={styles.problem}>
                {problemText}
              </Text>
            )}
          </View>
          {batteryPercent !== null && <BatteryLevel percent={batteryPercent} />}
        </View>
      </Touchable>
    </Card>
  );
}

function LastRead({ deviceId }: { deviceId: string }): ReactElement {
  const { clock } = useServices();
  const lastRead = useStore(useRuntime().devices.store, (state) => state.lastReads[deviceId]);
  usePeriodicRender(lastRead ? MINUTE_MS / 2 : null);

  const timeText = lastRead && formatLastReadTime(lastRead.timeMs, clock.getWallTimeMs());
  if (!lastRead?.value) {
    return (
      <Text variant="caption" color="textMuted">
        {timeText ? `Last read ${timeText}` : 'No reads yet'}
      </Text>
    );
  }
  const { value, unit } = lastRead;
  return (
    <>
      <MonoValue variant="monoCaption" value={unit ? `${value} ${unit}` : value} />
      <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.time}>
        {`· ${timeText}`}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: 14, paddingVertical: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  // A long name takes the whole line, and the pill wraps below it.
  name: { flexGrow: 1, flexShrink: 1 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  activity: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  problem: { flex: 1 },
  time: { flexShrink: 0, maxWidth: '60%' },
});
