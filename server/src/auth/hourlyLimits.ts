// Sign-in limits. The counts are in the database, so they outlast a restart and several servers share them.
import type { Context } from '../context';
import { query, type Db } from '../db/query';
import { ApiError } from '../http/errors';

const HOUR_MS = 3_600_000;

const REFUSALS = {
  codesPerAddress: (most: number) => `An address can be sent ${most} codes an hour.`,
  codesPerIp: (most: number) => `A network can ask for ${most} codes an hour.`,
  signInsPerIp: (most: number) => `A network can try to sign in ${most} times an hour.`,
};

type HourlyLimit = keyof typeof REFUSALS;

const raiseCount = query((db, values: { hash: string; nowMs: number; expiresMs: number }) =>
  db
    .insertInto('rate_counts')
    .values({ subject_hash: values.hash, expires_ms: values.expiresMs, count: 1 })
    .onConflict((conflict) =>
      conflict.column('subject_hash').doUpdateSet((eb) => {
        const ifExpired = eb.case().when('rate_counts.expires_ms', '<=', values.nowMs);
        return {
          count: ifExpired
            .then(eb.ref('excluded.count'))
            .else(eb('rate_counts.count', '+', 1))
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

const lowerCount = query((db, { hash }: { hash: string }) =>
  db
    .updateTable('rate_counts')
    .set((eb) => ({ count: eb('count', '-', 1) }))
    .where('subject_hash', '=', hash),
);

const deleteCount = query((db, { hash }: { hash: string }) =>
  db.deleteFrom('rate_counts').where('subject_hash', '=', hash),
);

export const deleteExpiredCounts = query((db, { nowMs }: { nowMs: number }) =>
  db.deleteFrom('rate_counts').where('expires_ms', '<=', nowMs),
);

/** Counts one use by `subject`, or throws a 429 that names the limit. */
export async function spend(context: Context, db: Db, limit: HourlyLimit, subject: string): Promise<void> {
  const nowMs = context.now().getTime();
  const hash = context.keyedHash(limit, subject);
  const [used] = await raiseCount(db, { hash, nowMs, expiresMs: nowMs + HOUR_MS });
  const most = context.settings.limits[limit];
  if (!used || used.count <= most) return;
  const retryAfterMs = used.expires_ms - nowMs;
  const minutes = Math.ceil(retryAfterMs / 60_000);
  const wait = minutes === 1 ? 'a minute' : `${minutes} minutes`;
  throw new ApiError('rate_limited', `${REFUSALS[limit](most)} Try again in ${wait}.`, { retryAfterMs });
}

export async function refund(context: Context, db: Db, limit: HourlyLimit, subject: string): Promise<void> {
  await lowerCount(db, { hash: context.keyedHash(limit, subject) });
}

export async function forgetCount(
  context: Context,
  db: Db,
  limit: HourlyLimit,
  subject: string,
): Promise<void> {
  await deleteCount(db, { hash: context.keyedHash(limit, subject) });
}
