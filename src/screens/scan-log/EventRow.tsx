import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { formatScanValue } from '../../core/scan-log/formatScanValue';
import type { ScanEvent } from '../../core/scan-log/ScanEvent';
import { STATUS_LABELS } from '../../core/scan-log/statusLabels';
import { splitErrorText } from '../../core/scanning/failureOutcomes';
import { IconTile } from '../../ui/IconTile';
import { MonoValue } from '../../ui/MonoValue';
import { useRowStyles } from '../../ui/RowContent';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { MAX_BAR_FONT_SCALE, RADIUS, SPACING, TONES } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { STATUS_APPEARANCES } from '../feedback/statusAppearance';
import { formatEventTime, summarizeEvent } from './eventText';

interface EventRowProps {
  event: ScanEvent;
  /** The rows of one day form a card, so its first and last rows have round corners. */
  isFirst: boolean;
  isLast: boolean;
  onPress(event: ScanEvent): void;
}

export const EventRow = memo(function EventRow({
  event,
  isFirst,
  isLast,
  onPress,
}: EventRowProps): ReactElement {
  const styles = useStyles();
  const rowStyles = useRowStyles();
  const hasLargeText = useWindowDimensions().fontScale > MAX_BAR_FONT_SCALE;
  const { icon, tone } = STATUS_APPEARANCES[event.status];
  const value = formatScanValue(event);
  const summary = summarizeEvent(event);
  const status = STATUS_LABELS[event.status];
  const time = formatEventTime(event);

  return (
    <Touchable
      role="button"
      aria-label={[status, value, summary, event.errorText, time].filter(Boolean).join(', ')}
      onPress={() => onPress(event)}
      style={[rowStyles.row, styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}
      pressedStyle={rowStyles.pressed}
    >
      <IconTile isRound icon={icon} tone={tone} size="small" />
      <View style={styles.fill}>
        <View style={[styles.columns, hasLargeText && styles.stackedColumns]}>
          <View style={!hasLargeText && styles.fill}>
            <MonoValue value={value} />
            <Text variant="caption" color="textMuted" numberOfLines={hasLargeText ? 3 : 1}>
              {summary}
            </Text>
          </View>
          <View style={!hasLargeText && styles.statusColumn}>
            <Text variant="label" color={TONES[tone].foreground}>
              {status}
            </Text>
            <Text variant="caption" color="textMuted" style={styles.time}>
              {time}
            </Text>
          </View>
        </View>
        {event.errorText !== null && (
          <Text variant="caption" color="danger" numberOfLines={3}>
            {splitErrorText(event.errorText).cause}
          </Text>
        )}
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    // FlashList ignores a height difference of 1 point, which would leave gaps between rows.
    paddingTop: 9,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  columns: { flexDirection: 'row', gap: SPACING.lg },
  stackedColumns: { flexDirection: 'column', gap: 0 },
  fill: { flex: 1 },
  statusColumn: { alignItems: 'flex-end', gap: 2, paddingTop: 2 },
  time: { fontVariant: ['tabular-nums'] },
}));
