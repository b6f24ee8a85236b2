// A pause that shifts stops the plan's clock. Steps and the end date are stored on that clock, as if there were no
// such pause, so editing or removing one has nothing to undo.
import type { PlanFields, PlanPause } from '../records';
import { addDays, daysBetween, LAST_DAY } from '../time';

type Clock = Pick<PlanFields, 'startDate' | 'pauses'>;

/** Sorts the pauses and joins those that overlap, so that one resume is enough. */
export function joinPauses(pauses: PlanPause[]): PlanPause[] | undefined {
  const joined: PlanPause[] = [];
  for (const pause of [...pauses].sort((a, b) => (a.from < b.from ? -1 : 1))) {
    const last = joined.at(-1);
    if (!last || (last.until && last.until < pause.from)) {
      joined.push({ ...pause });
      continue;
    }
    if (last.until && last.until < (pause.until ?? LAST_DAY)) last.until = pause.until;
    if (pause.shifts) last.shifts = true;
  }
  return joined.length > 0 ? joined : undefined;
}

function holdsOf({ startDate, pauses }: Clock): PlanPause[] {
  if (!pauses) return [];
  const holds = pauses
    .filter(({ shifts, until = LAST_DAY }) => shifts && until >= startDate)
    .map((pause) => (pause.from < startDate ? { ...pause, from: startDate } : pause));
  return joinPauses(holds) ?? [];
}

/** When a stored date comes. Absent while it waits behind a pause with no end. */
export function calendarDay(plan: Clock, stored: string): string | undefined {
  let day = stored;
  for (const { from, until } of holdsOf(plan)) {
    if (day < from) break;
    if (!until) return undefined;
    day = addDays(day, daysBetween(from, until) + 1);
  }
  return day;
}

/** How a calendar day is stored. A day on which the clock stands still counts as the first after the pause. */
export function storedDay(plan: Clock, day: string): string {
  let held = 0;
  for (const { from, until = LAST_DAY } of holdsOf(plan)) {
    if (from < day) held += until < day ? daysBetween(from, until) + 1 : daysBetween(from, day);
  }
  return held === 0 ? day : addDays(day, -held);
}

export function isHeld(plan: Clock, day: string): boolean {
  return holdsOf(plan).some(({ from, until = LAST_DAY }) => from <= day && day <= until);
}
