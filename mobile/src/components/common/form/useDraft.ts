import { createContext, use, useEffect, useState, type Dispatch, type SetStateAction } from 'react';
import type { OpenDraft } from '@/stores/drafts';

interface DraftAccess {
  /** Absent outside a `DraftScope`, where nothing typed is stored. */
  draft?: OpenDraft;
  /** Discards the draft and opens the form as new. */
  startAfresh?: () => void;
}

export const DraftContext = createContext<DraftAccess>({});

export function useDraft(): DraftAccess {
  return use(DraftContext);
}

/** `useState` for what a restored form must find as it was, such as its id or its base. Plain JSON only. */
export function useDraftState<T>(name: string, initial: T | (() => T)): [T, Dispatch<SetStateAction<T>>] {
  const { draft } = useDraft();
  const restored = draft?.restored?.parts[name];
  const [value, setValue] = useState(restored ? (restored.value as T) : initial);
  useEffect(() => draft?.hold(name, value), [draft, name, value]);
  return [value, setValue];
}
