// What the server has said, read a month at a time. If the server loses its data, this is the only copy.
import { groupBy } from '@symptom-diary/core/groupBy';
import type { Change } from '@symptom-diary/core/api';
import {
  COLLECTIONS,
  isTombstone,
  RECORD_TYPES,
  type Collection,
  type Tombstone,
  type Profile,
  type RecordOf,
} from '@symptom-diary/core/records';
import { monthOf } from '@symptom-diary/core/time';
import type { KeyValueStore } from '../../services/storage/types';
import { StorageFailure } from '../accountStorage';
import { logFailure } from '../failureLog';
import { FROM_THE_START, INDEX_KEY, readIndex, type CacheIndex, type CacheProgress } from './cacheIndex';
import { CollectionCache } from './collectionCache';
import { bucketKey, monthsOf, parseBucket, type Placed } from './monthBuckets';
import { addTombstones, readTombstones, type Deletion } from './tombstones';

export interface CacheEvents {
  /** What was worked out from this collection no longer holds. */
  onStale(collection: Collection): void;
  /** Once for all the buckets that were read together. */
  onLoad(): void;
  /** A bucket is damaged or cannot be read, which a pull may mend. */
  onDamage(): void;
}

type Item = RecordOf | Tombstone;

export class Cache {
  /** Lets a pull see that the cursor was reset while its request was out. */
  losses = 0;
  private readonly collections = Object.fromEntries(
    COLLECTIONS.map((name) => [name, new CollectionCache(name)]),
  ) as Record<Collection, CollectionCache>;
  private readonly reading = new Map<string, Promise<void>>();
  private readonly unreadable = new Map<string, { collection: Collection; month: string }>();
  private unsavedDeletions: Deletion[] = [];

  private constructor(
    private readonly store: KeyValueStore,
    private index: CacheIndex,
    private readonly events: CacheEvents,
  ) {}

  static async open(store: KeyValueStore, events: CacheEvents): Promise<Cache> {
    return new Cache(store, await readIndex(store), events);
  }

  get progress(): CacheProgress {
    return this.index;
  }

  /** In memory, until the next `save`. */
  note(progress: Partial<CacheProgress>): void {
    this.index = { ...this.index, ...progress };
  }

  months(collection: Collection): string[] {
    return this.index.months[collection] ?? [];
  }

  /** A month with no records needs no loading. */
  isLoaded(collection: Collection, month: string): boolean {
    return this.collections[collection].hasMonth(month) || !this.months(collection).includes(month);
  }

  /** Empty until that month is loaded. */
  bucket(collection: Collection, month: string): Placed[] {
    return this.collections[collection].placed(month);
  }

  /** Looks only in the months that are loaded. */
  find(collection: Collection, id: string): RecordOf | undefined {
    return this.collections[collection].recordsById().get(id);
  }

  /** Knows only the deletions heard of since launch. */
  findTombstone(collection: Collection, id: string): Tombstone | undefined {
    return this.collections[collection].tombstones.get(id);
  }

  /** Rejects if the store fails. The months stay listed, so a later call tries again. */
  async load(collection: Collection, months: Iterable<string> = this.months(collection)): Promise<void> {
    const cached = this.collections[collection];
    const stored = new Set(this.months(collection));
    const wanted = [...new Set(months)].filter((month) => stored.has(month) && !cached.hasMonth(month));
    const unread = wanted.filter((month) => !this.reading.has(bucketKey(collection, month)));
    if (unread.length > 0) {
      const keys = unread.map((month) => bucketKey(collection, month));
      const read = this.read(collection, unread).finally(() => {
        for (const key of keys) this.reading.delete(key);
        if (this.reading.size === 0) this.events.onLoad();
      });
      for (const key of keys) this.reading.set(key, read);
    }
    await Promise.all(wanted.map((month) => this.reading.get(bucketKey(collection, month))));
  }

  /** The profile, every record and every deletion. */
  async readAll(): Promise<Change[]> {
    await Promise.all(COLLECTIONS.map((collection) => this.load(collection)));
    const deletions = [...(await readTombstones(this.store)), ...this.unsavedDeletions];
    const { profile } = this.index;
    return [
      ...(profile ? [{ ...profile, collection: 'profile' as const }] : []),
      ...COLLECTIONS.flatMap((collection) =>
        Array.from(this.collections[collection].recordsById().values(), (record) => ({
          ...record,
          collection,
        })),
      ),
      ...deletions.filter(({ collection, id }) => !this.find(collection, id)),
    ];
  }

