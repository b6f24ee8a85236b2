// A browser tells only its language. There, expo-localization gives neither the clock nor the first weekday,
// and the first use of Intl would add some 20 ms to every start.
import { customsOf } from './customs';
import type { RegionService } from './types';

export const region: RegionService = {
  code() {
    const { language } = navigator;
    const named = /-([a-z]{2})\b/i.exec(language)?.[1];
    return named?.toUpperCase() ?? new Intl.Locale(language).maximize().region ?? '';
  },

  conventions: () => customsOf(navigator.language, region.code()),
};
