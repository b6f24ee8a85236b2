// Which side is the later, and the stamps of what they merge to.
import { CLOCK_GRACE_MS } from '../records';
import { timeOf } from './revision';
import type { Revision, Sides } from './types';

export function canBeTrue(time: number, now: number): boolean {
  return time <= now + CLOCK_GRACE_MS;
}

/** In one part, or with none named in the whole record. Theirs wins a tie, and a time in the future loses. */
export function isMineLater({ mine, theirs, now }: Sides, part?: string): boolean {
  function rank(side: Revision): number {
    const time = Math.min(Date.parse(side.updatedAt), part ? timeOf(side, part) : Infinity);
    return canBeTrue(time, now) ? time : -Infinity;
  }
  return rank(mine) > rank(theirs);
}

export function mergedStamps({ mine, theirs, now }: Sides): Pick<Revision, 'createdAt' | 'updatedAt'> {
  const [mineMs, theirsMs] = [Date.parse(mine.updatedAt), Date.parse(theirs.updatedAt)];
  const updated = Math.max(
    canBeTrue(mineMs, now) ? mineMs : now,
    canBeTrue(theirsMs, now) ? theirsMs + 1 : now,
  );
  const first = Date.parse(mine.createdAt) < Date.parse(theirs.createdAt) ? mine : theirs;
  return { createdAt: first.createdAt, updatedAt: new Date(updated).toISOString() };
}
