// What screens see: the cache with the outbox laid over it.
import { groupBy } from '@symptom-diary/core/groupBy';
import { recordDay, whenOf, type Collection, type RecordOf } from '@symptom-diary/core/records';
import {
  addDays,
  ALL_DAYS,
  daysOfMonth,
  isWithin,
  momentOf,
  monthOf,
  type DayRange,
} from '@symptom-diary/core/time';
import type { Cache } from './cache';
import type { Outbox } from './outbox';
import type { Write } from './write';
import { monthsOf, oldestFirst, place, type Placed } from './monthBuckets';

export type Entry<C extends Collection = Collection> = RecordOf<C> & {
  sync?: 'pending' | 'failed';
  syncMessage?: string;
};

export interface LatestQuery<C extends Collection> {
  match?: (entry: Entry<C>) => boolean;
  /** No month before this day's is read. */
  since?: string;
}

/** An answer from memory, or the months to load before there is one. */
export type Lookup<T> = { found: T; missing?: undefined } | { found?: undefined; missing: string[] };

type DatedBy = 'ownDay' | 'scheduledDay';

const MOST_MONTHS_A_STEP = 24;

/** Each month is in order already. Two overlap only where the time zone changed at the turn of a month. */
function joinInOrder(months: Placed[][]): Placed[] {
  const filled = months.filter((month) => month.length > 0);
  const joined = ([] as Placed[]).concat(...filled);
  const overlap = filled.slice(1).some((month, before) => month[0]!.at <= filled[before]!.at(-1)!.at);
  return overlap ? joined.sort(oldestFirst) : joined;
}

export class DiaryView {
  private readonly remembered = new Map<Collection, Map<string, unknown>>();
  private readonly entriesOfWrites = new WeakMap<Write, Entry>();

  constructor(
    private readonly cache: Cache,
    private readonly outbox: Outbox,
  ) {}

  forget(collection: Collection): void {
    this.remembered.delete(collection);
    if (collection === 'plans') this.remembered.delete('doses');
  }

  /** Oldest first. */
  months(collection: Collection): string[] {
    return this.remember(collection, 'months', () => {
      const unsent = this.unsentByMonth(collection).keys();
      return [...new Set([...this.cache.months(collection), ...unsent])].sort();
    });
  }

  /** Oldest first, by instant. */
  within<C extends Collection>(collection: C, range: DayRange, by: DatedBy = 'ownDay'): Lookup<Entry<C>[]> {
    const key = `${by} ${range.from} ${range.to}`;
    const known = this.remembered.get(collection)?.get(key);
    if (known) return known as Lookup<Entry<C>[]>;

    const [first, last] = [monthOf(range.from), monthOf(range.to)];
    const months = this.months(collection).filter((month) => month >= first && month <= last);
    const missing = months.filter((month) => !this.cache.isLoaded(collection, month));
    if (missing.length > 0) return { missing };

    return this.remember(collection, key, () => {
      const parts = months.map((month) => {
        const whole = this.month(collection, month, by);
        return month > first && month < last ? whole : whole.filter((placed) => isWithin(placed[by], range));
      });
      return { found: joinInOrder(parts).map(({ entry }) => entry as unknown as Entry<C>) };
    });
  }

  /** `day` is where to look first. */
  one<C extends Collection>(collection: C, id: string, day?: string): Lookup<Entry<C> | null> {
    const write = this.outbox.find(collection, id);
    const entry = write ? this.entryOf(write) : this.cache.find(collection, id);
    if (write || entry)
      return { found: entry && this.isShownIn(collection)(entry) ? (entry as unknown as Entry<C>) : null };

    const unread = this.cache.months(collection).filter((month) => !this.cache.isLoaded(collection, month));
    if (day && unread.includes(monthOf(day))) return { missing: [monthOf(day)] };
    return unread.length > 0 && day !== id ? { missing: unread } : { found: null };
  }

