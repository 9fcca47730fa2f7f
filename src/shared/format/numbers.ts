const maxBadgeCount = 99;
const compactUnits = [
  { size: 1_000_000, suffix: 'M' },
  { size: 1_000, suffix: 'k' },
];

/** Formats 1204 as "1,204". */
export function formatNumber(value: number): string {
  return value.toLocaleString('en-GB');
}

/** Formats 1204 as "1.2k" and 12940 as "12k". Rounds down, so a count is never overstated. */
export function formatCompactCount(count: number): string {
  const unit = compactUnits.find(({ size }) => count >= size);
  if (!unit) {
    return String(count);
  }
  const tenths = Math.floor((count * 10) / unit.size);
  return `${tenths < 100 ? tenths / 10 : Math.floor(tenths / 10)}${unit.suffix}`;
}

/** Formats 100 and more as "99+". The server stops counting unread items at 100. */
export function formatBadgeCount(count: number): string {
  return count > maxBadgeCount ? `${maxBadgeCount}+` : String(count);
}
