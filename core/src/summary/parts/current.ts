import {
  describeComing,
  describeLoggedAmount,
  describePlanDates,
  describePosition,
  describeRegimen,
  describeVariation,
  earliestDay,
  lastDayOf,
  pauseOn,
  planStatus,
  type TreatmentPlan,
} from '../../dosing';
import { medicineRank, planName } from '../../medications';
import { dayOf, formatDay, LAST_DAY, momentOf } from '../../time';
import type { Part } from '../layout/part';
import { tablePart } from '../layout/table';
import { has, type SummaryRequest } from '../request';
import { describeCounts } from './treatments';
import { sentences } from './wording';

/** Only Background may speak of a day after the range. */
function dayReported(request: SummaryRequest): string {
  return has(request, 'background') ? request.today : earliestDay(request.range.to, request.today);
}

export function hasStopped(plan: TreatmentPlan, request: SummaryRequest): boolean {
  const day = dayReported(request);
  return day === request.today ? planStatus(plan, day) === 'ended' : (lastDayOf(plan) ?? LAST_DAY) <= day;
}

function describeLastDose(plan: TreatmentPlan, request: SummaryRequest): string {
  const taken = request.records.doses.filter(
    ({ planId, status }) => planId === plan.id && status === 'taken',
  );
  if (taken.length === 0) return has(request, 'background') ? 'None logged' : 'None in this range';
  const last = taken.reduce((latest, log) => (momentOf(log.at) >= momentOf(latest.at) ? log : latest));
  return [describeLoggedAmount(last, plan), formatDay(dayOf(last.at))].filter(Boolean).join(' on ');
}

function describeCurrent(plan: TreatmentPlan, request: SummaryRequest): string {
  const day = dayReported(request);
  if (!has(request, 'background'))
    return sentences(pauseOn(plan, day) && 'Paused', describeRegimen(plan, day));
  // What is taken now comes first, since the end may be cut.
  const variation = describeVariation(plan);
  const now = variation
    ? describePosition(plan, day).replace(/^./, (first) => first.toUpperCase())
    : describeRegimen(plan, day);
  return sentences(
    !pauseOn(plan, day) && now,
    variation,
    describePlanDates(plan, day),
    ...describeComing(plan, day),
  );
}

export function currentPart(request: SummaryRequest): Part | undefined {
  if (!has(request, 'treatments')) return undefined;
  const { plans } = request.records;
  const day = dayReported(request);
  const stateOf = (plan: TreatmentPlan): string =>
    plan.startDate > day ? ' (not started)' : pauseOn(plan, day) ? ' (paused)' : '';
  const rows = plans
    .filter((plan) => !hasStopped(plan, request))
    .sort((a, b) => medicineRank(a) - medicineRank(b) || stateOf(a).length - stateOf(b).length)
    .map((plan) => [
      planName(plan) + stateOf(plan),
      describeLastDose(plan, request),
      describeCurrent(plan, request),
      plan.startDate > earliestDay(day, request.range.to) ? '' : describeCounts(plan, request),
    ]);
  return tablePart({
    title: day === request.today ? 'Current treatment' : `Treatment on ${formatDay(day)}`,
    caption: rows.length === 0 ? 'None recorded.' : undefined,
    noun: 'current treatment',
    columns: ['Treatment', 'Last dose taken', 'Plan', 'Doses in this range'],
    strong: [0, 1],
    rows,
    pace: 4,
    namesTheRest: true,
  });
}
