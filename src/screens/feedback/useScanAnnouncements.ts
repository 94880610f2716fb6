import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { CancelTimer } from '../../core/common/Clock';
import { describeFailureCount, describeNotice } from '../../core/feedback/describeNotice';
import type { ScanNotice } from '../../core/feedback/ScanFeedback';
import { formatScanValue } from '../../core/scan-log/formatScanValue';
import { showControlCharacters } from '../../ui/showControlCharacters';
import { useRuntime, useServices } from '../common/AppContext';
import { showNotice } from './notices';

/** Speech is slower than a burst, so only the last repeat of a signal in this interval is spoken. */
const MIN_ANNOUNCEMENT_INTERVAL_MS = 500;
const MAX_VALUE_LENGTH = 32;

/**
 * Announces each scan result to a screen reader; live regions exist on Android only. While another
 * tab covers the calling screen, a failure is shown as a notice too.
 */
export function useScanAnnouncements(): void {
  const { feedback } = useRuntime();
  const { clock } = useServices();
  const navigation = useNavigation();

  useEffect(() => {
    let lastAnnouncementTimeMs = -Infinity;
    let cancelTimer: CancelTimer | undefined;
    const unsubscribe = feedback.store.subscribe(({ notice }, { notice: previousNotice }) => {
      if (!notice) return;
      const announce = (): void => {
        lastAnnouncementTimeMs = clock.getMonotonicTimeMs();
        announceNotice(notice, navigation.isFocused());
      };
      const delayMs =
        lastAnnouncementTimeMs + MIN_ANNOUNCEMENT_INTERVAL_MS - clock.getMonotonicTimeMs();
      cancelTimer?.();
      if (delayMs <= 0 || notice.signal !== previousNotice?.signal) announce();
      else cancelTimer = clock.startTimer(delayMs, announce);
    });
    return () => {
      unsubscribe();
      cancelTimer?.();
    };
  }, [clock, feedback, navigation]);
}

function announceNotice(notice: ScanNotice, isOverlayVisible: boolean): void {
  const value = shortenValue(showControlCharacters(formatScanValue(notice.result)));
  const message = `${describeNotice(notice)}\n${value}`;
  if (notice.signal !== 'failed') {
    AccessibilityInfo.announceForAccessibility(message);
  } else if (isOverlayVisible) {
    AccessibilityInfo.announceForAccessibility(`${describeFailureCount(notice)}. ${message}`);
  } else {
    showNotice({
      tone: 'danger',
      title: describeFailureCount(notice),
      message,
      scanNotice: notice,
    });
  }
}

function shortenValue(value: string): string {
  if (value.length <= MAX_VALUE_LENGTH) return value;
  return `${value.slice(0, MAX_VALUE_LENGTH / 2)}…${value.slice(-MAX_VALUE_LENGTH / 2)}`;
}
