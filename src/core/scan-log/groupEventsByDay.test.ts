import { createScanEvent } from '../../../test/support/core/createScanEvent';
import { groupEventsByDay } from './groupEventsByDay';

const createEventAt = (localTime) =>
  createScanEvent(localTime, { at: new Date(localTime).toISOString() });

test('splits events at local midnight', () => {
  const events = ['2027-03-02T23:59:59', '2027-03-02T00:00:00', '2027-03-01T23:59:59'].map(
    createEventAt,
  );

  expect(groupEventsByDay(events)).toEqual([
    { startTimeMs: new Date(2027, 2, 2).getTime(), events: events.slice(0, 2) },
    { startTimeMs: new Date(2027, 2, 1).getTime(), events: events.slice(2) },
  ]);
});

test('keeps the order of arrival after the clock was set back', () => {
  const events = ['2027-03-01T12:00:00', '2027-03-02T00:00:00'].map(createEventAt);

  expect(groupEventsByDay(events).map((day) => day.events)).toEqual([[events[0]], [events[1]]]);
});
