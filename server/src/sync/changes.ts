import * as z from 'zod/mini';
import { checkWith } from '@symptom-diary/core/records';
import { deletionPending, readAccount, selectAccount } from '../account/accounts';
import { toProfile } from '../account/profile';
import { selectState } from '../db/epoch';
import { query, type Db } from '../db/query';
import { accept, ApiError } from '../http/errors';
import { badCursor, fillPage, pageLimit } from '../records/pages';
import { rowJson, SHOWN_COLUMNS, type ShownRow } from '../records/rows';

export const changesQuerySchema = z.object({ cursor: z.optional(z.unknown()), limit: pageLimit(2000, 2000) });

const CURSOR = /^([0-9a-f]{12})\.(\d{1,15})$/;

const selectBetween = query((db, values: { accountId: string; after: number; upTo: number; count: number }) =>
  db
    .selectFrom('records')
    .select([...SHOWN_COLUMNS, 'collection'])
    .where('account_id', '=', values.accountId)
    .where('version', '>', values.after)
    .where('version', '<=', values.upTo)
    .orderBy('version')
    .limit(values.count),
);

export function cursorStale(): ApiError {
  return new ApiError('cursor_stale', 'The server does not know that point in the diary. Fetch it afresh.');
}

function versionOf(cursor: unknown, epoch: string | undefined, counter: number): number {
  if (cursor === undefined || cursor === '') return 0;
  const [, cursorEpoch, version] = (typeof cursor === 'string' && CURSOR.exec(cursor)) || [];
  if (!version) throw badCursor();
  if (cursorEpoch === epoch && +version <= counter) return +version;
  throw cursorStale();
}

/**
 * Gives a check, to be repeated, of whether a caller at `cursor` has something to hear. During a deletion, a caller
 * with a cursor is told of it at once, and one with none hears of its end.
 */
export function watchChanges(db: Db, accountId: string, cursor: unknown): () => Promise<boolean> {
  let isFirst = true;
  return async () => {
    const wasFirst = isFirst;
    isFirst = false;
    const [account] = await selectAccount(db, { accountId });
    // Only the caller's token can tell a deleted account from a lost one, so that is left to its next call.
    if (!account) return true;
    if (account.deletion_requested_at) {
      if (cursor && wasFirst) throw deletionPending();
      return !!cursor;
    }
    const [state] = await selectState(db);
    return versionOf(cursor, state?.epoch, account.counter) < account.counter;
  };
}

/**
 * A `ChangesPage` as JSON, in order of version. The counter is read first: every version up to it has been
 * committed, so the cursor never passes a write that is still under way.
 */
export async function listChanges(db: Db, accountId: string, queryString: unknown): Promise<string> {
  const { cursor, limit } = accept(checkWith(changesQuerySchema, queryString));
  const account = await readAccount(db, accountId);
  const [state] = await selectState(db);
  const start = versionOf(cursor, state?.epoch, account.counter);
  const { rows, cutAfter } = await fillPage<ShownRow & { collection: string }>(limit, (last, count) =>
    selectBetween(db, { accountId, after: last?.version ?? start, upTo: account.counter, count }),
  );
  const end = cutAfter?.version ?? account.counter;

  const items = rows.map((row) => rowJson(row, row.collection));
  if (account.profile_version > start && account.profile_version <= end) {
    const position = rows.findLastIndex((row) => row.version < account.profile_version) + 1;
    items.splice(position, 0, JSON.stringify({ collection: 'profile', ...toProfile(account) }));
  }
  const ending = { cursor: `${state?.epoch}.${end}`, more: !!cutAfter, progress: end / account.counter };
  return `{"items":[${items.join()}],${JSON.stringify(ending).slice(1)}`;
}
