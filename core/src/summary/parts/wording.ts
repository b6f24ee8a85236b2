import { formatPartialDates } from '../../time';

export const NONE_IN_RANGE = 'None recorded in this range.';

/** `Nov 2020 to Feb 2021`, for a narrow column. */
export function shortDates(date: string, endDate?: string): string {
  return formatPartialDates(date, endDate).replace(/([A-Z][a-z]{2})[a-z]+/g, '$1');
}

export function sentences(...parts: (string | false | undefined)[]): string {
  return parts
    .filter(Boolean)
    .join('. ')
    .replace(/([.!?])\. /g, '$1 ');
}
