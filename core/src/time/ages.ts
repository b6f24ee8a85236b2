import { daysBetween } from './days';
import { countOf } from './wording';

function monthsBetween(from: string, to: string): number {
  return (+to.slice(0, 4) - +from.slice(0, 4)) * 12 + +to.slice(5, 7) - +from.slice(5, 7);
}

/** `38`, or `14 months` before the second birthday. */
export function describeAge(birthDate: string, today: string): string {
  const months = monthsBetween(birthDate, today) - Number(today.slice(8) < birthDate.slice(8));
  if (months < 1) return 'under 1 month';
  return months < 24 ? countOf(months, 'month') : String(Math.floor(months / 12));
}

/** Of a year or a month, and no more exact than it: `about 6 years ago`, `1 to 2 months ago`. */
export function describeTimeSince(date: string, today: string): string {
  if (!date.includes('-')) {
    const years = Math.max(+today.slice(0, 4) - +date, 0);
    return ['this year', 'last year'][years] ?? `about ${years} years ago`;
  }
  const months = Math.max(monthsBetween(date, today), 0);
  if (months >= 24) return `about ${Math.round(months / 12)} years ago`;
  return ['this month', 'last month'][months] ?? `${months - 1} to ${months} months ago`;
}

/** `yesterday`, `12 days ago`, `about 5 months ago` */
export function describeDaysSince(day: string, today: string): string {
  const days = Math.max(daysBetween(day, today), 0);
  if (days <= 60) return ['today', 'yesterday'][days] ?? `${days} days ago`;
  return days < 730 ? `about ${Math.round(days / 30.44)} months ago` : describeTimeSince(day, today);
}
