import type { Locale } from '../../src/platform/locale';

export const locale: Locale = {
  getRegionCode: () => new Intl.Locale(navigator.language).maximize().region ?? 'GB',
  uses24HourClock: () =>
    !new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' }).resolvedOptions().hour12,
};
