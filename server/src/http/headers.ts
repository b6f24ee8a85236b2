import type { FastifyReply } from 'fastify';
import { SERVER_TIME_HEADER } from '@symptom-diary/core/api';
import type { Context } from '../context';

/** Sets what every answer carries. The browser build's own cache and security headers are kept. */
export function setCommonHeaders({ settings, now }: Context, reply: FastifyReply): void {
  reply.header(SERVER_TIME_HEADER, now().getTime());
  reply.header('x-content-type-options', 'nosniff');
  if (!reply.hasHeader('cache-control')) reply.header('cache-control', 'no-store');
  if (settings.tls || settings.trustProxy) reply.header('strict-transport-security', 'max-age=31536000');
}
