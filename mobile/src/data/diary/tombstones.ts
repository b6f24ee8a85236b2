// The deletions that this device has heard of, kept for a server that loses them. No screen reads them.
import { groupBy } from '@symptom-diary/core/groupBy';
import type { Collection, Tombstone } from '@symptom-diary/core/records';
import { monthOf } from '@symptom-diary/core/time';
import type { KeyValueStore } from '../../services/storage/types';
import { parseStored } from '../storedJson';
import { addressOf } from './write';

export type Deletion = Tombstone & { collection: Collection };

const PREFIX = 'tombstones/';

function parse(text: string | null | undefined): Deletion[] {
  return parseStored<Deletion[]>(text, (deletions) => deletions.every(({ deleted }) => deleted)) ?? [];
}

function lastOfEach(deletions: Deletion[]): Deletion[] {
  return [...new Map(deletions.map((deletion) => [addressOf(deletion), deletion])).values()];
}

export async function addTombstones(store: KeyValueStore, deletions: Deletion[]): Promise<void> {
  if (deletions.length === 0) return;
  const buckets = [...groupBy(deletions, ({ updatedAt }) => PREFIX + monthOf(updatedAt))];
  const texts = await store.read(buckets.map(([key]) => key));
  await store.write(
    buckets.map(([key, added], at) => [key, JSON.stringify(lastOfEach([...parse(texts[at]), ...added]))]),
  );
}

export async function readTombstones(store: KeyValueStore): Promise<Deletion[]> {
  const texts = await store.read((await store.keys(PREFIX)).sort());
  return lastOfEach(texts.flatMap(parse));
}
