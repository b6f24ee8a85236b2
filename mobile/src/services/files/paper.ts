import type { Paper } from '@symptom-diary/core/summary';
import { region } from '../region';

const LETTER_REGIONS = 'AS BZ CA CL CO CR DO GT GU MP MX NI PA PH PR SV US VE VI'.split(' ');

/** The paper that printers hold in the device's region. */
export function localPaper(): Paper {
  return LETTER_REGIONS.includes(region.code()) ? 'Letter' : 'A4';
}
