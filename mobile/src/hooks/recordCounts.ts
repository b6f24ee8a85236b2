import { COLLECTIONS, type Collection } from '@symptom-diary/core/records';
import { useCallback } from 'react';
import { readEverything } from '../stores/diary';
import { useLiveRead } from './liveRead';
import { usePullOnOpening, useSyncStatus } from './sync';

interface RecordCounts {
  /** Only the collections that have records. */
  counts: [Collection, number][];
  /** False if they were counted before this device had the whole diary. */
  isWhole: boolean;
}

export function useRecordCounts(): RecordCounts | undefined {
  usePullOnOpening();
  const isWhole = useSyncStatus(({ complete }) => complete);
  const count = useCallback(async (): Promise<RecordCounts> => {
    const records = await readEverything();
    const used = COLLECTIONS.filter((name) => records[name].length > 0);
    return { counts: used.map((name) => [name, records[name].length]), isWhole };
  }, [isWhole]);
  return useLiveRead(COLLECTIONS, count);
}
