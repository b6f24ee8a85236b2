import type { FastifyInstance } from 'fastify';
import * as z from 'zod/mini';
import { plainCode } from '@symptom-diary/core/numbers';
import { checkWith, field } from '@symptom-diary/core/records';
import type { Context } from '../context';
import { accept } from '../http/errors';
import { networkOf } from '../http/network';
import { documented, signInAnswerSchema } from '../http/openapi';
import { CODE_RULES, issueCode } from './codes';
import { createGoogleVerifier } from './google';
import { endSession } from './sessions';
import { signInWithCode, signInWithGoogle } from './signIn';

const EMAIL_REFUSAL = 'Enter an email address, such as name@example.com.';
const CODE_REFUSAL = 'Enter the 6 digits from the email, or all 16 of a long code.';

export const email = z
  .string(EMAIL_REFUSAL)
  .check(
    z.trim(),
    z.toLowerCase(),
    z.maxLength(254, { error: 'An email address can be at most 254 characters.', abort: true }),
    z.regex(z.regexes.html5Email, EMAIL_REFUSAL),
    z.regex(/@.+\./, EMAIL_REFUSAL),
  );
export const code = z
  .string(CODE_REFUSAL)
  .check(
    z.overwrite(plainCode),
    z.regex(RegExp(`^(\\d{${CODE_RULES.shortDigits}}|\\d{${CODE_RULES.longDigits}})$`), CODE_REFUSAL),
  );
const idToken = z.string('idToken must be the ID token from Google.');
const createAccount = z._default(z.boolean('createAccount must be true or false.'), true);

const codeRequestSchema = field.group('The body', { email });
const codeAnswerSchema = field.group('The body', { email, code, createAccount });
const googleSchema = field.group('The body', { idToken, createAccount });

export function signInRoutes(app: FastifyInstance, context: Context): void {
  const verifyGoogle = createGoogleVerifier(context);

  app.post(
    '/auth/email-code',
    documented({ summary: 'Email a sign-in code', isPublic: true, body: codeRequestSchema }),
    async (request, reply) => {
      const body = accept(checkWith(codeRequestSchema, request.body));
      await issueCode(context, {
        purpose: 'signIn',
        email: body.email,
        network: networkOf(request),
        deliver: (code, minutes) => context.mailer.sendCode(body.email, code, minutes),
      });
      reply.code(204);
    },
  );

  app.post(
    '/auth/email-code/verify',
    documented({
      summary: 'Sign in with a code',
      isPublic: true,
      body: codeAnswerSchema,
      answer: signInAnswerSchema,
    }),
    async (request) => {
      const body = accept(checkWith(codeAnswerSchema, request.body));
      return signInWithCode(context, body);
    },
  );

  app.post(
    '/auth/google',
    documented({
      summary: 'Sign in with Google',
      isPublic: true,
      body: googleSchema,
      answer: signInAnswerSchema,
    }),
    async (request) => {
      const body = accept(checkWith(googleSchema, request.body));
      return signInWithGoogle(context, await verifyGoogle(body.idToken), body.createAccount);
    },
  );
}

export function signOutRoute(app: FastifyInstance, context: Context): void {
  app.post('/auth/sign-out', documented({ summary: 'End this session' }), async (request, reply) => {
    await endSession(context, request);
    reply.code(204);
  });
}
