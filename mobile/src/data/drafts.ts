// Half-filled forms, kept in the account's corner of the store so that they outlast the app being closed.
import { toInstant } from '@symptom-diary/core/time';
import type { KeyValueStore } from '../services/storage/types';
import { StorageFailure } from './accountStorage';
import { logFailure } from './failureLog';
import { createSerialQueue } from './serialQueue';
import { parseStored } from './storedJson';

const PREFIX = 'drafts/';
/** Goes up, with a migration, when a form comes to mean something else by a stored field. */
const FORMAT = 1;
const KEPT_MS = 30 * 24 * 3_600_000;
// Android cannot read back a value of over 2 MB.
const MOST_CHARACTERS = 500_000;

/** A form's state by name. Each is boxed, since JSON would drop one that is undefined. */
export type DraftParts = Record<string, { value?: unknown }>;

export interface Draft {
  format: number;
  startedAt: string;
  storedMs: number;
  parts: DraftParts;
}

function logIfStorage(task: string): (error: unknown) => void {
  // Any other error says that the account has left, and nothing may be written after its wipe.
  return (error) => (error instanceof StorageFailure ? logFailure(task, error) : undefined);
}

/** Read once with the diary, so that a form opens without waiting for the disk. No failure here stops a form. */
export class Drafts {
  private readonly drafts = new Map<string, Draft>();
  private readonly unstored = new Set<string>();
  private readonly saving = new Set<string>();
  private readonly blanked = new Set<string>();
  private readonly serially = createSerialQueue();

  constructor(
    private readonly store: KeyValueStore,
    private readonly now: () => Date,
  ) {}

  load(): Promise<void> {
    return this.read().catch(logIfStorage('Reading drafts'));
  }

  find(subject: string): Draft | undefined {
    return this.drafts.get(subject);
  }

  keep(subject: string, parts: DraftParts): Promise<void> {
    const now = this.now();
    const startedAt = this.find(subject)?.startedAt ?? toInstant(now);
    this.drafts.set(subject, { format: FORMAT, startedAt, storedMs: now.getTime(), parts });
    return this.storeLatest(subject);
  }

  async remove(subject: string): Promise<void> {
    if (this.drafts.delete(subject)) await this.storeLatest(subject);
  }

  /** While `save` runs, the write of an edit blanks this draft too. If the draft is still wanted afterwards, it is put back. */
  async whileSaving<T>(subject: string, save: () => Promise<T>): Promise<T> {
    this.saving.add(subject);
    try {
      return await save();
    } finally {
      this.saving.delete(subject);
      if (this.blanked.delete(subject)) void this.storeLatest(subject);
    }
  }

  /** To be stored in one write with an edit, so that no crash leaves both an entry and the draft that made it. */
  blanks(): [string, string][] {
    const subjects = [...this.saving].filter((subject) => this.drafts.has(subject));
    for (const subject of subjects) this.blanked.add(subject);
    return subjects.map((subject) => [PREFIX + subject, '']);
  }

  private async read(): Promise<void> {
    const keys = await this.store.keys(PREFIX);
    const texts = await this.store.read(keys);
    keys.forEach((key, at) => {
      const subject = key.slice(PREFIX.length);
      const draft = parseStored<Draft>(texts[at], (stored) => this.isUsable(stored));
      if (draft) this.drafts.set(subject, draft);
      else void this.storeLatest(subject);
    });
  }

  private isUsable({ format, storedMs }: Draft): boolean {
    return format === FORMAT && this.now().getTime() - storedMs < KEPT_MS;
  }

  /** Keys typed while the disk is busy share the next write. */
  private storeLatest(subject: string): Promise<void> {
    this.unstored.add(subject);
    return this.serially(async () => {
      if (this.blanked.has(subject) || !this.unstored.delete(subject)) return;
      const draft = this.find(subject);
      const text = draft && JSON.stringify(draft);
      if (text && text.length <= MOST_CHARACTERS) await this.store.write([[PREFIX + subject, text]]);
      else await this.store.remove([PREFIX + subject]);
    }).catch(logIfStorage('Storing a draft'));
  }
}
