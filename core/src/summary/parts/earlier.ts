import {
  describeDoseCount,
  describePlan,
  lastDayOf,
  pastCoursesByMedicine,
  type MedicineHistory,
  type PastCourse,
  type PastTreatment,
  type TreatmentPlan,
} from '../../dosing';
import { groupBy } from '../../groupBy';
import { medicineRank } from '../../medications';
import { withoutEmptyColumns } from '../../trends';
import type { Part } from '../layout/part';
import { laterTablePart, tablePart } from '../layout/table';
import type { SummaryRequest } from '../request';
import { hasStopped } from './current';
import { sentences, shortDates } from './wording';

type Course = PastCourse<TreatmentPlan, PastTreatment>;
type History = MedicineHistory<TreatmentPlan, PastTreatment>;

const MOST_DATES = 4;

function historiesOf(request: SummaryRequest): History[] {
  const { plans, pastTreatments } = request.records;
  const tried = plans.filter(
    (plan) => hasStopped(plan, request) && (lastDayOf(plan) ?? '') >= plan.startDate,
  );
  const rankOf = ({ courses }: History): number => medicineRank(courses[0]?.record ?? {});
  return pastCoursesByMedicine(tried, pastTreatments, request.today).sort((a, b) => rankOf(a) - rankOf(b));
}

function startOf({ collection, record }: Course): string {
  return collection === 'plans' ? record.startDate : record.date;
}

function endOf(course: Course): string {
  return (
    (course.collection === 'plans' ? lastDayOf(course.record) : course.record.endDate) ?? startOf(course)
  );
}

function describeDates(courses: Course[]): string {
  const dates = courses.flatMap((course) => [...new Set([startOf(course), endOf(course)])]).sort();
  if (dates.length > MOST_DATES)
    return `${courses.length} courses, ${shortDates(dates[0] ?? '', dates.at(-1))}`;
  const spans = courses.map((course) => shortDates(startOf(course), endOf(course))).reverse();
  // `Mar 3, 2021` has a comma of its own.
  return spans.join(spans.some((span) => span.includes(',')) ? '; ' : ', ');
}

/** The latest first. A reason that is not that of every course says which it belongs to. */
function describeReasons(courses: Course[]): string {
  return [...groupBy(courses, ({ record }) => record.endReason ?? '')]
    .flatMap(([reason, own]) => {
      if (own.length === courses.length) return reason || 'Not recorded';
      const which =
        own.length > 1 ? `${own.length} courses` : own.map((course) => shortDates(endOf(course))).join();
      return reason ? `${reason} (${which})` : [];
    })
    .join('; ');
}

/** A row for each medicine, so that forty courses still name everything that was tried. */
export function earlierPart(request: SummaryRequest): Part | undefined {
  const rows = historiesOf(request).map(({ name, courses }) => [
    name,
    describeDates(courses),
    describeReasons(courses),
  ]);
  if (rows.length === 0) return undefined;
  return tablePart({
    title: 'Earlier treatments',
    noun: 'earlier treatment',
    columns: ['Treatment', 'When', 'Why it stopped'],
    rows,
    pace: 3,
    namesTheRest: true,
  });
}

export function coursesPart(request: SummaryRequest): Part | undefined {
  const rows = historiesOf(request)
    .flatMap(({ name, courses }) => courses.map((course) => ({ name, course, end: endOf(course) })))
    .sort((a, b) => Number(a.end < b.end) - Number(a.end > b.end))
    .map(({ name, course, end }) => [
      name,
      shortDates(startOf(course), end),
      course.collection === 'plans'
        ? sentences(describePlan(course.record, request.today), course.record.note)
        : sentences(describeDoseCount(course.record), course.record.outcome),
      course.record.endReason ?? '',
    ]);
  if (rows.length === 0) return undefined;
  return laterTablePart({
    title: 'Each earlier course',
    noun: 'earlier course',
    ...withoutEmptyColumns({
      columns: ['Treatment', 'When', 'As the patient recorded it', 'Why it stopped'],
      rows,
    }),
    pace: 2,
  });
}
