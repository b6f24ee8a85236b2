import { finished } from 'node:stream';
import type { FastifyInstance } from 'fastify';
import { BATCH_LIMIT_KIB } from '@symptom-diary/core/api';
import type { Context } from '../context';
import { asJson, asObject } from '../http/json';
import { documented } from '../http/openapi';
import { storeBatch } from './batch';
import { listChanges, watchChanges } from './changes';
import { SYNC_DOCS } from './described';

export function syncRoutes(app: FastifyInstance, context: Context): void {
  const { reader } = context.database;

  app.get('/changes', documented(SYNC_DOCS.list), async (request, reply) =>
    asJson(reply, await listChanges(reader, request.accountId, request.query)),
  );

  app.post(
    '/changes',
    { ...documented(SYNC_DOCS.write), bodyLimit: BATCH_LIMIT_KIB * 1024 },
    async (request, reply) => asJson(reply, await storeBatch(context, request.accountId, request.body)),
  );

  app.get('/changes/wait', documented(SYNC_DOCS.wait, { duringDeletion: true }), async (request, reply) => {
    const hasChanged = watchChanges(reader, request.accountId, asObject(request.query).cursor);
    const callerLeft = new Promise((resolve) => finished(reply.raw, resolve));
    return { changed: await context.waiters.wait(request.accountId, hasChanged, callerLeft) };
  });
}
