import { COLLECTIONS } from '@symptom-diary/core/records';
import type { SummaryRequest } from '@symptom-diary/core/summary';
import type { DayRange } from '@symptom-diary/core/time';
import { useMemo } from 'react';
import { readDoseLogs, readEverything, readRecords } from '../stores/diary';
import { useLiveRead } from './liveRead';
import { pullForExport, usePullOnOpening } from './sync';

type SummaryEntries = Pick<SummaryRequest, 'range' | 'records' | 'scheduledLogs'>;

async function readEntries(range: DayRange): Promise<SummaryEntries> {
  const [inRange, plans, scheduledLogs] = await Promise.all([
    readEverything(range),
    readRecords('plans'),
    readDoseLogs(range),
  ]);
  return { range, records: { ...inRange, plans }, scheduledLogs };
}

export async function pullAndRead(
  range: DayRange,
): Promise<SummaryEntries & Pick<SummaryRequest, 'profile' | 'caveat'>> {
  return { ...(await pullForExport()), ...(await readEntries(range)) };
}

/** Reads nothing without a range. While a new range is read, this is still the last one's. */
export function useSummaryEntries(range: DayRange | undefined): SummaryEntries | undefined {
  usePullOnOpening();
  const read = useMemo(() => range && (() => readEntries(range)), [range]);
  return useLiveRead(COLLECTIONS, read);
}
