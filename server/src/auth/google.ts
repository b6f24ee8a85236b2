import { createRemoteJWKSet, errors, jwtVerify, type JWTPayload, type JWTVerifyGetKey } from 'jose';
import type { Context } from '../context';
import { ApiError } from '../http/errors';
import { logFailure } from '../log';

export interface GoogleIdentity {
  sub: string;
  /** Present only if Google vouches that this person holds the address today. */
  email?: string;
}

const ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

function vouchedAddress({ email, email_verified: isVerified, hd: domain }: JWTPayload): string | undefined {
  if (typeof email !== 'string') return undefined;
  const address = email.toLowerCase();
  return address.endsWith('@gmail.com') || (isVerified === true && domain) ? address : undefined;
}

export function createGoogleVerifier(context: Context): (idToken: string) => Promise<GoogleIdentity> {
  const { googleClientIds, googleKeysUrl } = context.settings;
  const remoteKeys = createRemoteJWKSet(new URL(googleKeysUrl));

  // Not being able to fetch Google's keys says nothing about the token.
  const findKey: JWTVerifyGetKey = (...args) =>
    remoteKeys(...args).catch((error: unknown) => {
      if (error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys)
        throw error;
      logFailure(context.log, "Fetching Google's keys", error);
      throw new ApiError('unavailable', 'Google could not be reached. Try again, or use an emailed code.');
    });

  return async (idToken) => {
    if (googleClientIds.length === 0) {
      throw new ApiError(
        'email_code_required',
        'This server does not offer Google sign-in. Use an emailed code.',
      );
    }
    try {
      const { payload } = await jwtVerify<{ sub: string }>(idToken, findKey, {
        algorithms: ['RS256'],
        issuer: ISSUERS,
        audience: googleClientIds,
        requiredClaims: ['sub', 'exp'],
        currentDate: context.now(),
      });
      return { sub: payload.sub, email: vouchedAddress(payload) };
    } catch (error) {
      if (error instanceof ApiError) throw error;
      throw new ApiError(
        'unauthorized',
        'Google sign-in could not be confirmed. Try again, or use an emailed code.',
      );
    }
  };
}
