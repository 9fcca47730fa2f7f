import { formatBadgeCount, formatCompactCount } from './numbers';

it.each([
  [999, '999'],
  [1_000, '1k'],
  [1_299, '1.2k'],
  [12_940, '12k'],
  [999_999, '999k'],
  [2_500_000, '2.5M'],
])('formats %d as %s', (count, expected) => {
  expect(formatCompactCount(count)).toBe(expected);
});

it.each([
  [99, '99'],
  [100, '99+'],
])('formats the badge count %i as %s', (count, expected) => {
  expect(formatBadgeCount(count)).toBe(expected);
});
