// A tired 72-year-old with five tablets a day. The person and every amount are made up.
import { daysIn } from '../../src/time';
import { clockIn, daysAgo, TODAY, type SampleDiary } from './sample';
import { createWriter } from './writer';

const TIME_ZONE = 'America/Chicago';
const at = clockIn(TIME_ZONE);

const BEGUN = '2026-06-01';
const TABLETS = [
  { medicationCode: 'eltrombopag-oral', dose: 50, time: '22:00' },
  { medicationCode: 'omeprazole-oral', dose: 20, time: '08:00' },
  { customName: 'Amlodipine', dose: 5, time: '08:00' },
  { customName: 'Metformin', dose: 1000, time: '08:00' },
  // A long word and a decimal amount, which large text is the likeliest to split.
  { customName: 'Hydrochlorothiazide', dose: 12.5, time: '08:00' },
];

export function twentySeconds(seed = 1): SampleDiary {
  const { add, between, random, records } = createWriter(`twenty seconds ${seed}`);
  const onboardedAt = at(BEGUN, '07:30');
  const days = daysIn({ from: BEGUN, to: daysAgo(1) });
  const plans = TABLETS.map(({ time, ...tablet }) => ({
    time,
    amount: tablet.dose,
    planId: add(
      'plans',
      {
        ...tablet,
        ...(tablet.customName && { form: 'oral' as const }),
        unit: 'mg',
        route: 'oral',
        scheduleType: 'daily',
        times: [time],
        startDate: BEGUN,
        status: 'active',
      },
      onboardedAt,
    ),
  }));

  for (const day of days) {
    for (const scheduledTime of ['08:00', '22:00']) {
      // The doses of one time are logged, missed or forgotten together.
      const luck = random();
      if (luck < 0.03) continue;
      for (const { planId, amount } of plans.filter(({ time }) => time === scheduledTime)) {
        const slot = { planId, at: at(day, scheduledTime), scheduledDate: day, scheduledTime };
        add(
          'doses',
          luck < 0.05 ? { ...slot, status: 'missed' } : { ...slot, status: 'taken', amount, unit: 'mg' },
        );
      }
    }
    if (day.endsWith('-02'))
      add('platelets', { takenAt: at(day, '10:30'), value: between(55, 110), source: 'lab' });
  }
  add(
    'appointments',
    { at: at('2027-01-04', '10:30'), type: 'labDraw', reminder: 'd1' },
    at('2026-12-02', '11:00'),
  );
  return {
    profile: {
      displayName: 'Walter',
      birthDate: '1954-08-30',
      diagnosisYear: 2024,
      otherConditions: 'Macular degeneration, high blood pressure, type 2 diabetes',
      emergencyContact: { name: 'June (daughter)', phone: '(312) 555-0119' },
      plateletReference: 30,
      onboardedAt,
    },
    records,
    timeZone: TIME_ZONE,
    now: at(TODAY, '08:10'),
  };
}
