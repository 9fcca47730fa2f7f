export interface Locale {
  /** A BCP 47 tag, such as `en-GB`. */
  getLanguageTag: () => string;
  /** An ISO 3166-1 alpha-2 code in upper case, such as `GB`. */
  getRegionCode: () => string;
  uses24HourClock: () => boolean;
}
