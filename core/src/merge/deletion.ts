// One side deleted the record, and the other has it still.
import { isBehindBase, myChanges, theirChanges } from './changes';
import { isMineLater, mergedStamps } from './order';
import { isTyped } from './parts';
import type { Merged, Sides, Target } from './types';

function hasMineChanged(target: Target, sides: Sides): boolean {
  const { base, mine } = sides;
  if (!base) return true;
  return mine.fields ? myChanges(target, sides).size > 0 : !!base.fields;
}

function hasTheirsChanged(target: Target, sides: Sides): boolean {
  const { base, theirs, earlier = [] } = sides;
  if (theirs.fields) return theirChanges(target, sides).size > 0;
  const deletedAt = Date.parse(theirs.updatedAt);
  if (earlier.some((write) => !write.fields && Date.parse(write.updatedAt) === deletedAt)) return false;
  // With no base, an entry made after the deletion is simply a new one.
  return base ? !!base.fields && !isBehindBase(sides) : !isMineLater(sides);
}

function judge(target: Target, sides: Sides): { keptIsMine: boolean; isClash: boolean } {
  const [mineChanged, theirsChanged] = [hasMineChanged(target, sides), hasTheirsChanged(target, sides)];
  if (target === 'plans') {
    // Its logs went with it, so a plan's deletion is final.
    const keptIsMine = !sides.mine.fields;
    return { keptIsMine, isClash: keptIsMine ? theirsChanged : mineChanged };
  }
  const isClash = mineChanged && theirsChanged;
  return { keptIsMine: isClash ? isMineLater(sides) : !theirsChanged, isClash };
}

export function mergeWithDeletion(target: Target, sides: Sides): Merged {
  const { mine, theirs } = sides;
  const { keptIsMine, isClash } = judge(target, sides);
  const merged = keptIsMine ? { ...mine, ...mergedStamps(sides) } : theirs;
  if (!isClash || !isTyped(target)) return { merged };
  return { merged, clash: { kept: merged.fields, other: (keptIsMine ? theirs : mine).fields, keptIsMine } };
}
