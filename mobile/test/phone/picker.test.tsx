import { localMoment } from '@symptom-diary/core/time';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Picker } from '@/components/common/fields/Picker';
import { ToastHost } from '@/components/common/toast';
import { pickerDialog } from './doubles/pickerDialog';

const HOUR_MS = 3_600_000;
// The user has flown here, and JavaScript still has the zone that it started in.
const PHONE_ZONE = 'Pacific/Kiritimati';

const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

async function open(mode, value) {
  const onChange = jest.fn();
  render(
    <>
      <Picker mode={mode} label="When" value={value} onChange={onChange} refused={false} />
      <ToastHost />
    </>,
  );
  await press('When');
  return onChange;
}

/** What the native picker was given, and the day and time that it draws for it. */
function shown() {
  const given = Platform.OS === 'ios' ? screen.getByTestId('wheel').props : pickerDialog.openedWith;
  const timestamp = given.date ?? given.value;
  const words = new Date(timestamp).toLocaleString('sv', { timeZone: given.timeZoneName ?? PHONE_ZONE });
  return { timestamp, date: words.slice(0, 10), time: words.slice(11, 16) };
}

async function choose(timestamp) {
  if (Platform.OS === 'android') {
    pickerDialog.picked = timestamp;
    return press('When');
  }
  fireEvent(screen.getByTestId('wheel'), 'change', { nativeEvent: { timestamp } });
  await press('Done');
}

beforeEach(() => {
  jest.useFakeTimers({ now: localMoment('2026-06-10', '23:40') });
  Object.assign(pickerDialog, { picked: undefined, failure: undefined });
});

test.each([
  ['time', '08:00', 1, '09:00'],
  ['time', '00:00', 23.5, '23:30'],
  ['date', '2024-02-28', 24, '2024-02-29'],
])(
  'the %s picker shows %s and returns what is chosen, whatever the phone’s zone',
  async (mode, value, hoursOn, chosen) => {
    const onChange = await open(mode, value);
    expect(shown()[mode]).toBe(value);
    await choose(shown().timestamp + hoursOn * HOUR_MS);
    expect(onChange.mock.calls).toEqual([[chosen]]);
  },
);

test.each([
  ['date', '2026-06-10'],
  ['time', '23:40'],
])('an empty %s picker starts at the present', async (mode, present) => {
  await open(mode, '');
  expect(shown()[mode]).toBe(present);
});

if (Platform.OS === 'android') {
  test('a dialog that cannot open says why', async () => {
    pickerDialog.failure = new Error('Not attached to an activity');
    await open('date', '');
    expect(screen.getByText('Not attached to an activity')).toBeOnTheScreen();
  });
}
