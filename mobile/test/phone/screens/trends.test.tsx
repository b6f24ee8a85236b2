import { addDays, localDay } from '@symptom-diary/core/time';
import { act, fireEvent, screen, waitFor, within } from 'expo-router/testing-library';
import { TrendsScreen } from '@/components/trends/TrendsScreen';
import { signOut } from '@/stores/account';
import { saveRecord } from '@/stores/diary';
import { disk } from '../doubles/fileSystem';
import { mail, print, sharing } from '../doubles/outgoing';
import { launchSignedIn, press, sent } from './app';
import { server } from './server';

jest.mock('@/data/api', () => require('./server'));

const daysAgo = (days) => addDays(localDay(new Date()), -days);
const sharedText = () => String(disk.get(sharing.shareAsync.mock.lastCall[0]));
const sheetsOpened = (times) => waitFor(() => expect(sharing.shareAsync).toHaveBeenCalledTimes(times));

beforeEach(() => {
  jest.clearAllMocks();
  server.put('platelets', 'a', { takenAt: `${daysAgo(80)}T09:00:00Z`, value: 12, source: 'lab' });
  server.put('platelets', 'b', { takenAt: `${daysAgo(2)}T09:00:00Z`, value: 48, source: 'lab' });
  server.put('wellbeing', daysAgo(2), { date: daysAgo(2), fatigue: 7, mood: 2 });
});

test('a tap on the chart gives the nearest count, and the table has both', async () => {
  await launchSignedIn('/trends');
  const chart = await screen.findByLabelText('Platelets chart');
  expect(screen.getByText('48 ×10⁹/L')).toBeOnTheScreen();
  const touch = { nativeEvent: { locationX: 40, pageX: 73, pageY: 300 } };
  const surface = chart.find(({ props }) => !!props.onResponderRelease);
  for (const event of ['responderGrant', 'responderRelease'])
    await act(async () => fireEvent(surface, event, touch));
  expect(screen.getByText('12 ×10⁹/L')).toBeOnTheScreen();
  await press('View as table: Platelets');
  expect(screen.getAllByRole('row', { name: /Count \d+/ })).toHaveLength(2);
});

test('Trends rests behind another tab, and shows what was saved meanwhile on its return', async () => {
  await launchSignedIn('/trends');
  await screen.findByLabelText('Platelets chart');
  await press('Settings', 'tab');
  await act(() => saveRecord('platelets', { takenAt: `${daysAgo(1)}T09:00:00Z`, value: 77, source: 'lab' }));
  const charts = () => within(screen.UNSAFE_getByType(TrendsScreen));
  expect(charts().queryByText('77 ×10⁹/L', { includeHiddenElements: true })).toBeNull();
  await press('Trends', 'tab');
  expect(charts().getByText('77 ×10⁹/L')).toBeOnTheScreen();
});

// The health doubles allow nothing unless told to.
test('acceptance 9: with access to health data refused, the activity chart says so and the other charts are drawn', async () => {
  await launchSignedIn('/trends');
  await press('Connect');
  expect(await screen.findByText('Activity not connected')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Activity chart')).toBeNull();
  expect(screen.getByLabelText('Platelets chart')).toBeOnTheScreen();
  expect(screen.getByLabelText('Fatigue & mood chart')).toBeOnTheScreen();
});

test('the PDF and then the CSV reach the share sheet, although the first sheet never answers', async () => {
  await launchSignedIn('/share');
  expect(await screen.findByText('Lowest in range')).toBeOnTheScreen();
  await press('Share PDF');
  await sheetsOpened(1);
  expect(sharedText()).toContain('entered by the patient');
  await press('Share CSV');
  await sheetsOpened(2);
  expect(sharedText()).toContain(',48,×10⁹/L,');
  expect(await sent('exports')).toHaveLength(2);
});

test('the email carries both files, and its subject names no condition', async () => {
  await launchSignedIn('/share');
  await press('Email PDF and CSV');
  await waitFor(() =>
    expect(mail.composeAsync).toHaveBeenCalledWith({
      subject: expect.stringMatching(/^Diary summary, \d/),
      attachments: [expect.stringMatching(/\.pdf$/), expect.stringMatching(/\.csv$/)],
    }),
  );
});

test('a PDF that cannot be made is reported and not recorded, and can be tried again', async () => {
  print.printToFileAsync.mockRejectedValueOnce(new Error('No space left on the device.'));
  await launchSignedIn('/share');
  await press('Share PDF');
  expect(await screen.findByText(/could not be made. No space left/)).toBeOnTheScreen();
  expect(await sent('exports')).toEqual([]);
  await press('Share PDF');
  await sheetsOpened(1);
});

test('the full export works with the server down, and signing out removes its file', async () => {
  await launchSignedIn('/settings');
  server.isDown = true;
  await press('Export JSON');
  await sheetsOpened(1);
  expect(JSON.parse(sharedText())).toMatchObject({
    caveat: expect.stringContaining('last synced'),
    records: { platelets: [{ value: 12 }, { value: 48 }] },
  });
  await act(signOut);
  expect([...disk.keys()]).toEqual([]);
});
