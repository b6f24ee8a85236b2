import * as z from 'zod/mini';
import { field, RECORD_TYPES, type Collection } from '@symptom-diary/core/records';
import { tombstoneSchema, stamped, stored, type RouteDoc } from '../http/openapi';
import { listQuerySchema } from './lists';
import { stampSchema } from './stamps';

type Verb = 'create' | 'replace' | 'read' | 'list' | 'remove';

/** A collection's five calls, for the OpenAPI document. */
export function describeCollection(collection: Collection, params: z.ZodMiniType): Record<Verb, RouteDoc> {
  const { schema, addressedBy, one, many } = RECORD_TYPES[collection];
  const body = stamped(schema());
  const record = stored(schema());
  const standing = z.union([record, tombstoneSchema]);
  return {
    create: {
      summary: `Add one ${one}`,
      body: addressedBy === 'id' ? z.safeExtend(body, { id: z.optional(field.uuid('id')) }) : body,
      status: 201,
      answer: standing,
    },
    replace: { summary: `Add or replace one ${one}`, params, body, answer: standing },
    read: { summary: `Read one ${one}`, params, answer: record },
    list: {
      summary: `List ${many} by day`,
      query: listQuerySchema,
      answer: z.object({ items: z.array(record), next: z.nullable(z.string()) }),
    },
    remove: { summary: `Delete one ${one}`, params, query: stampSchema },
  };
}
