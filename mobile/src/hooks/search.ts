import {
  createSearch,
  ENTRY_COLLECTIONS,
  SEARCHED_COLLECTIONS,
  searchWords,
  timeline,
} from '@symptom-diary/core/entries';
import { ALL_DAYS } from '@symptom-diary/core/time';
import { useMemo, useState } from 'react';
import { useRecordsOfEach, type Entry } from './records';
import { PAGE_ROWS, type DiaryItem } from './timeline';

export interface Found {
  /** The newest of the entries that match, as far as they have been asked for. */
  items: DiaryItem[];
  entryCount: number;
  plans: Entry<'plans'>[];
  pastTreatments: Entry<'pastTreatments'>[];
  showMore: () => void;
}

/** Undefined for a query with no words, and until the whole diary is read, which starts before anything is typed. */
export function useSearch(query: string): Found | undefined {
  const records = useRecordsOfEach(SEARCHED_COLLECTIONS, ALL_DAYS);
  const [search] = useState(createSearch);
  // Run for an empty query too, which readies every note before the first letter.
  const matches = useMemo(() => records && search(records, query), [search, records, query]);
  const [paged, setPaged] = useState({ query, rows: PAGE_ROWS });
  const rows = paged.query === query ? paged.rows : PAGE_ROWS;

  return useMemo(() => {
    if (!matches || searchWords(query).length === 0) return undefined;
    // Thousands may match, so only those that can reach the page are put in order.
    const newest: typeof matches = Object.fromEntries(
      ENTRY_COLLECTIONS.map((each) => [each, matches[each]?.slice(-rows)]),
    );
    return {
      items: timeline(newest).slice(0, rows),
      entryCount: ENTRY_COLLECTIONS.reduce((count, each) => count + (matches[each]?.length ?? 0), 0),
      plans: matches.plans ?? [],
      pastTreatments: matches.pastTreatments ?? [],
      showMore: () => setPaged({ query, rows: rows + PAGE_ROWS }),
    } as Found;
  }, [matches, query, rows]);
}
