// One account's diary on this device: reading, and saving to the outbox.
import {
  checkProfile,
  checkRecord,
  COLLECTIONS,
  presentOnDevice,
  RECORD_TYPES,
  recordDay,
  type Checked,
  type Collection,
  type FieldMessages,
  type Profile,
  type ProfileFields,
} from '@symptom-diary/core/records';
import { addMonths, localDay, monthOf } from '@symptom-diary/core/time';
import type { KeyValueStore } from '../../services/storage/types';
import { Cache } from './cache';
import { Outbox, planIdOf, type Target } from './outbox';
import { StampClock } from './stampClock';
import { DiaryView, type Entry, type Lookup } from './view';

export class InvalidRecord extends Error {
  constructor(
    message: string,
    readonly fields: FieldMessages,
  ) {
    super(message);
  }
}

export interface DiaryOptions {
  store: KeyValueStore;
  now(): Date;
  /** The profile as the server last gave it. */
  serverProfile(): Profile;
  onChange(): void;
  /** There is something to send, or with `pull` something to fetch again. */
  onWork(work: { pull: boolean }): void;
}

const PROFILE_ID = 'profile';

function valueOf<T>(checked: Checked<T>): T {
  if (!checked.ok) throw new InvalidRecord(checked.message, checked.fields);
  return checked.value;
}

/** What the first screen reads, so that it is drawn once and whole. Plans stay in memory from then on. */
function monthsForToday(collection: Collection, months: string[], lastMonth: string): string[] {
  return months.filter((month) => collection === 'plans' || month >= lastMonth || month === months.at(-1));
}

export class Diary {
  readonly view: DiaryView;
  readonly clock: StampClock;

  private constructor(
    readonly cache: Cache,
    readonly outbox: Outbox,
    private readonly options: DiaryOptions,
  ) {
    this.view = new DiaryView(cache, outbox);
    this.clock = new StampClock(options.now, cache.progress);
    this.clock.sawStamp(options.serverProfile().updatedAt);
  }

  static async open(options: DiaryOptions): Promise<Diary> {
    const { store, onChange, onWork } = options;
    const onStale = (collection: Collection): void => diary.view.forget(collection);
    const [cache, outbox] = await Promise.all([
      Cache.open(store, { onStale, onChange, onLoss: () => onWork({ pull: true }) }),
      Outbox.open(store, (target) => {
        if (target !== 'profile') onStale(target);
        onChange();
      }),
    ]);
    const diary = new Diary(cache, outbox, options);
    const lastMonth = addMonths(monthOf(localDay(options.now())), -1);
    await Promise.all(
      COLLECTIONS.map((name) => cache.load(name, monthsForToday(name, cache.months(name), lastMonth))),
    );
    return diary;
  }

  get profile(): Profile {
    const { id, email, createdAt, updatedAt, version } = this.options.serverProfile();
    const unsent = this.outbox.find('profile', PROFILE_ID)?.fields as ProfileFields | undefined;
    return unsent ? { ...unsent, id, email, createdAt, updatedAt, version } : this.options.serverProfile();
  }

  /** Loads the months that `look` says it lacks until it has an answer. */
  async read<T>(collection: Collection, look: (view: DiaryView) => Lookup<T>): Promise<T> {
    for (;;) {
      const lookup = look(this.view);
      if (!lookup.missing) return lookup.found;
      await this.cache.load(collection, lookup.missing);
    }
  }

  /** `id` is ignored where the date is the id. */
  async save<C extends Collection>(collection: C, input: unknown, id: string): Promise<Entry<C>> {
    const fields = valueOf(checkRecord(collection, input, presentOnDevice(this.options.now())));
    const address = RECORD_TYPES[collection].addressedBy === 'date' ? recordDay(collection, fields) : id;
    const { createdAt, updatedAt } = await this.enqueue(collection, address, fields);
    return { ...fields, id: address, createdAt, updatedAt, version: 0, sync: 'pending' } as Entry<C>;
  }

  async saveProfile(change: Partial<ProfileFields>): Promise<void> {
    const fields = valueOf(checkProfile({ ...this.profile, ...change }, presentOnDevice(this.options.now())));
    await this.enqueue('profile', PROFILE_ID, fields);
  }

  async delete(collection: Collection, id: string): Promise<void> {
    await this.enqueue(collection, id, undefined);
    if (collection === 'plans') await this.dropUnsentLogs(id);
  }

  /** Gives up an unsent write, so that the server's version shows again. */
  async discard(collection: Target, id: string): Promise<void> {
    const write = this.outbox.find(collection, id);
    if (write) await this.outbox.remove([write]);
    if (collection === 'plans' && !this.cache.find('plans', id)) await this.dropUnsentLogs(id);
    this.options.onWork({ pull: false });
  }

  async retry(collection: Target, id: string): Promise<void> {
    const write = this.outbox.find(collection, id);
    if (write) await this.outbox.amend(write, { refusal: undefined });
    this.options.onWork({ pull: false });
  }

  private dropUnsentLogs(planId: string): Promise<void> {
    return this.outbox.remove(this.outbox.all().filter((write) => planIdOf(write) === planId));
  }

  private async enqueue(
    collection: Target,
    id: string,
    fields: object | undefined,
  ): Promise<{ createdAt: string; updatedAt: string }> {
    let stamps = { createdAt: '', updatedAt: '' };
    try {
      await this.outbox.put(collection, id, (earlier) => {
        const updatedAt = this.clock.next(earlier?.updatedAt);
        const held = earlier ?? (collection === 'profile' ? undefined : this.cache.find(collection, id));
        stamps = { createdAt: held?.createdAt ?? updatedAt, updatedAt };
        return { fields, ...stamps };
      });
    } catch (cause) {
      throw new Error('This was not saved, because the device would not store it. Its storage may be full.', {
        cause,
      });
    }
    this.options.onWork({ pull: false });
    return stamps;
  }
}
