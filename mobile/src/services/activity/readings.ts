import type { ActivityReading } from './types';

export const FIGURES = ['steps', 'activeMinutes', 'distanceM'] as const;
export type Figure = (typeof FIGURES)[number];

export interface Bucket {
  /** Local time, so that its first ten characters are its day. */
  start: string;
  value: number;
}

/** From local midnight, `count` - 1 days ago, until now. */
export function lastDays(count: number): { start: string; end: string } {
  const now = new Date();
  const start = new Date(now.getFullYear(), now.getMonth(), now.getDate() - (count - 1));
  return { start: start.toISOString(), end: now.toISOString() };
}

/** Asks for each figure's buckets, and adds them up by day. */
export async function readByDay(
  bucketsOf: (figure: Figure) => Promise<Bucket[]>,
): Promise<ActivityReading[]> {
  const days = new Map<string, ActivityReading>();
  for (const figure of FIGURES) {
    const totals = new Map<string, number>();
    for (const { start, value } of await bucketsOf(figure)) {
      const date = start.slice(0, 10);
      totals.set(date, (totals.get(date) ?? 0) + value);
    }
    for (const [date, total] of totals)
      days.set(date, { ...days.get(date), date, [figure]: Math.round(total) });
  }
  return [...days.values()].sort((a, b) => (a.date < b.date ? -1 : 1));
}
