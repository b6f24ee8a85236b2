// Puts two sides' parts together so that the result passes the schema.
import { profileSchema, RECORD_TYPES } from '../records';
import { withParts } from './parts';
import type { Target } from './types';

/** One side's fields, and those of its parts that are to stand. */
export interface Claim {
  fields: object;
  parts: string[];
}

function isSound(target: Target, fields: object): boolean {
  return (target === 'profile' ? profileSchema : RECORD_TYPES[target].schema()).safeParse(fields).success;
}

/** All of `first`'s claim, and as much of `second`'s as is sound beside it. */
export function combine(target: Target, first: Claim, second: Claim): object {
  const taking = (parts: string[]): object => withParts(target, first.fields, second.fields, parts);
  const whole = taking(second.parts);
  if (whole === first.fields || whole === second.fields || isSound(target, whole)) return whole;

  const taken = new Set<string>();
  // One part can make room for another, as a later end date does for a later start.
  for (let before = -1; before < taken.size;) {
    before = taken.size;
    for (const part of second.parts) {
      if (!taken.has(part) && isSound(target, taking([...taken, part]))) taken.add(part);
    }
  }
  return taking([...taken]);
}
