// Not through Intl: on iOS, Hermes ignores the 24-hour setting.
import { getCalendars, getLocales } from 'expo-localization';
import { customsOf } from './customs';
import type { RegionService } from './types';

export const region: RegionService = {
  code: () => getLocales()[0].regionCode ?? '',

  conventions() {
    const usual = customsOf(getLocales()[0].languageTag, region.code());
    const { uses24hourClock, firstWeekday } = getCalendars()[0];
    return {
      hour12: uses24hourClock === null ? usual.hour12 : !uses24hourClock,
      monthFirst: usual.monthFirst,
      // Both phones count from 1 for Sunday.
      firstWeekday: firstWeekday === null ? usual.firstWeekday : firstWeekday - 1 || 7,
    };
  },
};
