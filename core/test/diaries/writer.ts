// Writes a diary whose ids and chance events all follow from a seed.
import { createHash } from 'node:crypto';
import {
  COLLECTIONS,
  RECORD_TYPES,
  recordDay,
  whenOf,
  type Collection,
  type FieldsOf,
  type RecordsByCollection,
} from '../../src/records';

export interface Writer {
  records: RecordsByCollection;
  random(): number;
  between(least: number, most: number): number;
  pick<T>(options: readonly T[]): T;
  /** Answers the id. Without `enteredAt`, the record was entered as it happened. */
  add<C extends Collection>(collection: C, fields: FieldsOf<C>, enteredAt?: string): string;
}

export function createWriter(seed: number | string): Writer {
  const records = Object.fromEntries(
    COLLECTIONS.map((collection) => [collection, []]),
  ) as unknown as RecordsByCollection;
  let drawn = 0;
  const draw = (): Buffer => createHash('md5').update(`${seed}/${drawn++}`).digest();
  const random = (): number => draw().readUInt32BE() / 2 ** 32;
  const between = (least: number, most: number): number => least + Math.floor(random() * (most - least + 1));
  return {
    records,
    random,
    between,
    pick: (options) => options[between(0, options.length - 1)]!,
    add(collection, fields, enteredAt) {
      const when = whenOf(collection, fields);
      const stamp =
        enteredAt ?? (when.length > 10 ? when : `${recordDay(collection, fields)}T07:00:00+00:00`);
      const uuid = draw()
        .toString('hex')
        .replace(/^(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-8$4-');
      const id = RECORD_TYPES[collection].addressedBy === 'date' ? when : uuid;
      (records[collection] as object[]).push({
        ...fields,
        id,
        createdAt: stamp,
        updatedAt: stamp,
        version: 0,
      });
      return id;
    },
  };
}
