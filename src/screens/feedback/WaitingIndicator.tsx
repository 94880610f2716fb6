import Hourglass from 'lucide-react-native/icons/hourglass';
import { useEffect, useState, type ReactElement } from 'react';
import { StatusPill } from '../../ui/StatusPill';
import { useServices } from '../common/AppContext';

/** Every scan waits briefly for its page, and that must not make the indicator flicker. */
const APPEARANCE_DELAY_MS = 300;

/** Mount it only while `waitingCount` is above 0. */
export function WaitingIndicator({ waitingCount }: { waitingCount: number }): ReactElement | null {
  const { clock } = useServices();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => clock.startTimer(APPEARANCE_DELAY_MS, () => setIsVisible(true)), [clock]);

  if (!isVisible) return null;
  const label = waitingCount === 1 ? '1 scan waiting' : `${waitingCount} scans waiting`;
  return <StatusPill isLarge tone="accent" icon={Hourglass} label={label} />;
}
