import type { Conflict } from '../stores/diary';
import { useDiary } from './diaryFeed';

/** Those that decide which doses are due come first. */
export function useConflicts(): Conflict[] {
  const isPlan = ({ collection }: Conflict): number => Number(collection === 'plans');
  return useDiary(({ diary }) => [...(diary?.conflicts.all() ?? [])].sort((a, b) => isPlan(b) - isPlan(a)));
}
