// The calls that change who can open an account: its address and its other devices.
import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as z from 'zod/mini';
import type { EmailCodesAnswer } from '@symptom-diary/core/api';
import { checkWith, field, type Profile } from '@symptom-diary/core/records';
import { checkCode, issueCode, spendCodes } from '../auth/codes';
import { code, email } from '../auth/routes';
import { endOtherSessions, requireSession } from '../auth/sessions';
import type { Context } from '../context';
import { accept, ApiError, invalidField } from '../http/errors';
import { networkOf } from '../http/network';
import { documented, profileAnswerSchema } from '../http/openapi';
import { readAccount } from './accounts';
import { changeAccount, type AccountChange } from './change';
import { cancelMove, isTaken, moveLater, moveNow, sendNotices, type Notices } from './emailChange';
import { toProfile } from './profile';

const codesSchema = field.group('The body', { email });
const changeSchema = field.group('The body', { email, code, currentCode: z.optional(code) });

function requireAnother(current: string, wanted: string): void {
  if (current === wanted) throw invalidField('email', 'That is already your address.');
}

/** The current mailbox may be gone, so only the new one has to take its code. */
async function sendCodes(context: Context, request: FastifyRequest): Promise<EmailCodesAnswer> {
  const body = accept(checkWith(codesSchema, request.body));
  const account = await readAccount(context.database.reader, request.accountId);
  requireAnother(account.email, body.email);
  const send = (purpose: 'oldAddress' | 'newAddress', address: string): Promise<void> =>
    issueCode(context, {
      purpose,
      email: address,
      network: networkOf(request),
      deliver: (digits, minutes) => context.mailer.sendEmailChangeCode(address, purpose, digits, minutes),
    });
  const [toNew, toCurrent] = await Promise.allSettled([
    send('newAddress', body.email),
    send('oldAddress', account.email),
  ]);
  if (toNew.status === 'rejected') throw toNew.reason;
  return { email: body.email, sentToCurrent: toCurrent.status === 'fulfilled' };
}

/** A refusal is returned, as throwing it would undo the count of tries. It uses up neither code. */
async function startChange(
  context: Context,
  change: AccountChange,
  body: z.output<typeof changeSchema>,
): Promise<Notices | ApiError> {
  const { db, account } = change;
  requireAnother(account.email, body.email);
  const wanted = { purpose: 'newAddress', email: body.email } as const;
  const current = { purpose: 'oldAddress', email: account.email } as const;

  const refusal = await checkCode(context, db, { ...wanted, code: body.code });
  if (refusal) return refusal;
  // Only somebody who reads that mailbox learns that it has an account.
  if (await isTaken(change, body.email)) {
    return invalidField(
      'email',
      'That address already has a diary. Use another, or delete that diary first.',
    );
  }
  if (body.currentCode) {
    const currentRefusal = await checkCode(context, db, { ...current, code: body.currentCode });
    if (currentRefusal) return invalidField('currentCode', currentRefusal.message);
  }
  await spendCodes(context, db, wanted);
  await spendCodes(context, db, current);
  return body.currentCode ? moveNow(change, body.email) : moveLater(change, body.email, context.now());
}

export function accessRoutes(app: FastifyInstance, context: Context): void {
  async function changeAccess(
    request: FastifyRequest,
    work: (change: AccountChange) => Promise<Notices | ApiError>,
  ): Promise<Profile> {
    const { outcome, account } = await changeAccount(context, request.accountId, async (change) => {
      await requireSession(change.db, request);
      return { outcome: await work(change), account: change.account };
    });
    if (outcome instanceof ApiError) throw outcome;
    await sendNotices(context, outcome);
    return toProfile(account);
  }

  app.post(
    '/account/email-change/codes',
    documented({
      summary: 'Email a code to the new address and to the current one',
      body: codesSchema,
      answer: z.object({ email: z.string(), sentToCurrent: z.boolean() }),
    }),
    (request) => sendCodes(context, request),
  );

  app.post(
    '/account/email-change',
    documented({ summary: 'Change the email address', body: changeSchema, answer: profileAnswerSchema }),
    async (request) => {
      const body = accept(checkWith(changeSchema, request.body));
      return changeAccess(request, (change) => startChange(context, change, body));
    },
  );

  app.delete(
    '/account/email-change',
    documented({ summary: 'Cancel a change of address that is waiting', answer: profileAnswerSchema }),
    (request) => changeAccess(request, cancelMove),
  );

  app.post(
    '/auth/sign-out-others',
    documented({ summary: 'End every other session' }),
    async (request, reply) => {
      await changeAccess(request, async (change) => {
        await endOtherSessions(change.db, request);
        // Either a lost phone asked for the change, or this one is removing the devices that could cancel it.
        return cancelMove(change);
      });
      reply.code(204);
    },
  );
}
