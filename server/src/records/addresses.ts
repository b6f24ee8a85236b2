import * as z from 'zod/mini';
import { checkWith, field, RECORD_TYPES, type Collection } from '@symptom-diary/core/records';
import { accept, invalidField } from '../http/errors';
import type { RecordKey } from './rows';

export const ADDRESS_SCHEMAS: Record<'id' | 'date', z.ZodMiniType<Record<string, string>>> = {
  id: z.object({ id: field.uuid('id') }),
  date: z.object({ date: field.day('Date') }),
};

/** The UUID or date that names a record, as it is stored. */
export function readId(collection: Collection, address: unknown): string {
  const { addressedBy } = RECORD_TYPES[collection];
  return accept(checkWith(ADDRESS_SCHEMAS[addressedBy], { [addressedBy]: address }))[addressedBy] as string;
}

/** A write's fields, with the date that its address gives. They may not name another record. */
export function addressedTo({ collection, id }: RecordKey, body: Record<string, unknown>): object {
  const { addressedBy } = RECORD_TYPES[collection];
  const named = body[addressedBy] ?? id;
  if (typeof named !== 'string' || named.toLowerCase() !== id) {
    throw invalidField(addressedBy, `The ${addressedBy} in the body must be the one in the address.`);
  }
  return addressedBy === 'date' ? { ...body, date: id } : body;
}
