import { earliestDay, lastDayOf, stepsOf, type Step, type TreatmentPlan } from '../dosing';
import { RECORD_TYPES, whenOf, type Collection, type FieldsOf, type PlanPause } from '../records';
import { addDays, LAST_DAY, type DayRange } from '../time';
import { PAUSE_COLUMNS, RECORD_COLUMNS, REGIMEN_COLUMNS, type Columns } from './columns';
import { startRow, type RowGroup } from './sheet';

export interface PlanTimeline {
  plan: TreatmentPlan;
  steps: (Step & { until?: string })[];
  pauses: PlanPause[];
}

export interface RowSource<Subject> {
  subject: Subject;
  when: string;
  plan?: TreatmentPlan;
}

export function rowGroup<Subject>(
  kind: string,
  columns: Columns<Subject>,
  sources: RowSource<Subject>[],
): RowGroup {
  const cells = Object.entries(columns);
  return {
    headings: Object.keys(columns),
    rows: sources.map(({ subject, when, plan }) => {
      const row = startRow(kind, when);
      for (const [heading, cell] of cells) row[heading] = cell(subject, plan);
      return row;
    }),
  };
}

export const MAY_BE_PARTIAL = 'May be partial';

/** Goes first, so that whoever opens the file sees it. */
export function caveatRows(caveat: string | undefined, when: string): RowGroup[] {
  return caveat
    ? [rowGroup<string>(MAY_BE_PARTIAL, { Note: (text) => text }, [{ subject: caveat, when }])]
    : [];
}

/** A row for each record, in the order given. */
export function recordRows<C extends Collection, Subject extends FieldsOf<C>>(
  collection: C,
  records: readonly Subject[],
  plans: readonly TreatmentPlan[],
  moreColumns: Columns<Subject> = {},
): RowGroup {
  const plansById = new Map(plans.map((plan) => [plan.id, plan]));
  const planOf = (record: { id?: string; planId?: string }): TreatmentPlan | undefined =>
    plansById.get((collection === 'plans' ? record.id : record.planId) ?? '');
  const { one } = RECORD_TYPES[collection];
  return rowGroup<Subject>(
    one.charAt(0).toUpperCase() + one.slice(1),
    { ...RECORD_COLUMNS[collection], ...moreColumns },
    records.map((subject) => ({
      subject,
      when: whenOf(collection, subject),
      plan: planOf(subject as object),
    })),
  );
}

export function wholeTimeline(plan: TreatmentPlan): PlanTimeline {
  const steps = stepsOf(plan).map((step) => {
    const until = earliestDay(step.nextFrom && addDays(step.nextFrom, -1), lastDayOf(plan));
    return { ...step, until: until === LAST_DAY ? undefined : until };
  });
  return { plan, steps, pauses: plan.pauses ?? [] };
}

/** The regimens and pauses in force during the range, however long before it they began. Nothing later shows. */
export function timelineIn(plan: TreatmentPlan, range: DayRange): PlanTimeline {
  const lastDay = earliestDay(range.to, lastDayOf(plan));
  const inForce = <Stretch extends PlanPause>(stretches: Stretch[]): Stretch[] =>
    stretches
      .filter(({ from, until }) => from <= lastDay && earliestDay(until, lastDay) >= range.from)
      .map((stretch) =>
        stretch.until && stretch.until > range.to ? { ...stretch, until: undefined } : stretch,
      );
  const { steps, pauses } = wholeTimeline(plan);
  return { plan, steps: inForce(steps), pauses: inForce(pauses) };
}

export function timelineRows(timelines: PlanTimeline[], moreColumns: Columns<unknown> = {}): RowGroup[] {
  const steps = timelines.flatMap(({ plan, steps }) =>
    steps.map((subject) => ({ subject, when: subject.from, plan })),
  );
  const pauses = timelines.flatMap(({ plan, pauses }) =>
    pauses.map((subject) => ({ subject, when: subject.from, plan })),
  );
  return [
    rowGroup('Treatment regimen', { ...REGIMEN_COLUMNS, ...moreColumns }, steps),
    rowGroup('Treatment pause', { ...PAUSE_COLUMNS, ...moreColumns }, pauses),
  ];
}
