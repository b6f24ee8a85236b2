import { randomUUID } from 'node:crypto';
import { localMoment, toInstant } from '@symptom-diary/core/time';
import { router } from 'expo-router';
import { act } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { launchSignedIn } from './app';
import { server } from './server';

export const TODAY = '2026-06-10';
export const PLAN_ID = '7a2e0000-0000-4000-8000-000000000001';

export const putPlan = (fields = {}, id = PLAN_ID) =>
  server.put('plans', id, {
    medicationCode: 'eltrombopag-oral',
    dose: 50,
    unit: 'mg',
    route: 'oral',
    scheduleType: 'daily',
    times: ['08:00'],
    startDate: '2026-06-01',
    status: 'active',
    ...fields,
  });

export const putLog = (scheduledDate, fields = {}) =>
  server.put('doses', randomUUID(), {
    planId: PLAN_ID,
    status: 'taken',
    at: toInstant(localMoment(scheduledDate, '08:00')),
    amount: 50,
    unit: 'mg',
    scheduledDate,
    scheduledTime: '08:00',
    ...fields,
  });

export async function comeToFront() {
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(
      ([event, listener]) => event === 'change' && listener('active'),
    ),
  );
}

/** The router's test helper resets the clock as it renders, so the time is set afterwards. */
export async function launchAt(time, url?) {
  AppState.addEventListener.mockClear();
  await launchSignedIn();
  jest.setSystemTime(localMoment(TODAY, time));
  await comeToFront();
  if (url) await act(async () => router.navigate(url));
}
