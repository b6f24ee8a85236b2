// One account's diary on this device: reading, and saving to the outbox.
import type { Change } from '@symptom-diary/core/api';
import { merge, sameFields } from '@symptom-diary/core/merge';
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
import { logFailure } from '../failureLog';
import { createSerialQueue } from '../serialQueue';
import type { AppliedEdit, RecordEdit, Reversal } from './batch';
import { Cache } from './cache';
import { Conflicts, type Conflict } from './conflicts';
import { noteLogEdits } from './duplicateLogs';
import { mergeForm } from './formMerge';
import { Outbox } from './outbox';
import { StampClock } from './stampClock';
import { DiaryView, type Entry, type Lookup } from './view';
import {
  addressOf,
  edited,
  planIdOf,
  PROFILE_ID,
  revisionOf,
  toBase,
  type Address,
  type Base,
  type Target,
  type Write,
  type WriteContent,
} from './write';

class InvalidRecord extends Error {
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
  /** The profile that came with the sign-in, which serves until the cache has one. */
  profile: Profile;
  onChange(): void;
  /** There is something to send, or with `pull` something to fetch again. */
  onWork(work: { pull: boolean }): void;
  /** Other keys and values that must reach the disk in the same write as the user's edit. */
  storedWithEdit?: () => [string, string][];
}

interface CheckedEdit extends Address, Pick<RecordEdit, 'opened'> {
  fields?: object;
}

