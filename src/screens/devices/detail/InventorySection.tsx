import Play from 'lucide-react-native/icons/play';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import type { ReactElement } from 'react';
import { Button } from '../../../ui/Button';
import { Section } from '../../../ui/Section';
import { StatusPill } from '../../../ui/StatusPill';
import { Text } from '../../../ui/Text';
import { useRuntime } from '../../common/AppContext';

interface InventorySectionProps {
  deviceId: string;
  isRunning: boolean;
}

export function InventorySection({ deviceId, isRunning }: InventorySectionProps): ReactElement {
  const { devices } = useRuntime();
  return (
    <Section
      isPadded
      title="RFID inventory"
      accessory={isRunning && <StatusPill label="Running" tone="success" icon={Play} />}
    >
      <Text variant="caption" color="textMuted">
        Each tag in range is sent once until you stop. Tags reach a page only while the Browser is
        showing.
      </Text>
      <Button
        variant="tonal"
        icon={isRunning ? CircleStop : Play}
        label={isRunning ? 'Stop inventory' : 'Start inventory'}
        onPress={() =>
          isRunning ? devices.stopInventory(deviceId) : devices.startInventory(deviceId)
        }
      />
    </Section>
  );
}
