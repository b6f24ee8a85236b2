import type { FastifyError, FastifyReply } from 'fastify';
import { STATUS_OF, type ErrorBody, type ErrorCode } from '@symptom-diary/core/api';
import { refusal, type Checked, type FieldMessages } from '@symptom-diary/core/records';
import { DatabaseFailure } from '../db/query';

export const BODY_LIMIT_KIB = 256;

/** An answer other than success, with a message that a patient can act on. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly extra: { fields?: FieldMessages; retryAfterMs?: number } = {},
  ) {
    super(message);
  }
}

export function invalidField(name: string, message: string): ApiError {
  return new ApiError('invalid', message, { fields: { [name]: message } });
}

/** The checked value, or a 400 that names each refused field. */
export function accept<T>(checked: Checked<T>): T {
  if (checked.ok) return checked.value;
  const messages = { ...checked.fields };
  for (const [path, expected] of Object.entries(checked.expected ?? {})) messages[path] += ` ${expected}`;
  const { message, fields } = refusal(messages);
  throw new ApiError('invalid', message, { fields });
}

export function toApiError(error: unknown, bodyLimit = BODY_LIMIT_KIB * 1024): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof DatabaseFailure) {
    return new ApiError('unavailable', 'The server cannot use its storage just now. Try again shortly.');
  }
  const { statusCode = 500 } = error as FastifyError;
  if (statusCode === 413)
    return new ApiError('too_large', `A request can be at most ${bodyLimit / 1024} KiB.`);
  if (statusCode === 415) return invalidField('body', 'The body must be sent as application/json.');
  if (statusCode < 500) return new ApiError('invalid', 'The request or its address could not be read.');
  return new ApiError('internal', 'Something went wrong on the server. Try again shortly.');
}

export function errorBody({ code, message, extra }: ApiError): ErrorBody {
  return { code, message, fields: extra.fields };
}

export function sendError(reply: FastifyReply, error: ApiError): void {
  const { code, extra } = error;
  const status = STATUS_OF[code];
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  if (extra.retryAfterMs) reply.header('retry-after', Math.ceil(extra.retryAfterMs / 1000));
  reply.code(status).send(errorBody(error));
}
