import type { FastifyError, FastifyReply } from 'fastify';
import { STATUS_OF, type ErrorBody, type ErrorCode } from '@symptom-diary/core/api';
import type { Checked, FieldMessages } from '@symptom-diary/core/records';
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
  throw new ApiError('invalid', checked.message, { fields: checked.fields });
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof DatabaseFailure) {
    return new ApiError('unavailable', 'The server cannot use its storage just now. Try again shortly.');
  }
  const { statusCode = 500 } = error as FastifyError;
  if (statusCode === 413) return new ApiError('too_large', `A request can be at most ${BODY_LIMIT_KIB} KiB.`);
  if (statusCode === 415) return invalidField('body', 'The body must be sent as application/json.');
  if (statusCode < 500) return new ApiError('invalid', 'The request or its address could not be read.');
  return new ApiError('internal', 'Something went wrong on the server. Try again shortly.');
}

export function sendError(reply: FastifyReply, { code, message, extra }: ApiError): void {
  const status = STATUS_OF[code];
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  if (extra.retryAfterMs) reply.header('retry-after', Math.ceil(extra.retryAfterMs / 1000));
  reply.code(status).send({ code, message, fields: extra.fields } satisfies ErrorBody);
}
