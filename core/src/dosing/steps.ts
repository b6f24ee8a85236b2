// A plan's timeline: which regimen is in force on a day, and whether the plan runs on it at all.
import type { PlanPause, Regimen } from '../records';
import { dayOf, LAST_DAY } from '../time';
import { calendarDay } from './planClock';
import type { TreatmentPlan } from './types';

export interface Step {
  /** 0 is the plan's own regimen, and 1 its first change. */
  index: number;
  regimen: Regimen;
  from: string;
  /** The day on which the next step takes over. */
  nextFrom?: string;
  /** The day that its rhythm counts from. */
  anchor: string;
}

export type PlanPhase = 'notStarted' | 'active' | 'paused' | 'ended';

/** Every step on its stored dates, before any pause has shifted it. */
export function storedSteps(plan: TreatmentPlan): [Step, ...Step[]] {
  const changes = plan.changes ?? [];
  let anchor = plan.startDate;
  return [
    { index: 0, regimen: plan, from: plan.startDate, nextFrom: changes[0]?.from, anchor },
    ...changes.map((change, at) => {
      anchor = change.anchor ?? anchor;
      return { index: at + 1, regimen: change, from: change.from, nextFrom: changes[at + 1]?.from, anchor };
    }),
  ];
}

/** The steps on the days that they come into force. Those behind a pause with no end have none yet, and are left out. */
export function stepsOf(plan: TreatmentPlan): [Step, ...Step[]] {
  const stored = storedSteps(plan);
  if (!plan.pauses?.some(({ shifts }) => shifts)) return stored;
  const [first, ...rest] = stored;
  const nextFrom = (step: Step): string | undefined => step.nextFrom && calendarDay(plan, step.nextFrom);
  return [
    { ...first, nextFrom: nextFrom(first) },
    ...rest.flatMap((step) => {
      const from = calendarDay(plan, step.from);
      const anchor = step.anchor === first.anchor ? step.anchor : calendarDay(plan, step.anchor);
      return from
        ? [{ ...step, from, nextFrom: nextFrom(step), anchor: anchor ?? anchorOnHold(plan, step) }]
        : [];
    }),
  ];
}

/** The earliest that a next dose behind a pause with no end could be. */
function anchorOnHold(plan: TreatmentPlan, { anchor }: Step): string {
  return calendarDay({ ...plan, pauses: plan.pauses?.filter(({ until }) => until) }, anchor) ?? anchor;
}

/** The steps that wait for a pause with no end to be resumed. */
export function stepsOnHold(plan: TreatmentPlan): Step[] {
  if (lastDayOf(plan)) return [];
  return storedSteps(plan)
    .slice(stepsOf(plan).length)
    .filter(({ from }) => from <= (plan.endDate ?? from));
}

/** The first step before the plan starts, and the last that came into force once it has ended. */
export function stepOn(plan: TreatmentPlan, day: string): Step {
  const steps = stepsOf(plan);
  const latest = earliestDay(day, lastDayOf(plan));
  return steps.filter((step) => step.from <= latest).pop() ?? steps[0];
}

export function earliestDay(...days: (string | undefined)[]): string {
  return days.reduce<string>((earliest, day) => (day && day < earliest ? day : earliest), LAST_DAY);
}

export function latestDay(first: string, ...others: string[]): string {
  return others.reduce((latest, day) => (day > latest ? day : latest), first);
}

/** The planned end, or the day that the user stopped it on if that is sooner. */
export function endOf(plan: TreatmentPlan): string | undefined {
  // Another client may end a plan by its status alone.
  const stopped = plan.endedAt ?? (plan.endDate ? undefined : (plan.updatedAt ?? plan.startDate));
  const end = earliestDay(
    plan.endDate && calendarDay(plan, plan.endDate),
    plan.stopDate,
    plan.status === 'ended' && stopped ? dayOf(stopped) : undefined,
  );
  return end === LAST_DAY ? undefined : end;
}

/** The last day on which a dose can be due. Absent while the plan has no end, or its end waits behind a pause. */
export function lastDayOf(plan: TreatmentPlan): string | undefined {
  const isOneOff = (plan.changes?.at(-1) ?? plan).scheduleType === 'oneOffInfusion';
  const given = isOneOff && calendarDay(plan, storedSteps(plan).at(-1)?.anchor ?? plan.startDate);
  return given ? earliestDay(given, endOf(plan)) : endOf(plan);
}

export function pauseOn(plan: Pick<TreatmentPlan, 'pauses'>, day: string): PlanPause | undefined {
  return plan.pauses?.find(({ from, until = LAST_DAY }) => from <= day && day <= until);
}

/** The stored status says only whether the user ended the plan; this also heeds its dates. */
export function planStatus(plan: TreatmentPlan, today: string): 'active' | 'ended' {
  return plan.status === 'ended' || today > (lastDayOf(plan) ?? LAST_DAY) ? 'ended' : 'active';
}

export function planPhase(plan: TreatmentPlan, today: string): PlanPhase {
  if (planStatus(plan, today) === 'ended') return 'ended';
  if (today < plan.startDate) return 'notStarted';
  return pauseOn(plan, today) ? 'paused' : 'active';
}
