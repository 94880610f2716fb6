import { formatLastReadTime } from './formatLastReadTime';

const nowMs = new Date(2027, 0, 11, 12).getTime();

test.each([
  [new Date(2027, 0, 11, 11, 59, 30), /^just now$/],
  [new Date(2027, 0, 11, 11, 1), /^59 min ago$/],
  [new Date(2027, 0, 11, 8, 5), /^today, 08.05$/],
  [new Date(2027, 0, 10, 16, 42), /^yesterday, 16.42$/],
])('describes %s', (date, expectedPattern) => {
  expect(formatLastReadTime(date.getTime(), nowMs)).toMatch(expectedPattern);
});
