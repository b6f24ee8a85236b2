// An adult in the United States with six years of ITP, who sees a new haematologist next week.
import { findMedication } from '../../src/medications';
import { addDays, daysBetween, daysIn } from '../../src/time';
import { clockIn, daysAgo, TODAY, type SampleDiary } from './sample';
import { EVENTS, PAST_TREATMENTS, QUESTIONS, TURNING_POINTS } from './sixYearsStory';
import { createWriter, type Writer } from './writer';

const TIME_ZONE = 'America/New_York';
const at = clockIn(TIME_ZONE);

/** The Tuesday of the first romiplostim dose, on which the diary was begun. */
const BEGUN = '2025-12-16';
const MOVED_IN = at(BEGUN, '08:00');
const WEEKS = 52;
const SKIPPED_WEEK = 22;
const MISSED_WEEK = 33;

function addOldCounts({ add, random }: Writer): void {
  const points = TURNING_POINTS.map(([takenAt, count]) => ({
    takenAt,
    value: Number(count.replace('<', '')),
    ...(count.startsWith('<') && { below: true as const }),
  }));
  points.forEach((point, index) => {
    add('platelets', { ...point, source: 'lab' }, MOVED_IN);
    const next = points[index + 1] ?? point;
    const gap = daysBetween(point.takenAt, next.takenAt);
    for (let days = 13; days < gap - 6; days += 13) {
      const trend = point.value * (next.value / point.value) ** (days / gap);
      const value = Math.round(trend * (0.8 + random() * 0.4));
      add('platelets', { takenAt: addDays(point.takenAt, days), value, source: 'lab' }, MOVED_IN);
    }
  });
}

/** Each week's amount follows that morning's count, and the next count follows the amount. */
function addRomiplostim(writer: Writer): void {
  const { add, between, pick } = writer;
  const { code, defaultUnit: unit, defaultRoute: route } = findMedication('romiplostim-injection')!;
  const planId = add(
    'plans',
    {
      medicationCode: code,
      unit,
      route,
      scheduleType: 'weekly',
      times: ['14:00'],
      startDate: BEGUN,
      status: 'active',
      note: 'The clinic sets the amount after each week’s count.',
    },
    MOVED_IN,
  );
  let amount = 0;
  for (let week = 0; week < WEEKS; week++) {
    const day = addDays(BEGUN, week * 7);
    const followsGap = week === SKIPPED_WEEK + 1 || week === MISSED_WEEK + 1;
    const usual = Math.max(11, Math.round(amount / 7) + between(-16, 22));
    const value = week === SKIPPED_WEEK ? 412 : followsGap ? between(11, 17) : usual;
    add('platelets', { takenAt: day, value, source: 'lab' }, at(day, '13:00'));
    addWeeksSkin(writer, day, value);

    if (value < 45) amount += amount < 210 ? 70 : 35;
    else if (value > 55) amount -= 35;
    const slot = { planId, at: at(day, '14:00'), scheduledDate: day, scheduledTime: '14:00' };
    if (week === SKIPPED_WEEK) add('doses', { ...slot, status: 'skipped', note: 'Held by the clinic' });
    else if (week === MISSED_WEEK)
      add('doses', { ...slot, status: 'missed', note: 'Waiting for the insurer' });
    else
      add('doses', {
        ...slot,
        status: 'taken',
        amount,
        unit,
        injectionSite: pick(['Left upper arm', 'Right upper arm']),
      });
  }
}

function addWeeksSkin({ add, between, random }: Writer, day: string, count: number): void {
  const occurredAt = at(day, '21:00');
  if (count < 20) add('petechiae', { occurredAt, extent: 'moderate', areas: ['legs'] });
  if (count < 40)
    add('bruises', {
      occurredAt,
      count: between(2, 7),
      size: count < 20 ? 'large' : 'small',
      areas: ['arms', 'legs'],
    });
  else if (random() < 0.7) add('events', { type: 'clearDay', date: day }, occurredAt);
}

function addPeriods({ add, between, records }: Writer): void {
  for (let cycle = 11; cycle >= 0; cycle--) {
    const first = daysAgo(18 + cycle * 29);
    const days = cycle === 0 ? 9 : between(6, 9);
    const lastDay = addDays(first, days - 1);
    add('bleeds', {
      occurredAt: at(first, '07:00'),
      type: 'menstrualHeavy',
      lastDay,
      severity: days === 9 ? 'severe' : 'moderate',
    });
    // A day of a period was not clear.
    records.events = records.events.filter(
      ({ type, date }) => type !== 'clearDay' || date < first || date > lastDay,
    );
  }
}

function addAppointments({ add }: Writer): void {
  const booked = at(daysAgo(1), '15:00');
  for (let week = WEEKS; week < WEEKS + 10; week++) {
    add(
      'appointments',
      { at: at(addDays(BEGUN, week * 7), '09:00'), type: 'labDraw', reminder: 'none' },
      booked,
    );
  }
  add(
    'appointments',
    {
      at: at(addDays(TODAY, 8), '10:20'),
      type: 'haematology',
      place: 'New clinic, second floor',
      notes: QUESTIONS,
      reminder: 'none',
    },
    booked,
  );
}

export function sixYears(seed = 1): SampleDiary {
  const writer = createWriter(`six years ${seed}`);
  const { add, between, random } = writer;
  for (const treatment of PAST_TREATMENTS) add('pastTreatments', treatment, MOVED_IN);
  for (const event of EVENTS) add('events', event, MOVED_IN);
  addOldCounts(writer);
  addRomiplostim(writer);
  const afterMissedDose = addDays(BEGUN, MISSED_WEEK * 7 + 6);
  add('bleeds', {
    occurredAt: at(afterMissedDose, '06:30'),
    type: 'nose',
    durationMin: 25,
    severity: 'moderate',
  });
  addPeriods(writer);
  for (const date of daysIn({ from: BEGUN, to: daysAgo(1) })) {
    if (random() < 0.5)
      add('wellbeing', { date, fatigue: between(3, 8), mood: between(2, 4) }, at(date, '21:30'));
  }
  addAppointments(writer);
  return {
    profile: {
      displayName: 'Dana',
      birthDate: '1988-03-14',
      diagnosisYear: 2020,
      diagnosisMonth: 11,
      allergies: 'Sulfa drugs (rash)',
      otherConditions: 'Low iron',
      careTeam: { name: 'Hematology nurse line', phone: '(202) 555-0142' },
      emergencyContact: { name: 'Sam (partner)', phone: '(202) 555-0177' },
      careInstructions: 'Call the nurse line for any fever, or a nosebleed over 20 minutes.',
      plateletReference: 30,
      onboardedAt: MOVED_IN,
    },
    records: writer.records,
    timeZone: TIME_ZONE,
    now: at(TODAY, '08:10'),
  };
}

/** The counts as that patient kept them: per µL, with the month first. */
export function countsSpreadsheet({ records }: SampleDiary): string {
  const rows = records.platelets.map(({ takenAt, value, below }) => {
    const [year, month, day] = takenAt.slice(0, 10).split('-').map(Number);
    return `${month}/${day}/${year},"${below ? '<' : ''}${(value * 1000).toLocaleString('en-US')}"`;
  });
  return ['Date,Platelets (per µL)', ...rows].join('\r\n');
}
