import type { FastifyInstance } from 'fastify';
import { checkProfile, presentAnywhere, profileSchema } from '@symptom-diary/core/records';
import { authenticate } from '../auth/sessions';
import type { Context } from '../context';
import { accept, ApiError } from '../http/errors';
import { asObject } from '../http/json';
import { documented, profileAnswerSchema, stamped } from '../http/openapi';
import { readStamp } from '../records/stamps';
import { readAccountEvenIfMarked } from './accounts';
import { changeAccount } from './change';
import type { Deletions } from './deletions';
import { toProfile, writeProfile } from './profile';

export function profileRoutes(app: FastifyInstance, context: Context): void {
  const { database, now } = context;
  app.get(
    '/profile',
    documented(
      { summary: 'Read the profile', answer: profileAnswerSchema },
      { duringDeletion: true, anySchema: true },
    ),
    async (request) => toProfile(await readAccountEvenIfMarked(database.reader, request.accountId)),
  );

  app.put(
    '/profile',
    documented({ summary: 'Replace the profile', body: stamped(profileSchema), answer: profileAnswerSchema }),
    async (request) => {
      const body = asObject(request.body);
      const stamping = readStamp(body.updatedAt, now());
      const fields = accept(checkProfile(body, presentAnywhere(stamping.now)));
      const { standing } = await changeAccount(context, request.accountId, (change) =>
        writeProfile(change, fields, stamping),
      );
      return standing;
    },
  );
}

/** Checks the token itself, because that of an account already deleted is a success here. */
export function deletionRoute(app: FastifyInstance, context: Context, deletions: Deletions): void {
  app.delete(
    '/account',
    documented({ summary: 'Delete the account and all its data' }, { duringDeletion: true }),
    async (request, reply) => {
      try {
        await authenticate(context, request);
        await deletions.request(request.accountId);
      } catch (error) {
        if (!(error instanceof ApiError && error.code === 'account_deleted')) throw error;
      }
      reply.code(204);
    },
  );
}
