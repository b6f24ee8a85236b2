// Asking the server what has become of an account. Only a 204 or `account_deleted` proves a deletion.
import type { Profile } from '@symptom-diary/core/records';
import { ApiError, type Api } from '../api';
import { logFailure } from '../failureLog';
import type { Account } from './registry';
import { APP_FAULT } from './problems';

export type ServerStatus =
  | { is: 'deleted' }
  | { is: 'beingDeleted' }
  | { is: 'signedOut'; accountExists?: boolean }
  | { is: 'revoked' }
  | { is: 'inUse'; profile: Profile }
  | { is: 'unknown'; reason: string };

export function serverStatusAfter(error: ApiError): ServerStatus {
  if (error.code === 'account_deleted') return { is: 'deleted' };
  if (error.code === 'deletion_pending') return { is: 'beingDeleted' };
  if (error.code === 'session_revoked') return { is: 'revoked' };
  if (error.code === 'session_expired') return { is: 'signedOut', accountExists: true };
  if (error.code === 'unauthorized') return { is: 'signedOut' };
  return { is: 'unknown', reason: error.message };
}

/** The one place that sends `DELETE /account`, and only for an account whose deletion was typed here. */
export async function askAfter(api: Api, { deletionTyped }: Account, token: string): Promise<ServerStatus> {
  try {
    if (deletionTyped) {
      const { status } = await api({ method: 'DELETE', path: '/account', token });
      return { is: status === 204 ? 'deleted' : 'beingDeleted' };
    }
    const { data: profile } = await api<Profile>({ method: 'GET', path: '/profile', token });
    return profile.deletionRequestedAt ? { is: 'beingDeleted' } : { is: 'inUse', profile };
  } catch (error) {
    const serverStatus: ServerStatus =
      error instanceof ApiError ? serverStatusAfter(error) : { is: 'unknown', reason: APP_FAULT };
    if (serverStatus.is === 'unknown')
      logFailure(deletionTyped ? 'Deleting the account' : 'Asking after an account', error);
    return serverStatus;
  }
}
