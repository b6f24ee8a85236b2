// Pausing, resuming, ending and reopening a plan.
import { withSameMedicine } from '../medications';
import type { PlanFields, PlanPause } from '../records';
import { addDays, LAST_DAY, toInstant } from '../time';
import { isHeld, joinPauses, storedDay } from './planClock';
import { earliestDay, lastDayOf, latestDay } from './steps';
import type { TreatmentPlan } from './types';

function withPauses(plan: PlanFields, pauses: PlanPause[]): PlanFields {
  return { ...plan, pauses: joinPauses(pauses.filter(({ from, until = LAST_DAY }) => from <= until)) };
}

/** A pause of no days is no pause. */
export function pausePlan(plan: PlanFields, pause: PlanPause): PlanFields {
  return withPauses(plan, [...(plan.pauses ?? []), pause]);
}

export function removePause(plan: PlanFields, pause: PlanPause): PlanFields {
  return withPauses(plan, plan.pauses?.filter(({ from }) => from !== pause.from) ?? []);
}

/** Doses later today are no longer due. The planned end stays, for a reopening. */
export function endPlanNow(plan: PlanFields, now: Date): PlanFields {
  return { ...plan, status: 'ended', endedAt: toInstant(now) };
}

/** Makes a calendar day the planned end, in place of any other ending. */
export function withEnd(plan: PlanFields, day?: string): PlanFields {
  return {
    ...plan,
    status: 'active',
    endedAt: undefined,
    endDate: day && storedDay(plan, day),
    // The plan's clock has no date for a day on which it stands still.
    stopDate: day && isHeld(plan, day) ? day : undefined,
  };
}

/** A last day that cuts the plan short leaves the planned end, for a reopening. */
export function endPlanOn(plan: PlanFields, day: string): PlanFields {
  return plan.endDate && storedDay(plan, day) < plan.endDate
    ? { ...plan, stopDate: day }
    : withEnd(plan, day);
}

/** A reason goes with the ending that it explains. */
export function withoutStrayReason(plan: PlanFields): PlanFields {
  return plan.endReason && !plan.endDate && !lastDayOf(plan) ? { ...plan, endReason: undefined } : plan;
}

export function canReopen(plan: PlanFields): boolean {
  return (plan.changes?.at(-1) ?? plan).scheduleType !== 'oneOffInfusion';
}

/** The days between a plan's end and its reopening. Paused, they do not turn into doses not logged. */
export function gapBefore(plan: TreatmentPlan, day: string): PlanPause {
  return { from: latestDay(plan.startDate, addDays(lastDayOf(plan) ?? day, 1)), until: addDays(day, -1) };
}

/** Takes the ending back and clears the gap of pauses. A pause that the plan ended in ends with it. */
export function withoutEnding(plan: TreatmentPlan, day: string): PlanFields {
  const gap = gapBefore(plan, day);
  const pauses = (plan.pauses ?? []).map((pause) => {
    if (day < gap.from) return pause;
    return pause.from < gap.from
      ? { ...pause, until: earliestDay(pause.until, addDays(gap.from, -1)) }
      : { ...pause, from: latestDay(pause.from, day) };
  });
  return withPauses({ ...plan, status: 'active', endedAt: undefined, stopDate: undefined }, pauses);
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
