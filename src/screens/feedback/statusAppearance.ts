import Check from 'lucide-react-native/icons/check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Copy from 'lucide-react-native/icons/copy';
import X from 'lucide-react-native/icons/x';
import type { ScanStatus } from '../../core/scanning/ScanResult';
import type { IconSource } from '../../ui/Icon';
import type { Tone } from '../../ui/tokens';

export const STATUS_APPEARANCES: Record<ScanStatus, { icon: IconSource; tone: Tone }> = {
  posted: { icon: Check, tone: 'success' },
  duplicate: { icon: Copy, tone: 'warning' },
  noTarget: { icon: CircleSlash, tone: 'danger' },
  error: { icon: X, tone: 'danger' },
};
