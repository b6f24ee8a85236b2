// How soon a part of the screen hears that the diary has changed. Whenever it is drawn, it reads what is current.
import { createContext, useContext, useRef, useSyncExternalStore } from 'react';
import { useDiaryStore, type DiaryState } from '../stores/accountManager';

type Subscribe = (listener: () => void) => () => void;

/** Longer than the frame that shows a change, and shorter than a move to another tab. */
const LAG_MS = 80;

const waiting = new Set<() => void>();

function tellWaiting(): void {
  const listeners = [...waiting];
  waiting.clear();
  for (const listener of listeners) listener();
}

export const DiaryFeed = createContext<Subscribe>(useDiaryStore.subscribe);

/** Passes a change on at once while `isInSight`, and otherwise after the frame that shows it elsewhere. */
export function laggingFeed(isInSight: () => boolean): Subscribe {
  return (listener) => {
    const unsubscribe = useDiaryStore.subscribe(() => {
      if (isInSight()) return listener();
      if (waiting.size === 0) setTimeout(tellWaiting, LAG_MS);
      waiting.add(listener);
    });
    return () => {
      unsubscribe();
      waiting.delete(listener);
    };
  };
}

function haveSameItems(a: unknown, b: unknown): boolean {
  return (
    Array.isArray(a) && Array.isArray(b) && a.length === b.length && a.every((item, at) => item === b[at])
  );
}

/** A list keeps its identity for as long as its items do. */
export function useDiary<T>(select: (state: DiaryState) => T): T {
  const last = useRef<T>(undefined as T);
  return useSyncExternalStore(useContext(DiaryFeed), () => {
    const next = select(useDiaryStore.getState());
    if (next !== last.current && !haveSameItems(last.current, next)) last.current = next;
    return last.current;
  });
}
