import type { ScanEvent } from '../../core/scan-log/ScanEvent';

// Creating a formatter is slow on Hermes, so it is created once.
const TIME_FORMAT = new Intl.DateTimeFormat(undefined, {
  hour: '2-digit',
  minute: '2-digit',
  second: '2-digit',
  hourCycle: 'h23',
});

export function formatEventTime(event: ScanEvent): string {
  return TIME_FORMAT.format(Date.parse(event.at));
}

/** Returns the rule that took the scan, or `null` if the scan went nowhere without one. */
export function describeRule({ ruleName, status }: ScanEvent): string | null {
  return ruleName ?? (status === 'posted' ? 'Focused field' : null);
}

/** Returns the second line of a row. A count comes first, because the line is cut at its end. */
export function summarizeEvent(event: ScanEvent): string {
  const { deviceName, repeatCount } = event;
  if (repeatCount > 1) return `${repeatCount} repeats · ${deviceName}`;
  const rule = describeRule(event);
  return rule ? `${deviceName} · ${rule}` : deviceName;
}
