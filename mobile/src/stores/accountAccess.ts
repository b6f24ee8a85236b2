// Who can open the account: its address and its other devices. These calls need the server, and are never queued.
import type { EmailCodesAnswer } from '@symptom-diary/core/api';
import type { Profile } from '@symptom-diary/core/records';
import { ApiError, type ApiRequest } from '../data/api';
import { thisPlatform } from '../data/thisPlatform';
import { currentSession } from './accountManager';

const EMAIL_CHANGE = '/account/email-change';

/** The pull brings the new profile, or deals with a session that has ended. */
async function callThenPull<T>(request: ApiRequest): Promise<T> {
  const { token, sync } = currentSession();
  try {
    const { data } = await thisPlatform.api<T>({ ...request, token });
    await sync.run({ pull: true });
    return data;
  } catch (error) {
    if (error instanceof ApiError && error.concernsAccount) void sync.run({ pull: true });
    throw error;
  }
}

export function requestEmailChangeCodes(email: string): Promise<EmailCodesAnswer> {
  return callThenPull({ method: 'POST', path: `${EMAIL_CHANGE}/codes`, body: { email } });
}

export function changeEmail(body: { email: string; code: string; currentCode?: string }): Promise<Profile> {
  return callThenPull({ method: 'POST', path: EMAIL_CHANGE, body });
}

export function cancelEmailChange(): Promise<Profile> {
  return callThenPull({ method: 'DELETE', path: EMAIL_CHANGE });
}

export function signOutOtherDevices(): Promise<void> {
  return callThenPull({ method: 'POST', path: '/auth/sign-out-others' });
}

export function refusedFields(error: unknown): ApiError['fields'] {
  return error instanceof ApiError ? error.fields : undefined;
}
