import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyInstance } from 'fastify';
import * as z from 'zod/mini';
import { CHECKPOINT_HEADER, SERVER_TIME_HEADER, type ServerInfo } from '@symptom-diary/core/api';
import { accessRoutes } from './account/accessRoutes';
import type { Deletions } from './account/deletions';
import { deletionRoute, profileRoutes } from './account/routes';
import { signInRoutes, signOutRoute } from './auth/routes';
import { authenticate } from './auth/sessions';
import type { Context } from './context';
import { ApiError, BODY_LIMIT_KIB, sendError, toApiError } from './http/errors';
import { setCommonHeaders } from './http/headers';
import { parseJsonBodies } from './http/json';
import { networkOf } from './http/network';
import { documented, publishOpenApi } from './http/openapi';
import { logFailure } from './log';
import { lookupRoute } from './medications/routes';
import { recordRoutes } from './records/routes';
import { guardDiary } from './sync/guards';
import { syncRoutes } from './sync/routes';

/** A server with no routes yet, whose every answer has the common headers and every error the one shape. */
export function createApp(context: Context): FastifyInstance {
  const { tls, trustProxy } = context.settings;
  const app = Fastify({
    ...(tls && { https: tls }),
    trustProxy,
    bodyLimit: BODY_LIMIT_KIB * 1024,
    requestTimeout: 60_000,
    // Fastify's own 503 lacks our headers, so a request that arrives while closing is served instead.
    return503OnClosing: false,
    frameworkErrors(error, _, reply) {
      setCommonHeaders(context, reply);
      sendError(reply, toApiError(error));
    },
  });
  app.decorateRequest('accountId', '');
  parseJsonBodies(app);
  app.addHook('onSend', (_request, reply, payload, done) => {
    setCommonHeaders(context, reply);
    done(null, payload);
  });
  app.setErrorHandler((error, request, reply) => {
    const answer = toApiError(error, request.routeOptions.bodyLimit);
    if (answer !== error && ['internal', 'unavailable'].includes(answer.code)) {
      logFailure(context.log, `${request.method} ${request.routeOptions.url}`, error);
    }
    sendError(reply, answer);
  });
  app.setNotFoundHandler((_, reply) => sendError(reply, new ApiError('not_found', 'There is no such call.')));
  return app;
}

function healthRoute(app: FastifyInstance, { database, settings }: Context): void {
  const answer = z.object({ status: z.literal('ok'), googleClientId: z.optional(z.string()) });
  app.get(
    '/health',
    documented({ summary: 'Check that the database answers', isPublic: true, answer }),
    async (): Promise<ServerInfo> => {
      await database.check();
      return { status: 'ok', googleClientId: settings.googleClientIds[0] };
    },
  );
}

export async function addApi(app: FastifyInstance, context: Context, deletions: Deletions): Promise<void> {
  const { devOrigins, limits } = context.settings;
  if (devOrigins.length > 0) {
    await app.register(cors, {
      origin: devOrigins,
      methods: ['GET', 'POST', 'PUT', 'DELETE'],
      exposedHeaders: [SERVER_TIME_HEADER, CHECKPOINT_HEADER, 'retry-after'],
    });
  }
  const noCounts = { 'x-ratelimit-limit': false, 'x-ratelimit-remaining': false, 'x-ratelimit-reset': false };
  await app.register(rateLimit, {
    global: false,
    max: limits.requestsPerMinute,
    timeWindow: 60_000,
    keyGenerator: networkOf,
    addHeadersOnExceeding: noCounts,
    errorResponseBuilder: (_, { max }) =>
      new ApiError('rate_limited', `A network can make ${max} requests a minute. Try again shortly.`),
  });
  app.addHook('onRequest', app.rateLimit());
  await publishOpenApi(app);

  healthRoute(app, context);
  signInRoutes(app, context);
  deletionRoute(app, context, deletions);
  await app.register(async (signedIn) => {
    signedIn.addHook('onRequest', (request) => authenticate(context, request));
    signOutRoute(signedIn, context);
    accessRoutes(signedIn, context);
    lookupRoute(signedIn, context);
    await signedIn.register((diary, _, done) => {
      guardDiary(diary, context);
      profileRoutes(diary, context);
      recordRoutes(diary, context);
      syncRoutes(diary, context);
      done();
    });
  });
}
