import { COLLECTIONS, type Collection } from '@symptom-diary/core/records';
import { useEffect, useState } from 'react';
import { useDiaryStore } from '../stores/device';
import { pullNow, readEverything } from '../stores/diary';

type Counts = Record<Collection, number>;

/** Over the whole diary, after a pull, so that entries made on other devices are counted. */
export function useRecordCounts(): Counts | undefined {
  const [counts, setCounts] = useState<Counts>();
  const diary = useDiaryStore((state) => state.diary);
  useEffect(() => {
    pullNow()
      .then(() => readEverything())
      .then((records) =>
        setCounts(Object.fromEntries(COLLECTIONS.map((name) => [name, records[name].length])) as Counts),
      )
      // The diary was closed meanwhile.
      .catch(() => {});
  }, [diary]);
  return counts;
}
