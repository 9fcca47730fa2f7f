const digitPattern = /\p{Nd}/u;

/** Unicode encodes the digits of every script as consecutive runs of ten, from zero to nine. */
function getDigitValue(codePoint: number): number {
  let runStart = codePoint;
  while (digitPattern.test(String.fromCodePoint(runStart - 1))) {
    runStart -= 1;
  }
  return (codePoint - runStart) % 10;
}

/** Converts the decimal digits of any script to ASCII, and keeps every other character. */
export function normalizeDigits(text: string): string {
  return text.replace(/\p{Nd}/gu, (digit) => String(getDigitValue(digit.codePointAt(0) ?? 0)));
}
