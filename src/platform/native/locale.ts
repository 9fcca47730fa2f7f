import { getCountry, uses24HourClock } from 'react-native-localize';
import type { Locale } from '../locale';

export const locale: Locale = { getRegionCode: getCountry, uses24HourClock };
