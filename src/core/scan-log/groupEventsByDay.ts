import type { ScanEvent } from './ScanEvent';

export interface DayGroup {
  /** Local midnight at the start of the day. */
  startTimeMs: number;
  events: ScanEvent[];
}

/** Splits `events` into runs of one local day and keeps their order. */
export function groupEventsByDay(events: readonly ScanEvent[]): DayGroup[] {
  const groups: DayGroup[] = [];
  // Comparing ISO strings avoids a time zone conversion for each event.
  let day: { start: string; end: string; events: ScanEvent[] } | undefined;
  for (const event of events) {
    if (!day || event.at < day.start || event.at >= day.end) {
      const start = getStartOfDay(Date.parse(event.at));
      const end = getStartOfDay(start.getTime(), 1);
      day = { start: start.toISOString(), end: end.toISOString(), events: [] };
      groups.push({ startTimeMs: start.getTime(), events: day.events });
    }
    day.events.push(event);
  }
  return groups;
}

/** Returns local midnight, `dayOffset` calendar days after the day of `timeMs`. */
export function getStartOfDay(timeMs: number, dayOffset = 0): Date {
  const date = new Date(timeMs);
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() + dayOffset);
}
