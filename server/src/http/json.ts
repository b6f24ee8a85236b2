import type { FastifyInstance, FastifyReply } from 'fastify';
import { invalidField } from './errors';

/** Accepts JSON, and an empty body of any type, which clients send with calls that take none. */
export function parseJsonBodies(app: FastifyInstance): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'string' }, (request, body: string, done) => {
    if (body === '') return done(null, undefined);
    if (!/^application\/json\b/i.test(request.headers['content-type'] ?? '')) {
      return done(invalidField('body', 'The body must be sent as application/json.'));
    }
    let parsed: unknown;
    try {
      parsed = JSON.parse(body);
    } catch {
      return done(invalidField('body', 'The body is not valid JSON.'));
    }
    done(null, parsed);
  });
}

export function asObject(body: unknown): Record<string, unknown> {
  if (typeof body === 'object' && body !== null && !Array.isArray(body))
    return body as Record<string, unknown>;
  throw invalidField('body', 'The body must be a JSON object.');
}

/** Marks text that is already JSON, so that stored records are sent without being parsed. */
export function asJson(reply: FastifyReply, json: string): string {
  reply.header('content-type', 'application/json; charset=utf-8');
  return json;
}
