import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Keyboard from 'lucide-react-native/icons/keyboard';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unplug from 'lucide-react-native/icons/unplug';
import type { Device } from '../../core/configuration/schemas/deviceSchema';
import type { ConnectionState, DeviceStatus } from '../../core/devices/DevicesState';
import type { IconSource } from '../../ui/Icon';
import type { Tone } from '../../ui/tokens';

interface StatusAppearance {
  label: string;
  tone: Tone;
  icon: IconSource;
}

const APPEARANCES: Record<ConnectionState, StatusAppearance> = {
  connected: { label: 'Connected', tone: 'success', icon: Check },
  connecting: { label: 'Connecting', tone: 'accent', icon: RefreshCw },
  disconnected: { label: 'Disconnected', tone: 'neutral', icon: Unplug },
  error: { label: 'Error', tone: 'danger', icon: CircleAlert },
};

export function getStatusAppearance(device: Device, status: DeviceStatus): StatusAppearance {
  // The system owns a keyboard's connection and does not report it.
  if (device.kind === 'keyboard') return { label: 'Listening', tone: 'accent', icon: Keyboard };
  if (needsSetup(status)) {
    return { label: 'Needs setup', tone: 'warning', icon: TriangleAlert };
  }
  return APPEARANCES[status.state];
}

/** Returns true if connecting again cannot succeed until a setting changes. */
export function needsSetup({ failure }: DeviceStatus): boolean {
  return failure === 'needsPairing' || failure === 'needsCharacteristic';
}

/** Returns why the reader is not connected and when the next attempt starts, or null. */
export function describeProblem(status: DeviceStatus, monotonicTimeMs: number): string | null {
  const { state, isLost, errorText, nextRetryTimeMs } = status;
  const cause = errorText ?? (isLost ? 'Connection lost.' : null);
  if (state === 'connected' || cause === null) return null;
  if (state === 'connecting') return 'Trying again…';
  if (nextRetryTimeMs === null) return cause;
  const remainingSeconds = Math.max(1, Math.ceil((nextRetryTimeMs - monotonicTimeMs) / 1000));
  return `${cause} Retrying in\u00a0${remainingSeconds}\u00a0s`;
}
