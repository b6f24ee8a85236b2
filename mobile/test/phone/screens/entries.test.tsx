import AsyncStorage from '@react-native-async-storage/async-storage';
import { addDays, localDay, toInstant } from '@symptom-diary/core/time';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { centre } from '../doubles/notifications';
import { pickerDialog } from '../doubles/pickerDialog';
import { launchSignedIn, press, sent, type } from './app';
import { server } from './server';

jest.mock('@/data/api', () => require('./server'));

const ID = '6f1d1c1e-0000-4000-8000-000000000001';
const AUCKLAND = { takenAt: '2024-04-01T06:00:00+13:00', value: 25, source: 'lab' };

async function add(kind) {
  await launchSignedIn();
  await press('Add');
  await press(kind);
}

/** Android's picker is a system dialog; iOS's is a wheel in a dialog of ours. */
async function pick(label, moment) {
  if (Platform.OS === 'android') {
    pickerDialog.picked = moment;
    return press(label);
  }
  await press(label);
  await act(async () =>
    fireEvent(screen.getByTestId('wheel'), 'change', { nativeEvent: { timestamp: +moment } }),
  );
  await press('Done');
}

test('a count is saved once, however often Save is tapped', async () => {
  await add('Platelet count');
  await type('Platelet count', '25');
  expect(screen.getByText('The same as 25,000 per µL')).toBeOnTheScreen();
  const save = screen.getByRole('button', { name: 'Save' });
  await act(async () => [1, 2].forEach(() => fireEvent.press(save)));
  expect(await screen.findByText('Platelet count · Lab')).toBeOnTheScreen();
  await sent('platelets');
  expect(server.changes).toMatchObject([{ value: 25, source: 'lab' }]);
});

