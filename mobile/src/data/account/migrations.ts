import type { Change } from '@symptom-diary/core/api';
import { revise, sameFields, toRevision } from '@symptom-diary/core/merge';
import type { KeyValueStore } from '../../services/storage/types';
import { AccountStorage } from '../accountStorage';
import { bucketKey, parseBucket } from '../diary/monthBuckets';
import { Outbox } from '../diary/outbox';
import { addressOf, toBase, type Target, type Write } from '../diary/write';
import { withLaterFields } from './laterFields';
import type { Account, Migration } from './registry';

async function readCached(store: KeyValueStore, { profile }: Account, collection: Target): Promise<Change[]> {
  if (collection === 'profile') return profile ? [{ ...profile, collection }] : [];
  const texts = await store.read(await store.keys(bucketKey(collection, '')));
  return texts.flatMap((text) => parseBucket(text) ?? []).map((record) => ({ ...record, collection }));
}

/** Format 1 sent its writes before it pulled, so the cached record is the one that was edited. */
function withBase(write: Write, cached: Change | undefined): Write {
  const { collection, updatedAt } = write;
  const written = write.fields && toRevision(collection, write.fields).fields;
  const base = cached && toBase(cached);
  const fields = written && base?.fields ? withLaterFields(collection, written, base.fields) : written;
  // An edit back to the cached record may follow one that landed. With a base, it would seem to change nothing.
  if (!base || sameFields(base.fields, fields)) return { ...write, fields };
  return { ...write, fields, base, changedAt: revise(collection, base, fields, updatedAt).changedAt };
}

const toFormat2: Migration = async (deviceStore, account) => {
  const store = new AccountStorage(deviceStore, account.id);
  const outbox = await Outbox.open(store, () => {});
  const collections = [...new Set(outbox.all().map(({ collection }) => collection))];
  const cached = await Promise.all(collections.map((collection) => readCached(store, account, collection)));
  const byAddress = new Map(cached.flat().map((item) => [addressOf(item), item]));
  // Refused writes get another try, since format 1 gave up on those from a fast clock.
  for (const write of outbox.all())
    outbox.set(write, { ...withBase(write, byAddress.get(addressOf(write))), refusal: undefined });
  await outbox.save();

  // Format 1 marked a request as received when it had only heard of it, perhaps from a gateway.
  const isTypedHere = account.deletionRequestedAt && !account.deletionReceived;
  return isTypedHere ? { ...account, deletionTyped: true } : account;
};

/** The first turns format 1 into format 2, and so on. */
export const MIGRATIONS: Migration[] = [toFormat2];
