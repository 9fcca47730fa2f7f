import '../../core/i18n';
import { formatCountdown, formatDay, formatRelativeTime } from './time';

const now = new Date(2027, 2, 20, 12, 0);

it.each([
  [new Date(2027, 2, 20, 12, 5), 'now'],
  [new Date(2027, 2, 20, 11, 59, 1), 'now'],
  [new Date(2027, 2, 20, 11, 48), '12 min ago'],
  [new Date(2027, 2, 20, 9, 30), '2 h ago'],
  [new Date(2027, 2, 17, 9, 0), '3 d ago'],
  [new Date(2027, 0, 9), '9 Jan'],
  [new Date(2026, 11, 26), '26 Dec 2026'],
])('formats %s relative to now as "%s"', (date, expected) => {
  expect(formatRelativeTime(date, { now })).toBe(expected);
});

it.each([
  [new Date(2027, 2, 19, 23, 59), 'Yesterday'],
  [new Date(2027, 2, 20, 0, 0), 'Today'],
  [new Date(2027, 2, 21, 0, 0), 'Tomorrow'],
  [new Date(2027, 2, 28), 'Sun 28 Mar'],
])('formats the day of %s as "%s"', (date, expected) => {
  expect(formatDay(date, now)).toBe(expected);
});

it.each([
  [-3, '0:00'],
  [42, '0:42'],
  [2832, '47:12'],
  [3909, '1:05:09'],
])('formats a countdown of %d seconds as %s', (seconds, expected) => {
  expect(formatCountdown(seconds)).toBe(expected);
});
