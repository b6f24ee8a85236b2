// What each side changed since they parted.
import { canBeTrue } from './order';
import { differingParts, partNames, toParts } from './parts';
import { editedParts, timeOf } from './revision';
import { sameFields } from './sameFields';
import type { Revision, Sides, Target } from './types';

function changedBy(target: Target, side: Revision, { base, mine, theirs }: Sides): string[] {
  const parts = toParts(target, side.fields);
  if (base) {
    // An edit that was edited back leaves only its time.
    const touched = editedParts(side).filter((part) => timeOf(side, part) > timeOf(base, part));
    return [...differingParts(toParts(target, base.fields), parts), ...touched];
  }
  const created = Date.parse(mine.createdAt);
  const differing = differingParts(toParts(target, mine.fields), toParts(target, theirs.fields));
  const haveOneOrigin =
    created === Date.parse(theirs.createdAt) &&
    differing.every((part) => Math.max(timeOf(mine, part), timeOf(theirs, part)) > created);
  const entered = [...partNames(parts), ...editedParts(side)];
  // Two devices that each made the day's entry both began from a blank one.
  return haveOneOrigin ? [...entered, ...differing].filter((part) => timeOf(side, part) > created) : entered;
}

/** Whether theirs is older than the base, as it is when the server has gone back in time. */
export function isBehindBase({ base, theirs, now }: Sides, part?: string): boolean {
  // The server corrects a stamp in the future, so a later edit can be dated before it.
  if (!base || !canBeTrue(Date.parse(base.updatedAt), now)) return false;
  return part && base.fields
    ? timeOf(theirs, part) < timeOf(base, part)
    : Date.parse(theirs.updatedAt) < Date.parse(base.updatedAt);
}

export function myChanges(target: Target, sides: Sides): Set<string> {
  return new Set(changedBy(target, sides.mine, sides));
}

/** Leaves out what the server has forgotten, and what this device wrote itself. */
export function theirChanges(target: Target, sides: Sides): Set<string> {
  const { theirs, earlier = [] } = sides;
  const theirParts = toParts(target, theirs.fields);
  const ownWrites = earlier.map((write) => ({ write, parts: toParts(target, write.fields) }));
  function isOwn(part: string): boolean {
    return ownWrites.some(
      ({ write, parts }) =>
        timeOf(write, part) === timeOf(theirs, part) && sameFields(parts.get(part), theirParts.get(part)),
    );
  }
  return new Set(
    changedBy(target, theirs, sides).filter((part) => !isBehindBase(sides, part) && !isOwn(part)),
  );
}
