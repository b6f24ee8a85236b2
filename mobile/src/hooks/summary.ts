import type { SummaryRequest } from '@symptom-diary/core/summary';
import type { DayRange } from '@symptom-diary/core/time';
import { useEffect, useRef, useState } from 'react';
import { pullNow, readDoseLogs, readEverything, readRecords } from '../stores/diary';

type SummaryEntries = Pick<SummaryRequest, 'range' | 'records' | 'scheduledLogs'>;

interface SummarySource {
  /** What the device holds now. While a new range is read, this is still the last one's. */
  entries?: SummaryEntries;
  failure?: unknown;
  /** Waits for the pull that opening the screen began, so that a poor signal costs one wait and not one for each file. */
  readFresh: (range: DayRange) => Promise<SummaryEntries>;
}

async function readEntries(range: DayRange): Promise<SummaryEntries> {
  const [inRange, plans, scheduledLogs] = await Promise.all([
    readEverything(range),
    readRecords('plans'),
    readDoseLogs(range),
  ]);
  return { range, records: { ...inRange, plans }, scheduledLogs };
}

/** Reads nothing without a range. */
export function useSummarySource(range: DayRange | undefined): SummarySource {
  const pull = useRef<Promise<boolean>>(undefined);
  const [hasPulled, setHasPulled] = useState(false);
  const [read, setRead] = useState<Omit<SummarySource, 'readFresh'>>({});

  useEffect(() => {
    pull.current = pullNow();
    void pull.current.then(setHasPulled);
  }, []);

  useEffect(() => {
    if (!range) return;
    let isCurrent = true;
    readEntries(range).then(
      (entries) => isCurrent && setRead({ entries }),
      (failure) => isCurrent && setRead({ failure }),
    );
    return () => {
      isCurrent = false;
    };
  }, [range, hasPulled]);

  async function readFresh(wanted: DayRange): Promise<SummaryEntries> {
    await pull.current;
    return readEntries(wanted);
  }

  return { ...read, readFresh };
}
