import { formatCompactCount } from './numbers';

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
