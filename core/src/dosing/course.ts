// A whole plan in words. One regimen beside the plan's dates would read as if it had held throughout.
import type { Regimen } from '../records';
import { addDays, formatDay, formatShortDay, LAST_DAY } from '../time';
import { formatAmount } from './amounts';
import {
  earliestDay,
  lastDayOf,
  latestDay,
  pauseOn,
  planPhase,
  stepsOf,
  stepsOnHold,
  type Step,
} from './steps';
import type { TreatmentPlan } from './types';
import { amountLabel, amountsOf, describeRegimen, describeStep } from './wording';

type StepWords = (step: Step) => string;

const amountWords: StepWords = ({ regimen }) => amountLabel(regimen);

function shortDay(day: string, today: string): string {
  return day.slice(0, 4) === today.slice(0, 4) ? formatShortDay(day) : formatDay(day);
}

function stepsInForce(plan: TreatmentPlan): Step[] {
  const last = lastDayOf(plan) ?? LAST_DAY;
  return stepsOf(plan).filter(({ index, from }) => index === 0 || from <= last);
}

/** Leaves out any step that reads like the one before. */
function withoutRepeats(steps: Step[], wordsOf: StepWords): Step[] {
  const words = steps.map(wordsOf);
  return steps.filter((_, at) => words[at] !== words[at - 1]);
}

/** With those that wait behind a pause, which have no dates yet. */
function regimensOf(plan: TreatmentPlan, wordsOf: StepWords): Regimen[] {
  return withoutRepeats([...stepsInForce(plan), ...stepsOnHold(plan)], wordsOf).map(({ regimen }) => regimen);
}

/** `Taper, 60 to 5 mg`, if the amount falls at least twice and never rises. */
function describeTaper(plan: TreatmentPlan): string | undefined {
  const regimens = regimensOf(plan, amountWords);
  const amounts = regimens.flatMap(amountsOf);
  const least = Math.min(...amounts);
  const isTaper =
    regimens.length > 2 &&
    regimens.every((regimen) => regimen.unit === plan.unit && amountsOf(regimen).length === 1) &&
    amounts.every((amount, at) => amount < (amounts[at - 1] ?? Infinity));
  return isTaper ? `Taper, ${amounts[0]} to ${formatAmount(least, plan.unit)}` : undefined;
}

/** How the plan varies over its life: `Taper, 60 to 5 mg`, `Amounts vary between 25 and 75 mg`. Nothing if it does not. */
export function describeVariation(plan: TreatmentPlan): string | undefined {
  const regimens = regimensOf(plan, describeStep);
  if (regimens.length === 1) return undefined;
  if (new Set(regimens.map((regimen) => `${amountsOf(regimen)} ${regimen.unit}`)).size === 1)
    return 'Schedule varies';
  if (regimens.some(({ dose, unit }) => dose === undefined || unit !== plan.unit)) return 'Amounts vary';
  const amounts = regimens.flatMap(amountsOf);
  return (
    describeTaper(plan) ??
    `Amounts vary between ${Math.min(...amounts)} and ${formatAmount(Math.max(...amounts), plan.unit)}`
  );
}

/** Where a plan that varies has got to: `now 40 mg daily at 08:00 until 21 Feb`. */
export function describePosition(
  plan: TreatmentPlan,
  today: string,
  wordsOf: StepWords = describeStep,
): string {
  const turns = withoutRepeats(stepsInForce(plan), wordsOf);
  const step = turns.filter(({ from }) => from <= today).pop() ?? stepsOf(plan)[0];
  const words = wordsOf(step).replace(/^A/, 'a');
  const next = turns.find(({ from }) => from > step.from);
  const pause = plan.pauses?.find(({ from }) => from > latestDay(today, step.from));
  const until = earliestDay(lastDayOf(plan), ...[next, pause].map((turn) => turn && addDays(turn.from, -1)));
  const ending = until === LAST_DAY ? '' : ` until ${shortDay(until, today)}`;
  switch (planPhase(plan, today)) {
    case 'notStarted':
      return `at first ${words}${ending}`;
    case 'active':
      return `now ${words}${ending || ` since ${shortDay(step.from, today)}`}`;
    case 'paused':
      return 'now paused';
    case 'ended':
      return `ended on ${words}`;
  }
}

/** True beside the plan's dates: `50 mg daily at 08:00`, `Taper, 60 to 5 mg; now 40 mg until 21 Feb`. */
export function describePlan(plan: TreatmentPlan, today: string): string {
  const variation = describeVariation(plan);
  if (!variation) return describeRegimen(plan, today);
  if (!describeTaper(plan)) return `${variation}; ${describePosition(plan, today)}`;
  return planPhase(plan, today) === 'ended'
    ? variation
    : `${variation}; ${describePosition(plan, today, amountWords)}`;
}

/** The next pause, and the next change of regimen or return from a pause, in date order. */
export function describeComing(plan: TreatmentPlan, today: string): string[] {
  const days = [
    ...stepsOf(plan).map(({ from }) => from),
    ...(plan.pauses ?? []).flatMap(({ from, until }) => (until ? [from, addDays(until, 1)] : from)),
  ].filter((day) => day > today && day >= plan.startDate && day <= (lastDayOf(plan) ?? LAST_DAY));
  const lines = new Map<'pause' | 'regimen', string>();
  for (const day of days.sort()) {
    const eve = addDays(day, -1);
    const [pause, pauseBefore] = [pauseOn(plan, day), pauseOn(plan, eve)];
    const [from, regimen] = [shortDay(day, today), describeRegimen(plan, day)];
    if (lines.has(pause ? 'pause' : 'regimen')) continue;
    if (pause) {
      const until = pause.until ? ` until ${shortDay(pause.until, today)}` : ', with no end date';
      if (pause.from === day) lines.set('pause', `Pauses from ${from}${until}`);
    } else if (pauseBefore) lines.set('regimen', `Resumes ${from}: ${regimen}`);
    else if (regimen !== describeRegimen(plan, eve)) lines.set('regimen', `From ${from}: ${regimen}`);
  }
  return [...lines.values()];
}
