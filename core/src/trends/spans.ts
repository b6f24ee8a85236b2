import { addDays, addMonths, daysOfMonth, monthOf, type DayRange } from '../time';

export const SPANS = { twoWeeks: '2 weeks', threeMonths: '3 months', twelveMonths: '12 months' } as const;
export type Span = keyof typeof SPANS;

function monthsBefore(day: string, count: number): string {
  const month = addMonths(monthOf(day), -count);
  const sameDay = `${month}${day.slice(7)}`;
  const lastDay = daysOfMonth(month).to;
  return sameDay > lastDay ? lastDay : sameDay;
}

/** The span that ends today. */
export function rangeOfSpan(span: Span, today: string): DayRange {
  if (span === 'twoWeeks') return { from: addDays(today, -13), to: today };
  return { from: addDays(monthsBefore(today, span === 'threeMonths' ? 3 : 12), 1), to: today };
}
