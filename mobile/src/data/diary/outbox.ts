// Writes that the server has not yet answered. Each is a stored value of its own, so one cannot damage another.
import type { Collection } from '@symptom-diary/core/records';
import type { KeyValueStore } from '../../services/storage/types';
import { createTurns } from '../inTurn';
import { parseStored } from '../storedJson';

export type Target = Collection | 'profile';

export interface Write {
  collection: Target;
  id: string;
  /** Absent for a deletion. */
  fields?: object;
  createdAt: string;
  updatedAt: string;
  /** Its place in the queue. */
  order: number;
  /** The server's reason, once it has refused this write. */
  refusal?: string;
}

const OUTBOX_PREFIX = 'outbox/';
const SET_ASIDE_PREFIX = 'damaged/';

function keyOf(collection: Target, id: string): string {
  return `${OUTBOX_PREFIX}${collection}/${id}`;
}

export function planIdOf(write: Write): string | undefined {
  return (write.fields as { planId?: string } | undefined)?.planId;
}

/** Holds one write for each record: a later one carries the whole record, and takes the earlier one's place. */
export class Outbox {
  private readonly writes = new Map<string, Write>();
  private readonly unreadable = new Map<string, string>();
  private readonly inTurn = createTurns();
  private lastOrder = 0;

  private constructor(
    private readonly store: KeyValueStore,
    private readonly onChange: (collection: Target) => void,
  ) {}

  static async open(store: KeyValueStore, onChange: (collection: Target) => void): Promise<Outbox> {
    const outbox = new Outbox(store, onChange);
    const keys = await store.keys(OUTBOX_PREFIX);
    const texts = keys.length > 0 ? await store.read(keys) : [];
    const writes = keys.flatMap((key, at) => {
      const write = parseStored<Write>(
        texts[at],
        ({ collection, id, updatedAt }) => keyOf(collection, id) === key && Date.parse(updatedAt) > 0,
      );
      if (!write) outbox.unreadable.set(key, texts[at] ?? '');
      return write ?? [];
    });
    for (const write of writes.sort((a, b) => a.order - b.order)) {
      outbox.writes.set(keyOf(write.collection, write.id), write);
      outbox.lastOrder = write.order;
    }
    return outbox;
  }

  /** In the order of the queue. */
  all(): Write[] {
    return [...this.writes.values()];
  }

  /** The collection of each stored write that could not be read. */
  damaged(): string[] {
    return [...this.unreadable.keys()].map((key) => key.split('/')[1] ?? '');
  }

  find(collection: Target, id: string): Write | undefined {
    return this.writes.get(keyOf(collection, id));
  }

  /** The next write to send. A log waits for its plan, without which the server would refuse it. */
  next(): Write | undefined {
    for (const write of this.writes.values()) {
      if (!write.refusal && !this.find('plans', planIdOf(write) ?? '')) return write;
    }
    return undefined;
  }

  /** `compose` is given the write that this one replaces, and gives undefined to leave it be. */
  put(
    collection: Target,
    id: string,
    compose: (earlier?: Write) => Omit<Write, 'collection' | 'id' | 'order'> | undefined,
  ): Promise<void> {
    return this.inTurn(async () => {
      const key = keyOf(collection, id);
      const earlier = this.writes.get(key);
      const content = compose(earlier);
      if (!content) return;
      const write = { ...content, collection, id, order: earlier?.order ?? ++this.lastOrder };
      await this.store.write([[key, JSON.stringify(write)]]);
      this.writes.set(key, write);
      this.onChange(collection);
    });
  }

  /** Does nothing if the user has replaced that write meanwhile. */
  amend(write: Write, change: Partial<Pick<Write, 'updatedAt' | 'refusal'>>): Promise<void> {
    return this.put(write.collection, write.id, (current) =>
      current === write ? { ...write, ...change } : undefined,
    );
  }

  /** Spares any that the user has replaced meanwhile. */
  remove(writes: Write[]): Promise<void> {
    return this.inTurn(async () => {
      const current = writes.filter((write) => this.find(write.collection, write.id) === write);
      await this.store.remove(current.map(({ collection, id }) => keyOf(collection, id)));
      for (const { collection, id } of current) this.writes.delete(keyOf(collection, id));
      for (const collection of new Set(current.map((write) => write.collection))) this.onChange(collection);
    });
  }

  /** For when the user has been told. The text is kept, in case it can be recovered by hand. */
  setDamagedAside(): Promise<void> {
    return this.inTurn(async () => {
      const damaged = [...this.unreadable];
      await this.store.write(damaged.map(([key, text]) => [SET_ASIDE_PREFIX + key, text]));
      await this.store.remove(damaged.map(([key]) => key).filter((key) => !this.writes.has(key)));
      this.unreadable.clear();
    });
  }
}
