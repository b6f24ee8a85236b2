import { earliestDay } from '../../dosing';
import { recordDay } from '../../records';
import { addDays, isWithin } from '../../time';
import {
  activityChart,
  hasEntries,
  plateletChart,
  skinChart,
  wellbeingChart,
  type Chart,
} from '../../trends';
import { chartPart, stretched } from '../layout/chart';
import { LATER, SPARE, type Part } from '../layout/part';
import { has, type SummaryRequest } from '../request';

const SYMPTOMS = ['bruises', 'petechiae'] as const;
const SHORTEST_CHART_DAYS = 14;

function once<T>(make: () => T): () => T {
  let made: T | undefined;
  return () => (made ??= make());
}

/** A diary that begins within the range is charted from its first day, rather than after weeks of empty grid. */
export function withChartedRange(request: SummaryRequest): SummaryRequest {
  const { records, range } = request;
  let from = addDays(range.to, -SHORTEST_CHART_DAYS);
  for (const collection of Object.keys(records) as (keyof typeof records)[]) {
    for (const record of records[collection]) {
      from = earliestDay(from, recordDay(collection, record));
      if (from <= range.from) return request;
    }
  }
  return from > range.from ? { ...request, range: { from: addDays(from, -1), to: range.to } } : request;
}

export function rangePart({
  records,
  scheduledLogs,
  range,
  today,
  profile,
}: SummaryRequest): Part | undefined {
  const doses = [...new Set([...records.doses, ...scheduledLogs])];
  const withLanes = (mostLanes: number): (() => Chart) =>
    once(() => {
      const chart = plateletChart(
        { ...records, doses },
        { range, today, reference: profile.plateletReference, mostLanes, height: 100 },
      );
      return hasEntries(chart) ? chart : { ...chart, panels: [] };
    });
  const [one, two, many] = [withLanes(1), withLanes(2), withLanes(5)];
  const fuller = (next: () => Chart): Chart => (one().lanesLeftOut?.length ? next() : one());
  if (!hasEntries(one()) && one().lanes.length === 0) return undefined;
  return chartPart('This range', 'the chart of the range', [
    { chart: () => stretched(one(), 0.7) },
    { rank: 1, chart: () => stretched(fuller(two), 0.7) },
    { rank: 5, chart: () => stretched(fuller(two), 0.85) },
    { rank: 8, chart: () => fuller(two) },
    ...[1.15, 1.3].map((factor) => ({ rank: SPARE, chart: () => stretched(fuller(two), factor) })),
    ...[1.3, 1.7].map((factor) => ({ rank: SPARE + 2, chart: () => stretched(fuller(many), factor) })),
  ]);
}

/** Only where counts lie outside the range, since it would otherwise repeat the chart above it. */
export function coursePart({ records, range, today, profile }: SummaryRequest): Part | undefined {
  const { platelets, pastTreatments } = records;
  const days = platelets.map((count) => recordDay('platelets', count));
  const events = records.events.filter(({ type }) => type === 'splenectomy' || type === 'hospitalStay');
  const from = [
    ...days,
    ...events.map((event) => recordDay('events', event)),
    ...pastTreatments.map((past) => recordDay('pastTreatments', past)),
  ].reduce((earliest, day) => earliestDay(earliest, day), today);
  if (days.every((day) => isWithin(day, range))) return undefined;

  const options = {
    range: { from, to: today },
    today,
    reference: profile.plateletReference,
    overview: true,
    height: 64,
  };
  // It has no treatments: years of dose logs are not read, and a plan without them is drawn as never logged.
  const plain = plateletChart({ platelets, events }, options);
  return chartPart('Whole course', 'the chart of the whole course', [
    { rank: 0.3, chart: () => plain },
    { rank: 6, chart: () => stretched(plain, 1.2) },
    { rank: 9, chart: () => stretched(plain, 1.4) },
    { rank: SPARE + 1, chart: () => stretched(plain, 1.7) },
  ]);
}

function smallChartPart(chart: Chart): Part | undefined {
  if (!hasEntries(chart)) return undefined;
  return chartPart(chart.title, `the chart of ${chart.title.toLowerCase()}`, [
    { rank: LATER + 3, chart: () => stretched(chart, 0.75) },
    { rank: SPARE + 3, chart: () => chart },
  ]);
}

/** A kind that is left out gets no panel, where an empty list would get an empty one. */
function chosenSymptoms(request: SummaryRequest): Partial<SummaryRequest['records']> {
  return Object.fromEntries(
    SYMPTOMS.filter((kind) => has(request, kind)).map((kind) => [kind, request.records[kind]]),
  );
}

export function skinPart(request: SummaryRequest): Part | undefined {
  return smallChartPart(
    skinChart({ ...chosenSymptoms(request), events: request.records.events }, request.range),
  );
}

export function wellbeingPart({ records, range }: SummaryRequest): Part | undefined {
  return smallChartPart(wellbeingChart(records.wellbeing, range));
}

export function activityPart({ records, range }: SummaryRequest): Part | undefined {
  return smallChartPart(activityChart(records.activity, range));
}
