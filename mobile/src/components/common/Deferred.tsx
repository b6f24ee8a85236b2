import { useDeferredValue, type ReactNode } from 'react';
import { Skeleton } from './Skeleton';

/** For the lower part of a screen, which React draws after the upper part. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children, <Skeleton height={120} />);
}
