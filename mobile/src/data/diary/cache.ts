// What the server has said, read a month at a time. It can always be refilled, so it is never precious.
import { COLLECTIONS, RECORD_TYPES, type Collection, type RecordOf } from '@symptom-diary/core/records';
import { monthOf } from '@symptom-diary/core/time';
import type { KeyValueStore } from '../../services/storage/types';
import { createTurns } from '../inTurn';
import { FROM_THE_START, INDEX_KEY, readIndex, type CacheIndex, type CacheProgress } from './cacheIndex';
import { monthsOf, parsePiece, pieceKey, type Placed } from './pieces';
import { Shelf } from './shelf';

export interface Update {
  collection: Collection;
  id: string;
  /** Absent for a deletion. */
  record?: RecordOf;
}

export interface CacheEvents {
  /** What was worked out from this collection no longer holds. */
  onStale(collection: Collection): void;
  /** Once for all the collections that were changed or read together. */
  onChange(): void;
  /** A piece was missing or damaged, and the cursor is back at the start. */
  onLoss(): void;
}

export class Cache {
  /** Lets a pull see that the cursor was reset while its request was out. */
  losses = 0;
  private readonly shelves = Object.fromEntries(COLLECTIONS.map((name) => [name, new Shelf(name)])) as Record<
    Collection,
    Shelf
  >;
  private readonly inTurn = createTurns();
  private readonly reading = new Map<string, Promise<void>>();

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

  months(collection: Collection): string[] {
    return this.index.months[collection] ?? [];
  }

  /** A month with no records needs no loading. */
  isLoaded(collection: Collection, month: string): boolean {
    return this.shelves[collection].pieces.has(month) || !this.months(collection).includes(month);
  }

  /** Empty until that month is loaded. */
  piece(collection: Collection, month: string): Placed[] {
    return this.shelves[collection].placed(month);
  }

  /** Looks only in the months that are loaded. */
  find(collection: Collection, id: string): RecordOf | undefined {
    return this.shelves[collection].byId.get(id);
  }

  async load(collection: Collection, months: Iterable<string> = this.months(collection)): Promise<void> {
    const { pieces } = this.shelves[collection];
    const stored = new Set(this.months(collection));
    const wanted = [...new Set(months)].filter((month) => stored.has(month) && !pieces.has(month));
    const unread = wanted.filter((month) => !this.reading.has(pieceKey(collection, month)));
    if (unread.length > 0) {
      const keys = unread.map((month) => pieceKey(collection, month));
      const read = this.read(collection, unread).finally(() => {
        for (const key of keys) this.reading.delete(key);
        if (this.reading.size === 0) this.events.onChange();
      });
      for (const key of keys) this.reading.set(key, read);
    }
    await Promise.all(wanted.map((month) => this.reading.get(pieceKey(collection, month))));
  }

  /** Requests go one at a time, so whatever the server said last is its newest. */
  async apply(updates: Update[]): Promise<void> {
    for (const shelf of Object.values(this.shelves)) {
      const own = updates.filter(({ collection }) => collection === shelf.collection);
      if (own.length === 0) continue;
      await this.loadAffected(shelf, own);
      await this.removeMovedFromDisk(shelf, own);
      if (!own.reduce((changed, { id, record }) => shelf.set(id, record) || changed, false)) continue;
      this.index.months[shelf.collection] = [
        ...new Set([...this.months(shelf.collection), ...shelf.unsaved]),
      ].sort();
      this.events.onStale(shelf.collection);
    }
    this.events.onChange();
  }

  /** Stores the changed pieces, and only then the progress that vouches for them. */
  save(progress: () => Partial<CacheProgress>): Promise<void> {
    return this.inTurn(async () => {
      const shelves = Object.values(this.shelves).filter(({ unsaved }) => unsaved.size > 0);
      const saving = shelves.flatMap((shelf) => [...shelf.unsaved].map((month) => ({ shelf, month })));
      for (const shelf of shelves) shelf.unsaved.clear();
      // Months that arrive during the write are not on the disk yet.
      const months = { ...this.index.months };
      try {
        await this.store.write(
          saving.map(({ shelf, month }) => [pieceKey(shelf.collection, month), shelf.serialise(month)]),
        );
      } catch (error) {
        for (const { shelf, month } of saving) shelf.unsaved.add(month);
        throw error;
      }
      await this.writeIndex(progress(), months);
    });
  }

  private async writeIndex(progress: Partial<CacheProgress>, months = this.index.months): Promise<void> {
    this.index = { ...this.index, ...progress };
    await this.store.write([[INDEX_KEY, JSON.stringify({ ...this.index, months })]]);
  }

  private async read(collection: Collection, months: string[]): Promise<void> {
    // On Android one unreadable value fails the whole read; those months are then fetched again.
    const texts = await this.store.read(months.map((month) => pieceKey(collection, month))).catch(() => []);
    const pieces = months.map((month, at) => ({ month, records: parsePiece(texts[at]) }));
    const lost = pieces.filter(({ records }) => !records).map(({ month }) => month);
    if (lost.length > 0) {
      this.losses++;
      await this.inTurn(() => {
        this.index.months[collection] = this.months(collection).filter((month) => !lost.includes(month));
        return this.writeIndex(FROM_THE_START);
      });
      this.events.onStale(collection);
      this.events.onLoss();
    }
    for (const { month, records } of pieces) if (records) this.shelves[collection].addPiece(month, records);
  }

  private async loadAffected({ collection, byId, gone, pieces }: Shelf, updates: Update[]): Promise<void> {
    // As it is all through a first sync.
    if (this.months(collection).every((month) => pieces.has(month))) return;
    const isDated = RECORD_TYPES[collection].addressedBy === 'date';
    await this.load(
      collection,
      updates.flatMap(({ id, record }) =>
        isDated ? monthOf(id) : record ? monthsOf(collection, record) : [],
      ),
    );
    if (isDated) return;

    // An edit or a deletion does not say which month the record was in. A first version was in none.
    const mayBeElsewhere = ({ id, record }: Update): boolean =>
      !byId.has(id) && !gone.has(id) && (!record || record.createdAt !== record.updatedAt);
    if (updates.some(mayBeElsewhere)) return this.load(collection);
    await this.load(
      collection,
      updates.flatMap(({ id }) => {
        const held = byId.get(id);
        return held ? monthsOf(collection, held) : [];
      }),
    );
  }

  /** Done first, so that a crash leaves a moved record nowhere, which the replay mends, and never in two places. */
  private async removeMovedFromDisk(shelf: Shelf, updates: Update[]): Promise<void> {
    const moved = updates.filter(({ id, record }) => record && shelf.monthsLeft(id, record).length > 0);
    if (moved.length === 0) return;
    const ids = new Set(moved.map(({ id }) => id));
    const left = new Set(moved.flatMap(({ id, record }) => shelf.monthsLeft(id, record)));
    await this.inTurn(() =>
      this.store.write(
        [...left].map((month) => [pieceKey(shelf.collection, month), shelf.serialise(month, ids)]),
      ),
    );
  }
}
