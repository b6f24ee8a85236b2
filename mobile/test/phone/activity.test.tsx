import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { ActivitySettings } from '@/components/trends/activity/ActivitySettings';
import { ActivitySync } from '@/components/trends/activity/ActivitySync';
import { signOut, startApp } from '@/stores/account';
import { signInWithCode } from '@/stores/signIn';
import { syncActivity } from '@/stores/activity';
import { pullNow, readRecords } from '@/stores/diary';
import { activity, FIXED_DAYS, resetFixedActivity } from './doubles/fixedActivity';

let mockWrites = [];

jest.mock('@/services/activity', () => require('./doubles/fixedActivity'));

// A server with an empty diary, which accepts and notes every write.
jest.mock('@/data/api', () => {
  let version = 0;
  function answer({ method, path, body }) {
    const stamps = {
      createdAt: new Date().toISOString(),
      updatedAt: new Date().toISOString(),
      version: ++version,
    };
    if (path.startsWith('/auth')) return { token: 'token', profile: { id: body?.email, ...body, ...stamps } };
    if (method === 'GET') return { items: [], next: null, cursor: '0', more: false, progress: 1 };
    const results = body.writes.map(({ collection, id, fields, updatedAt }) => {
      mockWrites.push(`/${collection}/${id}`);
      const record = { ...fields, ...stamps, id, updatedAt, version: ++version };
      return { outcome: 'stored', standing: { collection, ...record } };
    });
    return { results };
  }
  return {
    ...jest.requireActual('@/data/api'),
    createApi: () => async (request) => ({ status: 200, serverTime: Date.now(), data: answer(request) }),
  };
});

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

async function sent() {
  await act(pullNow);
  return mockWrites.splice(0);
}

async function signIn(email) {
  await signInWithCode('diary', email, '123456');
  await pullNow();
}

async function connect() {
  press('Connect');
  await screen.findByText('Activity connected');
}

function returnToApp() {
  const reads = activity.readDays.mock.calls.length;
  const [, onChange] = jest.mocked(AppState.addEventListener).mock.lastCall;
  onChange('active');
  expect(activity.readDays).toHaveBeenCalledTimes(reads + 1);
  return act(syncActivity);
}

beforeAll(() => startApp());

beforeEach(async () => {
  mockWrites = [];
  resetFixedActivity();
  await signIn('ada@example.org');
  render(
    <>
      <ActivitySync />
      <ActivitySettings />
    </>,
  );
  await act(async () => {});
});

afterEach(() => act(signOut));

test('nothing is read until the user connects, and then every known day is saved', async () => {
  expect(screen.getByText('Activity not connected')).toBeTruthy();
  expect(activity.readDays).not.toHaveBeenCalled();
  await connect();
  expect(activity.readDays).toHaveBeenCalledWith(30);
  expect(await readRecords('activity')).toMatchObject(FIXED_DAYS);
  expect(await sent()).toEqual(FIXED_DAYS.map(({ date }) => `/activity/${date}`));
});

test('opening the app sends only the days that changed, and keeps what the phone no longer knows', async () => {
  await connect();
  await sent();
  activity.readDays.mockResolvedValue([
    { date: '2024-03-01', steps: 4200 },
    { date: '2024-03-03', activeMinutes: 5 },
    { date: '2024-03-04', steps: 11000 },
  ]);
  await returnToApp();
  expect(await sent()).toEqual(['/activity/2024-03-04']);
  expect(await readRecords('activity')).toMatchObject([
    FIXED_DAYS[0],
    FIXED_DAYS[1],
    { ...FIXED_DAYS[2], steps: 11000 },
  ]);
});

test.each([
  ['denied', /was not allowed/],
  ['absent', 'No health platform.'],
  ['asked', 'No steps were found.'],
])(
  'access "%s" with nothing to read stays "Activity not connected", with the reason',
  async (access, reason) => {
    activity.requestAccess.mockResolvedValue(access);
    activity.readDays.mockResolvedValue([]);
    press('Connect');
    await screen.findByText(reason);
    expect(screen.getByText('Activity not connected')).toBeTruthy();
    expect(await sent()).toEqual([]);
  },
);

test('a failed read is shown, erases nothing, and mends at the next opening', async () => {
  await connect();
  activity.readDays.mockRejectedValueOnce(new Error('Protected health data is inaccessible'));
  await returnToApp();
  expect(screen.getByText(/could not be read/)).toBeTruthy();
  expect(await readRecords('activity')).toHaveLength(3);
  await returnToApp();
  expect(screen.getByText('Activity connected')).toBeTruthy();
});

test('disconnecting keeps the saved days', async () => {
  await connect();
  press('Disconnect');
  await screen.findByText('Activity not connected');
  expect(await readRecords('activity')).toHaveLength(3);
});

test('a read that outlasts its sign-in reaches no other account', async () => {
  let finishRead;
  activity.readDays.mockReturnValue(new Promise((resolve) => (finishRead = resolve)));
  press('Connect');
  await waitFor(() => expect(activity.readDays).toHaveBeenCalled());
  await act(() => signOut().then(() => signIn('grace@example.org')));
  finishRead(FIXED_DAYS);
  await act(syncActivity);
  expect(await readRecords('activity')).toEqual([]);
  expect(screen.getByText('Activity not connected')).toBeTruthy();
});
