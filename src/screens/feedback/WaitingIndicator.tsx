import Hourglass from 'lucide-react-native/icons/hourglass';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StatusPill } from '../../ui/StatusPill';
import { RADIUS } from '../../ui/tokens';
import { useServices } from '../common/AppContext';
import { formatCount } from '../common/formatCount';
import { TOAST_SHADOW } from './ToastCard';

/** Every scan waits briefly for its page, and that must not make the indicator flicker. */
const APPEARANCE_DELAY_MS = 300;

/** Mount it only while `waitingCount` is above 0. */
export function WaitingIndicator({ waitingCount }: { waitingCount: number }): ReactElement | null {
  const { clock } = useServices();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => clock.startTimer(APPEARANCE_DELAY_MS, () => setIsVisible(true)), [clock]);

  if (!isVisible) return null;
  const label = `${formatCount(waitingCount, 'scan')} waiting`;
  return (
    <View style={styles.shadow}>
      <StatusPill isLarge isSolid tone="accent" icon={Hourglass} label={label} />
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: { borderRadius: RADIUS.full, boxShadow: TOAST_SHADOW },
});
