// Plans in words. They repeat what the user entered, and never suggest anything.
import type { Regimen } from '../records';
import { countOf, formatDay, formatTime, LAST_DAY, weekdayName, weekdayOf } from '../time';
import { formatAmount } from './amounts';
import { lastDayOf, pauseOn, planPhase, stepOn, stepsOf, type Step } from './steps';
import type { TreatmentPlan } from './types';

const SET_ON_THE_DAY = 'Amount set on the day';

function listInWords(items: string[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

export function describePlannedAmount({ dose, unit }: { dose?: number; unit: string }): string {
  return dose === undefined ? SET_ON_THE_DAY : formatAmount(dose, unit);
}

/** Each amount that the regimen names, once. */
export function amountsOf({ dose, alternateDose, amounts = [] }: Regimen): number[] {
  if (dose === undefined) return [];
  return [...new Set([dose, alternateDose ?? dose, ...amounts.map((amount) => amount.dose)])];
}

/** Short enough for a chart: `50 mg`, `20–40 mg`, `500 mg as needed`. */
export function amountLabel(regimen: Regimen): string {
  const { dose, unit, scheduleType } = regimen;
  if (dose === undefined) return scheduleType === 'asNeeded' ? 'As needed' : SET_ON_THE_DAY;
  const all = amountsOf(regimen);
  const [least, most] = [Math.min(...all), Math.max(...all)];
  const label = least === most ? formatAmount(dose, unit) : `${least}–${most} ${unit}`;
  return scheduleType === 'asNeeded' ? `${label} as needed` : label;
}

export function describeDays({ regimen, anchor }: Step): string {
  const { cycle, weekdays = [weekdayOf(anchor)], intervalDays, alternateDose } = regimen;
  switch (regimen.scheduleType) {
    case 'daily':
      return alternateDose === undefined || cycle ? 'daily' : 'on alternate days';
    case 'weekly':
      return `every ${listInWords(weekdays.map(weekdayName))}`;
    case 'everyNDays':
      return `every ${intervalDays} days`;
    case 'oneOffInfusion':
      return `once, on ${formatDay(anchor)}`;
    case 'asNeeded':
      return 'as needed';
  }
}

interface ExceptionGroup {
  dose: number;
  time?: string;
  weekdays: number[];
}

/** Joins neighbours that differ only by weekday. The order stays, because the first match wins. */
export function groupExceptions({ amounts = [] }: Regimen): ExceptionGroup[] {
  const groups: ExceptionGroup[] = [];
  for (const { dose, time, weekday } of amounts) {
    const last = groups.at(-1);
    if (weekday && last?.weekdays.length && last.dose === dose && last.time === time)
      last.weekdays.push(weekday);
    else groups.push({ dose, time, weekdays: weekday ? [weekday] : [] });
  }
  return groups;
}

function describeExceptions(regimen: Regimen): string[] {
  return groupExceptions(regimen).map(({ dose, time, weekdays }) => {
    const days = weekdays.length > 0 ? ` on ${listInWords(weekdays.map(weekdayName))}` : '';
    return `${formatAmount(dose, regimen.unit)}${days}${time ? ` at ${formatTime(time)}` : ''}`;
  });
}

/** `20 mg daily at 08:00, but 40 mg on Monday, Wednesday and Friday` */
export function describeStep(step: Step): string {
  const { dose, alternateDose, unit, times, cycle } = step.regimen;
  const exceptions = describeExceptions(step.regimen);
  return [
    describePlannedAmount(step.regimen),
    dose === undefined && ',',
    alternateDose !== undefined && ` and ${formatAmount(alternateDose, unit)}`,
    ` ${describeDays(step)}`,
    times.length > 0 && ` at ${listInWords(times.map(formatTime))}`,
    cycle && `, ${countOf(cycle.onDays, 'day')} on and ${cycle.offDays} off`,
    exceptions.length > 0 && `, but ${exceptions.join('; ')}`,
  ]
    .filter(Boolean)
    .join('');
}

/** The regimen in force on a day. */
export function describeRegimen(plan: TreatmentPlan, day: string): string {
  return describeStep(stepOn(plan, day));
}

/** `Since 1 Jun 2026`, `Paused until 19 Jun 2026`, `1 Jun 2026 to 2 Jul 2026` */
export function describePlanDates(plan: TreatmentPlan, today: string): string {
  const last = lastDayOf(plan);
  const start = formatDay(plan.startDate);
  const until = last && last !== plan.startDate ? `, until ${formatDay(last)}` : '';
  const pause = pauseOn(plan, today);
  switch (planPhase(plan, today)) {
    case 'notStarted':
      return `Starts ${start}${until}`;
    case 'active':
      return `Since ${start}${until}`;
    case 'paused':
      return pause?.until
        ? `Paused until ${formatDay(pause.until)}`
        : `Paused since ${formatDay(pause?.from ?? today)}`;
    case 'ended':
      if (!last || last < plan.startDate) return 'Ended before it started';
      return last === plan.startDate ? start : `${start} to ${formatDay(last)}`;
  }
}

export interface PlanEvent {
  kind: 'step' | 'pause' | 'end';
  /** The step's index, or the pause's. */
  index: number;
  date: string;
  text: string;
}

/** The start, every change that comes into force, the pauses and the end, in date order. */
export function planHistory(plan: TreatmentPlan): PlanEvent[] {
  const last = lastDayOf(plan);
  const events: PlanEvent[] = [
    ...stepsOf(plan).map((step) => ({
      kind: 'step' as const,
      index: step.index,
      date: step.from,
      text: describeStep(step),
    })),
    ...(plan.pauses ?? []).map(({ from, until }, index) => ({
      kind: 'pause' as const,
      index,
      date: from,
      text: until ? `Paused until ${formatDay(until)}` : 'Paused',
    })),
  ].filter(({ kind, index, date }) => date <= (last ?? LAST_DAY) || (kind === 'step' && index === 0));
  if (last) events.push({ kind: 'end', index: 0, date: last, text: 'Last day' });
  return events.sort((a, b) => Number(a.date > b.date) - Number(a.date < b.date));
}
