// What was tried before: ended plans and past treatments, gathered by medicine.
import { groupBy } from '../groupBy';
import { medicineKey, planName } from '../medications';
import type { FieldsOf } from '../records';
import { countOf, daysOfPartialDate } from '../time';
import { lastDayOf, planStatus } from './steps';
import type { TreatmentPlan } from './types';

export type PastTreatment = FieldsOf<'pastTreatments'>;

export type PastCourse<Plan, Past> =
  { collection: 'plans'; record: Plan } | { collection: 'pastTreatments'; record: Past };

export interface MedicineHistory<Plan, Past> {
  name: string;
  courses: PastCourse<Plan, Past>[];
}

function latestPossibleEnd({ collection, record }: PastCourse<TreatmentPlan, PastTreatment>): string {
  return collection === 'plans'
    ? (lastDayOf(record) ?? record.startDate)
    : daysOfPartialDate(record.endDate ?? record.date).to;
}

/** The medicines, and each one's courses, with the latest to end first. */
export function pastCoursesByMedicine<Plan extends TreatmentPlan, Past extends PastTreatment>(
  plans: readonly Plan[],
  pastTreatments: readonly Past[],
  today: string,
): MedicineHistory<Plan, Past>[] {
  const all: PastCourse<Plan, Past>[] = [
    ...plans
      .filter((plan) => planStatus(plan, today) === 'ended')
      .map((record) => ({ collection: 'plans' as const, record })),
    ...pastTreatments.map((record) => ({ collection: 'pastTreatments' as const, record })),
  ];
  const latestFirst = all
    .map((course) => ({ course, end: latestPossibleEnd(course) }))
    .sort((a, b) => Number(a.end < b.end) - Number(a.end > b.end))
    .map(({ course }) => course);
  return [...groupBy(latestFirst, ({ record }) => medicineKey(record)).values()].map((courses) => {
    // The list's spelling, rather than a typed one.
    const named = courses.find(({ record }) => record.medicationCode) ?? courses[0];
    return { name: planName(named?.record ?? {}), courses };
  });
}

export function describeDoseCount({ doseCount }: PastTreatment): string | undefined {
  return doseCount === undefined ? undefined : countOf(doseCount, 'dose');
}

export function describeEndReason({ endReason }: { endReason?: string }): string | undefined {
  return endReason && `Why it stopped: ${endReason}`;
}
