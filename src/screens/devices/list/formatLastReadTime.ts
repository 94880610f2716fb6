import { formatDay } from '../../common/formatDay';

export const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const TIME_FORMAT = new Intl.DateTimeFormat(undefined, {
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
});

/** Returns "just now", "4 min ago", or the day and time. */
export function formatLastReadTime(timeMs: number, nowMs: number): string {
  const elapsedMs = nowMs - timeMs;
  if (Math.abs(elapsedMs) < MINUTE_MS) return 'just now';
  if (elapsedMs > 0 && elapsedMs < HOUR_MS) return `${Math.floor(elapsedMs / MINUTE_MS)} min ago`;
  const day = formatDay(timeMs, nowMs).replace(/^(Today|Yesterday)$/, (word) => word.toLowerCase());
  return `${day}, ${TIME_FORMAT.format(timeMs)}`;
}
