import type { ScanEvent } from './ScanEvent';

export const MAX_SCAN_EVENT_COUNT = 500;
/** The most rows of a full log that duplicates can take from posted and failed scans. */
export const MAX_DUPLICATE_EVENT_COUNT = 100;
/** A posted or failed scan is never evicted in favor of a duplicate within this time. */
export const RECENT_EVENT_AGE_MS = 10 * 60_000;

/**
 * Reduces `events`, sorted newest first, to `MAX_SCAN_EVENT_COUNT`. The oldest are evicted, except
 * that duplicates go first where they would displace recent scans or exceed
 * `MAX_DUPLICATE_EVENT_COUNT`.
 */
export function selectRetainedEvents(events: readonly ScanEvent[]): readonly ScanEvent[] {
  const [newestEvent] = events;
  if (!newestEvent || events.length <= MAX_SCAN_EVENT_COUNT) return events;

  const recentSince = new Date(Date.parse(newestEvent.at) - RECENT_EVENT_AGE_MS).toISOString();
  const nonDuplicateEvents = events.filter(({ status }) => status !== 'duplicate');
  const recentEventCount = nonDuplicateEvents.filter(({ at }) => at >= recentSince).length;
  const reservedCount = Math.max(
    recentEventCount,
    Math.min(nonDuplicateEvents.length, MAX_SCAN_EVENT_COUNT - MAX_DUPLICATE_EVENT_COUNT),
  );

  let remainingDuplicateCount = MAX_SCAN_EVENT_COUNT - reservedCount;
  return events
    .filter(({ status }) => status !== 'duplicate' || remainingDuplicateCount-- > 0)
    .slice(0, MAX_SCAN_EVENT_COUNT);
}
