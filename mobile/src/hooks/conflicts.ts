import { recordDay } from '@symptom-diary/core/records';
import type { Conflict } from '../stores/diary';
import { useDiary } from './diaryFeed';
import { useProfile } from './profile';
import { useRecord } from './records';

/** Those that decide which doses are due come first. */
export function useConflicts(): Conflict[] {
  const isPlan = ({ collection }: Conflict): number => Number(collection === 'plans');
  return useDiary(({ diary }) => [...(diary?.conflicts.all() ?? [])].sort((a, b) => isPlan(b) - isPlan(a)));
}

/** The record that a conflict is about, as it is now. Null if it is deleted, and undefined while it is being read. */
export function useStanding({ collection, id, kept, other }: Conflict): object | null | undefined {
  const profile = useProfile();
  const isProfile = collection === 'profile';
  const type = isProfile ? 'plans' : collection;
  const record = useRecord(type, isProfile ? undefined : id, recordDay(type, { ...other, ...kept }));
  return isProfile ? profile : record;
}
