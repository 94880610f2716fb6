import FlaskConical from 'lucide-react-native/icons/flask-conical';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../../src/ui/Button';
import { IconButton } from '../../src/ui/IconButton';
import { Section } from '../../src/ui/Section';
import { SwitchRow } from '../../src/ui/Switch';
import { Text } from '../../src/ui/Text';
import { TextField } from '../../src/ui/TextField';
import { createThemedStyles } from '../../src/ui/theme';
import { RADIUS, SPACING } from '../../src/ui/tokens';
import { FAULT_NAMES, type FaultName, type Simulator } from './Simulator';

const SAMPLE_READINGS: Record<string, (simulator: Simulator) => void> = {
  Barcode: (simulator) => simulator.sendBarcode('4006381333931'),
  'GS1 label': (simulator) => simulator.sendBarcode(']C1010590123412345710L2041\x1d17281231'),
  'RFID tag': (simulator) => simulator.sendRfidTag('3074257BF7194E4000001A85'),
  'NFC tag': (simulator) => simulator.presentNfcTag(),
  Weight: (simulator) => simulator.sendWeightKg(18.45),
  Distance: (simulator) => simulator.sendDistanceMeters(0.3143),
};

interface SimulatorPanelProps {
  simulator: Simulator;
  onResetToFirstLaunch(): void;
  onResetToDemo(): void;
}

/** A handle at the right edge that opens a panel. The app beside it stays usable. */
export function SimulatorPanel({
  simulator,
  onResetToFirstLaunch,
  onResetToDemo,
}: SimulatorPanelProps): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const [barcode, setBarcode] = useState('5901234123457');
  const [activeFaults, setActiveFaults] = useState<Partial<Record<FaultName, boolean>>>({});

  function setFault(name: FaultName, isActive: boolean): void {
    simulator.setFault(name, isActive);
    setActiveFaults({ ...activeFaults, [name]: isActive });
  }

  if (!isOpen) {
    return (
      <View style={styles.handle}>
        <IconButton
          icon={FlaskConical}
          color="onToast"
          label="Open simulator"
          onPress={() => setIsOpen(true)}
        />
      </View>
    );
  }
  return (
    <View style={styles.panel}>
      <View style={styles.header}>
        <Text variant="headline">Simulator</Text>
        <IconButton icon={X} label="Close simulator" onPress={() => setIsOpen(false)} />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <View style={styles.buttons}>
          {Object.entries(SAMPLE_READINGS).map(([label, sendReading]) => (
            <Button
              key={label}
              isCompact
              variant="tonal"
              label={label}
              onPress={() => sendReading(simulator)}
              style={styles.button}
            />
          ))}
        </View>
        <TextField
          isTechnical
          label="Custom barcode"
          value={barcode}
          onChangeText={setBarcode}
          onSubmitEditing={() => simulator.sendBarcode(barcode)}
          accessory={<Button label="Scan" onPress={() => simulator.sendBarcode(barcode)} />}
        />
        <Section title="Faults">
          {FAULT_NAMES.map((name) => (
            <SwitchRow
              key={name}
              title={name}
              value={activeFaults[name] ?? false}
              onChange={(isActive) => setFault(name, isActive)}
            />
          ))}
        </Section>
        <Button variant="tonal" label="Reset to demo" onPress={onResetToDemo} />
        <Button
          variant="tonal"
          tone="danger"
          label="Reset to first launch"
          onPress={onResetToFirstLaunch}
        />
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  handle: {
    position: 'absolute',
    right: 0,
    bottom: 170,
    borderTopLeftRadius: RADIUS.card,
    borderBottomLeftRadius: RADIUS.card,
    backgroundColor: colors.toast,
  },
  panel: {
    position: 'absolute',
    right: SPACING.sm,
    bottom: 150,
    width: 340,
    maxWidth: '95%',
    maxHeight: '34%',
    minHeight: 200,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.background,
    boxShadow: `0 0 0 1px ${colors.controlBorder}, 0 8px 32px #00000040`,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACING.md,
  },
  content: { gap: SPACING.sm, padding: SPACING.md, paddingTop: 0 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  button: { flexGrow: 1 },
}));
