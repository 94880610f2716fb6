import type { FeedbackSignal } from '../common/systemServices';
import { getFeedbackSignal } from '../feedback/feedbackSignal';
import { formatScanValue } from './formatScanValue';
import type { ScanEvent } from './ScanEvent';

/** `failed` covers the statuses `noTarget` and `error`. */
export type StatusFilter = 'all' | FeedbackSignal;

// Events are immutable, and a live search runs again on every update of the log.
const searchTextCache = new WeakMap<ScanEvent, string>();

/** Returns the events that contain every word of `query`, ignoring case. */
export function searchEvents(events: readonly ScanEvent[], query: string): readonly ScanEvent[] {
  const words = query.toLowerCase().split(/\s+/).filter(Boolean);
  if (words.length === 0) return events;
  return events.filter((event) => words.every((word) => getSearchText(event).includes(word)));
}

export function groupEventsByFilter(
  events: readonly ScanEvent[],
): Record<StatusFilter, readonly ScanEvent[]> {
  const groups: Record<FeedbackSignal, ScanEvent[]> = { posted: [], duplicate: [], failed: [] };
  events.forEach((event) => groups[getFeedbackSignal(event.status)].push(event));
  return { all: events, ...groups };
}

function getSearchText(event: ScanEvent): string {
  let text = searchTextCache.get(event);
  if (text === undefined) {
    const { rawValue, deviceName, ruleName, errorText, pageUrl } = event;
    const fields = [formatScanValue(event), rawValue, deviceName, ruleName, errorText, pageUrl];
    text = fields.join('\n').toLowerCase();
    searchTextCache.set(event, text);
  }
  return text;
}
