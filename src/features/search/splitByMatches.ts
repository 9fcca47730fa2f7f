import { normalizeForSearch } from '../../shared/format/normalizeForSearch';

const wordPattern = /([\p{L}\p{M}\p{N}]+)/u;

function splitWords(text: string): string[] {
  return text.split(wordPattern).filter((part) => part !== '');
}

/** Splits `text` into parts, and flags the words that the server's search matches for `query`. */
export function splitByMatches(text: string, query: string): { text: string; isMatch: boolean }[] {
  const terms = splitWords(normalizeForSearch(query)).filter((part) => wordPattern.test(part));
  const prefix = terms.at(-1);

  return splitWords(text).map((part) => {
    const word = normalizeForSearch(part);
    const isMatch = terms.includes(word) || (prefix !== undefined && word.startsWith(prefix));
    return { text: part, isMatch };
  });
}