interface Queued {
  write: Write;
  before?: object;
}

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
  private readonly serially = createSerialQueue();

  private constructor(
    readonly cache: Cache,
    readonly outbox: Outbox,
    readonly conflicts: Conflicts,
    private readonly options: DiaryOptions,
  ) {
    const { clockOffset, contactMs, profile = options.profile } = cache.progress;
    cache.note({ profile });
    this.view = new DiaryView(cache, outbox);
    this.clock = new StampClock(options.now, { clockOffset, contactMs });
  }

  static async open(options: DiaryOptions): Promise<Diary> {
    const { store, now, onChange, onWork } = options;
    const onStale = (target: Target): void => (target === 'profile' ? undefined : diary.view.forget(target));
    const [cache, outbox, conflicts] = await Promise.all([
      Cache.open(store, { onStale, onLoad: onChange, onDamage: () => onWork({ pull: true }) }),
      Outbox.open(store, onStale),
      Conflicts.open(store, now),
    ]);
    const diary: Diary = new Diary(cache, outbox, conflicts, options);
    const lastMonth = addMonths(monthOf(localDay(now())), -1);
    // A month that cannot be read must not keep the rest shut. The screens ask for it again.
    await Promise.all(
      COLLECTIONS.map((name) => cache.load(name, monthsForToday(name, cache.months(name), lastMonth))),
    ).catch((error: unknown) => logFailure('Opening the diary', error));
    return diary;
  }

  get profile(): Profile {
    const cached = this.cache.progress.profile!;
    const { id, email, emailChange, createdAt, updatedAt, version } = cached;
    const unsent = this.outbox.find('profile', PROFILE_ID)?.fields as ProfileFields | undefined;
    return unsent ? { ...unsent, id, email, emailChange, createdAt, updatedAt, version } : cached;
  }

  /** Loads the months that `look` says it lacks until it has an answer. */
  async read<T>(collection: Collection, look: (view: DiaryView) => Lookup<T>): Promise<T> {
    for (;;) {
      const lookup = look(this.view);
      if (!lookup.missing) return lookup.found;
      await this.cache.load(collection, lookup.missing);
    }
  }

  /** The arguments are those of a `RecordEdit`. */
  async save<C extends Collection>(
    collection: C,
    input: unknown,
    id: string,
    opened?: object | null,
  ): Promise<Entry<C>> {
    const [queued] = await this.edit([{ collection, id, fields: input ?? null, opened }]);
    return this.view.entryOf(queued!.write) as unknown as Entry<C>;
  }

  async saveProfile(change: Partial<ProfileFields>, opened: object = this.profile): Promise<void> {
    const fields = valueOf(checkProfile({ ...opened, ...change }, presentOnDevice(this.options.now())));
    await this.enqueue([{ collection: 'profile', id: PROFILE_ID, fields, opened }]);
  }

  async delete(collection: Collection, id: string, opened?: object): Promise<void> {
    await this.edit([{ collection, id, opened }]);
  }

  /** One write to the disk and one redraw. If any edit is refused, none is made. */
  async apply(edits: RecordEdit[]): Promise<AppliedEdit[]> {
    return (await this.edit(edits)).map(({ write: { collection, id, fields }, before }) => ({
      collection: collection as Collection,
      id,
      before,
      after: fields,
    }));
  }

  /** Takes back what `apply` did since the diary was opened, in one step too. */
  async undo(applied: AppliedEdit[]): Promise<Reversal> {
    const edits: RecordEdit[] = [];
    const changedSince: AppliedEdit[] = [];
    for (const edit of applied) {
      const { collection, id, before, after } = edit;
      if (collection === 'plans' && !after) throw new Error('A deleted treatment cannot be put back.');
      const current = this.fieldsOf(edit);
      if (sameFields(current, before)) continue;
      if (sameFields(current, after)) edits.push({ collection, id, fields: before, opened: after ?? null });
      else changedSince.push(edit);
    }
    return { undone: await this.apply(edits), changedSince };
  }

  /** Gives up an unsent write, so that the server's version shows again. */
  discard(collection: Target, id: string): Promise<void> {
    const isUnsentPlan = collection === 'plans' && !this.cache.find('plans', id);
    return this.discardAll([{ collection, id }, ...(isUnsentPlan ? this.unsentLogsOf(id) : [])]);
  }

  async retry(collection: Target, id: string): Promise<void> {
    const write = this.outbox.find(collection, id);
    if (write) this.outbox.set(write, { ...write, refusal: undefined });
    this.announce();
    await this.outbox.save();
  }

  /** Changes only what clashed. A plan's deletion is final, so a deleted plan comes back under `newId`. */
  async takeOtherVersion(conflict: Conflict, newId: string, fields = conflict.other): Promise<void> {
    const { collection, id, kept } = conflict;
    const isDeletedPlan = collection === 'plans' && !kept;
    if (collection !== 'profile') await this.read(collection, (view) => view.one(collection, id));
    await this.enqueue([{ collection, id: isDeletedPlan ? newId : id, fields, opened: kept ?? null }]);
    await this.dismissConflict(conflict);
  }

  async dismissConflict(conflict: Conflict): Promise<void> {
    this.conflicts.remove(conflict);
    this.options.onChange();
    await this.conflicts.save();
  }

  /** Queues all that a copy from another account has and this diary lacks. Safe to repeat. */
  async adopt(held: Diary): Promise<void> {
    const [cached] = await Promise.all([held.cache.readAll(), this.cache.readAll()]);
    const synced = cached.filter(({ collection, id }) => !held.outbox.find(collection, id));
    for (const item of [
      ...synced.map((change) => ({ ...change, ...toBase(change) })),
      ...held.outbox.all(),
    ]) {
      const { unsent, cached: base } = this.versionsOf(item);
      const [mine, current] = [revisionOf(item), unsent ?? base];
      const theirs = current && revisionOf(current);
      const { merged = mine, clash } = theirs ? merge(item.collection, { mine, theirs, now: Infinity }) : {};
      if (clash) this.conflicts.add(item, { ...clash, kind: 'clash' });
      if (merged !== theirs)
        this.outbox.set(item, { ...merged, base: unsent ? unsent.base : base, isResend: true });
    }
    for (const conflict of held.conflicts.all()) this.conflicts.add(conflict, conflict);
    await this.persist().finally(() => this.announce());
  }

  /**
   * Stores what syncing has changed in memory, in an order that a crash cannot hurt: what only this device has, then
   * what the server said, and last the removal of the writes that it has taken.
   */
  persist(): Promise<void> {
    const { cache, conflicts, outbox } = this;
    const saveOwn = (): Promise<void> => conflicts.save().then(() => outbox.save());
    return this.serially(() => outbox.removeFinished(() => cache.save(saveOwn)));
  }

  versionsOf({ collection, id }: Address): { unsent?: Write; cached?: Base } {
    const { cache } = this;
    const item =
      collection === 'profile'
        ? cache.progress.profile
        : (cache.find(collection, id) ?? cache.findTombstone(collection, id));
    return {
      unsent: this.outbox.find(collection, id),
      cached: item && toBase({ ...item, collection } as Change),
    };
  }

  private fieldsOf(address: Address): object | undefined {
    const { unsent, cached } = this.versionsOf(address);
    return (unsent ?? cached)?.fields;
  }

  private async edit(edits: RecordEdit[]): Promise<Queued[]> {
    const present = presentOnDevice(this.options.now());
    const checked: CheckedEdit[] = [];
    const removedLogs: Entry<'doses'>[] = [];
    for (const { collection, id, fields: input, opened } of edits) {
      if (input === undefined) {
        const entry = await this.read(collection, (view) => view.one(collection, id));
        if (entry && 'planId' in entry) removedLogs.push(entry);
        checked.push({ collection, id, opened });
      } else {
        const fields = valueOf(checkRecord(collection, input, present));
        const day =
          RECORD_TYPES[collection].addressedBy === 'date' ? recordDay(collection, fields) : undefined;
        if (day) await this.cache.load(collection, [monthOf(day)]);
        checked.push({ collection, id: day ?? id, fields, opened });
      }
    }
    if (new Set(checked.map(addressOf)).size < checked.length)
      throw new InvalidRecord('Nothing was saved, because one entry was given twice.', {});
    await noteLogEdits(this, removedLogs, new Set(checked.flatMap(({ id, fields }) => (fields ? id : []))));
    const queued = await this.enqueue(checked);
    for (const { collection, id, fields } of checked)
      if (collection === 'plans' && !fields) await this.discardAll(this.unsentLogsOf(id));
    return queued;
  }

  private async enqueue(edits: CheckedEdit[]): Promise<Queued[]> {
    let before: (object | undefined)[] = [];
    const isByUser = edits.some(({ collection }) => collection !== 'activity');
    const alongside = isByUser ? this.options.storedWithEdit : undefined;
    const writes = await this.outbox.put(async () => {
      before = edits.map((edit) => this.fieldsOf(edit));
      const merged = edits.map((edit, at) => {
        const { collection, opened, fields: saved } = edit;
        const { fields, clash } = mergeForm(collection, { opened, current: before[at], saved });
        if (saved && !fields)
          throw new InvalidRecord('This was not saved, because the treatment has been deleted.', {});
        return { edit, fields, clash, versions: this.versionsOf(edit) };
      });
      for (const { edit, clash } of merged) if (clash) this.conflicts.add(edit, { ...clash, kind: 'clash' });
      if (merged.some(({ clash }) => clash)) await this.conflicts.save();
      return merged.map(({ edit, versions, fields }): [Address, WriteContent] => [
        edit,
        edited(edit.collection, versions, fields, this.clock),
      ]);
    }, alongside);
    this.announce();
    return writes.map((write, at) => ({ write, before: before[at] }));
  }

  private unsentLogsOf(planId: string): Write[] {
    return this.outbox.all().filter((write) => planIdOf(write) === planId);
  }

  private async discardAll(addresses: Address[]): Promise<void> {
    await this.outbox.discard(addresses);
    this.announce();
  }

  /** Redraws the screens and starts sending. */
  announce(): void {
    this.options.onChange();
    this.options.onWork({ pull: false });
  }
}
