// A five-year-old, diagnosed six weeks ago and on no treatment. The child and every amount are made up.
import { addDays } from '../../src/time';
import { clockIn, daysAgo, TODAY, type SampleDiary } from './sample';
import { createWriter, type Writer } from './writer';

const TIME_ZONE = 'Europe/London';
const at = clockIn(TIME_ZONE);

const DAYS = 42;
const BRUISED_DAYS = 36;
const sinceDiagnosis = (days: number): string => daysAgo(DAYS - days);

/** One parent logs at breakfast and the other at bath time. */
function addBruises({ add, pick }: Writer): void {
  for (let days = 0; days < BRUISED_DAYS; days++) {
    const count = Math.round(24 * (2 / 24) ** (days / (BRUISED_DAYS - 1)));
    add('bruises', {
      occurredAt: at(sinceDiagnosis(days), days === 0 ? '18:45' : pick(['07:30', '18:45'])),
      count,
      size: count > 11 ? 'large' : count > 4 ? 'medium' : 'small',
      areas: count > 11 ? ['arms', 'legs', 'torso'] : count > 4 ? ['arms', 'legs'] : ['legs'],
    });
  }
  for (let days = BRUISED_DAYS; days < DAYS; days++) {
    const date = sinceDiagnosis(days);
    add('events', { type: 'clearDay', date }, at(date, '18:45'));
  }
}

export function watchedChild(seed = 1): SampleDiary {
  const writer = createWriter(`watched child ${seed}`);
  const { add } = writer;
  addBruises(writer);
  for (const [days, value] of Object.entries({ 0: 6, 5: 8, 12: 11, 17: 14, 28: 25, 40: 38 })) {
    add('platelets', { takenAt: at(sinceDiagnosis(Number(days)), '15:30'), value, source: 'clinic' });
  }
  add('petechiae', {
    occurredAt: at(sinceDiagnosis(0), '18:45'),
    extent: 'widespread',
    areas: ['legs', 'torso'],
  });
  add('bleeds', {
    occurredAt: at(sinceDiagnosis(3), '06:40'),
    type: 'nose',
    durationMin: 20,
    severity: 'moderate',
    note: 'Woke up with it',
  });
  add('bleeds', {
    occurredAt: at(sinceDiagnosis(14), '16:10'),
    type: 'nose',
    durationMin: 5,
    severity: 'mild',
  });
  const bump = sinceDiagnosis(17);
  add(
    'events',
    { type: 'injury', date: bump, title: 'Bump on the head', note: 'Fell in the playground' },
    at(bump, '21:00'),
  );
  add(
    'events',
    {
      type: 'emergencyVisit',
      date: bump,
      title: 'After the bump on the head',
      note: 'Scan clear. Home after six hours.',
    },
    at(bump, '21:05'),
  );
  add(
    'appointments',
    {
      at: at(addDays(TODAY, 12), '15:30'),
      type: 'haematology',
      place: 'Children’s day unit',
      notes: 'When can he go back to PE?\nWhat should the school watch for?',
      reminder: 'd1',
    },
    at(sinceDiagnosis(40), '16:00'),
  );
  return {
    profile: {
      displayName: 'Theo',
      birthDate: '2021-06-21',
      diagnosisYear: 2026,
      diagnosisMonth: 10,
      allergies: 'None known',
      careTeam: { name: 'Children’s day unit', phone: '020 7946 0321' },
      emergencyContact: { name: 'Priya (mother)', phone: '07700 900456' },
      careInstructions: 'No ibuprofen or climbing frames. Ring the unit after any knock to the head.',
      plateletReference: 30,
      onboardedAt: at(sinceDiagnosis(0), '15:00'),
    },
    records: writer.records,
    timeZone: TIME_ZONE,
    now: at(TODAY, '08:10'),
  };
}
