import {
  describeLoggedAmount,
  dueDoses,
  isBeforeDiary,
  stepOn,
  treatmentPeriods,
  type DoseLog,
  type TreatmentPlan,
} from '../dosing';
import { groupBy } from '../groupBy';
import { planForm, planName } from '../medications';
import { dayOf, daysBetween, formatDay, isWithin, type DayRange } from '../time';
import { formatRange, type Lane, type Table } from './chart';

type Mark = Lane['marks'][number];

const MARK_WORDS: Record<Mark['state'], { row: string; key: string }> = {
  taken: { row: 'taken', key: 'A solid diamond is a dose taken.' },
  notLogged: { row: 'not logged', key: 'An open diamond is an infusion not logged.' },
  beforeDiary: { row: 'before this diary', key: 'A dot is an infusion from before this diary.' },
};

/** `logs` are the plan's own. */
function laneOf(plan: TreatmentPlan, logs: readonly DoseLog[], range: DayRange, today: string): Lane {
  const isInfusion = (day: string): boolean =>
    planForm(plan) === 'infusion' || stepOn(plan, day).regimen.scheduleType === 'oneOffInfusion';
  const isMarked = (day: string): boolean =>
    isInfusion(day) || stepOn(plan, day).regimen.scheduleType === 'asNeeded';

  const periods = treatmentPeriods(plan, range);
  const bars = periods.filter(({ from }) => !isMarked(from));
  const hasMarks = bars.length < periods.length || periods.length === 0;
  const own = hasMarks ? [...new Map(logs.map((log) => [log.id ?? log, log])).values()] : [];
  const taken = own
    .filter(({ status, at }) => status === 'taken' && isWithin(dayOf(at), range))
    // With no period in the range, a mark is all that can show a dose taken outside the plan's dates.
    .filter(({ at }) => periods.length === 0 || isMarked(dayOf(at)))
    .map((log) => ({
      day: dayOf(log.at),
      state: 'taken' as const,
      label: describeLoggedAmount(log, plan) ?? 'Dose',
    }));
  const planned = periods
    .filter(({ from }) => isInfusion(from))
    .flatMap((period) =>
      dueDoses(plan, own, period, today)
        .filter(({ state }) => state === 'notLogged' || state === 'due')
        .map((dose): Mark => ({
          day: dose.date,
          state: isBeforeDiary(plan, dose) ? 'beforeDiary' : 'notLogged',
          label: period.label,
        })),
    );
  return { label: planName(plan), bars, marks: [...taken, ...planned] };
}

/**
 * A row for each medicine. Its plans share the row unless their bars would overlap. `logs` must hold those made
 * in the range and those that answer its doses; a log that is both may be there twice.
 */
export function treatmentLanes(
  plans: readonly TreatmentPlan[],
  logs: readonly DoseLog[],
  range: DayRange,
  today: string,
): Lane[] {
  const logsByPlan = groupBy(logs, ({ planId }) => planId);
  const lanes: Lane[] = [];
  for (const plan of [...plans].sort((a, b) => daysBetween(b.startDate, a.startDate))) {
    const lane = laneOf(plan, logsByPlan.get(plan.id ?? '') ?? [], range, today);
    if (lane.bars.length + lane.marks.length === 0) continue;
    const begins = lane.bars[0]?.from;
    const shared = lanes.find(
      ({ label, bars }) => label === lane.label && (!begins || bars.every(({ to }) => to < begins)),
    );
    if (shared)
      Object.assign(shared, { bars: shared.bars.concat(lane.bars), marks: shared.marks.concat(lane.marks) });
    else lanes.push(lane);
  }
  return lanes;
}

/** Says what the shapes in the lanes mean, naming only those that are there. */
export function laneKey(lanes: Lane[]): string {
  const marks = lanes.flatMap((lane) => lane.marks);
  return [
    lanes.some(({ bars }) => bars.length > 0) && 'Bars show treatment as planned.',
    ...Object.entries(MARK_WORDS).map(([kind, { key }]) => marks.some(({ state }) => state === kind) && key),
  ]
    .filter(Boolean)
    .join(' ');
}

/** Oldest first. */
export function laneTable(lanes: Lane[]): Table {
  const rows = lanes.flatMap(({ label: medicine, bars, marks }) => [
    ...bars.map(({ from, to, label }) => ({
      day: from,
      cells: [`${medicine}\n${label}`, formatRange({ from, to })],
    })),
    ...marks.map(({ day, state, label }) => ({
      day,
      cells: [`${medicine}\n${label} ${MARK_WORDS[state].row}`, formatDay(day)],
    })),
  ]);
  rows.sort((a, b) => daysBetween(b.day, a.day));
  return { columns: ['Treatment', 'Dates'], rows: rows.map(({ cells }) => cells) };
}
