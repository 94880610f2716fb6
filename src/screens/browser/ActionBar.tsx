import Lock from 'lucide-react-native/icons/lock';
import Nfc from 'lucide-react-native/icons/nfc';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../ui/Button';
import { createThemedStyles } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { useRuntime } from '../common/AppContext';
import { useReaders, type Reader } from './useReaders';

/** The buttons under the page, in kiosk mode too. Absent unless one of them applies. */
export function ActionBar(): ReactElement | null {
  const { browser, devices, kiosk } = useRuntime();
  const styles = useStyles();
  const canScanTag = useStore(devices.store, (state) => state.canScanTag);
  const isKioskPaused = useStore(kiosk.store, (state) => state.isPaused);
  const rfidReaders = useReaders().filter(({ status }) => status.inventory !== null);
  if (!canScanTag && !isKioskPaused && rfidReaders.length === 0) return null;

  async function scanTag(): Promise<void> {
    await devices.scanTag();
    browser.requestFocus();
  }

  return (
    <View style={styles.bar}>
      {rfidReaders.map((reader) => (
        <InventoryButton key={reader.device.id} {...reader} isNamed={rfidReaders.length > 1} />
      ))}
      {canScanTag && (
        <Button label="Scan tag" icon={Nfc} onPress={() => void scanTag()} style={styles.button} />
      )}
      {isKioskPaused && (
        <Button
          label="Resume kiosk"
          icon={Lock}
          variant="tonal"
          onPress={() => kiosk.resumeKiosk()}
          style={styles.button}
        />
      )}
    </View>
  );
}

function InventoryButton({ device, status, isNamed }: Reader & { isNamed: boolean }): ReactElement {
  const { devices } = useRuntime();
  const styles = useStyles();
  const isRunning = status.inventory === 'running';
  return (
    <Button
      label={`${isRunning ? 'Stop' : 'Start'} ${isNamed ? device.name : 'inventory'}`}
      icon={isRunning ? Square : RadioTower}
      tone={isRunning ? 'danger' : 'accent'}
      onPress={() =>
        isRunning ? devices.stopInventory(device.id) : devices.startInventory(device.id)
      }
      style={styles.button}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  button: { flexGrow: 1, flexShrink: 1, maxWidth: 400 },
}));
