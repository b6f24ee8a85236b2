import { randomUUID } from 'node:crypto';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as z from 'zod/mini';
import {
  checkRecord,
  checkWith,
  COLLECTIONS,
  field,
  presentAnywhere,
  RECORD_TYPES,
  type Collection,
} from '@symptom-diary/core/records';
import type { Context } from '../context';
import { accept, ApiError, invalidField } from '../http/errors';
import { asJson, asObject } from '../http/json';
import { changesPageSchema, documented } from '../http/openapi';
import { changesQuerySchema, listChanges } from './changes';
import { describeCollection } from './described';
import { listRecords } from './lists';
import { rowJson, selectRow, type RecordKey } from './rows';
import { readStamp } from './stamps';
import { deleteRecord, putRecord } from './writes';

const ADDRESS_SCHEMAS = {
  id: z.object({ id: field.uuid('id') }),
  date: z.object({ date: field.day('Date') }),
};

function collectionRoutes(app: FastifyInstance, context: Context, collection: Collection): void {
  const { addressedBy, one } = RECORD_TYPES[collection];
  const addressSchema: z.ZodMiniType<Record<string, string>> = ADDRESS_SCHEMAS[addressedBy];
  const docs = describeCollection(collection, addressSchema);
  const itemPath = `/${collection}/:${addressedBy}`;

  function keyOf(request: FastifyRequest, address: unknown): RecordKey {
    const id = accept(checkWith(addressSchema, address))[addressedBy] as string;
    return { account_id: request.accountId, collection, id };
  }

  async function write(request: FastifyRequest, address: unknown): Promise<string> {
    const body = asObject(request.body);
    const stamping = readStamp(body.updatedAt, context.now());
    const key = keyOf(request, address);
    const named = body[addressedBy] ?? key.id;
    if (typeof named !== 'string' || named.toLowerCase() !== key.id) {
      throw invalidField(addressedBy, `The ${addressedBy} in the body must be the one in the address.`);
    }
    const input = addressedBy === 'date' ? { ...body, date: key.id } : body;
    const fields = accept(checkRecord(collection, input, presentAnywhere(stamping.now)));
    return rowJson(await putRecord(context, key, fields, stamping));
  }

  app.post(`/${collection}`, documented(docs.create), async (request, reply) => {
    const { id, date } = asObject(request.body);
    const json = await write(request, { id: id ?? randomUUID(), date });
    return asJson(reply.code(201), json);
  });

  app.put(itemPath, documented(docs.replace), async (request, reply) =>
    asJson(reply, await write(request, request.params)),
  );

  app.get(itemPath, documented(docs.read), async (request, reply) => {
    const [row] = await selectRow(context.database.reader, keyOf(request, request.params));
    if (!row?.fields) throw new ApiError('not_found', `There is no such ${one} in this diary.`);
    return asJson(reply, rowJson(row));
  });

  app.get(`/${collection}`, documented(docs.list), async (request, reply) =>
    asJson(reply, await listRecords(context.database.reader, request.accountId, collection, request.query)),
  );

  app.delete(itemPath, documented(docs.remove), async (request, reply) => {
    const stamping = readStamp(asObject(request.query).updatedAt, context.now());
    await deleteRecord(context, keyOf(request, request.params), stamping);
    reply.code(204);
  });
}

export function recordRoutes(app: FastifyInstance, context: Context): void {
  for (const collection of COLLECTIONS) collectionRoutes(app, context, collection);

  app.get(
    '/changes',
    documented({
      summary: 'List what has changed since a cursor',
      query: changesQuerySchema,
      answer: changesPageSchema,
    }),
    async (request, reply) => {
      return asJson(reply, await listChanges(context.database.reader, request.accountId, request.query));
    },
  );
}
