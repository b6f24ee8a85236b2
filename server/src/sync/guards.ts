// The two headers by which a device makes sure that it and the server mean the same diary.
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { CHECKPOINT_HEADER, NO_CHECKPOINT, SCHEMA_HEADER, SCHEMA_VERSION } from '@symptom-diary/core/api';
import type { Context } from '../context';
import { ApiError, invalidField } from '../http/errors';
import { cursorStale } from './changes';
import { isInHistory, lastCheckpoint } from './checkpoints';
import { syncHeadersSchema } from './described';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The route answers an app of any age. */
    anySchema?: boolean;
  }
}

function checkSchemaVersion({ headers, routeOptions }: FastifyRequest): void {
  const stated = headers[SCHEMA_HEADER];
  if (stated === undefined || routeOptions.config.anySchema) return;
  if (!/^\d+$/.test(String(stated))) {
    throw invalidField(SCHEMA_HEADER, `${SCHEMA_HEADER} must be a whole number.`);
  }
  if (+stated < SCHEMA_VERSION) {
    throw new ApiError('update_required', 'This app is too old for the server. Update it to sync.');
  }
  if (+stated > SCHEMA_VERSION) {
    throw new ApiError('server_outdated', 'The server is older than this app, and must be updated first.');
  }
}

/** Applies to every route that is then added to `app`, whose callers must be signed in. */
export function guardDiary(app: FastifyInstance, { database: { reader } }: Context): void {
  const isKnown = async (accountId: string, checkpoint: string): Promise<boolean> =>
    checkpoint === NO_CHECKPOINT || isInHistory(reader, accountId, checkpoint);

  app.addHook('onRoute', ({ config }) => {
    if (config?.doc) config.doc.headers = syncHeadersSchema;
  });

  app.addHook('preHandler', async (request) => {
    checkSchemaVersion(request);
    const sent = request.headers[CHECKPOINT_HEADER];
    if (sent !== undefined && !(await isKnown(request.accountId, String(sent)))) throw cursorStale();
  });

  app.addHook('onSend', async ({ headers, accountId }, reply) => {
    const sent = headers[CHECKPOINT_HEADER];
    if (sent === undefined || reply.statusCode >= 300) return;
    const current = await lastCheckpoint(reader, accountId);
    // If the history was replaced during the call, the caller keeps its own point and is refused next time.
    const follows = current && (current === sent || (await isKnown(accountId, String(sent))));
    reply.header(CHECKPOINT_HEADER, follows ? current : sent);
  });
}
