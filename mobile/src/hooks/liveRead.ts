import type { Collection } from '@symptom-diary/core/records';
import { useEffect, useState } from 'react';
import { keepReading, type Read } from '../stores/reading';
import { useDiary } from './diaryFeed';

/**
 * For a figure that takes more than one look at the diary. `read` runs again whenever it or one of the collections
 * changes, and the last answer stands meanwhile, as it does while there is no `read`. Undefined until the first.
 */
export function useLiveRead<T>(collections: readonly Collection[], read: Read<T> | undefined): T | undefined {
  // The view makes a new list of a collection's months after any change to it, and not when a month is only read.
  const revisions = useDiary(({ diary }) => read && collections.map((name) => diary?.view.months(name)));
  const [answer, setAnswer] = useState<T>();
  useEffect(() => read && keepReading(read, setAnswer), [read, revisions]);
  return answer;
}
