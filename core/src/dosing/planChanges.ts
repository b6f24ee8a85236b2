// What an edit changes. It compares the two plans' timelines, so it also tells of effects that the form did not name.
import { planForm, planName } from '../medications';
import { MEDICINE_FORMS } from '../records';
import { addDays, ALL_DAYS, daysIn, formatDay, formatShortDay, isWithin, type DayRange } from '../time';
import { amountOn, isDoseDay, runningStretches } from './schedule';
import { earliestDay, lastDayOf, pauseOn, stepsOnHold, type Step } from './steps';
import type { TreatmentPlan } from './types';
import { amountLabel, describePlannedAmount, describeStep } from './wording';

export interface PlanChange {
  subject: string;
  before: string;
  after: string;
}

/** The longest cycle: 366 days on and 366 off. */
const LONGEST_RHYTHM_DAYS = 732;

function describeLastDay(plan: TreatmentPlan): string {
  const last = lastDayOf(plan);
  if (last) return formatDay(last);
  return plan.endDate ? 'On hold' : 'None';
}

function describeSpan(from: string, to?: string): string {
  if (!to) return `From ${formatDay(from)}`;
  if (from === to) return formatDay(from);
  const format = from.slice(0, 4) === to.slice(0, 4) ? formatShortDay : formatDay;
  return `${format(from)} to ${format(to)}`;
}

/** The amount alone, unless more than that tells it from the other step. */
function describeAgainst(step: Step, other?: Step): string {
  if (!other) return amountLabel(step.regimen);
  const { dose, unit, route } = step.regimen;
  const whole = describeStep(step);
  const isAlike = whole === describeStep({ ...other, regimen: { ...other.regimen, dose, unit } });
  const words = isAlike && !step.regimen.amounts ? amountLabel(step.regimen) : whole;
  return route === other.regimen.route ? words : `${words} (${route})`;
}

function describeFirstDose(step: Step, range: DayRange): string {
  const day = daysIn(range).find((candidate) => isDoseDay(step, candidate));
  if (!day) return 'No doses';
  const {
    times: [time = ''],
    unit,
  } = step.regimen;
  return `${describePlannedAmount({ dose: amountOn(step, day, time), unit })} first on ${formatShortDay(day)}`;
}

function timelineChanges(before: TreatmentPlan, after: TreatmentPlan): PlanChange[] {
  const sides = [before, after].map((plan) => runningStretches(plan, ALL_DAYS));
  const edges = sides
    .flat()
    .flatMap(({ from, to }) => (to === ALL_DAYS.to ? [from] : [from, addDays(to, 1)]));
  const starts = [...new Set(edges)].sort();
  const spans: (Omit<PlanChange, 'subject'> & { from: string; to?: string })[] = [];
  starts.forEach((from, at) => {
    const next = starts[at + 1];
    const to = next && addDays(next, -1);
    const [was, is] = sides.map((stretches) => stretches.find((stretch) => isWithin(from, stretch))?.step);
    const idle = (plan: TreatmentPlan): string =>
      (was ?? is) && pauseOn(plan, from) && from <= (lastDayOf(plan) ?? from) ? 'Paused' : 'No doses';
    let words = {
      before: was ? describeAgainst(was, is) : idle(before),
      after: is ? describeAgainst(is, was) : idle(after),
    };
    if (was && is && words.before === words.after && was.anchor !== is.anchor) {
      const range = { from, to: earliestDay(to, addDays(from, LONGEST_RHYTHM_DAYS)) };
      words = { before: describeFirstDose(was, range), after: describeFirstDose(is, range) };
    }
    const last = spans.at(-1);
    if (last?.before === words.before && last.after === words.after) last.to = to;
    else spans.push({ ...words, from, to });
  });
  return spans.map(({ from, to, ...words }) => ({ subject: describeSpan(from, to), ...words }));
}

export function planChanges(before: TreatmentPlan, after: TreatmentPlan): PlanChange[] {
  const fact = (subject: string, describe: (plan: TreatmentPlan) => string): PlanChange => ({
    subject,
    before: describe(before),
    after: describe(after),
  });
  const onHold = (plan: TreatmentPlan): string =>
    stepsOnHold(plan).map(describeStep).join(', then ') || 'No further steps';
  const staysPaused = [before, after].every((plan) => pauseOn(plan, ALL_DAYS.to));
  return [
    fact('Medicine', planName),
    fact('Form', (plan) => MEDICINE_FORMS[planForm(plan)]),
    fact('Last day', describeLastDay),
    ...timelineChanges(before, after),
    ...(staysPaused ? [fact('After the pause', onHold)] : []),
  ].filter((change) => change.before !== change.after);
}
