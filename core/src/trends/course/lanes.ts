import {
  describeDoseCount,
  describeLoggedAmount,
  doseLogDay,
  dueDoses,
  isBeforeDiary,
  stepOn,
  stepsOf,
  treatmentPeriods,
  type DoseLog,
  type PastTreatment,
  type Step,
  type TreatmentPlan,
} from '../../dosing';
import { groupBy } from '../../groupBy';
import { medicineKey, medicineRank, planForm, planName, type Medicine } from '../../medications';
import { recordDays } from '../../records';
import {
  dayOf,
  formatDay,
  formatPartialDates,
  isWithin,
  LAST_DAY,
  overlaps,
  type DayRange,
} from '../../time';
import { formatRange, type Lane, type LaneBar, type LaneMark, type Table } from '../chart';
import type { TreatmentRecords } from './dosesAtCount';
import { doseSteps } from './doseSteps';

type Course = Pick<Lane, 'bars' | 'marks'> & { medicine: Medicine };

const STATE_WORDS: Record<LaneMark['state'] | LaneBar['state'], string> = {
  taken: 'taken',
  missed: 'missed',
  skipped: 'skipped',
  notLogged: 'not logged',
  beforeDiary: 'before this diary',
  planned: 'planned',
  recalled: '',
};

const inOrder = (a: string, b: string): number => Number(a > b) - Number(a < b);

/** `logs` are the plan's own. Infusions and as-needed doses are marks, and the rest are steps. */
function planCourse(plan: TreatmentPlan, logs: readonly DoseLog[], range: DayRange, today: string): Course {
  const isInfused = planForm(plan) === 'infusion';
  const isInfusion = ({ regimen }: Step): boolean => isInfused || regimen.scheduleType === 'oneOffInfusion';
  const isMarked = (step: Step): boolean => isInfusion(step) || step.regimen.scheduleType === 'asNeeded';
  const hasMarks = stepsOf(plan).some(isMarked);
  const isStep = (day: string): boolean => !hasMarks || !isMarked(stepOn(plan, day));

  const periods = treatmentPeriods(plan, range);
  const marked = logs.filter((log) => log.status !== 'taken' || (hasMarks && !isStep(doseLogDay(log))));
  const logged = [...new Map(marked.map((log) => [log.id ?? log, log])).values()]
    .map((log): LaneMark => ({
      day: log.status === 'taken' ? dayOf(log.at) : doseLogDay(log),
      state: log.status,
      label: describeLoggedAmount(log, plan) ?? 'Dose',
      isDaily: !isInfused && stepOn(plan, doseLogDay(log)).regimen.scheduleType === 'daily',
    }))
    .filter(({ day }) => isWithin(day, range));
  const unlogged = periods
    .filter(({ from }) => hasMarks && isInfusion(stepOn(plan, from)))
    .flatMap((period) =>
      dueDoses(plan, logs, period, today)
        .filter(({ state }) => state === 'notLogged' || state === 'due')
        .map((dose): LaneMark => ({
          day: dose.date,
          state: isBeforeDiary(plan, dose) ? 'beforeDiary' : 'notLogged',
          label: period.label,
        })),
    );
  const stepped = periods.filter(({ from }) => isStep(from));
  const stepLogs = hasMarks ? logs.filter((log) => isStep(doseLogDay(log))) : logs;
  return {
    medicine: plan,
    bars: doseSteps(plan, stepped, stepLogs, range, today),
    marks: [...logged, ...unlogged],
  };
}

function recalledCourse(past: PastTreatment, range: DayRange): Course {
  const bar: LaneBar = {
    ...recordDays('pastTreatments', past),
    state: 'recalled',
    label: describeDoseCount(past) ?? 'Past treatment',
    dates: formatPartialDates(past.date, past.endDate),
  };
  return { medicine: past, bars: overlaps(bar, range) ? [bar] : [], marks: [] };
}

/** From the first thing in the lane to the last. */
export function daysOfLane({ bars, marks }: Pick<Lane, 'bars' | 'marks'>): DayRange {
  const days = { from: LAST_DAY, to: '' };
  for (const { from, to } of [...bars, ...marks.map(({ day }) => ({ from: day, to: day }))]) {
    if (from < days.from) days.from = from;
    if (to > days.to) days.to = to;
  }
  return days;
}

/** A lane for each medicine, in order of first use. Its courses share the lane unless their steps would overlap. */
export function treatmentLanes(records: TreatmentRecords, range: DayRange, today: string): Lane[] {
  const { plans = [], doses = [], pastTreatments = [] } = records;
  const logsByPlan = groupBy(doses, ({ planId }) => planId);
  const courses = [
    ...plans.map((plan) => planCourse(plan, logsByPlan.get(plan.id ?? '') ?? [], range, today)),
    ...pastTreatments.map((past) => recalledCourse(past, range)),
  ]
    .map((course) => ({ ...course, from: daysOfLane(course).from }))
    .filter(({ bars, marks }) => bars.length + marks.length > 0)
    .sort((a, b) => inOrder(a.from, b.from));

  const lanes: Lane[] = [];
  for (const { medicine, bars, marks, from } of courses) {
    const id = medicineKey(medicine);
    const isFree = (lane: Lane): boolean =>
      bars.every(({ state }) => state === 'recalled') ||
      lane.bars.every(({ state, to }) => state === 'recalled' || to <= from);
    const shared = lanes.find((lane) => lane.id === id && isFree(lane));
    if (shared) Object.assign(shared, { bars: shared.bars.concat(bars), marks: shared.marks.concat(marks) });
    else {
      lanes.push({ id, label: planName(medicine), rank: medicineRank(medicine), bars, marks });
    }
  }
  for (const { bars } of lanes) bars.sort((a, b) => inOrder(a.from, b.from));
  return lanes;
}

/** The lanes in the order that they get room: by rank, and then the latest in use first. */
export function byClaimToRoom(lanes: Lane[]): Lane[] {
  return lanes
    .map((lane) => ({ lane, last: daysOfLane(lane).to }))
    .sort((a, b) => a.lane.rank - b.lane.rank || inOrder(b.last, a.last))
    .map(({ lane }) => lane);
}

/** Oldest first. */
export function laneTable(lanes: Lane[]): Table {
  const rows = lanes.flatMap(({ label: medicine, bars, marks }) => {
    const words = ({ label, state }: LaneBar | LaneMark): string =>
      `${medicine}\n${label} ${STATE_WORDS[state]}`.trim();
    return [
      ...bars.map((bar) => ({ day: bar.from, cells: [words(bar), bar.dates ?? formatRange(bar)] })),
      ...marks.map((mark) => ({ day: mark.day, cells: [words(mark), formatDay(mark.day)] })),
    ];
  });
  rows.sort((a, b) => inOrder(a.day, b.day));
  return { columns: ['Treatment', 'Dates'], rows: rows.map(({ cells }) => cells) };
}
