import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Device } from '../../../core/configuration/schemas/deviceSchema';
import type { TestReadState } from '../../../core/devices/DevicesState';
import type { ErrorReading, Reading } from '../../../core/devices/Reading';
import { Banner } from '../../../ui/Banner';
import { CodeBlock } from '../../../ui/CodeChip';
import { FieldMessage } from '../../../ui/Field';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/tokens';
import { useAnnouncement } from '../../common/useAnnouncement';
import { WEIGHT_UNIT_OPTIONS } from '../form/choiceOptions';
import { useUpdateDevice } from '../useUpdateDevice';
import { LabeledValue } from './LabeledValue';

interface TestReadResultProps {
  device: Device;
  reading: Reading;
  testRead: TestReadState;
}

export function TestReadResult({ device, reading, testRead }: TestReadResultProps): ReactElement {
  const { keyIntervalMs, suggestedMaxKeyIntervalMs } = testRead;
  useAnnouncement(reading.kind === 'value' ? `Read ${reading.parsedValue}` : reading.errorText);
  return (
    <View style={styles.result}>
      {reading.kind === 'value' ? (
        <LabeledValue label="Parsed" value={reading.parsedValue} unit={reading.unit} />
      ) : (
        <ReadingError device={device} reading={reading} />
      )}
      <View style={styles.raw}>
        <Text variant="caption" color="textMuted">
          Raw
        </Text>
        <CodeBlock text={reading.rawValue} />
      </View>
      {keyIntervalMs !== null && (
        <KeyInterval
          device={device}
          intervalMs={keyIntervalMs}
          suggestedMs={suggestedMaxKeyIntervalMs}
        />
      )}
    </View>
  );
}

/** Offers the scale's own unit if the weight was refused for it. */
function ReadingError({
  device,
  reading,
}: {
  device: Device;
  reading: ErrorReading;
}): ReactElement {
  const updateDevice = useUpdateDevice(device);
  const unit = WEIGHT_UNIT_OPTIONS.find(({ value }) => value === reading.receivedUnit)?.value;
  if (unit === device.weightUnit) {
    return <Banner tone="success" icon={CircleCheck} title={`Weight unit is now ${unit}`} />;
  }
  return (
    <Banner
      tone="danger"
      icon={CircleAlert}
      title="Reading refused"
      message={reading.errorText}
      action={unit && { label: `Use ${unit}`, onPress: () => updateDevice({ weightUnit: unit }) }}
    />
  );
}

interface KeyIntervalProps {
  device: Device;
  intervalMs: number;
  suggestedMs: number | null;
}

function KeyInterval({ device, intervalMs, suggestedMs }: KeyIntervalProps): ReactElement {
  const updateDevice = useUpdateDevice(device);
  const measuredText = `${Math.round(intervalMs)} ms between keys`;
  if (intervalMs < device.maxKeyIntervalMs) {
    return (
      <FieldMessage tone="success" text={`${measuredText}: fast enough to count as a scan.`} />
    );
  }
  return (
    <Banner
      tone="warning"
      icon={Timer}
      title={measuredText}
      message={
        suggestedMs === null
          ? 'This is as slow as typing. Shorten the delay between keys on the scanner.'
          : `A page would take this for typing, because the limit is ${device.maxKeyIntervalMs}\u00a0ms.`
      }
      action={
        suggestedMs === null
          ? undefined
          : {
              label: `Use ${suggestedMs} ms`,
              onPress: () => updateDevice({ maxKeyIntervalMs: suggestedMs }),
            }
      }
    />
  );
}

const styles = StyleSheet.create({
  result: { gap: SPACING.md },
  raw: { gap: SPACING.xs },
});
