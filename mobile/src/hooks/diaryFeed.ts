// When a part of the screen hears that the diary has changed. Whenever it is drawn, it reads what is current.
import { createContext, useContext, useRef, useSyncExternalStore } from 'react';
import { useDiaryStore, type DiaryState } from '../stores/accountManager';

type Subscribe = (listener: () => void) => () => void;

export const DiaryFeed = createContext<Subscribe>(useDiaryStore.subscribe);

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
