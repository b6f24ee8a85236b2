import { act, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { followDeviceConventions } from '@/stores/conventions';
import { setPreferences } from '@/stores/preferences';
import { centre } from '../doubles/notifications';
import { pickerDialog } from '../doubles/pickerDialog';
import { press, type } from './app';
import { comeToFront, launchAt, PLAN_ID, putPlan, TODAY } from './plans';

const BRITISH = { regionCode: 'GB', uses24hourClock: true, firstWeekday: 2 };
const AMERICAN = { regionCode: 'US', uses24hourClock: false, firstWeekday: 1 };
let mockSettings = BRITISH;

jest.mock('@/data/api', () => require('./server'));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en', ...mockSettings }],
  getCalendars: () => [{ ...mockSettings }],
}));

async function launchBritish(url?) {
  mockSettings = BRITISH;
  putPlan({ times: ['20:00'] });
  await launchAt('13:00', url);
  await act(async () => followDeviceConventions());
}

async function returnWith(settings) {
  mockSettings = settings;
  await comeToFront();
  for (let round = 0; round < 3; round++) await act(() => jest.advanceTimersByTimeAsync(400));
}

test('Today and the reminders follow a clock that was changed in the background', async () => {
  centre.permission = 'granted';
  await launchBritish();
  await act(() => setPreferences({ doseReminders: true }));
  await returnWith(BRITISH);
  const reminder = () => centre.scheduled.get(`dose-${TODAY}-20:00`).content.body;
  expect(reminder()).toContain('20:00');
  await screen.findAllByText(/20:00/);

  await returnWith({ ...BRITISH, uses24hourClock: false });
  await screen.findAllByText(/8:00\sPM/);
  expect(screen.queryByText(/20:00/)).toBeNull();
  expect(reminder()).toMatch(/8:00\sPM/);
});

test('an open calendar moves to the phone’s first weekday', async () => {
  const columns = () =>
    screen
      .getAllByText(/^(Mo|Tu|We|Th|Fr|Sa|Su)$/, { includeHiddenElements: true })
      .map(({ props }) => props.children)
      .join(' ');
  await launchBritish(`/treatments/${PLAN_ID}`);
  await screen.findByLabelText(/^Monday 1 June 2026/);
  expect(columns()).toBe('Mo Tu We Th Fr Sa Su');

  await returnWith(AMERICAN);
  await screen.findByLabelText(/^Monday, June 1, 2026/);
  expect(columns()).toBe('Su Mo Tu We Th Fr Sa');

  await returnWith({ ...AMERICAN, firstWeekday: 7 });
  expect(columns()).toBe('Sa Su Mo Tu We Th Fr');
});

test('an open form keeps what was typed, and its pickers follow', async () => {
  await launchBritish('/log/platelets');
  await type('Platelet count', '42');
  await returnWith(AMERICAN);
  expect(screen.getByDisplayValue('42')).toBeOnTheScreen();
  expect(screen.getByText('Jun 10, 2026')).toBeOnTheScreen();
  expect(screen.getByText(/^1:00\sPM$/)).toBeOnTheScreen();

  await press('Time');
  if (Platform.OS === 'ios') return expect(screen.getByTestId('wheel').props.locale).toBe('en-US');
  expect(pickerDialog.openedWith.is24Hour).toBe(false);
  await press('Date');
  expect(pickerDialog.openedWith.firstDayOfWeek).toBe(0);
});
