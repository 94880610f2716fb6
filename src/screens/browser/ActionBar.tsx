import Lock from 'lucide-react-native/icons/lock';
import Nfc from 'lucide-react-native/icons/nfc';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Square from 'lucide-react-native/icons/square';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../ui/Button';
import { createThemedStyles } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { useRuntime } from '../common/AppContext';
import { useIsNarrowLayout } from './useIsNarrowLayout';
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
      {canScanTag && <ActionButton label="Scan tag" icon={Nfc} onPress={() => void scanTag()} />}
      {isKioskPaused && (
        <ActionButton
          label="Resume kiosk"
          icon={Lock}
          variant="tonal"
          onPress={() => kiosk.resumeKiosk()}
        />
      )}
    </View>
  );
}

function InventoryButton({ device, status, isNamed }: Reader & { isNamed: boolean }): ReactElement {
  const { devices } = useRuntime();
  const isRunning = status.inventory === 'running';
  return (
    <ActionButton
      label={`${isRunning ? 'Stop' : 'Start'} ${isNamed ? device.name : 'inventory'}`}
      icon={isRunning ? Square : RadioTower}
      tone={isRunning ? 'danger' : 'accent'}
      onPress={() =>
        isRunning ? devices.stopInventory(device.id) : devices.startInventory(device.id)
      }
    />
  );
}

function ActionButton(props: ComponentProps<typeof Button>): ReactElement {
  const styles = useStyles();
  return <Button {...props} isCompact={useIsNarrowLayout()} style={styles.button} />;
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
