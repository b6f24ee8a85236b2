import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from 'expo-router/testing-library';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { Platform } from 'react-native';
import { erasableServices } from '@/services/erasers';
import { files } from '@/services/files';
import { useDiaryStore } from '@/stores/accountManager';
import { setPreferences, usePreferences } from '@/stores/preferences';
import { disk } from '../doubles/fileSystem';
import { googleSignIn } from '../doubles/googleSignIn';
import { centre } from '../doubles/notifications';
import { keychain } from '../doubles/secureStore';
import { launchSignedIn, press, type } from './app';
import { server } from './server';

jest.mock('@/data/api', () => require('./server'));

test('every device service is erased by the wipe, or is known to keep nothing', () => {
  const emptiedByTheWipeItself = ['secrets', 'storage'];
  const keepNothing = ['idle.ts', 'network', 'notices', 'region', 'tabLock', 'textScale', 'timeZone'];
  const folders = readdirSync(path.resolve(__dirname, '../../../src/services')).filter(
    (name) => name !== 'erasers.ts',
  );
  expect(folders.sort()).toEqual(
    [...Object.keys(erasableServices()), ...emptiedByTheWipeItself, ...keepNothing].sort(),
  );
});

test('a deletion that had to be retried leaves nothing on the phone', async () => {
  server.put('platelets', 'first', { takenAt: '2024-03-10T09:00:00Z', value: 25, source: 'lab' });
  await launchSignedIn('/settings/delete');
  expect(await screen.findByText('1 platelet count')).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(2000));
  await act(() => setPreferences({ appearance: 'light', activityConnected: true }));
  await files.prepareShare({ name: 'diary', format: 'csv', text: 'private' });
  centre.scheduled.set('pending', { identifier: 'pending' });
  centre.presented.set('shown', { identifier: 'shown' });
  if (Platform.OS === 'android') googleSignIn.signedIn = { idToken: 'token' };

  server.isDown = true;
  await press('Delete my data');
  await type('Type DELETE to confirm', 'delete');
  await press('Delete everything');
  expect(await screen.findByText('The server could not be reached.')).toBeOnTheScreen();
  expect(centre.scheduled.size).toBe(0);
  expect(Math.min(disk.size, keychain.items.size)).toBeGreaterThan(0);

  server.isDown = false;
  await press('Retry');
  expect(await screen.findByText('Your data is deleted')).toBeOnTheScreen();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect([...disk.keys(), ...keychain.items.keys(), ...centre.presented.keys()]).toEqual([]);
  expect(googleSignIn.signedIn).toBeUndefined();
  expect(usePreferences.getState()).toBe(usePreferences.getInitialState());
  expect(useDiaryStore.getState()).toBe(useDiaryStore.getInitialState());
});
