import { addDays, addMonths, daysOfMonth, monthOf, type DayRange } from '../time';

export const SPANS = { twoWeeks: '2 weeks', threeMonths: '3 months', twelveMonths: '12 months' } as const;
export type Span = keyof typeof SPANS;

function monthsBefore(day: string, count: number): string {
  const month = addMonths(monthOf(day), -count);
  const sameDay = `${month}${day.slice(7)}`;
  const lastDay = daysOfMonth(month).to;
  return sameDay > lastDay ? lastDay : sameDay;
}

function spansBefore(day: string, span: Span, count: number): string {
  if (span === 'twoWeeks') return addDays(day, -14 * count);
  return monthsBefore(day, (span === 'threeMonths' ? 3 : 12) * count);
}

/** The span that ends today, or an earlier one. Each ends the day before the next begins. */
export function rangeOfSpan(span: Span, today: string, stepsBack = 0): DayRange {
  return {
    from: addDays(spansBefore(today, span, stepsBack + 1), 1),
    to: spansBefore(today, span, stepsBack),
  };
}

/** How far back the span that holds `day` lies. */
export function stepsBackTo(day: string, span: Span, today: string): number {
  let steps = 0;
  while (spansBefore(today, span, steps + 1) >= day) steps++;
  return steps;
}

/** From a diary's first day until today, and never shorter than the shortest span. */
export function rangeSince(firstDay: string, today: string): DayRange {
  const { from } = rangeOfSpan('twoWeeks', today);
  return { from: firstDay < from ? firstDay : from, to: today };
}
