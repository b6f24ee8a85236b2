import * as z from 'zod/mini';
import { checkWith } from '@symptom-diary/core/records';
import { readAccount } from '../account/accounts';
import { toProfile } from '../account/profile';
import { selectState } from '../db/epoch';
import { query, type Db } from '../db/query';
import { accept, ApiError } from '../http/errors';
import { badCursor, fillPage, pageLimit } from './pages';
import { rowJson, SHOWN_COLUMNS, type ShownRow } from './rows';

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

function versionOf(cursor: unknown, epoch: string | undefined, counter: number): number {
  if (cursor === undefined || cursor === '') return 0;
  const [, cursorEpoch, version] = (typeof cursor === 'string' && CURSOR.exec(cursor)) || [];
  if (!version) throw badCursor();
  if (cursorEpoch === epoch && +version <= counter) return +version;
  throw new ApiError('cursor_stale', 'The server has been restored from a backup. Fetch the diary afresh.');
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
