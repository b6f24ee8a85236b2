import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { reminders } from '@/services/reminders';
import { AndroidImportance, centre } from './doubles/notifications';

const requestFor = (id) => ({
  identifier: `appointment-${id}`,
  content: { data: { kind: 'appointment', id, day: '2026-06-10' } },
});

/** The appointments that open as the app starts. */
async function start() {
  const opened = [];
  const stop = reminders.onTap(({ id }) => opened.push(id));
  await new Promise((done) => setImmediate(done));
  stop();
  return opened;
}

beforeEach(async () => {
  await reminders.erase();
  centre.permission = 'undetermined';
  centre.channels.clear();
});

test('the tap that started the app does not open its entry again after a reload', async () => {
  centre.launchByTap(requestFor('first'));
  expect(await start()).toEqual(['first']);
  centre.reload();
  expect(await start()).toEqual([]);
  centre.launchByTap(requestFor('second'));
  expect(await start()).toEqual(['second']);
});

test('that tap opens its entry though the disk is full', async () => {
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('database or disk is full'));
  centre.launchByTap(requestFor('first'));
  expect(await start()).toEqual(['first']);
});

test('erasing leaves no trace of that tap, even while it is being noted', async () => {
  centre.launchByTap(requestFor('first'));
  await Promise.all([start(), reminders.erase()]);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('permission can be asked for on a new install', async () => {
  expect([await reminders.access(), await reminders.requestAccess()]).toEqual(['notAsked', 'granted']);
});

if (Platform.OS === 'android') {
  test('the channel vibrates', async () => {
    await reminders.requestAccess();
    expect(centre.channels.get('reminders').enableVibrate).toBe(true);
  });

  test('a channel that the user turned off counts as a refusal', async () => {
    await reminders.requestAccess();
    centre.channels.get('reminders').importance = AndroidImportance.NONE;
    expect([await reminders.access(), await reminders.requestAccess()]).toEqual(['denied', 'denied']);
  });

  test('so do notifications that are off while the permission is held', async () => {
    centre.permission = 'turnedOff';
    expect(await reminders.access()).toBe('denied');
  });
}