  earliest<C extends Collection>(collection: C): Lookup<Entry<C> | null> {
    for (const month of this.months(collection)) {
      const { found, missing } = this.within(collection, daysOfMonth(month));
      if (missing) return { missing };
      if (found[0]) return { found: found[0] };
    }
    return { found: null };
  }

  latest<C extends Collection>(
    collection: C,
    { match = () => true, since = ALL_DAYS.from }: LatestQuery<C>,
  ): Lookup<Entry<C> | null> {
    const months = this.months(collection)
      .filter((month) => month >= monthOf(since))
      .reverse();
    const timeOf = (entry: Entry<C>): number => momentOf(whenOf(collection, entry));
    let best: Entry<C> | null = null;
    for (const [at, month] of months.entries()) {
      // After a flight west, a later instant can fall on an earlier day.
      if (best && month < monthOf(addDays(recordDay(collection, best), -2))) break;
      const { found } = this.within(collection, { from: `${month}-01`, to: `${month}-31` });
      if (!found) return { missing: months.slice(at, at + Math.min(at + 1, MOST_MONTHS_A_STEP)) };
      const last = found.findLast(match);
      if (last && (!best || timeOf(last) > timeOf(best))) best = last;
    }
    return { found: best };
  }

  private remember<T>(collection: Collection, key: string, compute: () => T): T {
    const answers = this.remembered.get(collection) ?? new Map<string, unknown>();
    this.remembered.set(collection, answers);
    if (!answers.has(key)) answers.set(key, compute());
    return answers.get(key) as T;
  }

  /** Oldest first. Every range that holds the month shares this work. */
  private month(collection: Collection, month: string, by: DatedBy): Placed[] {
    return this.remember(collection, `${by} ${month}`, () => {
      const replaced = this.remember(
        collection,
        'replaced',
        () => new Set(this.writesTo(collection).map(({ id }) => id)),
      );
      const isShown = this.isShownIn(collection);
      const cached = this.cache.bucket(collection, month);
      const kept = replaced.size > 0 ? cached.filter(({ entry }) => !replaced.has(entry.id)) : cached;
      const unsent = this.unsentByMonth(collection).get(month) ?? [];
      return (
        kept
          .concat(unsent.map(({ entry }) => place(collection, entry)))
          // A dose can lie in two months, and counts in that of the day asked for.
          .filter((placed) => placed[by].startsWith(month) && isShown(placed.entry))
          .sort(oldestFirst)
      );
    });
  }

  /** A deleted plan takes its logs along at once, before the server has said so of each. */
  private isShownIn(collection: Collection): (entry: Entry) => boolean {
    if (collection !== 'doses') return () => true;
    const planIds = this.remember(
      'plans',
      'ids',
      () => new Set(this.within('plans', ALL_DAYS).found?.map(({ id }) => id)),
    );
    return (entry) => planIds.has((entry as Entry<'doses'>).planId);
  }

  private writesTo(collection: Collection): Write[] {
    return this.outbox.all().filter((write) => write.collection === collection);
  }

  private unsentByMonth(collection: Collection): Map<string, { entry: Entry }[]> {
    return this.remember(collection, 'unsent', () => {
      const entries = this.writesTo(collection).flatMap((write) => this.entryOf(write) ?? []);
      const dated = entries.flatMap((entry) =>
        monthsOf(collection, entry).map((month) => ({ month, entry })),
      );
      return groupBy(dated, ({ month }) => month);
    });
  }

  entryOf(write: Write): Entry | undefined {
    const { fields, id, createdAt, updatedAt, refusal } = write;
    if (fields && !this.entriesOfWrites.has(write)) {
      const badge = refusal ? { sync: 'failed', syncMessage: refusal } : { sync: 'pending' };
      this.entriesOfWrites.set(write, { ...fields, id, createdAt, updatedAt, version: 0, ...badge } as Entry);
    }
    return this.entriesOfWrites.get(write);
  }
}
