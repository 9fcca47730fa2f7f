import {
  type CountryCode,
  getCountries,
  getCountryCallingCode,
  isSupportedCountry,
} from 'libphonenumber-js';
import { getPlatform } from '../../platform/platform';
import { normalizeForSearch } from '../../shared/format/normalizeForSearch';
// The English region names of Unicode CLDR. Hermes has no Intl.DisplayNames.
import countryNames from './countryNames.json';

export interface Country {
  code: CountryCode;
  name: string;
  /** With its plus sign: `+44`. */
  callingCode: string;
}

const alternativeNames: Partial<Record<CountryCode, string>> = {
  AE: 'UAE',
  CI: 'Ivory Coast',
  CZ: 'Czech Republic',
  GB: 'UK Great Britain England Scotland Wales Northern Ireland',
  NL: 'Holland',
  TR: 'Turkey',
  US: 'USA America',
};

const regionalIndicatorOffset = 0x1f1e6 - 'A'.charCodeAt(0);

export function getCountry(code: CountryCode): Country {
  return { code, name: countryNames[code], callingCode: `+${getCountryCallingCode(code)}` };
}

export function getDeviceCountryCode(): CountryCode {
  const regionCode = getPlatform().locale.getRegionCode();
  return isSupportedCountry(regionCode) ? regionCode : 'GB';
}

export function getFlagEmoji(code: CountryCode): string {
  return String.fromCodePoint(
    ...Array.from(code, (letter) => letter.charCodeAt(0) + regionalIndicatorOffset),
  );
}

/** `normalizeForSearch`, with each run of punctuation and white space reduced to one space. */
function normalizeWords(text: string): string {
  return normalizeForSearch(text)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

const searchIndex = getCountries()
  .map(getCountry)
  .map((country) => {
    const { name, code, callingCode } = country;
    return {
      country,
      text: normalizeWords([name, alternativeNames[code], code, callingCode].join(' ')),
    };
  })
  .sort((first, second) => (first.text < second.text ? -1 : 1));

/** Returns, by name, the countries with a name, ISO code or calling code that `query` starts. */
export function searchCountries(query: string): Country[] {
  const prefix = ` ${normalizeWords(query).replace(/^00/, '')}`;
  return searchIndex
    .filter(({ text }) => ` ${text}`.includes(prefix))
    .map(({ country }) => country);
}
