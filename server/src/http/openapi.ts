// The OpenAPI document, made from the schemas that check the requests.
import swagger from '@fastify/swagger';
import type { FastifyContextConfig, FastifyInstance, FastifySchema } from 'fastify';
import * as z from 'zod/mini';
import { COLLECTIONS, field, profileSchema } from '@symptom-diary/core/records';
import { version } from '../../../package.json';
import { stampSchema } from '../records/stamps';
import { STATUS_OF } from '@symptom-diary/core/api';

export interface RouteDoc {
  summary: string;
  isPublic?: boolean;
  headers?: z.ZodMiniType;
  params?: z.ZodMiniType;
  query?: z.ZodMiniType;
  body?: z.ZodMiniType;
  /** Without one the call answers 204. */
  answer?: z.ZodMiniType;
  status?: number;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    doc?: RouteDoc;
  }
}

export function documented(doc: RouteDoc, config?: FastifyContextConfig): { config: FastifyContextConfig } {
  return { config: { ...config, doc } };
}

const instant = field.instant();
const stamps = { id: z.string(), updatedAt: instant, version: z.int() };
const changedAt = z.optional(z.record(z.string(), z.int()));

/** The fields as a client writes them. */
export function stamped({ shape }: z.ZodMiniObject): z.ZodMiniObject {
  return z.object({ ...shape, ...stampSchema.shape });
}

/** The fields as the server answers them. */
export function stored({ shape }: z.ZodMiniObject): z.ZodMiniObject {
  return z.object({ ...shape, ...stamps, createdAt: instant, changedAt });
}

export const tombstoneSchema = z.object({ ...stamps, deleted: z.literal(true) });

export const profileAnswerSchema = z.extend(stored(profileSchema), {
  email: z.string(),
  emailChange: z.optional(z.object({ email: z.string(), dueAt: instant, blocked: z.optional(z.boolean()) })),
  deletionRequestedAt: z.optional(instant),
});

export const signInAnswerSchema = z.object({ token: z.string(), profile: profileAnswerSchema });

export const changeSchema = z.looseObject({
  collection: z.enum([...COLLECTIONS, 'profile']),
  ...stamps,
  changedAt,
});

export const errorSchema = z.object({
  code: z.enum(Object.keys(STATUS_OF)),
  message: z.string(),
  fields: z.optional(z.record(z.string(), z.string())),
});

function toJsonSchema(schema: z.ZodMiniType | undefined): object | undefined {
  if (!schema) return undefined;
  const converted = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  delete converted.$schema;
  return { ...converted };
}

function toOperation(url: string, doc: RouteDoc | undefined): FastifySchema {
  if (!doc) return { hide: true };
  const success = doc.answer
    ? { [doc.status ?? 200]: { description: 'Done', ...toJsonSchema(doc.answer) } }
    : { 204: { description: 'Done', type: 'null' } };
  return {
    summary: doc.summary,
    tags: url.split('/').slice(1, 2),
    security: doc.isPublic ? [] : [{ token: [] }],
    headers: toJsonSchema(doc.headers),
    params: toJsonSchema(doc.params),
    querystring: toJsonSchema(doc.query),
    body: toJsonSchema(doc.body),
    response: { ...success, default: { description: 'Refused or failed', ...toJsonSchema(errorSchema) } },
  };
}

/** Call before any route is added. The document is built when it is first asked for. */
export async function publishOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Symptom diary', version },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform: ({ url, route }) => ({ url, schema: toOperation(url, route.config?.doc) }),
  });
  app.get('/openapi.json', () => app.swagger());
}