test('a save that the disk refuses is shown, and the input is kept for another try', async () => {
  await add('Platelet count');
  await type('Platelet count', '31');
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('database or disk is full'));
  await press('Save');
  expect(await screen.findByText(/storage may be full/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Platelet count')).toHaveDisplayValue('31');
  await press('Save');
  expect(await sent('platelets')).toMatchObject([{ value: 31 }]);
});

test('typed text is thrown away only after a question', async () => {
  await add('Petechiae');
  await type('Note', 'On both shins');
  await press('Back');
  await press('Keep editing');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('On both shins');
  await press('Back');
  await press('Discard');
  expect(screen).toHavePathname('/');
  expect(await sent('petechiae')).toEqual([]);
});

test('an edit keeps the entry’s own offset', async () => {
  server.put('platelets', ID, AUCKLAND);
  await launchSignedIn('/diary');
  await press(/Platelet count/);
  await type('Platelet count', '26');
  await press('Save');
  expect(await sent('platelets')).toMatchObject([{ ...AUCKLAND, id: ID, value: 26 }]);
});

test('the phone’s pickers set the date and the time', async () => {
  server.put('platelets', ID, AUCKLAND);
  await launchSignedIn(`/log/platelets?id=${ID}&day=2024-04-01`);
  await pick('Date', new Date(Date.UTC(2024, 1, 29, 12)));
  await pick('Time', new Date(Date.UTC(2001, 0, 15, 23, 30)));
  await press('Save');
  expect(await sent('platelets')).toMatchObject([{ takenAt: toInstant(new Date(2024, 1, 29, 23, 30)) }]);
});

test('deleting asks first, and can be undone after it has synced', async () => {
  server.put('platelets', ID, AUCKLAND);
  await launchSignedIn('/diary');
  await press(/Platelet count/);
  await press('Delete');
  await press('Cancel');
  expect(await sent('platelets')).toHaveLength(1);
  await press('Delete');
  await press('Delete');
  expect(await screen.findByText('Your diary is empty')).toBeOnTheScreen();
  expect(await sent('platelets')).toEqual([]);
  await press('Undo');
  expect(await sent('platelets')).toMatchObject([{ ...AUCKLAND, id: ID }]);
});

test('a link to an entry that is gone says so', async () => {
  await launchSignedIn(`/log/bleed?id=${ID}&day=nonsense`);
  expect(await screen.findByText('This bleed is not in your diary')).toBeOnTheScreen();
});

test('a bruise', async () => {
  await add('Bruise');
  await type('Number of bruises', '3');
  await press('Large', 'radio');
  for (const area of ['Legs', 'Head', 'Arms', 'Head']) await press(area, 'checkbox');
  await press('Save');
  expect(await sent('bruises')).toMatchObject([{ count: 3, size: 'large', areas: ['arms', 'legs'] }]);
});

test('petechiae', async () => {
  await add('Petechiae');
  await press('Save');
  expect(await screen.findByText('Extent is required.')).toBeOnTheScreen();
  await press('Widespread', 'radio');
  expect(screen.queryByText('Extent is required.')).toBeNull();
  await press('Save');
  expect(await sent('petechiae')).toMatchObject([{ extent: 'widespread', areas: [] }]);
});

test('a bleed', async () => {
  await add('Bleed');
  await press('Severe', 'radio');
  expect(screen.getByText('Seek medical care if bleeding is heavy or will not stop.')).toBeOnTheScreen();
  await press('Gum', 'radio');
  await type('Duration in minutes', '0');
  await press('Save');
  expect(await sent('bleeds')).toMatchObject([{ type: 'gum', severity: 'severe', durationMin: 0 }]);
});

test('fatigue and mood show the values of the chosen day', async () => {
  server.put('wellbeing', '2024-02-29', { date: '2024-02-29', fatigue: 4, mood: 2, note: 'Slept badly' });
  await add('Fatigue & mood');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
  await pick('Date', new Date(Date.UTC(2024, 1, 29, 12)));
  expect(await screen.findByDisplayValue('Slept badly')).toBeOnTheScreen();
  await act(async () => fireEvent(screen.getByLabelText('Fatigue'), 'valueChange', 8));
  await press('Save');
  await press('Replace');
  expect(await sent('wellbeing')).toMatchObject([{ date: '2024-02-29', fatigue: 8, mood: 2 }]);
});

test('appointments are listed as upcoming or past, and Today shows the next', async () => {
  server.put('appointments', ID, { at: '2024-02-01T10:00:00Z', type: 'labDraw', reminder: 'none' });
  await add('Appointment');
  await press('Save');
  expect(await screen.findByText('Type is required.')).toBeOnTheScreen();
  expect(screen.getByText('Date and time is required.')).toBeOnTheScreen();
  await press('GP', 'radio');
  await pick('Date', new Date(`${addDays(localDay(new Date()), 1)}T12:00:00Z`));
  await pick('Time', new Date(Date.UTC(2001, 0, 15, 9)));
  await type('Place', 'Room 2');
  await press('Save');
  expect(await screen.findByText('Tomorrow, 09:00 · Room 2')).toBeOnTheScreen();
  await press('See all appointments');
  await screen.findByText('Past');
  expect(
    screen.getAllByText(/^(Upcoming|Past|.+(P|draw) appointment)$/).map(({ children }) => children[0]),
  ).toEqual(['Upcoming', 'GP appointment', 'Past', 'Lab draw appointment']);
});

test('a reminder is chosen only if notifications are allowed, and the form says why not', async () => {
  centre.answer = 'denied';
  await add('Appointment');
  await press('1 day before', 'radio');
  expect(await screen.findByText(/Notifications are turned off/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: '1 day before' })).toBeDisabled();
  expect(screen.getByRole('radio', { name: 'None' })).toBeChecked();
});

test('the Diary draws few rows of a long diary, and a chip reaches back past empty months', async () => {
  for (let back = 1; back <= 400; back++) {
    const date = addDays(localDay(new Date()), -back);
    server.put('wellbeing', date, { date, fatigue: 1, mood: 3 });
  }
  server.put('platelets', ID, { ...AUCKLAND, takenAt: '2019-04-01T06:00:00+13:00' });
  await launchSignedIn('/diary');
  expect(await screen.findByText('Yesterday')).toBeOnTheScreen();
  expect(screen.getAllByTestId('entry').length).toBeLessThan(30);
  await press('Platelets', 'radio');
  expect(await screen.findByText('1 Apr 2019')).toBeOnTheScreen();
  expect(screen.getAllByTestId('entry')).toHaveLength(1);
});
