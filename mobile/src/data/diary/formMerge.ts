import { merge, revise, sameFields, toRevision } from '@symptom-diary/core/merge';
import type { Target } from './write';

// Only the order counts: the form opened, the record changed under it, and the user saved.
const [OPENED, CHANGED, SAVED] = ['2000-01-01T00:00:01Z', '2000-01-01T00:00:02Z', '2000-01-01T00:00:03Z'];

interface Sides {
  /** The record as the form found it; null if there was none, and absent to replace whatever stands. */
  opened?: object | null;
  /** Fields, each absent for a deletion. */
  current?: object;
  saved?: object;
}

/** Lays what a form changed over what has reached the record since the form opened. */
export function mergeForm(
  collection: Target,
  { opened, current, saved }: Sides,
): { fields?: object; clash?: ReturnType<typeof merge>['clash'] } {
  const found = opened ? toRevision(collection, opened).fields : undefined;
  if (opened === undefined || sameFields(found, current)) return { fields: saved };
  const base = found && revise(collection, undefined, found, OPENED);
  const { merged, clash } = merge(collection, {
    base,
    theirs: revise(collection, base, current, CHANGED),
    mine: revise(collection, base, saved, SAVED),
    now: Infinity,
  });
  return { fields: merged.fields, clash };
}
