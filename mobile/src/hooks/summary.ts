import { earliestDay, planStatus } from '@symptom-diary/core/dosing';
import { COLLECTIONS } from '@symptom-diary/core/records';
import { LAST_COUNTS, type SummaryRequest } from '@symptom-diary/core/summary';
import { dayOf, LAST_DAY, localDay, type DayRange } from '@symptom-diary/core/time';
import { withDosesBefore } from '@symptom-diary/core/trends';
import { useMemo } from 'react';
import { readDoseLogs, readEverything, readLatest, readRecords, type Entry } from '../stores/diary';
import { useLiveRead } from './liveRead';
import { pullForExport, usePullOnOpening, type PulledForExport } from './sync';

type SummaryEntries = Pick<SummaryRequest, 'range' | 'records' | 'scheduledLogs'>;

/** Of the years of doses outside the range, only each running plan's last and those just before the range and its last counts. */
async function readBackgroundDoses(
  range: DayRange,
  plans: Entry<'plans'>[],
  counts: Entry<'platelets'>[],
): Promise<Entry<'doses'>[]> {
  const countDays = counts
    .map(({ takenAt }) => dayOf(takenAt))
    .filter((day) => day <= range.to)
    .slice(-LAST_COUNTS);
  const running = plans.filter((plan) => planStatus(plan, localDay(new Date())) === 'active');
  const found = await Promise.all([
    ...[range.from, ...countDays].map((day) => readRecords('doses', withDosesBefore({ from: day, to: day }))),
    ...running.map(({ id, startDate }) =>
      readLatest('doses', {
        since: startDate,
        match: ({ planId, status }) => planId === id && status === 'taken',
      }),
    ),
  ]);
  return found.flatMap((logs) => logs ?? []);
}

/** Background is read whether or not it is chosen, so that ticking a section never waits for the disk. */
async function readEntries(range: DayRange): Promise<SummaryEntries> {
  const [inRange, scheduledLogs, plans, platelets, bleeds, events, pastTreatments, appointments] =
    await Promise.all([
      readEverything(range),
      readDoseLogs(range),
      readRecords('plans'),
      readRecords('platelets'),
      readRecords('bleeds'),
      readRecords('events'),
      readRecords('pastTreatments'),
      readRecords('appointments', { from: earliestDay(range.from, localDay(new Date())), to: LAST_DAY }),
    ]);
  const logs = [...inRange.doses, ...(await readBackgroundDoses(range, plans, platelets))];
  const doses = [...new Map(logs.map((log) => [log.id, log])).values()];
  return {
    range,
    records: { ...inRange, plans, platelets, bleeds, events, pastTreatments, appointments, doses },
    scheduledLogs,
  };
}

export async function pullAndRead(range: DayRange): Promise<SummaryEntries & PulledForExport> {
  return { ...(await pullForExport()), ...(await readEntries(range)) };
}

/** Reads nothing without a range. While a new range is read, this is still the last one's. */
export function useSummaryEntries(range: DayRange | undefined): SummaryEntries | undefined {
  usePullOnOpening();
  const read = useMemo(() => range && (() => readEntries(range)), [range]);
  return useLiveRead(COLLECTIONS, read);
}
