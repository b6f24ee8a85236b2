import { merge, revise } from '../../src/merge';

const START = Date.parse('2026-06-10T08:00:00Z');
export const minute = (count) => new Date(START + count * 60_000).toISOString();
export const NOW = Date.parse(minute(600));

export const made = (target, fields, at = 0) => revise(target, undefined, fields, minute(at));

/** A change of null deletes. */
export const edited = (target, before, change, at) =>
  revise(target, before, change === null ? undefined : { ...before.fields, ...change }, minute(at));

/** Both edit one record: they at minute 10, and this device at `mineAt`. */
export function bothEdit(target, fields, theirChange, myChange, mineAt = 20): any {
  const base = made(target, fields);
  const theirs = edited(target, base, theirChange, 10);
  const mine = edited(target, base, myChange, mineAt);
  return { ...merge(target, { base, mine, theirs, now: NOW }), theirs };
}

export const COUNT = { takenAt: '2026-06-10T08:00:00+01:00', value: 250, source: 'lab' };
export const DAY = { date: '2026-06-10', fatigue: 3, mood: 3 };
export const LOG = {
  planId: '00000000-0000-4000-8000-000000000001',
  at: '2026-06-10T08:05:00+01:00',
  status: 'taken',
  amount: 50,
  unit: 'mg',
};
