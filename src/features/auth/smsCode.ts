import { normalizeDigits } from './normalizeDigits';

export const codeLength = 6;

const wholeCodePattern = /(?:^|\D)(\d{3})\D?(\d{3})(?!\d)/;

/**
 * Returns the code after the input's text changed from `previousCode` to `text`. A pasted code,
 * alone or within its SMS, replaces what was there, and so does a digit typed after a full code.
 */
export function readCodeInput(previousCode: string, text: string): string {
  const asciiText = normalizeDigits(text);
  const isAppended = asciiText.startsWith(previousCode);
  const newText = isAppended ? asciiText.slice(previousCode.length) : asciiText;

  const wholeCode = wholeCodePattern.exec(newText);
  if (wholeCode) {
    return wholeCode.slice(1).join('');
  }
  const keptDigits = isAppended && previousCode.length < codeLength ? previousCode : '';
  return (keptDigits + newText.replace(/\D/g, '')).slice(0, codeLength);
}
