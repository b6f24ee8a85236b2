import { isTombstone, type Collection, type Tombstone, type RecordOf } from '@symptom-diary/core/records';
import { bucketKey, monthsOf, place, type Placed } from './monthBuckets';
import { isSameVersion } from './write';

type StoredValue = [key: string, text: string];

/** What the disk lacks of one collection. */
export interface UnsavedBuckets {
  /** Stored first, so that a crash leaves a moved record nowhere, which a replay mends, and never in two months. */
  vacated: StoredValue[];
  changed: StoredValue[];
  markUnsavedAgain(): void;
}

/** The month buckets of one collection that are in memory. */
export class CollectionCache {
  /** Deletions heard of since launch, so that hearing one again starts no search. */
  readonly tombstones = new Map<string, Tombstone>();
  /** Months as they were read. A chart or a search of years asks for no record by its id. */
  private readonly unindexed = new Map<string, RecordOf[]>();
  private readonly buckets = new Map<string, Map<string, RecordOf>>();
  private readonly byId = new Map<string, RecordOf>();
  private readonly unsavedMonths = new Set<string>();
  private unsavedMoves: { id: string; from: string }[] = [];
  private readonly placedByMonth = new Map<string, Placed[]>();

  constructor(readonly collection: Collection) {}

  addBucket(month: string, records: RecordOf[]): void {
    this.placedByMonth.delete(month);
    this.unindexed.set(month, records);
  }

  hasMonth(month: string): boolean {
    return this.unindexed.has(month) || this.buckets.has(month);
  }

  months(): string[] {
    return [...this.buckets.keys(), ...this.unindexed.keys()];
  }

  recordsById(): ReadonlyMap<string, RecordOf> {
    if (this.unindexed.size > 0) this.index();
    return this.byId;
  }

  /** Worked out once for each month, until that month changes. */
  placed(month: string): Placed[] {
    const bucket = this.unindexed.get(month) ?? this.buckets.get(month);
    if (!bucket) return [];
    if (!this.placedByMonth.has(month))
      this.placedByMonth.set(
        month,
        [...bucket.values()].map((record) => place(this.collection, record)),
      );
    return this.placedByMonth.get(month)!;
  }

  monthsHolding(id: string): string[] {
    const held = this.recordsById().get(id);
    return held ? monthsOf(this.collection, held) : [];
  }

  /** The months concerned must be in memory. Returns whether anything changed. */
  set(item: RecordOf | Tombstone): boolean {
    const { id } = item;
    const months = isTombstone(item) ? [] : monthsOf(this.collection, item);
    const left = this.monthsHolding(id).filter((month) => !months.includes(month));
    for (const month of left) if (this.buckets.get(month)?.delete(id)) this.noteChange(month);
    if (isTombstone(item)) {
      this.tombstones.set(id, item);
      return this.byId.delete(id);
    }

    this.unsavedMoves.push(...left.map((from) => ({ id, from })));
    const outdated = months.filter((month) => !isSameVersion(this.buckets.get(month)?.get(id), item));
    for (const month of outdated) {
      this.buckets.set(month, (this.buckets.get(month) ?? new Map<string, RecordOf>()).set(id, item));
      this.noteChange(month);
    }
    const hasChanged = left.length + outdated.length > 0;
    if (hasChanged) this.byId.set(id, item);
    return hasChanged;
  }

  takeUnsaved(): UnsavedBuckets {
    const [months, moves] = [[...this.unsavedMonths], this.unsavedMoves];
    this.unsavedMonths.clear();
    this.unsavedMoves = [];
    const movedIds = new Set(moves.map(({ id }) => id));
    const vacated = months.filter((month) => moves.some(({ from }) => from === month));
    return {
      vacated: vacated.map((month) => this.serialise(month, movedIds)),
      changed: months.map((month) => this.serialise(month)),
      markUnsavedAgain: () => {
        for (const month of months) this.unsavedMonths.add(month);
        this.unsavedMoves = [...moves, ...this.unsavedMoves];
      },
    };
  }

  private index(): void {
    for (const [month, records] of this.unindexed) {
      const bucket = new Map<string, RecordOf>();
      this.buckets.set(month, bucket);
      for (const record of records) {
        bucket.set(record.id, record);
        this.byId.set(record.id, record);
      }
    }
    this.unindexed.clear();
  }

  private serialise(month: string, without?: Set<string>): StoredValue {
    const records = [...(this.buckets.get(month)?.values() ?? [])].filter(({ id }) => !without?.has(id));
    return [bucketKey(this.collection, month), JSON.stringify(records)];
  }

  private noteChange(month: string): void {
    this.unsavedMonths.add(month);
    this.placedByMonth.delete(month);
  }
}