  /** In memory, until the next `save`. Requests go one at a time, so whatever the server said last is its newest. */
  async apply(changes: Change[]): Promise<void> {
    for (const [collection, own] of groupBy(changes, (change) => change.collection)) {
      const items = own.map(({ collection: _, ...item }) => item);
      if (collection === 'profile') this.note({ profile: items.at(-1) as Profile });
      else await this.applyTo(this.collections[collection], items as Item[]);
    }
  }

  /**
   * Stores the cache as it is at this call, once `before` has succeeded: the buckets, and only then the index
   * that vouches for them. Calls must not overlap.
   */
  async save(before: () => Promise<unknown>): Promise<void> {
    const unsaved = Object.values(this.collections).map((cached) => cached.takeUnsaved());
    const deletions = [...this.unsavedDeletions];
    const index = JSON.stringify(this.index);
    try {
      await before();
      await addTombstones(this.store, deletions);
      await this.store.write(unsaved.flatMap(({ vacated }) => vacated));
      await this.store.write(unsaved.flatMap(({ changed }) => changed));
    } catch (error) {
      for (const buckets of unsaved) buckets.markUnsavedAgain();
      throw error;
    }
    this.unsavedDeletions = this.unsavedDeletions.slice(deletions.length);
    await this.store.write([[INDEX_KEY, index]]);
  }

  /**
   * Gives up each bucket that still cannot be read although the store works, as happens to a value over 2 MB on
   * Android. Only for when the server has just answered, and so can refill it.
   */
  async dropUnreadable(): Promise<void> {
    for (const [key, { collection, month }] of [...this.unreadable]) {
      await this.load(collection, [month]).catch(async () => {
        await this.store.read([INDEX_KEY]);
        this.drop(collection, [month]);
      });
      this.unreadable.delete(key);
    }
  }

  private async read(collection: Collection, months: string[]): Promise<void> {
    const texts = await this.store
      .read(months.map((month) => bucketKey(collection, month)))
      .catch((error: unknown) => {
        const known = this.unreadable.size;
        for (const month of months) this.unreadable.set(bucketKey(collection, month), { collection, month });
        if (this.unreadable.size > known) this.events.onDamage();
        throw error;
      });
    const buckets = months.map((month, at) => ({ month, records: parseBucket(texts[at]) }));
    for (const { month, records } of buckets)
      if (records) this.collections[collection].addBucket(month, records);
    // Which dose logs show depends on the plans.
    if (collection === 'plans') this.events.onStale(collection);
    const damaged = buckets.filter(({ records }) => !records).map(({ month }) => month);
    if (damaged.length > 0) this.drop(collection, damaged);
  }

  private drop(collection: Collection, months: string[]): void {
    logFailure('Reading a damaged month', new StorageFailure());
    this.losses++;
    this.index.months[collection] = this.months(collection).filter((month) => !months.includes(month));
    this.note(FROM_THE_START);
    this.events.onStale(collection);
    this.events.onDamage();
  }

  private async applyTo(cached: CollectionCache, items: Item[]): Promise<void> {
    const { collection } = cached;
    await this.loadAffected(cached, items);
    for (const item of items) if (isTombstone(item)) this.unsavedDeletions.push({ ...item, collection });
    if (!items.reduce((changed, item) => cached.set(item) || changed, false)) return;
    this.index.months[collection] = [...new Set([...this.months(collection), ...cached.months()])].sort();
    this.events.onStale(collection);
  }

  private async loadAffected(cached: CollectionCache, items: Item[]): Promise<void> {
    const { collection, tombstones } = cached;
    // As it is all through a first sync.
    if (this.months(collection).every((month) => cached.hasMonth(month))) return;
    if (RECORD_TYPES[collection].addressedBy === 'date')
      return this.load(
        collection,
        items.map(({ id }) => monthOf(id)),
      );
    await this.load(
      collection,
      items.flatMap((item) => (isTombstone(item) ? [] : monthsOf(collection, item))),
    );

    // An edit or a deletion does not say which month the record was in. A first version was in none.
    const mayBeElsewhere = (item: Item): boolean =>
      !cached.recordsById().has(item.id) &&
      !tombstones.has(item.id) &&
      (isTombstone(item) || item.createdAt !== item.updatedAt);
    if (items.some(mayBeElsewhere)) return this.load(collection);
    await this.load(
      collection,
      items.flatMap(({ id }) => cached.monthsHolding(id)),
    );
  }
}
