// The three-way merge of any record: the last write wins for what it changed, and no more.
import type { ChangeTimes } from '../records';
import { myChanges, theirChanges } from './changes';
import { combine } from './combine';
import { mergeWithDeletion } from './deletion';
import { isMineLater, mergedStamps } from './order';
import { differingParts, isTyped, toParts } from './parts';
import { editedParts, timeOf } from './revision';
import { sameFields } from './sameFields';
import type { Merged, Revision, Sides, Target } from './types';

/** Each part is dated no earlier than a side that has its value, and later than a side that lost it. */
function mergedTimes(target: Target, { mine, theirs }: Sides, fields: object): ChangeTimes {
  const parts = toParts(target, fields);
  const lostBy = (side: Revision): string[] => differingParts(toParts(target, side.fields), parts);
  const [mineLost, theirsLost] = [new Set(lostBy(mine)), new Set(lostBy(theirs))];
  const named = ['rest', ...editedParts(mine), ...editedParts(theirs), ...mineLost, ...theirsLost];
  return Object.fromEntries(
    named.map((part) => [
      part,
      Math.max(
        timeOf(mine, part) + (mineLost.has(part) ? 1 : 0),
        timeOf(theirs, part) + (theirsLost.has(part) ? 1 : 0),
      ),
    ]),
  );
}

function stamped(target: Target, sides: Sides, fields: object): Revision {
  const { mine, theirs } = sides;
  const addsTime = editedParts(mine).some((part) => timeOf(mine, part) > timeOf(theirs, part));
  if (!addsTime && sameFields(fields, theirs.fields)) return theirs;
  return { fields, ...mergedStamps(sides), changedAt: mergedTimes(target, sides, fields) };
}

function mergeEdits(target: Target, sides: Sides, mine: object, theirs: object): Merged {
  const differing = differingParts(toParts(target, mine), toParts(target, theirs));
  const [byMe, byThem] = [myChanges(target, sides), theirChanges(target, sides)];
  const isClash = (part: string): boolean => byMe.has(part) && byThem.has(part) && isTyped(target, part);

  function mineStands(part: string): boolean {
    if (byThem.has(part)) return byMe.has(part) && isMineLater(sides, part);
    // A part that differs from the base although nobody changed it is one that the server has forgotten.
    return byMe.has(part) || !!sides.base;
  }

  function version(isMine: (part: string) => boolean, mineComesFirst: boolean): object {
    const myClaim = { fields: mine, parts: differing.filter(isMine) };
    const theirClaim = { fields: theirs, parts: differing.filter((part) => !isMine(part)) };
    if (myClaim.parts.length === 0) return theirs;
    return mineComesFirst ? combine(target, myClaim, theirClaim) : combine(target, theirClaim, myClaim);
  }

  const mineIsLater = isMineLater(sides);
  const kept = version(mineStands, mineIsLater);
  const other = version((part) => mineStands(part) !== isClash(part), !mineIsLater);
  const merged = stamped(target, sides, kept);
  const disputed = differingParts(toParts(target, kept), toParts(target, other));
  if (disputed.length === 0 || !isTyped(target)) return { merged };
  const clashes = differing.filter(isClash);
  const keptIsMine = clashes.length > 0 ? clashes.some(mineStands) : mineIsLater;
  return { merged, clash: { kept: merged.fields, other, keptIsMine } };
}

export function merge(target: Target, sides: Sides): Merged {
  const [mine, theirs] = [sides.mine.fields, sides.theirs.fields];
  if (!mine && !theirs) return { merged: sides.theirs };
  if (!mine || !theirs) return mergeWithDeletion(target, sides);
  if (sameFields(mine, theirs)) return { merged: stamped(target, sides, theirs) };
  return mergeEdits(target, sides, mine, theirs);
}
