// The sync calls, for the OpenAPI document.
import * as z from 'zod/mini';
import {
  CHECKPOINT_HEADER,
  MOST_BATCH_WRITES,
  NO_CHECKPOINT,
  SCHEMA_HEADER,
  SCHEMA_VERSION,
} from '@symptom-diary/core/api';
import { field } from '@symptom-diary/core/records';
import { changeSchema, errorSchema, type RouteDoc } from '../http/openapi';
import { batchSchema, batchWriteSchema } from './batch';
import { changesQuerySchema } from './changes';

const header = (description: string): z.ZodMiniType => z.optional(z.string().check(z.meta({ description })));

export const syncHeadersSchema = z.object({
  [SCHEMA_HEADER]: header(`The version of the record types that the caller knows: ${SCHEMA_VERSION}`),
  [CHECKPOINT_HEADER]: header(`The latest that an answer gave in this header, or "${NO_CHECKPOINT}"`),
});

const resultSchema = z.union([
  z.object({ outcome: z.literal('stored'), standing: changeSchema }),
  z.object({ outcome: z.literal('stale'), standing: z.nullable(changeSchema) }),
  z.object({ outcome: z.literal('refused'), error: errorSchema }),
]);

export const SYNC_DOCS: Record<'list' | 'write' | 'wait', RouteDoc> = {
  list: {
    summary: 'List what has changed since a cursor',
    query: changesQuerySchema,
    answer: z.object({
      items: z.array(changeSchema),
      cursor: z.string(),
      more: z.boolean(),
      progress: z.number(),
    }),
  },
  write: {
    summary: 'Store a batch of writes',
    body: z.extend(batchSchema, { writes: field.list('writes', batchWriteSchema, MOST_BATCH_WRITES) }),
    answer: z.object({ results: z.array(resultSchema) }),
  },
  wait: {
    summary: 'Wait for a change after a cursor',
    query: z.pick(changesQuerySchema, { cursor: true }),
    answer: z.object({ changed: z.boolean() }),
  },
};
