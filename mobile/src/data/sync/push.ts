import type { Change } from '@symptom-diary/core/api';
import type { Collection } from '@symptom-diary/core/records';
import { ApiError } from '../api';
import type { Write } from '../diary/outbox';
import { absorb, type Exchange } from './exchange';

/** `pullFirst`: the server knows something that this device should fetch before it goes on. */
export type PushOutcome = 'done' | 'pullFirst' | 'clockAhead';

async function sendDeletion(
  { call, diary }: Exchange,
  collection: Collection,
  { id, updatedAt }: Write,
): Promise<void> {
  await call({ method: 'DELETE', path: `/${collection}/${id}`, query: { updatedAt } });
  diary.clock.sawStamp(updatedAt);
  // A 204 does not say who won. A later version that is cached stays; one that is not comes with the next pull.
  if (!diary.cache.find(collection, id)) await diary.cache.load(collection);
  const held = diary.cache.find(collection, id);
  if (collection === 'plans' || !held || Date.parse(held.updatedAt) < Date.parse(updatedAt)) {
    await diary.cache.apply([{ collection, id }]);
  }
}

async function send(exchange: Exchange, write: Write): Promise<void> {
  const { collection, id, fields, updatedAt } = write;
  if (!fields && collection !== 'profile') return sendDeletion(exchange, collection, write);
  const path = collection === 'profile' ? '/profile' : `/${collection}/${id}`;
  const standing = await exchange.call<object>({ method: 'PUT', path, body: { ...fields, updatedAt } });
  await absorb(exchange, [{ ...standing, collection } as Change]);
}

/** Rejects when the write should stay in the queue as it is. */
export async function push(exchange: Exchange, write: Write): Promise<PushOutcome> {
  const { cache, outbox, clock } = exchange.diary;
  let dropped = 0;
  try {
    await send(exchange, write);
  } catch (error) {
    if (!(error instanceof ApiError) || error.isTemporary || error.concernsAccount) throw error;
    if (error.code === 'clock_ahead') return 'clockAhead';
    if (error.status !== 410) {
      await outbox.amend(write, { refusal: error.message });
      return 'done';
    }
    dropped = 1;
  }
  await cache.save(() => ({ ...clock.state, dropped: cache.progress.dropped + dropped }));
  await outbox.remove([write]);
  return dropped ? 'pullFirst' : 'done';
}
