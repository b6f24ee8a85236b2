import type { Paper } from '@symptom-diary/core/summary';
import { getLocales } from 'expo-localization';

const LETTER_REGIONS = 'AS BZ CA CL CO CR DO GT GU MP MX NI PA PH PR SV US VE VI'.split(' ');

/** The paper that printers hold in the device's region. A browser tells only the region of its language. */
export function localPaper(): Paper {
  return LETTER_REGIONS.includes(getLocales()[0].regionCode ?? '') ? 'Letter' : 'A4';
}
