import { act, screen, waitFor } from 'expo-router/testing-library';
import { readdirSync } from 'node:fs';
import { AppState } from 'react-native';
import { saveRecord } from '@/stores/diary';
import { launch, launchSignedIn, press, ROUTES, sent, type } from './app';
import { CODE, server } from './server';

jest.mock('@/data/api', () => require('./server'));

const count = () => ({ takenAt: new Date().toISOString(), value: 25, source: 'lab' });

test('a newcomer signs in, is onboarded and reaches an empty Today', async () => {
  await launch();
  expect(await screen.findByText(/gives no medical advice/)).toBeOnTheScreen();
  await press('Send code');
  expect(screen.getByText('Enter your email address.')).toBeOnTheScreen();
  await type('Email', 'sam@example.org');
  await press('Send code');
  await type('Code', '000000');
  await press('Sign in');
  expect(await screen.findByText('That code is not right.')).toBeOnTheScreen();
  await type('Code', CODE);
  await press('Sign in');

  await type('Name', ' Sam ');
  await press('Start my diary');
  expect(await screen.findByText(/^Good \w+, Sam$/)).toBeOnTheScreen();
  expect(await screen.findByText('No count yet')).toBeOnTheScreen();
  await waitFor(() => expect(server.profile).toMatchObject({ displayName: 'Sam', plateletReference: 30 }));
});

const OPEN_TO_ALL = ['/privacy', '/problem-log', '/delete-account', '/welcome'];
const paths = readdirSync(ROUTES, { recursive: true, encoding: 'utf8' })
  .filter((file) => /(^|\/)[^_+/][^/]*\.tsx$/.test(file))
  .map((file) => `/${file}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/');

test.each(paths)('signed out, %s is open only if it is meant for everyone', async (path) => {
  await launch(path);
  if (OPEN_TO_ALL.includes(path)) expect(screen).toHavePathname(path);
  else expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});

test('Back from a screen that was opened by a link goes home', async () => {
  await launchSignedIn('/settings/credits');
  expect(await screen.findByText('Ionicons')).toBeOnTheScreen();
  await press('Back');
  expect(screen).toHavePathname('/');
});

test('Settings edits and clears the profile, and changes the appearance', async () => {
  server.profile.displayName = 'Sam';
  await launchSignedIn('/settings');
  await press('Light', 'radio');
  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#1E2761' });

  await press(/Reference value/);
  await type('Name', '');
  await type('Low platelet reference value', '50,000');
  await press('Save');
  expect(await screen.findByText(/50,000 per µL is entered as 50/)).toBeOnTheScreen();
  await type('Low platelet reference value', '50');
  await press('Save');
  expect(await screen.findByText('50 ×10⁹/L')).toBeOnTheScreen();
  expect(screen.getByText('Your profile')).toBeOnTheScreen();
});

test('offline, the strip waits out a brief drop, and signing out warns of what is unsent', async () => {
  await launchSignedIn('/settings');
  server.isDown = true;
  await act(() => saveRecord('platelets', count()));
  await sent('platelets');
  expect(screen.queryByText(/^Offline/)).toBeNull();
  await act(() => jest.advanceTimersByTimeAsync(3000));
  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();

  await press(/Sign out(?! other)/);
  expect(screen.getByText('Sign out and lose 1 unsent change?')).toBeOnTheScreen();
  await press('Sign out anyway');
  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});

test('a refused entry is reached from Today, and can be sent again', async () => {
  await launchSignedIn();
  server.refusal = 'This account is full.';
  await act(() => saveRecord('platelets', { ...count(), takenAt: '2020-03-01T09:00:00Z' }));
  await press(/1 change did not sync/);
  expect(await screen.findByText('This account is full.')).toBeOnTheScreen();
  server.refusal = undefined;
  await press('Try again');
  expect(await sent('platelets')).toMatchObject([{ value: 25 }]);
  expect(screen.getByText('Nothing needs your attention')).toBeOnTheScreen();
});

test('the diary is covered while the app is not in front', async () => {
  const listen = jest.spyOn(AppState, 'addEventListener');
  await launchSignedIn();
  const become = (state) => act(async () => listen.mock.calls.forEach(([, listener]) => listener(state)));
  await become('inactive');
  expect(screen.getByTestId('switcher-cover')).toBeOnTheScreen();
  await become('active');
  expect(screen.queryByTestId('switcher-cover')).toBeNull();
});
