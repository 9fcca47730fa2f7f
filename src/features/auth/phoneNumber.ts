import {
  AsYouType,
  type CountryCode,
  parsePhoneNumberFromString,
  validatePhoneNumberLength,
} from 'libphonenumber-js';
import { normalizeDigits } from './normalizeDigits';

export type PhoneProblem = 'empty' | 'tooShort' | 'tooLong' | 'invalid';

/** Reduces `input` to its digits and plus sign, which also drops direction marks and "tel:". */
function cleanPhoneInput(input: string): string {
  return normalizeDigits(input.normalize('NFKC')).replace(/[^\d+]/g, '');
}

/**
 * Returns the E.164 form of a national or international number, if its length is possible.
 * The server decides whether the number exists.
 */
export function parsePhoneNumber(input: string, country: CountryCode): string | undefined {
  const text = cleanPhoneInput(input);
  // The second reading accepts 00 also in a country with another international prefix.
  return [text, text.replace(/^00/, '+')]
    .map((candidate) => parsePhoneNumberFromString(candidate, country))
    .find((phoneNumber) => phoneNumber?.isPossible())?.number;
}

/** Names the reason why `parsePhoneNumber` refused `input`. */
export function getPhoneProblem(input: string, country: CountryCode): PhoneProblem {
  if (input.trim() === '') {
    return 'empty';
  }
  switch (validatePhoneNumberLength(cleanPhoneInput(input), country)) {
    case 'TOO_SHORT':
      return 'tooShort';
    case 'TOO_LONG':
      return 'tooLong';
    default:
      return 'invalid';
  }
}

/** Returns the country of a number that starts with a plus sign, as soon as it is certain. */
export function detectCountry(input: string): CountryCode | undefined {
  const formatter = new AsYouType();
  formatter.input(cleanPhoneInput(input));
  return formatter.getCountry();
}

/** Formats `+447400123456` as `+44 7400 123456`, with spaces at which no line breaks. */
export function formatPhoneNumber(phone: string): string {
  return new AsYouType().input(phone).replaceAll(' ', '\u00a0');
}
