import { MOODS, recordDay, type FieldsOf } from '../records';
import { dayFromNumber, dayNumber, formatDay, isWithin, type DayRange } from '../time';
import { valueTicks } from './axes';
import { formatThousands, type Chart, type Point } from './chart';
import { isoWeek, weekStart } from './weeks';

const SYMPTOMS = { bruises: 'Bruises', petechiae: 'Petechiae', bleeds: 'Bleeds' } as const;
type Symptom = keyof typeof SYMPTOMS;

/** A symptom that is left out gets no panel and no column. */
export type SymptomEntries = { [S in Symptom]?: readonly { occurredAt: string }[] };

function middleOf(day: string): number {
  return dayNumber(day) + 0.5;
}

function daysIn<Day extends { date: string }>(days: readonly Day[], range: DayRange): Day[] {
  return days.filter(({ date }) => isWithin(date, range)).sort((a, b) => (a.date < b.date ? -1 : 1));
}

function pointsOf<Day extends { date: string }>(
  days: Day[],
  valueOf: (day: Day) => number | undefined,
): Point[] {
  return days.flatMap((day) => {
    const value = valueOf(day);
    return value === undefined ? [] : { at: middleOf(day.date), value };
  });
}

/** Counts entries, not bruises, by the ISO week of each entry's own day. Days outside the range are left out. */
export function symptomChart(entries: SymptomEntries, range: DayRange): Chart {
  const firstMonday = dayNumber(weekStart(range.from));
  const weekOf = (day: string): number => Math.floor((dayNumber(day) - firstMonday) / 7);
  const mondays = Array.from({ length: weekOf(range.to) + 1 }, (_, week) => firstMonday + week * 7);
  const rowsAt = mondays.map((monday) => monday + 3.5);

  const panels = (Object.keys(SYMPTOMS) as Symptom[]).flatMap((symptom) => {
    if (!entries[symptom]) return [];
    const points = rowsAt.map((at) => ({ at, value: 0 }));
    for (const entry of entries[symptom]) {
      const day = recordDay(symptom, entry);
      const point = isWithin(day, range) && points[weekOf(day)];
      if (point) point.value += 1;
    }
    return { label: SYMPTOMS[symptom], style: 'bars' as const, barDays: 7, points, height: 44 };
  });

  // One scale for all, so that bars of the same height mean the same count.
  const highest = panels
    .flatMap(({ points }) => points)
    .reduce((most, { value }) => Math.max(most, value), 2);
  const ticks = valueTicks(highest, 2);

  return {
    title: 'Symptoms by week',
    range,
    panels: panels.map((panel) => ({ ...panel, ticks })),
    lanes: [],
    table: {
      columns: ['Week from', ...panels.map(({ label }) => label)],
      rows: mondays
        .map(dayFromNumber)
        .map((monday, week) => [
          `${formatDay(monday)} (${isoWeek(monday).slice(5)})`,
          ...panels.map(({ points }) => String(points[week]?.value)),
        ]),
    },
    rowsAt,
  };
}

export function wellbeingChart(entries: readonly FieldsOf<'wellbeing'>[], range: DayRange): Chart {
  const days = daysIn(entries, range);
  const fatigue = pointsOf(days, (day) => day.fatigue);
  const mood = pointsOf(days, (day) => day.mood);
  return {
    title: 'Fatigue & mood',
    range,
    panels: [
      { label: 'Fatigue, 0 to 10', style: 'days', points: fatigue, ticks: [0, 5, 10], height: 72 },
      { label: 'Mood, 1 to 5', style: 'days', points: mood, ticks: [1, 3, 5], height: 56 },
    ],
    lanes: [],
    table: {
      columns: ['Date', 'Fatigue', 'Mood'],
      rows: days.map((day) => [
        formatDay(day.date),
        `${day.fatigue} of 10`,
        `${day.mood} of 5, ${MOODS[day.mood - 1]?.toLowerCase()}`,
      ]),
    },
    rowsAt: fatigue.map(({ at }) => at),
  };
}

export function activityChart(entries: readonly FieldsOf<'activity'>[], range: DayRange): Chart {
  const days = daysIn(entries, range);
  const steps = pointsOf(days, (day) => day.steps);
  const minutes = pointsOf(days, (day) => day.activeMinutes);
  return {
    title: 'Activity',
    range,
    panels: [
      { label: 'Steps', style: 'bars', points: steps, height: 72 },
      { label: 'Active minutes', style: 'bars', points: minutes, height: 56 },
    ],
    lanes: [],
    table: {
      columns: ['Date', 'Steps', 'Active minutes', 'Distance'],
      rows: days.map(({ date, steps, activeMinutes, distanceM }) => [
        formatDay(date),
        formatThousands(steps),
        String(activeMinutes ?? ''),
        distanceM === undefined ? '' : `${(distanceM / 1000).toFixed(1)} km`,
      ]),
    },
    rowsAt: steps.map(({ at }) => at),
  };
}

/** Whether there is anything to draw. Weeks that all count zero are nothing. */
export function hasEntries({ panels }: Chart): boolean {
  return panels.some(({ points, barDays }) =>
    barDays ? points.some(({ value }) => value > 0) : points.length > 0,
  );
}
