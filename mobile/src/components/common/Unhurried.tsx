import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { DiaryFeed, laggingFeed } from '@/hooks/diaryFeed';
import { Skeleton } from './Skeleton';

const afterTheRest = laggingFeed(() => false);

/** For the lower part of a screen: it is drawn, and follows the diary, just after the upper part. */
export function Unhurried({ children }: { children: ReactNode }): ReactElement {
  return <DiaryFeed value={afterTheRest}>{useDeferredValue(children, <Skeleton height={120} />)}</DiaryFeed>;
}
