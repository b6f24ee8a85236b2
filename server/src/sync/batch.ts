import * as z from 'zod/mini';
import { MOST_BATCH_WRITES, type WriteResult } from '@symptom-diary/core/api';
import {
  checkProfile,
  checkRecord,
  checkWith,
  COLLECTIONS,
  field,
  presentAnywhere,
  type Checked,
  type Present,
} from '@symptom-diary/core/records';
import { LAST_DAY } from '@symptom-diary/core/time';
import { changeAccount, type AccountChange } from '../account/change';
import { writeProfile } from '../account/profile';
import type { Context } from '../context';
import { accept, ApiError, errorBody, invalidField } from '../http/errors';
import { addressedTo, readId } from '../records/addresses';
import { rowJson } from '../records/rows';
import { deleteRecord, putRecord } from '../records/writes';

/** How far ahead of the server's clock a device's is believed, when it dates an entry. */
const MOST_DEVICE_LEAD_MS = 2 * 3_600_000;
const END_OF_TIME: Present = { latestMs: Infinity, latestDay: LAST_DAY };

/** Room for a plan's 500 steps and 500 pauses, and for those that it has had before. */
const MOST_PARTS = 5000;
const TIMES_REFUSAL = `changedAt must give whole milliseconds for at most ${MOST_PARTS} short names.`;
const TARGETS = [...COLLECTIONS, 'profile' as const];

const changeTimesSchema = z
  .record(z.string().check(z.maxLength(64)), z.int(TIMES_REFUSAL), TIMES_REFUSAL)
  .check(z.refine((times) => Object.keys(times).length <= MOST_PARTS, TIMES_REFUSAL));

export const batchWriteSchema = field.group('A write', {
  collection: z.enum(TARGETS, `collection must be one of: ${TARGETS.join(', ')}.`),
  id: z.string('id must be text.'),
  // Null is refused, so that a slip never reads as a deletion.
  fields: z.optional(z.looseObject({}, 'fields must be an object, or be left out to delete.')),
  createdAt: field.optional(field.instant('createdAt')),
  updatedAt: field.optional(field.instant('updatedAt')),
  changedAt: field.optional(changeTimesSchema),
  base: z.nullish(
    field.group('base', {
      version: z.int('base.version must be a whole number.'),
      updatedAt: z.string('base.updatedAt must be text.'),
    }),
  ),
});

/** Each write is checked in its turn, so that a bad one is refused alone. */
export const batchSchema = field.group('The body', {
  writes: field.list('writes', z.unknown(), MOST_BATCH_WRITES),
  deviceTime: field.optional(z.number('deviceTime must be a number of milliseconds.')),
});

/** Tells a date that the server has not reached yet, which time will mend, from any other fault. */
function acceptAt<T>(present: Present, check: (present: Present) => Checked<T>): T {
  const checked = check(present);
  if (checked.ok || !check(END_OF_TIME).ok) return accept(checked);
  throw new ApiError('clock_ahead', checked.message, { fields: checked.fields });
}

/** A `WriteResult` as JSON. */
async function storeWrite(
  change: AccountChange,
  input: unknown,
  now: Date,
  present: Present,
): Promise<string> {
  const write = accept(checkWith(batchWriteSchema, input));
  const { collection, fields, base, createdAt, changedAt } = write;
  const stamping = { now, sent: write.updatedAt, base, createdAt, changedAt };
  if (collection === 'profile') {
    if (!fields) throw invalidField('fields', 'The profile cannot be deleted.');
    const profile = acceptAt(present, (latest) => checkProfile(fields, latest));
    const { outcome, standing } = await writeProfile(change, profile, stamping);
    return JSON.stringify({ outcome, standing: { collection, ...standing } } satisfies WriteResult);
  }
  const key = { account_id: change.account.id, collection, id: readId(collection, write.id) };
  const record =
    fields && acceptAt(present, (latest) => checkRecord(collection, addressedTo(key, fields), latest));
  const { outcome, standing } = await (record
    ? putRecord(change, key, record, stamping)
    : deleteRecord(change, key, stamping));
  return `{"outcome":"${outcome}","standing":${standing ? rowJson(standing, collection) : null}}`;
}

/** Stores the writes in order, in one transaction. Gives a `BatchAnswer` as JSON. */
export function storeBatch(context: Context, accountId: string, body: unknown): Promise<string> {
  const { writes, deviceTime = 0 } = accept(checkWith(batchSchema, body));
  const now = context.now();
  const leadMs = Math.min(Math.max(deviceTime - now.getTime(), 0), MOST_DEVICE_LEAD_MS);
  const present = presentAnywhere(new Date(now.getTime() + leadMs));
  return changeAccount(context, accountId, async (change) => {
    const results: string[] = [];
    for (const write of writes) {
      try {
        results.push(await storeWrite(change, write, now, present));
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        results.push(JSON.stringify({ outcome: 'refused', error: errorBody(error) } satisfies WriteResult));
      }
    }
    return `{"results":[${results.join()}]}`;
  });
}
