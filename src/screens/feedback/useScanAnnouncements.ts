import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { describeFailureCount, describeNotice } from '../../core/feedback/describeNotice';
import type { ScanNotice } from '../../core/feedback/ScanFeedback';
import { formatScanValue } from '../../core/scan-log/formatScanValue';
import { useRuntime, useServices } from '../common/AppContext';
import { showNotice } from './notices';

/** Speech is slower than a burst, so a notice that follows this soon on its like is skipped. */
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
    return feedback.store.subscribe(({ notice }, { notice: previousNotice }) => {
      if (!notice) return;
      const timeMs = clock.getMonotonicTimeMs();
      const isTooSoon = timeMs - lastAnnouncementTimeMs < MIN_ANNOUNCEMENT_INTERVAL_MS;
      if (isTooSoon && notice.signal === previousNotice?.signal) return;
      lastAnnouncementTimeMs = timeMs;
      announceNotice(notice, navigation.isFocused());
    });
  }, [clock, feedback, navigation]);
}

function announceNotice(notice: ScanNotice, isOverlayVisible: boolean): void {
  const message = `${describeNotice(notice)}\n${shortenValue(formatScanValue(notice.result))}`;
  if (notice.signal !== 'failed') {
    AccessibilityInfo.announceForAccessibility(message);
  } else if (isOverlayVisible) {
    AccessibilityInfo.announceForAccessibility(`${describeFailureCount(notice)}. ${message}`);
  } else {
    showNotice({ tone: 'danger', title: describeFailureCount(notice), message });
  }
}

function shortenValue(value: string): string {
  if (value.length <= MAX_VALUE_LENGTH) return value;
  return `${value.slice(0, MAX_VALUE_LENGTH / 2)}…${value.slice(-MAX_VALUE_LENGTH / 2)}`;
}
