import { CODE_MINUTES, type SignInAnswer } from '@symptom-diary/core/api';
import { create } from 'zustand';
import { logFailure } from '../data/failureLog';
import { parseStored } from '../data/storedJson';
import { thisPlatform } from '../data/thisPlatform';
import { accountManager } from './accountManager';

/** A sign-in for `deletion` makes no account, and stores nothing on the device. */
export type SignInFor = 'diary' | 'deletion';

interface AwaitedCode {
  email: string;
  expiresMs: number;
}

const AWAITED_KEY = 'awaitedCode';

/** The address that each form has had a code sent to. */
export const useCodeSentTo = create<Partial<Record<SignInFor, string>>>(() => ({}));

/** A phone may close the app while its owner fetches the email. Signing in works without this, so it never rejects. */
async function storeAwaitedCode(email: string | undefined): Promise<void> {
  const { store, now } = thisPlatform;
  const expiresMs = now().getTime() + CODE_MINUTES * 60_000;
  const storing = email
    ? store.write([[AWAITED_KEY, JSON.stringify({ email, expiresMs })]])
    : store.remove([AWAITED_KEY]);
  await storing.catch((error) => logFailure('Noting an awaited code', error));
}

async function noteAwaitedCode(purpose: SignInFor, email: string | undefined): Promise<void> {
  if (purpose === 'diary') await storeAwaitedCode(email);
  useCodeSentTo.setState({ [purpose]: email });
}

export function forgetAwaitedCode(purpose: SignInFor): Promise<void> {
  return noteAwaitedCode(purpose, undefined);
}

export async function recallAwaitedCode(): Promise<void> {
  const { store, now } = thisPlatform;
  try {
    const [text] = await store.read([AWAITED_KEY]);
    const awaited = parseStored<AwaitedCode>(text, ({ expiresMs }) => expiresMs > now().getTime());
    useCodeSentTo.setState({ diary: awaited?.email });
    if (text && !awaited) await forgetAwaitedCode('diary');
  } catch (error) {
    logFailure('Recalling an awaited code', error);
  }
}

export async function requestEmailCode(purpose: SignInFor, email: string): Promise<void> {
  await thisPlatform.api({ method: 'POST', path: '/auth/email-code', body: { email } });
  await noteAwaitedCode(purpose, email.trim());
}

async function signIn(purpose: SignInFor, path: string, proof: object): Promise<void> {
  const body = { ...proof, createAccount: purpose === 'diary' };
  const { data } = await thisPlatform.api<SignInAnswer>({ method: 'POST', path, body });
  // First, or an app closed just after the sign-in would show the address again after a sign-out.
  await storeAwaitedCode(undefined);
  await (purpose === 'diary' ? accountManager.signIn(data) : accountManager.visit(data));
  useCodeSentTo.setState({}, true);
}

export function signInWithCode(purpose: SignInFor, email: string, code: string): Promise<void> {
  return signIn(purpose, '/auth/email-code/verify', { email, code });
}

export function signInWithGoogle(purpose: SignInFor, idToken: string): Promise<void> {
  return signIn(purpose, '/auth/google', { idToken });
}
