// Writes that the server has not yet taken. Each is a stored value of its own, so one cannot damage another.
import type { KeyValueStore } from '../../services/storage/types';
import { createSerialQueue } from '../serialQueue';
import { parseStored } from '../storedJson';
import {
  addressOf,
  hasGuessedStamp,
  idOf,
  planIdOf,
  type Address,
  type Target,
  type Write,
  type WriteContent,
} from './write';

const OUTBOX_PREFIX = 'outbox/';
const SET_ASIDE_PREFIX = 'damaged/';

function keyOf(address: Address): string {
  return OUTBOX_PREFIX + addressOf(address);
}

/**
 * Holds one write for each record. What the user does (`put`, `discard`) shows once it is on disk. What syncing does
 * (`set`, `finish`) shows at once and is stored later, since the older write on disk is safe to send again.
 */
export class Outbox {
  private readonly writes = new Map<string, Write>();
  private readonly unreadable = new Map<string, string>();
  private readonly unsaved = new Set<string>();
  private readonly finished = new Set<string>();
  private readonly serially = createSerialQueue();
  private lastOrder = 0;

  private constructor(
    private readonly store: KeyValueStore,
    private readonly onStale: (collection: Target) => void,
  ) {}

  static async open(store: KeyValueStore, onStale: (collection: Target) => void): Promise<Outbox> {
    const outbox = new Outbox(store, onStale);
    const keys = await store.keys(OUTBOX_PREFIX);
    const texts = await store.read(keys);
    const writes = keys.flatMap((key, at) => {
      const write = parseStored<Write>(
        texts[at],
        (stored) => keyOf(stored) === key && Date.parse(stored.updatedAt) >= 0,
      );
      if (!write) outbox.unreadable.set(key, texts[at] ?? '');
      return write ?? [];
    });
    for (const write of writes.sort((a, b) => a.order - b.order)) {
      outbox.writes.set(keyOf(write), write);
      outbox.lastOrder = write.order;
    }
    return outbox;
  }

  /** In the order of the queue. */
  all(): Write[] {
    return [...this.writes.values()];
  }

  /** A log waits for its plan, without which the server would refuse it. */
  sendable(): Write[] {
    return this.all().filter(
      (write) => !write.refusal && !hasGuessedStamp(write) && !this.find('plans', planIdOf(write) ?? ''),
    );
  }

  /** The collection of each stored write that could not be read. */
  damaged(): string[] {
    return [...this.unreadable.keys()].map((key) => key.split('/')[1] ?? '');
  }

  find(collection: Target, id: string): Write | undefined {
    return this.writes.get(keyOf({ collection, id }));
  }

  /** One write to the disk, however many records. `compose` runs once every earlier `put` shows. */
  put(
    compose: () => Promise<[Address, WriteContent][]>,
    alongside?: () => [string, string][],
  ): Promise<Write[]> {
    return this.serially(async () => {
      const writes = (await compose()).map(([address, content]) => this.queued(address, content));
      const entries = writes.map((write): [string, string] => [keyOf(write), JSON.stringify(write)]);
      await this.store.write([...entries, ...(alongside?.() ?? [])]);
      return writes.map((write) => this.show(write));
    });
  }

  discard(addresses: Address[]): Promise<void> {
    return this.serially(async () => {
      await this.store.remove(addresses.map(keyOf));
      for (const address of addresses) this.hide(address);
    });
  }

  set(address: Address, content: WriteContent): Write {
    this.unsaved.add(keyOf(address));
    return this.show(this.queued(address, content));
  }

  finish(address: Address): void {
    this.finished.add(keyOf(address));
    this.hide(address);
  }

  /** Stores what `set` changed. */
  save(): Promise<void> {
    return this.serially(async () => {
      const writes = [...this.unsaved].flatMap((key) => this.writes.get(key) ?? []);
      await this.store.write(writes.map((write) => [keyOf(write), JSON.stringify(write)]));
      for (const write of writes)
        if (this.writes.get(keyOf(write)) === write) this.unsaved.delete(keyOf(write));
    });
  }

  /** Takes the writes finished so far off the disk, once `storeAnswers` has succeeded. */
  async removeFinished(storeAnswers: () => Promise<void>): Promise<void> {
    const answered = [...this.finished];
    await storeAnswers();
    await this.serially(async () => {
      await this.store.remove(answered.filter((key) => !this.writes.has(key)));
      for (const key of answered) this.finished.delete(key);
    });
  }

  /** For when the user has been told. The text is kept, in case it can be recovered by hand. */
  setDamagedAside(): Promise<void> {
    return this.serially(async () => {
      const damaged = [...this.unreadable];
      await this.store.write(damaged.map(([key, text]) => [SET_ASIDE_PREFIX + key, text]));
      await this.store.remove(damaged.map(([key]) => key).filter((key) => !this.writes.has(key)));
      this.unreadable.clear();
    });
  }

  /** A later write takes the earlier one's place in the queue. */
  private queued(address: Address, content: WriteContent): Write {
    const order = this.writes.get(keyOf(address))?.order ?? ++this.lastOrder;
    return { ...content, collection: address.collection, id: idOf(address), order };
  }

  private show(write: Write): Write {
    this.writes.set(keyOf(write), write);
    this.onStale(write.collection);
    return write;
  }

  private hide(address: Address): void {
    this.writes.delete(keyOf(address));
    this.unsaved.delete(keyOf(address));
    this.onStale(address.collection);
  }
}
