// Edits to a plan's regimens. Each returns a new plan, and none touches a log. All dates are stored ones (planClock).
import { sharesRhythm, type PlanFields, type Regimen } from '../records';
import { addDays, daysBetween } from '../time';
import { storedSteps } from './steps';

/** What becomes of the steps and the end date that lie after an edit. A shift names where the first of them lands. */
export type LaterSteps = { choice: 'keep' | 'drop' } | { choice: 'shift'; to: string };

export interface NewStep {
  regimen: Regimen;
  from: string;
  /** Absent: the rhythm carries on. */
  anchor?: string;
}

interface Part extends NewStep {
  /** Named only if the edit leaves this step after one of another rhythm. */
  formerAnchor?: string;
}

function regimenOf({
  dose,
  unit,
  route,
  scheduleType,
  times,
  intervalDays,
  weekdays,
  cycle,
  alternateDose,
  amounts,
}: Regimen): Regimen {
  return { dose, unit, route, scheduleType, times, intervalDays, weekdays, cycle, alternateDose, amounts };
}

function partsOf(plan: PlanFields): Part[] {
  return storedSteps(plan).map(({ index, regimen, from, anchor }) => ({
    regimen,
    from,
    anchor: plan.changes?.[index - 1]?.anchor,
    formerAnchor: anchor,
  }));
}

function assemble(plan: PlanFields, parts: Part[]): PlanFields {
  const [first, ...rest] = parts;
  if (!first) return plan;
  const changes = rest.map(({ regimen, from, anchor, formerAnchor }, at) => ({
    ...regimenOf(regimen),
    from,
    anchor:
      anchor ?? (sharesRhythm((parts[at] ?? first).regimen, regimen) ? undefined : (formerAnchor ?? from)),
  }));
  return {
    ...plan,
    ...regimenOf(first.regimen),
    startDate: first.anchor ?? first.from,
    changes: changes.length > 0 ? changes : undefined,
  };
}

/** The first change on or after a day that comes into force, or else the end date if that is so late. Steps up to `edited` are not later. */
export function firstLaterStep(
  plan: PlanFields,
  since: string,
  edited = 0,
): { kind: 'step' | 'end'; date: string } | undefined {
  const change = plan.changes
    ?.slice(edited)
    .find(({ from }) => from >= since && from <= (plan.endDate ?? from));
  if (change) return { kind: 'step', date: change.from };
  return plan.endDate && plan.endDate >= since ? { kind: 'end', date: plan.endDate } : undefined;
}

export function settleLaterSteps(plan: PlanFields, since: string, later: LaterSteps, edited = 0): PlanFields {
  const first = firstLaterStep(plan, since, edited);
  if (!first || later.choice === 'keep') return plan;
  const days = later.choice === 'shift' ? daysBetween(first.date, later.to) : undefined;
  const move = (day: string | undefined): string | undefined =>
    day && days !== undefined ? addDays(day, days) : undefined;
  const changes = plan.changes?.flatMap((change, at) => {
    if (at < edited || change.from < since) return [change];
    const from = move(change.from);
    return from ? [{ ...change, from, anchor: move(change.anchor) }] : [];
  });
  return {
    ...plan,
    changes: changes?.length ? changes : undefined,
    endDate: plan.endDate && plan.endDate < since ? plan.endDate : move(plan.endDate),
  };
}

function scheduleOf({ scheduleType, times, intervalDays, weekdays, cycle }: Regimen): Partial<Regimen> {
  return { scheduleType, times, intervalDays, weekdays, cycle };
}

function sameSchedule(a: Regimen, b: Regimen): boolean {
  return JSON.stringify(scheduleOf(a)) === JSON.stringify(scheduleOf(b));
}

/** Gives another step the schedule and route that the edited step now has, where the two used to agree. */
function carryTo(part: Part, before: Regimen, after: Regimen): Part {
  const { regimen } = part;
  // Different amounts hang on their own times and days.
  const canFollow = sameSchedule(regimen, before) && !regimen.amounts && regimen.alternateDose === undefined;
  return {
    ...part,
    regimen: {
      ...regimen,
      ...(canFollow && scheduleOf(after)),
      route: regimen.route === before.route ? after.route : regimen.route,
    },
  };
}

/** Whether an edit altered something other than amounts, which other steps may be meant to share. */
export function altersSchedule(before: Regimen, after: Regimen): boolean {
  return !sameSchedule(before, after) || before.route !== after.route;
}

/** The plan as a change from that day finds it: without the change that the new one replaces. */
function withoutChangeOn(plan: PlanFields, day: string): PlanFields {
  return removeStep(plan, (plan.changes ?? []).findIndex(({ from }) => from === day) + 1);
}

/** Takes back a change that was entered by mistake. The plan's first regimen cannot be removed. */
export function removeStep(plan: PlanFields, index: number): PlanFields {
  if (index === 0) return plan;
  return assemble(
    plan,
    partsOf(plan).filter((_, at) => at !== index),
  );
}

/** A change from a date: earlier days stay as they were. With `carry`, later steps take on the new schedule too. */
export function changeFrom(
  plan: PlanFields,
  step: NewStep,
  later: LaterSteps = { choice: 'keep' },
  carry = false,
): PlanFields {
  const parts = partsOf(plan);
  const inForce = parts.filter(({ from }) => from <= step.from).pop();
  const replaced = inForce?.from === step.from ? inForce : undefined;
  const settled = settleLaterSteps(withoutChangeOn(plan, step.from), step.from, later);
  const following = partsOf(settled).filter(({ from }, at) => at > 0 && from >= step.from);
  return assemble(settled, [
    ...parts.filter(({ from }) => from < step.from),
    { ...step, anchor: step.anchor ?? replaced?.anchor, formerAnchor: replaced?.formerAnchor },
    ...following.map((part) => (carry && inForce ? carryTo(part, inForce.regimen, step.regimen) : part)),
  ]);
}

/** A correction: the step reads as if it had always been so. With `carry`, so do the steps that shared its mistake. */
export function correctStep(plan: PlanFields, index: number, step: NewStep, carry = false): PlanFields {
  const parts = partsOf(plan);
  const before = parts[index]?.regimen;
  return assemble(
    plan,
    parts.map((part, at) => {
      if (at === index) return step;
      if (!carry || !before) return part;
      // Only a correction carries the unit: after a change, the later amounts are still in the old one.
      const { unit } = part.regimen.unit === before.unit ? step.regimen : part.regimen;
      return carryTo({ ...part, regimen: { ...part.regimen, unit } }, before, step.regimen);
    }),
  );
}

export interface TaperRow {
  dose: number;
  /** Absent on the last row if its amount carries on. */
  days?: number;
}

/** Lays the rows out from the step's date, in place of whatever came after it. The plan ends with the last row. */
export function taperFrom(plan: PlanFields, step: NewStep, rows: TaperRow[]): PlanFields {
  let tapered = plan;
  let from = step.from;
  rows.forEach(({ dose, days = 0 }, at) => {
    const anchor = at === 0 ? step.anchor : undefined;
    tapered = changeFrom(tapered, { regimen: { ...step.regimen, dose }, from, anchor }, { choice: 'drop' });
    from = addDays(from, days);
  });
  return { ...tapered, endDate: rows.at(-1)?.days ? addDays(from, -1) : undefined };
}
