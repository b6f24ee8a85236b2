import { randomUUID } from 'node:crypto';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import {
  checkRecord,
  COLLECTIONS,
  presentAnywhere,
  RECORD_TYPES,
  type Collection,
} from '@symptom-diary/core/records';
import { changeAccount } from '../account/change';
import type { Context } from '../context';
import { accept, ApiError } from '../http/errors';
import { asJson, asObject } from '../http/json';
import { documented } from '../http/openapi';
import { ADDRESS_SCHEMAS, addressedTo, readId } from './addresses';
import { describeCollection } from './described';
import { listRecords } from './lists';
import { rowJson, selectRow, type RecordKey, type ShownRow } from './rows';
import { readStamp } from './stamps';
import { deleteRecord, putRecord } from './writes';

function collectionRoutes(app: FastifyInstance, context: Context, collection: Collection): void {
  const { addressedBy, one } = RECORD_TYPES[collection];
  const docs = describeCollection(collection, ADDRESS_SCHEMAS[addressedBy]);
  const itemPath = `/${collection}/:${addressedBy}`;

  function keyOf(request: FastifyRequest, address: unknown): RecordKey {
    const id = readId(collection, asObject(address)[addressedBy]);
    return { account_id: request.accountId, collection, id };
  }

  async function write(request: FastifyRequest, address: unknown): Promise<string> {
    const body = asObject(request.body);
    const stamping = readStamp(body.updatedAt, context.now());
    const key = keyOf(request, address);
    const fields = accept(checkRecord(collection, addressedTo(key, body), presentAnywhere(stamping.now)));
    const { standing } = await changeAccount(context, request.accountId, (change) =>
      putRecord(change, key, fields, stamping),
    );
    // With no base, a write loses only to something that stands.
    return rowJson(standing as ShownRow);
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
    const key = keyOf(request, request.params);
    await changeAccount(context, request.accountId, (change) => deleteRecord(change, key, stamping));
    reply.code(204);
  });
}

export function recordRoutes(app: FastifyInstance, context: Context): void {
  for (const collection of COLLECTIONS) collectionRoutes(app, context, collection);
}
