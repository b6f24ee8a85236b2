// Asking the server about a deletion. Only a 204 or `account_deleted` proves one: any other 401 proves nothing.
import { ApiError, type Api, type ApiRequest } from '../api';

export type Verdict = { is: 'deleted' } | { is: 'signedOut' } | { is: 'unsettled'; reason: string };

async function ask(api: Api, request: ApiRequest): Promise<Verdict> {
  try {
    const { status } = await api(request);
    return status === 204
      ? { is: 'deleted' }
      : { is: 'unsettled', reason: 'The server has not finished yet.' };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (!error.concernsAccount) return { is: 'unsettled', reason: error.message };
    return { is: error.code === 'account_deleted' ? 'deleted' : 'signedOut' };
  }
}

export function askToDelete(api: Api, token: string): Promise<Verdict> {
  return ask(api, { method: 'DELETE', path: '/account', token });
}

export function askWhetherDeleted(api: Api, token: string): Promise<Verdict> {
  return ask(api, { method: 'GET', path: '/profile', token });
}
