// Pausing, resuming, ending and reopening a plan.
import { withSameMedicine } from '../medications';
import type { PlanFields, PlanPause } from '../records';
import { addDays, localDay, toInstant } from '../time';
import { settleLaterSteps, type LaterSteps } from './edits';
import { earliestDay, lastDayOf, latestDay } from './steps';
import type { TreatmentPlan } from './types';

const KEEP: LaterSteps = { choice: 'keep' };

/** Sorts the pauses and joins those that overlap, so that one resume is enough. */
export function joinPauses(pauses: PlanPause[]): PlanPause[] | undefined {
  const joined: PlanPause[] = [];
  for (const pause of [...pauses].sort((a, b) => (a.from < b.from ? -1 : 1))) {
    const last = joined.at(-1);
    if (!last || (last.until && last.until < pause.from)) joined.push({ ...pause });
    else last.until = last.until && pause.until && latestDay(last.until, pause.until);
  }
  return joined.length > 0 ? joined : undefined;
}

function withPauses(plan: PlanFields, pauses: PlanPause[]): PlanFields {
  return { ...plan, pauses: joinPauses(pauses) };
}

export function pausePlan(plan: PlanFields, pause: PlanPause, later = KEEP): PlanFields {
  return withPauses(settleLaterSteps(plan, pause.from, later), [...(plan.pauses ?? []), pause]);
}

export function removePause(plan: PlanFields, pause: PlanPause): PlanFields {
  return withPauses(plan, plan.pauses?.filter(({ from }) => from !== pause.from) ?? []);
}

/** `day` is the first with doses again. Steps that fell within the pause count as later steps. */
export function resumePlan(plan: PlanFields, pause: PlanPause, day: string, later = KEEP): PlanFields {
  const unpaused = removePause(plan, pause);
  return day <= pause.from
    ? unpaused
    : pausePlan(unpaused, { from: pause.from, until: addDays(day, -1) }, later);
}

/** Doses later today are no longer due. */
export function endPlanNow(plan: PlanFields, now: Date): PlanFields {
  const endDate = latestDay(plan.startDate, earliestDay(localDay(now), plan.endDate));
  return { ...plan, status: 'ended', endDate, endedAt: toInstant(now) };
}

export function canReopen(plan: PlanFields): boolean {
  return (plan.changes?.at(-1) ?? plan).scheduleType !== 'oneOffInfusion';
}

/** The days since it ended become a pause, so that they do not turn into doses not logged. */
export function reopenPlan(plan: TreatmentPlan, day: string, endDate?: string): PlanFields {
  const from = latestDay(plan.startDate, addDays(lastDayOf(plan) ?? day, 1));
  const gap = from < day ? [{ from, until: addDays(day, -1) }] : [];
  const earlier = (plan.pauses ?? []).flatMap((pause) =>
    pause.from < from ? [{ from: pause.from, until: earliestDay(pause.until, addDays(from, -1)) }] : [],
  );
  return withPauses({ ...plan, status: 'active', endedAt: undefined, endDate }, [...earlier, ...gap]);
}

/** Other plans for the same medicine that share a day with this one. */
export function overlappingPlans<Plan extends TreatmentPlan>(
  plan: TreatmentPlan,
  plans: readonly Plan[],
): Plan[] {
  return withSameMedicine(plan, plans).filter(
    (other) =>
      other.id !== plan.id &&
      latestDay(plan.startDate, other.startDate) <= earliestDay(lastDayOf(plan), lastDayOf(other)),
  );
}
