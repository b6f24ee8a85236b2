// Runs the whole app, routes and all, as a phone would.
import path from 'node:path';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { signOut, startApp, useAccount } from '@/stores/account';
import { signInWithCode } from '@/stores/signIn';
import { pullNow } from '@/stores/diary';
import { CODE, server } from './server';

export const ROUTES = path.resolve(__dirname, '../../../app');

export async function launch(initialUrl = '/') {
  renderRouter(ROUTES, { initialUrl });
  await act(() => startApp());
  await waitFor(() => expect(useAccount.getState().phase).not.toBe('starting'));
}

export async function launchSignedIn(initialUrl = '/') {
  server.profile.onboardedAt = '2024-01-01T09:00:00Z';
  await startApp();
  await signInWithCode('diary', server.profile.email, CODE);
  await pullNow();
  await launch(initialUrl);
}

export async function press(name, role = 'button') {
  const matches = await screen.findAllByRole(role, { name });
  // A dialog's button comes after the button of the same name that opened it.
  await act(async () => fireEvent.press(matches.at(-1)));
}

export async function type(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function sent(collection) {
  await act(pullNow);
  return server.list(collection);
}

beforeEach(() => server.reset());
afterEach(() => act(signOut));
