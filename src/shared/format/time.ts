import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { t } from 'i18next';
import { getPlatform } from '../../platform/platform';

/** A date, an ISO 8601 string or milliseconds since the epoch. */
export type DateInput = Date | string | number;

const minutesPerDay = 24 * 60;

function formatElapsedMinutes(minutes: number): string {
  if (minutes < 60) {
    return t('common:time.minutes', { count: minutes });
  }
  if (minutes < minutesPerDay) {
    return t('common:time.hours', { count: Math.floor(minutes / 60) });
  }
  return t('common:time.days', { count: Math.floor(minutes / minutesPerDay) });
}

interface RelativeTimeOptions {
  now?: DateInput;
  /** Omits "ago". */
  isShort?: boolean;
}

/** "now", "12 min ago", "2 h ago", "3 d ago", and the date from one week on. */
export function formatRelativeTime(
  date: DateInput,
  { now = Date.now(), isShort = false }: RelativeTimeOptions = {},
): string {
  const minutes = differenceInMinutes(now, date);
  if (minutes < 1) {
    return t('common:time.now');
  }
  if (minutes >= 7 * minutesPerDay) {
    return format(date, isSameYear(date, now) ? 'd MMM' : 'd MMM yyyy');
  }
  const duration = formatElapsedMinutes(minutes);
  return isShort ? duration : t('common:time.ago', { duration });
}

/** "18:02" or "6:02 PM", by the device's clock setting. */
export function formatTime(date: DateInput): string {
  return format(date, getPlatform().locale.uses24HourClock() ? 'HH:mm' : 'h:mm a');
}

/** "28 March 2027". */
export function formatDate(date: DateInput): string {
  return format(date, 'd MMMM yyyy');
}

/** "Today", "Yesterday", "Tomorrow" or "Sun 28 Mar". */
export function formatDay(date: DateInput, now: DateInput = Date.now()): string {
  switch (differenceInCalendarDays(date, now)) {
    case -1:
      return t('common:time.yesterday');
    case 0:
      return t('common:time.today');
    case 1:
      return t('common:time.tomorrow');
    default:
      return format(date, isSameYear(date, now) ? 'EEE d MMM' : 'd MMM yyyy');
  }
}

/** "Tomorrow, 16:30". */
export function formatDayAndTime(date: DateInput, now: DateInput = Date.now()): string {
  return t('common:time.dayAndTime', { day: formatDay(date, now), time: formatTime(date) });
}

/** "0:42", "47:12" or "1:05:09". */
export function formatCountdown(totalSeconds: number): string {
  const wholeSeconds = Math.max(0, Math.floor(totalSeconds));
  const hours = Math.floor(wholeSeconds / 3600);
  const minutes = Math.floor(wholeSeconds / 60) % 60;
  const seconds = String(wholeSeconds % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}
