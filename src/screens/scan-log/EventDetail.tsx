import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatScanValue } from '../../core/scan-log/formatScanValue';
import type { ScanEvent } from '../../core/scan-log/ScanEvent';
import { STATUS_LABELS } from '../../core/scan-log/statusLabels';
import { splitErrorText } from '../../core/scanning/failureOutcomes';
import type { ScanStatus } from '../../core/scanning/ScanResult';
import { Banner } from '../../ui/Banner';
import { Section } from '../../ui/Section';
import { showControlCharacters } from '../../ui/showControlCharacters';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { getValueVariant, type TextVariant } from '../../ui/typography';
import { useServices } from '../common/AppContext';
import { formatDay } from '../common/formatDay';
import { STATUS_APPEARANCES } from '../feedback/statusAppearance';
import { describeRule, formatEventTime } from './eventText';

const STATUS_EXPLANATIONS: Record<ScanStatus, string> = {
  posted: 'The page confirmed this scan.',
  duplicate: 'This value was already scanned, so it wasn’t posted again.',
  noTarget: 'Tap a field or check the rule for this page, then scan again.',
  error: 'Check the page before you scan again.',
};

export function EventDetail({ event }: { event: ScanEvent }): ReactElement {
  const { clock } = useServices();
  const { status, errorText, rawValue, parsedValue, repeatCount } = event;
  const day = formatDay(Date.parse(event.at), clock.getWallTimeMs());
  const rule = describeRule(event);
  const value = formatScanValue(event);
  const failure = errorText === null ? null : splitErrorText(errorText);
  const isDuplicate = status === 'duplicate';
  return (
    <>
      <Banner
        {...STATUS_APPEARANCES[status]}
        title={failure?.cause ?? STATUS_LABELS[status]}
        message={failure?.nextStep ?? STATUS_EXPLANATIONS[status]}
      />
      <Section>
        <DetailRow label="Value" text={value} variant={getValueVariant(value)} />
        {parsedValue !== '' && rawValue !== parsedValue && (
          <DetailRow variant="mono" label="Sent by the reader" text={rawValue} />
        )}
      </Section>
      <Section>
        <DetailRow
          label={isDuplicate ? 'Last read' : 'Time'}
          text={`${day}, ${formatEventTime(event)}`}
        />
        {isDuplicate && <DetailRow label="Duplicate reads" text={String(repeatCount)} />}
        <DetailRow label="Device" text={event.deviceName} />
        {rule !== null && <DetailRow label="Rule" text={rule} />}
        <DetailRow label="Page" text={event.pageUrl || 'No page was open'} />
      </Section>
    </>
  );
}

interface DetailRowProps {
  label: string;
  text: string;
  variant?: TextVariant;
}

function DetailRow({ label, text, variant }: DetailRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text selectable variant={variant}>
        {showControlCharacters(text)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: 10 },
});
