import { getStartOfDay } from '../../core/scan-log/groupEventsByDay';

const DAY_FORMAT = new Intl.DateTimeFormat(undefined, {
  weekday: 'short',
  year: 'numeric',
  month: 'short',
  day: 'numeric',
});

export function formatDay(timeMs: number, nowMs: number): string {
  const startTimeMs = getStartOfDay(timeMs).getTime();
  if (startTimeMs === getStartOfDay(nowMs).getTime()) return 'Today';
  if (startTimeMs === getStartOfDay(nowMs, -1).getTime()) return 'Yesterday';
  return DAY_FORMAT.format(timeMs);
}
