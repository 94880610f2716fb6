import type { FeedbackSignal } from '../common/systemServices';
import type { ScanStatus } from '../scanning/ScanResult';

const SIGNAL_PRIORITIES: Record<FeedbackSignal, number> = { duplicate: 0, posted: 1, failed: 2 };

export function getFeedbackSignal(status: ScanStatus): FeedbackSignal {
  return status === 'posted' || status === 'duplicate' ? status : 'failed';
}

export function hasHigherPriority(signal: FeedbackSignal, otherSignal: FeedbackSignal): boolean {
  return SIGNAL_PRIORITIES[signal] > SIGNAL_PRIORITIES[otherSignal];
}
