import AsyncStorage from '@react-native-async-storage/async-storage';
import { addDays, localMoment, toInstant } from '@symptom-diary/core/time';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { press, sent, type } from './app';
import { launchAt, PLAN_ID, putLog, putPlan, TODAY } from './plans';
import { server } from './server';

jest.mock('@/data/api', () => require('./server'));

const TICK = /^Mark taken: .*Today/;

test('a plan is found by its brand and saved from one screen', async () => {
  await launchAt('09:00', '/treatments');
  await press('Add a treatment');
  await type('Medicine', 'revolade');
  await press(/Eltrombopag \(Revolade\)/);
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
  await type('Amount', '12,5');
  expect(screen.getByText(/12\.5 mg daily at 08:00/)).toBeOnTheScreen();
  await press('Save');
  expect(await sent('plans')).toMatchObject([
    { medicationCode: 'eltrombopag-oral', dose: 12.5, startDate: TODAY },
  ]);
});

test('a double tap on the tick makes one log, and undoing it hours later asks first', async () => {
  putPlan({ startDate: TODAY });
  await launchAt('09:00');
  const tick = await screen.findByRole('button', { name: TICK });
  await act(async () => [1, 2].forEach(() => fireEvent.press(tick)));
  expect(await sent('doses')).toMatchObject([
    { status: 'taken', amount: 50, unit: 'mg', scheduledDate: TODAY },
  ]);
  jest.setSystemTime(localMoment(TODAY, '12:00'));
  await press(/^Undo: /);
  await press('Remove');
  expect(await sent('doses')).toEqual([]);
  expect(screen.getByText('Due 08:00 · not logged')).toBeOnTheScreen();
});

test('a tick that the disk refuses says so and leaves the dose due', async () => {
  putPlan({ startDate: TODAY });
  await launchAt('09:00');
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('database or disk is full'));
  await press(TICK);
  expect(await screen.findByText(/storage may be full/)).toBeOnTheScreen();
  expect(screen.getByText('Due 08:00 · not logged')).toBeOnTheScreen();
  await press(TICK);
  expect(await sent('doses')).toHaveLength(1);
});

test("an injection's tick opens the form, which shows the last site and chooses none", async () => {
  const weekAgo = addDays(TODAY, -7);
  putPlan({
    medicationCode: 'romiplostim-injection',
    scheduleType: 'weekly',
    dose: undefined,
    unit: 'mcg',
    startDate: weekAgo,
  });
  putLog(weekAgo, { amount: 250, unit: 'mcg', injectionSite: 'Left thigh' });
  await launchAt('09:00');
  await press(TICK);
  expect(await screen.findByText(/^Last time: Left thigh/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Injection site')).toHaveDisplayValue('');
  await press('Right thigh', 'radio');
  await press('Save');
  expect(await screen.findByText(/Amount is required/)).toBeOnTheScreen();
  await type('Amount', '300');
  await press('Save');
  expect((await sent('doses'))[1]).toMatchObject({
    amount: 300,
    injectionSite: 'Right thigh',
    scheduledDate: TODAY,
  });
});

test('a due row shows when the medicine was last taken, under a plan that ended years ago', async () => {
  const oldPlan = PLAN_ID.replace(/1$/, '2');
  putPlan({ startDate: '2021-03-01', endDate: '2021-03-31' }, oldPlan);
  putLog('2021-03-31', { planId: oldPlan, amount: 25 });
  putPlan({ startDate: TODAY });
  await launchAt('09:00');
  expect(await screen.findByText('Last taken on 31 Mar 2021 at 08:00 · 25 mg')).toBeOnTheScreen();
});

test("the plan's page fills in a past dose, and pauses the plan", async () => {
  putPlan();
  await launchAt('09:00', `/treatments/${PLAN_ID}`);
  await press(/^Wednesday 3 June 2026: Not logged/);
  await press(/^Mark taken/);
  await press('At the scheduled time');
  expect(await sent('doses')).toMatchObject([{ at: toInstant(localMoment('2026-06-03', '08:00')) }]);
  expect(screen.getAllByLabelText('Taken: 1').length).toBeGreaterThan(0);

  await press('Pause');
  await press('Save');
  expect(await screen.findByText(/^Paused since 10 Jun 2026/)).toBeOnTheScreen();
});

test('deleting a plan counts the logs that another device has just made', async () => {
  putPlan();
  putLog('2026-06-01');
  await launchAt('09:00', `/treatments/${PLAN_ID}`);
  putLog('2019-01-01');
  await press('Delete treatment');
  expect(await screen.findByText(/Its 2 logs will be deleted too/)).toBeOnTheScreen();
  await press('Cancel');

  server.isDown = true;
  await press('Delete treatment');
  expect(await screen.findByText(/could not sync just now/)).toBeOnTheScreen();
  await press('Cancel');
});
