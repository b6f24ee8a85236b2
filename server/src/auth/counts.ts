// The counts behind the sign-in limits. They are in the database, so they outlast a restart and servers share them.
import type { Context } from '../context';
import { query, type Db } from '../db/query';

const HOUR_MS = 3_600_000;

/** How long each count runs, from its first use. */
export const WINDOW_MS = { codesPerAddress: HOUR_MS, codesPerIp: HOUR_MS, missesPerAddress: 24 * HOUR_MS };

type Counter = keyof typeof WINDOW_MS;

const raiseCount = query((db, values: { hash: string; by: number; nowMs: number; expiresMs: number }) =>
  db
    .insertInto('rate_counts')
    .values({ subject_hash: values.hash, expires_ms: values.expiresMs, count: values.by })
    .onConflict((conflict) =>
      conflict.column('subject_hash').doUpdateSet((eb) => {
        const ifExpired = eb.case().when('rate_counts.expires_ms', '<=', values.nowMs);
        return {
          count: ifExpired
            .then(eb.ref('excluded.count'))
            .else(eb('rate_counts.count', '+', values.by))
            .end(),
          expires_ms: ifExpired
            .then(eb.ref('excluded.expires_ms'))
            .else(eb.ref('rate_counts.expires_ms'))
            .end(),
        };
      }),
    )
    .returning(['count', 'expires_ms']),
);

const deleteCount = query((db, { hash }: { hash: string }) =>
  db.deleteFrom('rate_counts').where('subject_hash', '=', hash),
);

export const deleteExpiredCounts = query((db, { nowMs }: { nowMs: number }) =>
  db.deleteFrom('rate_counts').where('expires_ms', '<=', nowMs),
);

const lowerCount = query((db, { hash }: { hash: string }) =>
  db
    .updateTable('rate_counts')
    .set((eb) => ({ count: eb('count', '-', 1) }))
    .where('subject_hash', '=', hash),
);

const selectCount = query((db, { hash, nowMs }: { hash: string; nowMs: number }) =>
  db
    .selectFrom('rate_counts')
    .select('count')
    .where('subject_hash', '=', hash)
    .where('expires_ms', '>', nowMs),
);

/** Gives the new count, which stays locked until the transaction ends. */
export async function addToCount(
  context: Context,
  db: Db,
  counter: Counter,
  subject: string,
  by = 1,
): Promise<{ count: number; leftMs: number }> {
  const nowMs = context.now().getTime();
  const hash = context.keyedHash(counter, subject);
  const [row] = await raiseCount(db, { hash, by, nowMs, expiresMs: nowMs + WINDOW_MS[counter] });
  return { count: row!.count, leftMs: row!.expires_ms - nowMs };
}

export async function readCount(
  context: Context,
  db: Db,
  counter: Counter,
  subject: string,
): Promise<number> {
  const [row] = await selectCount(db, {
    hash: context.keyedHash(counter, subject),
    nowMs: context.now().getTime(),
  });
  return row?.count ?? 0;
}

export async function refund(context: Context, db: Db, counter: Counter, subject: string): Promise<void> {
  await lowerCount(db, { hash: context.keyedHash(counter, subject) });
}

export async function forgetCount(
  context: Context,
  db: Db,
  counter: Counter,
  subject: string,
): Promise<void> {
  await deleteCount(db, { hash: context.keyedHash(counter, subject) });
}
