export interface Locale {
  /** An ISO 3166-1 alpha-2 code in upper case, such as `GB`. */
  getRegionCode: () => string;
  uses24HourClock: () => boolean;
}
