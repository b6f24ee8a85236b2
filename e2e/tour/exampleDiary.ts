// An invented diary with something of every kind, for the tour of the screens and the guide's pictures.
import { addDays } from '@symptom-diary/core/time';
import type { Api } from '../support/api';

const TODAY = '2024-06-12';
export const NOW = `${TODAY}T09:41:00Z`;

const ago = (days: number) => addDays(TODAY, -days);
const at = (days: number, time: string) => `${ago(days)}T${time}:00Z`;

export async function fillDiary(api: Api) {
  await api.call('PUT', '/profile', {
    displayName: 'Ada',
    diagnosisYear: 2022,
    onboardedAt: at(90, '09:00'),
  });

  const plan = (medicationCode: string, began: number, fields: object) =>
    api.create('plans', { medicationCode, startDate: ago(began), updatedAt: at(began, '07:00'), ...fields });
  const oral = { unit: 'mg', route: 'oral', scheduleType: 'daily' };
  await plan('methylprednisolone-oral', 82, { ...oral, dose: 32, times: ['08:00'], endDate: ago(58) });
  // A long word and a decimal amount, which large text is the likeliest to split.
  const longName = await plan(undefined, 0, {
    ...oral,
    customName: 'Hydrochlorothiazide',
    dose: 12.5,
    times: ['08:00'],
    updatedAt: undefined,
  });
  const daily = await plan('eltrombopag-oral', 40, { ...oral, dose: 50, times: ['08:00'] });
  // Its one dose, yesterday's, has no log.
  await plan('omeprazole-oral', 1, { ...oral, dose: 20, times: ['20:00'], endDate: ago(1) });
  await plan('rituximab-infusion', 56, {
    dose: 700,
    unit: 'mg',
    route: 'intravenous',
    scheduleType: 'weekly',
    weekdays: [3],
    times: ['10:00'],
    endDate: ago(35),
  });

  let log;
  for (let days = 40; days >= 1; days--) {
    const outcome = days === 6 ? { status: 'missed' } : { status: 'taken', amount: 50, unit: 'mg' };
    const slot = { scheduledDate: ago(days), scheduledTime: '08:00' };
    log = await api.create('doses', { planId: daily.id, at: at(days, '08:05'), ...slot, ...outcome });
    await api.call('PUT', `/activity/${ago(days)}`, {
      date: ago(days),
      steps: 4000 + ((days * 1370) % 5200),
      activeMinutes: 15 + ((days * 7) % 30),
    });
    if (days % 2)
      await api.create('wellbeing', { date: ago(days), fatigue: 3 + (days % 5), mood: 4 - (days % 3) });
  }

  let count;
  for (const [week, value] of [12, 38, 61, 44, 26, 19, 24, 35, 47, 52, 49, 58].entries()) {
    count = await api.create('platelets', { takenAt: at(79 - week * 7, '10:15'), value, source: 'lab' });
  }
  for (const days of [80, 78, 47, 44, 30, 0]) {
    await api.create('bruises', { occurredAt: at(days, '07:30'), count: 2, size: 'small', areas: ['legs'] });
  }
  await api.create('petechiae', { occurredAt: at(45, '20:00'), extent: 'few', areas: ['legs', 'torso'] });
  const bleed = { type: 'nose', severity: 'mild', durationMin: 5, note: 'After gardening' };
  await api.create('bleeds', { occurredAt: at(1, '17:20'), ...bleed });
  await api.create('appointments', { at: at(23, '14:00'), type: 'labDraw' });
  await api.create('appointments', { at: at(-6, '11:30'), type: 'haematology', place: 'Clinic 4' });

  return {
    planId: daily.id,
    longNameId: longName.id,
    doseLink: `/log/dose?id=${log.id}&day=${ago(1)}`,
    countLink: `/log/platelets?id=${count.id}&day=${ago(2)}`,
  };
}

export type ExampleDiary = Awaited<ReturnType<typeof fillDiary>>;
