import { CLOCK_GRACE_MS, isTombstone, type ChangeTimes, type Stamps } from '../records';
import { differingParts, toParts } from './parts';
import type { Revision, Target } from './types';

/** Every copy of a profile starts from the same blank one, whenever its account was made. */
const BEGINNING = '1970-01-01T00:00:00.000Z';

const NOT_FIELDS = new Set([
  'id',
  'collection',
  'createdAt',
  'updatedAt',
  'changedAt',
  'version',
  'sync',
  'syncMessage',
  'email',
  'emailChange',
  'deletionRequestedAt',
]);

/** Takes a record, a tombstone, a profile or a screen's entry. */
export function toRevision(target: Target, item: object): Revision {
  if (isTombstone(item)) return { createdAt: item.updatedAt, updatedAt: item.updatedAt };
  const { createdAt, updatedAt, changedAt, version } = item as Stamps;
  const fields = Object.fromEntries(Object.entries(item).filter(([key]) => !NOT_FIELDS.has(key)));
  const revision = { fields, createdAt, updatedAt, ...(changedAt && { changedAt }) };
  if (target !== 'profile') return revision;
  const isUnwritten = version === 1 && !changedAt;
  return { ...revision, createdAt: BEGINNING, updatedAt: isUnwritten ? BEGINNING : updatedAt };
}

/** When a part last changed, in milliseconds. */
export function timeOf({ changedAt, updatedAt }: Revision, part: string): number {
  return changedAt?.[part] ?? changedAt?.rest ?? Date.parse(updatedAt);
}

/** The parts that have been edited since the record was made, those since removed among them. */
export function editedParts({ changedAt = {} }: Revision): string[] {
  return Object.keys(changedAt).filter((part) => part !== 'rest');
}

/** `before` edited to `fields`, or deleted. An edit is always later than what it replaces, whatever the clock says. */
export function revise(
  target: Target,
  before: Revision | undefined,
  fields: object | undefined,
  stamp: string,
): Revision {
  if (!before) return { ...(fields && { fields }), createdAt: stamp, updatedAt: stamp };
  const [stampMs, beforeMs] = [Date.parse(stamp), Date.parse(before.updatedAt)];
  const isJustBehind = stampMs <= beforeMs && beforeMs <= stampMs + CLOCK_GRACE_MS;
  const stamps = {
    createdAt: before.createdAt,
    updatedAt: isJustBehind ? new Date(beforeMs + 1).toISOString() : stamp,
  };
  if (!fields) return stamps;
  if (!before.fields) return { fields, ...stamps };

  const changedAt: ChangeTimes = { ...before.changedAt, rest: timeOf(before, 'rest') };
  for (const part of differingParts(toParts(target, before.fields), toParts(target, fields))) {
    changedAt[part] = Math.max(stampMs, timeOf(before, part) + 1);
  }
  return { fields, ...stamps, changedAt };
}
