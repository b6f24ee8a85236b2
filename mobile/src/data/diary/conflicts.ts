// Versions that lost to another. Each is kept on the device that found it, until the user has seen it.
import { sameFields } from '@symptom-diary/core/merge';
import { toStamp } from '@symptom-diary/core/time';
import type { KeyValueStore } from '../../services/storage/types';
import { createSerialQueue } from '../serialQueue';
import { parseStored } from '../storedJson';
import { addressOf, idOf, type Address } from './write';

interface Versions {
  /**
   * `bothRemoved`: two carers each removed one of a dose's two logs, and `other` is the one removed here.
   * `planDeleted`: `other` is an unsent log with a note, whose plan has gone. It cannot be taken.
   */
  kind: 'clash' | 'bothRemoved' | 'planDeleted';
  /** The fields that stand, and those that do not. Absent for a deletion. */
  kept?: object;
  other?: object;
  keptIsMine: boolean;
}

export interface Conflict extends Address, Versions {
  key: string;
  foundAt: string;
}

const PREFIX = 'conflicts/';

export class Conflicts {
  private readonly unsaved = new Set<Conflict>();
  private readonly serially = createSerialQueue();

  private constructor(
    private readonly store: KeyValueStore,
    private readonly now: () => Date,
    private conflicts: Conflict[],
  ) {}

  static async open(store: KeyValueStore, now: () => Date): Promise<Conflicts> {
    const texts = await store.read((await store.keys(PREFIX)).sort());
    return new Conflicts(
      store,
      now,
      texts.flatMap((text) => parseStored<Conflict>(text, ({ key }) => !!key) ?? []),
    );
  }

  /** Oldest first. */
  all(): Conflict[] {
    return this.conflicts;
  }

  /** In memory, until the next `save`. A write that is sent again finds its clash again, which is kept once. */
  add(item: Address, { kind, kept, other, keptIsMine }: Versions): void {
    const address = addressOf(item);
    if (this.conflicts.some((known) => addressOf(known) === address && sameFields(known.other, other)))
      return;
    const foundAt = toStamp(this.now());
    const key = `${PREFIX}${foundAt}/${Math.random().toString(36).slice(2)}`;
    const conflict = {
      key,
      foundAt,
      collection: item.collection,
      id: idOf(item),
      kind,
      kept,
      other,
      keptIsMine,
    };
    this.conflicts = [...this.conflicts, conflict];
    this.unsaved.add(conflict);
  }

  /** In memory, until the next `save`. */
  remove(conflict: Conflict): void {
    this.conflicts = this.conflicts.filter(({ key }) => key !== conflict.key);
    this.unsaved.add(conflict);
  }

  save(): Promise<void> {
    return this.serially(async () => {
      const changed = [...this.unsaved];
      const standing = new Set(this.conflicts);
      this.unsaved.clear();
      try {
        await this.store.write(
          changed.filter((one) => standing.has(one)).map((one) => [one.key, JSON.stringify(one)]),
        );
        await this.store.remove(changed.filter((one) => !standing.has(one)).map(({ key }) => key));
      } catch (error) {
        for (const conflict of changed) this.unsaved.add(conflict);
        throw error;
      }
    });
  }
}
