import { planReminders } from '@symptom-diary/core/reminders';
import { localMoment, toInstant } from '@symptom-diary/core/time';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { reminders } from '@/services/reminders';
import { timeZone } from '@/services/timeZone';
import { signOut } from '@/stores/account';
import { pullNow } from '@/stores/diary';
import { setPreferences } from '@/stores/preferences';
import { centre } from '../doubles/notifications';
import { press } from './app';
import { comeToFront, launchAt, PLAN_ID, putLog, putPlan, TODAY } from './plans';
import { server } from './server';

jest.mock('@/data/api', () => require('./server'));

const idOf = (date, time) => `dose-${date}-${time}`;
const held = () => [...centre.scheduled.keys()];
const settle = async () => {
  for (let round = 0; round < 3; round++) await act(() => jest.advanceTimersByTimeAsync(400));
};

/** The two native switches name it differently. */
function isSwitchDisabled() {
  const { disabled, enabled } = screen.getByLabelText('Dose reminders').props;
  return disabled ?? !enabled;
}

async function reopen() {
  await comeToFront();
  await settle();
}

async function launchRinging(url?) {
  centre.permission = 'granted';
  await launchAt('07:00', url);
  await act(() => setPreferences({ doseReminders: true }));
  await settle();
}

beforeEach(() => {
  Object.assign(centre, { permission: 'undetermined', answer: 'granted' });
  centre.channels.clear();
});

test('turning dose reminders on asks for permission, and sets them on a channel', async () => {
  putPlan({ endDate: '2026-06-11' });
  await launchAt('07:00', '/treatments');
  await settle();
  expect(held()).toEqual([]);

  await act(async () => fireEvent(screen.getByLabelText('Dose reminders'), 'valueChange', true));
  await settle();
  expect(held()).toEqual([idOf(TODAY, '08:00'), idOf('2026-06-11', '08:00')]);
  const { trigger, content } = centre.scheduled.get(held()[0]);
  expect(trigger).toMatchObject({ type: 'date', date: +localMoment(TODAY, '08:00') });
  expect(centre.channels.has(trigger.channelId)).toBe(Platform.OS === 'android');
  expect(JSON.stringify(content)).not.toMatch(/eltrombopag/i);
});

test('with permission denied the switches are disabled with the reason, until it is given in settings', async () => {
  centre.permission = 'denied';
  await launchAt('07:00', '/settings');
  await settle();
  expect(screen.getByText(/Notifications are turned off/)).toBeOnTheScreen();
  expect(isSwitchDisabled()).toBe(true);

  centre.permission = 'granted';
  await reopen();
  expect(isSwitchDisabled()).toBe(false);
});

test('a dose loses its reminder when it is logged, here or on another device', async () => {
  putPlan({ startDate: TODAY, endDate: '2026-06-12' });
  await launchRinging();
  await press(/^Mark taken/);
  putLog('2026-06-11');
  await act(pullNow);
  await settle();
  expect(held()).toEqual([idOf('2026-06-12', '08:00')]);
});

test('case 7: no reminder is left at a time that was corrected', async () => {
  putPlan({ times: ['20:00'], endDate: TODAY });
  await launchRinging();
  putPlan({ times: ['21:00'], endDate: TODAY });
  await act(pullNow);
  await settle();
  expect(held()).toEqual([idOf(TODAY, '21:00')]);
});

test('case 18: on opening, dropped reminders come back, and rebuilding again changes nothing', async () => {
  const times = ['08:00', '11:00', '14:00', '17:00', '20:00'];
  for (const last of '123') putPlan({ times }, PLAN_ID.replace(/1$/, last));
  server.put('appointments', 'visit', {
    at: toInstant(localMoment('2026-06-24', '10:00')),
    type: 'gp',
    reminder: 'd1',
  });
  await launchRinging();
  centre.scheduled.clear();

  await reopen();
  const rebuilt = new Map(centre.scheduled);
  expect(rebuilt.size).toBe(60);
  expect(held()).toContain('appointment-visit');
  await reopen();
  expect(centre.scheduled).toEqual(rebuilt);
});

test('a tap opens that dose, and pulls, so that one taken on another phone says so', async () => {
  putPlan();
  await launchRinging();
  putLog(TODAY, { at: toInstant(localMoment(TODAY, '06:45')) });
  await act(async () => centre.tap(centre.scheduled.get(idOf(TODAY, '08:00'))));
  await settle();
  expect(screen).toHavePathname('/log/dose');
  expect(screen.getByText('The 08:00 dose is already logged as taken today at 06:45.')).toBeOnTheScreen();
  expect(centre.lastResponse).toBeNull();
});

test('medicines that share a time ring once and open together, and logging them cancels the repeat', async () => {
  for (const last of '123') putPlan({ endDate: TODAY }, PLAN_ID.replace(/1$/, last));
  await launchRinging('/settings');
  await act(async () => fireEvent(screen.getByLabelText('Remind once more'), 'valueChange', true));
  await settle();
  expect(held()).toEqual([idOf(TODAY, '08:00'), `${idOf(TODAY, '08:00')}-repeat`]);

  await act(async () => centre.tap(centre.scheduled.get(held()[0])));
  await settle();
  expect(screen).toHavePathname('/doses');
  await press(/^Mark all taken/);
  await settle();
  expect(held()).toEqual([]);
});

test('the check-in’s reminder is off until asked for, skips a day that is done, and opens the check-in', async () => {
  await launchAt('07:00');
  for (const name of ['Fatigue: 6', 'Mood: Low']) fireEvent.press(await screen.findByLabelText(name));
  await settle();
  expect(held()).toEqual([]);

  await press('Remind me daily');
  await settle();
  const first = centre.scheduled.get(held()[0]);
  expect(first.trigger.date).toBe(+localMoment('2026-06-11', '19:00'));

  await act(async () => centre.tap(first));
  await settle();
  expect(screen).toHavePathname('/check-in');
});

test('the tap that started the app opens its dose too', async () => {
  putPlan();
  centre.tap({ content: { data: { kind: 'dose', planId: PLAN_ID, date: '2026-06-09', time: '08:00' } } });
  await launchRinging();
  expect(screen.getByRole('radio', { name: 'Yesterday, 08:00' })).toBeChecked();
});

test('nothing is rescheduled while the app is still on the old time zone', async () => {
  putPlan();
  await launchRinging(`/treatments/${PLAN_ID}`);
  const isStale = jest.spyOn(timeZone, 'isStale').mockReturnValue(true);
  centre.scheduled.clear();
  await reopen();
  expect(held()).toEqual([]);

  isStale.mockRestore();
  await reopen();
  expect(held()).toHaveLength(60);
});

test('signing out leaves no reminder, set or on show', async () => {
  putPlan();
  await launchRinging();
  centre.presented.set('shown', {});
  await act(signOut);
  await settle();
  expect([centre.scheduled.size, centre.presented.size]).toEqual([0, 0]);
});

test('a rebuild that is under way or comes late sets nothing after an erase', async () => {
  const wanted = planReminders({ plans: [putPlan()], logs: [], appointments: [] }, new Date());
  const schedule = reminders.open();
  const underWay = schedule.replace(wanted, true);
  while (held().length === 0) await Promise.resolve();
  await Promise.all([reminders.erase(), underWay]);
  await schedule.replace(wanted, true);
  expect(held()).toEqual([]);
});
