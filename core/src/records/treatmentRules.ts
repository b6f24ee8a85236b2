// What must hold between the fields of a plan, and of a dose log.
import { findMedication, type Medicine } from '../medications/list';
import { formatTime, LAST_DAY } from '../time';
import { broken, obeying, type Problem, type Rule } from './rules';
import { doseShape, planShape, type DoseLogFields, type PlanFields, type Regimen } from './treatments';

function firstRepeat<T>(items: T[]): T | undefined {
  return items.find((item, index) => items.indexOf(item) !== index);
}

/** Whether both count their days alike, so that one can carry on from the other's anchor. */
export function sharesRhythm(a: Regimen, b: Regimen): boolean {
  return (
    a.scheduleType === b.scheduleType &&
    a.intervalDays === b.intervalDays &&
    a.cycle?.onDays === b.cycle?.onDays &&
    a.cycle?.offDays === b.cycle?.offDays &&
    (a.alternateDose === undefined) === (b.alternateDose === undefined)
  );
}

// prettier-ignore
function regimenRules(regimen: Regimen): Rule[] {
  const { scheduleType: type, times, intervalDays, weekdays, cycle, dose, amounts = [] } = regimen;
  const alternates = regimen.alternateDose !== undefined;
  const repeatedTime = firstRepeat(times);
  return [
    [type === 'asNeeded' && times.length > 0, 'times', 'An as-needed plan has no times.'],
    [type !== 'asNeeded' && times.length === 0, 'times', 'Add at least one time.'],
    [repeatedTime !== undefined, 'times', `The time ${formatTime(repeatedTime ?? '')} is repeated. Each time can be listed once.`],
    [type === 'everyNDays' && intervalDays === undefined, 'intervalDays', 'Days between doses is required.'],
    [type !== 'everyNDays' && intervalDays !== undefined, 'intervalDays', 'Days between doses is only for a schedule of every few days.'],
    [type === 'weekly' && weekdays?.length === 0, 'weekdays', 'Choose at least one weekday.'],
    [type !== 'weekly' && !!weekdays?.length, 'weekdays', 'Weekdays are only for a weekly schedule.'],
    [firstRepeat(weekdays ?? []) !== undefined, 'weekdays', 'Weekdays cannot repeat.'],
    [type !== 'daily' && !!cycle, 'cycle', 'Days on and off are only for a daily schedule.'],
    [alternates && type !== 'daily', 'alternateDose', 'Alternating amounts are only for a daily schedule.'],
    [alternates && (!!cycle || amounts.length > 0), 'alternateDose', 'A plan that alternates cannot also have days off or other amounts.'],
    [dose === undefined && (alternates || amounts.length > 0), 'dose', 'Enter the usual amount too.'],
    [type === 'asNeeded' && amounts.length > 0, 'amounts', 'An as-needed plan has one amount.'],
    ...amounts.flatMap(({ weekday, time }, index): Rule[] => [
      [weekday === undefined && time === undefined, `amounts.${index}`, 'A different amount needs a weekday or a time.'],
      [time !== undefined && !times.includes(time), `amounts.${index}.time`, `A different amount is set for ${formatTime(time ?? '')}, which is not one of the times.`],
    ]),
  ];
}

// prettier-ignore
export function medicineRules({ medicationCode: code, customName: name }: Medicine): Rule[] {
  return [
    [!code && !name, 'medicationCode', 'Choose a medicine from the list, or type its name.'],
    [!!code && !!name, 'customName', 'Give a medication code or a custom name, not both.'],
    [!!code && !findMedication(code), 'medicationCode', `Medication code "${code}" is not in the list.`],
  ];
}

// prettier-ignore
function changeProblems(plan: PlanFields): Problem[] {
  return (plan.changes ?? []).flatMap((change, index, changes) => {
    const previous = changes[index - 1];
    return broken([
      ...regimenRules(change),
      [change.from <= plan.startDate, 'from', 'A change must come after the start date.'],
      [!!previous && change.from <= previous.from, 'from', 'Changes must be in date order, at most one a day.'],
      [!change.anchor && !sharesRhythm(previous ?? plan, change), 'anchor', 'A change of schedule needs the date of its next dose.'],
    ], `changes.${index}.`);
  });
}

// prettier-ignore
function planProblems(plan: PlanFields): Problem[] {
  return [
    ...broken([
      ...medicineRules(plan),
      ...regimenRules(plan),
      [(plan.endDate ?? LAST_DAY) < plan.startDate, 'endDate', 'End date cannot be before the start date.'],
      [(plan.stopDate ?? LAST_DAY) < plan.startDate, 'stopDate', 'Last day cannot be before the start date.'],
      [!!plan.endedAt && plan.status !== 'ended', 'endedAt', 'Only an ended plan has a time ended.'],
      ...(plan.pauses ?? []).map(({ from, until = LAST_DAY }, index): Rule =>
        [until < from, `pauses.${index}.until`, 'Last paused day cannot be before the first.']),
    ]),
    ...changeProblems(plan),
  ];
}

function doseLogProblems({ scheduledDate, scheduledTime }: DoseLogFields): Problem[] {
  return broken([
    [!!scheduledDate && !scheduledTime, 'scheduledTime', 'Scheduled time is required with a scheduled date.'],
    [!scheduledDate && !!scheduledTime, 'scheduledDate', 'Scheduled date is required with a scheduled time.'],
  ]);
}

export const planSchema = planShape.check(obeying(planProblems));
export const doseSchema = doseShape.check(obeying(doseLogProblems));
