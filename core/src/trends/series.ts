import { MOODS, type FieldsOf } from '../records';
import { dayFromNumber, dayNumber, dayOf, formatDay, isWithin, type DayRange } from '../time';
import { valueTicks } from './axes';
import { formatThousands, type Chart, type Panel, type Point } from './chart';
import { gather, periodFor, PERIODS, type Gathered, type Period, type SeriesOptions } from './periods';
import { weekStart } from './weeks';

const SYMPTOMS = {
  bruises: 'Bruise entries',
  petechiae: 'Petechiae entries',
  bleeds: 'Bleed entries',
} as const;
type Symptom = keyof typeof SYMPTOMS;

/** So few days are drawn one by one in any range. */
const FEW_DAYS = 7;

/** A symptom that is left out gets no panel and no column. */
export type SymptomEntries = { [S in Symptom]?: readonly { occurredAt: string }[] };

/** Over the days that have the value, so that a day without one is never taken for a zero. */
function averageOf<Day>(
  { place, recorded }: Gathered<Day>,
  valueOf: (day: Day) => number | undefined,
): Point | undefined {
  const values = recorded.map(valueOf).filter((value) => value !== undefined);
  if (values.length === 0) return undefined;
  const value = values.reduce((sum, each) => sum + each) / values.length;
  return { at: place.at, days: place.days, value, spread: [Math.min(...values), Math.max(...values)] };
}

function averagedLabel(name: string, period: Period): string {
  return period === 'day' ? name : `${name}, ${PERIODS[period].adjective} average`;
}

function known(points: (Point | undefined)[]): Point[] {
  return points.filter((point) => point !== undefined);
}

/** Counts entries, not bruises, by the ISO week of each entry's own day. Days outside the range are left out. */
export function symptomChart(
  entries: SymptomEntries,
  range: DayRange,
  { height = 44 }: Pick<SeriesOptions, 'height'> = {},
): Chart {
  const firstMonday = dayNumber(weekStart(range.from));
  const weekOf = (day: string): number => Math.floor((dayNumber(day) - firstMonday) / 7);
  const mondays = Array.from({ length: weekOf(range.to) + 1 }, (_, week) => firstMonday + week * 7);
  const rowsAt = mondays.map((monday) => monday + 3.5);

  const everyWeek = (Object.keys(SYMPTOMS) as Symptom[]).flatMap((symptom): Panel[] => {
    if (!entries[symptom]) return [];
    const points = rowsAt.map((at) => ({ at, days: 7, value: 0 }));
    for (const { occurredAt } of entries[symptom]) {
      const day = dayOf(occurredAt);
      const point = isWithin(day, range) && points[weekOf(day)];
      if (point) point.value += 1;
    }
    return [{ label: SYMPTOMS[symptom], ink: symptom, style: 'bars', barDays: 7, points, height }];
  });

  // One scale for all, so that bars of the same height mean the same count.
  const peaks = everyWeek.map(({ points }) => points.reduce((most, { value }) => Math.max(most, value), 0));
  const ticks = valueTicks(Math.max(2, ...peaks), 2);

  return {
    title: 'Symptoms by week',
    range,
    panels: everyWeek.map((panel) => ({
      ...panel,
      ticks,
      points: panel.points.filter(({ value }) => value > 0),
    })),
    lanes: [],
    note: 'Counts entries: an entry of 20 bruises is 1.',
    table: {
      columns: [PERIODS.week.column, ...everyWeek.map(({ label }) => label)],
      rows: mondays.map((monday, week) => [
        formatDay(dayFromNumber(monday)),
        ...everyWeek.map(({ points }) => String(points[week]!.value)),
      ]),
    },
    rowsAt,
  };
}

/** `7 of 10`, or `4.5 of 10 (2 to 7)` where the days differ. */
function formatRating({ value, spread: [low, high] = [value, value] }: Point, top: number): string {
  return low === high ? `${value} of ${top}` : `${+value.toFixed(1)} of ${top} (${low} to ${high})`;
}

export function wellbeingChart(
  entries: readonly FieldsOf<'wellbeing'>[],
  range: DayRange,
  { height = 88, ...options }: SeriesOptions = {},
): Chart {
  const days = entries.filter(({ date }) => isWithin(date, range));
  const period = options.period ?? (days.length <= FEW_DAYS ? 'day' : periodFor(range));
  const isDaily = period === 'day';
  const periods = gather(days, range, period);
  const fatigue = known(periods.map((each) => averageOf(each, (day) => day.fatigue)));
  const mood = known(periods.map((each) => averageOf(each, (day) => day.mood)));
  const look = { style: 'days', ink: 'wellbeing' } as const;
  return {
    title: 'Fatigue & mood',
    range,
    panels: [
      {
        ...look,
        label: averagedLabel('Fatigue, 0 to 10', period),
        points: fatigue,
        ticks: [0, 5, 10],
        height,
      },
      {
        ...look,
        label: averagedLabel('Mood, 1 to 5', period),
        points: mood,
        ticks: [1, 3, 5],
        height: Math.round(height * 0.64),
      },
    ],
    lanes: [],
    note: isDaily ? undefined : `Shading spans each ${period}’s lowest to highest.`,
    table: {
      columns: [
        PERIODS[period].column,
        ...(isDaily ? ['Fatigue', 'Mood'] : ['Average fatigue', 'Average mood']),
      ],
      rows: periods.map(({ name }, row) => [
        name,
        formatRating(fatigue[row]!, 10),
        formatRating(mood[row]!, 5) + (isDaily ? `, ${MOODS[mood[row]!.value - 1]?.toLowerCase()}` : ''),
      ]),
    },
    rowsAt: fatigue.map(({ at }) => at),
  };
}

export function activityChart(
  entries: readonly FieldsOf<'activity'>[],
  range: DayRange,
  { height = 72, period = periodFor(range) }: SeriesOptions = {},
): Chart {
  const periods = gather(entries, range, period);
  const steps = known(periods.map((each) => averageOf(each, (day) => day.steps)));
  const minutes = periods.map((each) => averageOf(each, (day) => day.activeMinutes));
  const whole = (point?: Point): string => (point ? formatThousands(Math.round(point.value)) : '');
  const look = { style: 'bars', ink: 'activity' } as const;
  return {
    title: 'Activity',
    range,
    panels: [
      { ...look, label: averagedLabel('Steps', period), points: steps, height },
      {
        ...look,
        label: averagedLabel('Active minutes', period),
        points: known(minutes),
        height: Math.round(height * 0.78),
      },
    ],
    lanes: [],
    note:
      period === 'day' ? undefined : `Figures are for one day, averaged over the ${period}’s recorded days.`,
    table: {
      columns: [PERIODS[period].column, 'Steps', 'Active minutes', 'Distance'],
      rows: periods.map((each, row) => {
        const metres = averageOf(each, (day) => day.distanceM);
        return [
          each.name,
          whole(steps[row]),
          whole(minutes[row]),
          metres ? `${(metres.value / 1000).toFixed(1)} km` : '',
        ];
      }),
    },
    rowsAt: steps.map(({ at }) => at),
  };
}

export function hasEntries({ panels }: Chart): boolean {
  return panels.some(({ points }) => points.length > 0);
}
