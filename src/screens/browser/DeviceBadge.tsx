import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import Loader from 'lucide-react-native/icons/loader';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { StatusPill } from '../../ui/StatusPill';
import { Touchable } from '../../ui/Touchable';
import { useOpenTab } from '../common/routes';
import { useAnnouncement } from '../common/useAnnouncement';
import { useIsNarrowLayout } from './useIsNarrowLayout';
import { useReaders, type Reader } from './useReaders';

export function DeviceBadge(): ReactElement {
  const openTab = useOpenTab();
  const isNarrow = useIsNarrowLayout();
  const pill = describeReaders(useReaders());
  useAnnouncement(pill.tone === 'danger' ? pill.label : null);
  return (
    <Touchable
      role="button"
      aria-label={`Readers: ${pill.label}`}
      accessibilityHint="Opens Devices"
      onPress={() => openTab('Devices')}
      style={styles.badge}
    >
      <StatusPill {...pill} isLarge={!isNarrow} />
    </Touchable>
  );
}

/** The state that most needs attention wins. */
function describeReaders(readers: Reader[]): ComponentProps<typeof StatusPill> {
  const lostCount = readers.filter(({ status }) => status.isLost).length;
  const connectedCount = readers.filter(({ status }) => status.state === 'connected').length;
  if (lostCount > 0) {
    const label = lostCount === 1 ? 'Reader lost' : `${lostCount} readers lost`;
    return { label, tone: 'danger', icon: Unplug };
  }
  if (readers.some(({ status }) => status.state === 'connecting')) {
    return { label: 'Connecting', tone: 'warning', icon: Loader };
  }
  if (connectedCount > 0) {
    return { label: `${connectedCount} connected`, tone: 'success', icon: ScanBarcode };
  }
  // The system does not say whether a keyboard-mode scanner is connected.
  if (readers.some(({ device }) => device.kind === 'keyboard')) {
    return { label: 'Keyboard mode', tone: 'neutral', icon: KeyboardIcon };
  }
  return { label: 'No reader', tone: 'neutral', icon: ScanBarcode };
}

const styles = StyleSheet.create({ badge: { flexShrink: 1 } });
