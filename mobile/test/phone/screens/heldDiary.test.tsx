import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from 'expo-router/testing-library';
import { startApp } from '@/stores/account';
import { centre } from '../doubles/notifications';
import { keychain } from '../doubles/secureStore';
import { launchSignedIn, press } from './app';

jest.mock('@/data/api', () => require('./server'));

test('a phone that has lost its token holds the diary and its reminders until they are removed', async () => {
  await launchSignedIn();
  await act(() => jest.advanceTimersByTimeAsync(2000));
  centre.scheduled.set('pending', { identifier: 'pending' });
  keychain.items.clear();
  await act(() => startApp());
  expect(await screen.findByText(/It belongs to s•••@example\.org/)).toBeOnTheScreen();
  expect(centre.scheduled.size).toBe(1);

  await press(/^Remove the diary held/);
  await press('Remove diary');
  expect(screen.queryByText('A diary is held on this device')).toBeNull();
  expect(centre.scheduled.size).toBe(0);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
