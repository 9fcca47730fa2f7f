const leftToRightMark = '\u200e';
const firstStrongIsolate = '\u2068';
const popDirectionalIsolate = '\u2069';
/** The blocks from Hebrew to Arabic Extended-A, and their presentation forms. */
const rightToLeftPattern = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Keeps the word order of an English sentence that starts with a right-to-left name. */
export function toLeftToRightSentence(sentence: string): string {
  return rightToLeftPattern.test(sentence) ? leftToRightMark + sentence : sentence;
}

/** Keeps a right-to-left `value` from reordering the English words and numbers around it. */
export function isolateDirection(value: string): string {
  return rightToLeftPattern.test(value)
    ? leftToRightMark + firstStrongIsolate + value + popDirectionalIsolate
    : value;
}
