// What the release bundles are asked to open and save. A new route needs a row here, or a test that opens it.
import { addDays, localDay } from '@symptom-diary/core/time';
import type { Phone } from './phone';

/** Each test's diary starts with this. In a link, PLAN stands for its id. */
export const PLAN = {
  customName: 'Prednisolone',
  dose: 20,
  unit: 'mg',
  route: 'oral',
  scheduleType: 'daily',
  times: ['08:00'],
  startDate: addDays(localDay(new Date()), -7),
};

/** A link, and words that its screen shows. */
export const SCREENS = [
  ['/diary', 'Platelets'],
  ['/search', 'Search for'],
  ['/treatments', 'Prednisolone'],
  ['/treatments/PLAN', 'Delete treatment'],
  ['/doses?time=08:00', 'Doses'],
  ['/check-in', 'Daily check-in'],
  ['/visits', 'Appointments'],
  ['/card', 'Current medicines'],
  ['/history', 'Type old counts'],
  ['/import/counts', 'Or paste rows'],
  ['/import/diary', 'Move a diary here'],
  ['/conflicts', 'Changes to check'],
  ['/not-synced', 'Not synced'],
  ['/settings/credits', 'Libraries under ISC'],
  ['/settings/email', 'Send codes'],
  ['/privacy', 'Privacy'],
  ['/problem-log', 'No problems logged'],
  ['/delete-account', 'What goes'],
  ['/no-such-screen', 'Not found'],
];

interface Form {
  link: string;
  fill(phone: Phone): Promise<void>;
  /** Where the server has the result after Save, and some of its fields. */
  saved: [collection: string, fields: object];
}

export const FORMS: Form[] = [
  {
    link: '/log/platelets',
    async fill(phone) {
      await phone.type('Platelet count', '45');
      await phone.press('Less than (<)');
    },
    saved: ['platelets', { value: 45, below: true }],
  },
  {
    link: '/log/bruise',
    fill: (phone) => phone.press('Large', 'Arms'),
    saved: ['bruises', { size: 'large', areas: ['arms'] }],
  },
  {
    link: '/log/petechiae',
    fill: (phone) => phone.press('Few', 'Legs'),
    saved: ['petechiae', { extent: 'few', areas: ['legs'] }],
  },
  {
    link: '/log/bleed',
    async fill(phone) {
      await phone.press('Severe', 'Nose');
      await phone.type('Duration in minutes', '12');
    },
    saved: ['bleeds', { severity: 'severe', type: 'nose', durationMin: 12 }],
  },
  {
    link: '/log/wellbeing',
    fill: (phone) => phone.press('More fatigue', 'Good'),
    saved: ['wellbeing', { fatigue: 1, mood: 4 }],
  },
  {
    link: '/log/appointment',
    async fill(phone) {
      await phone.press('Lab draw');
      await phone.pickDayBefore('Date');
      await phone.pickDayBefore('Time');
    },
    saved: ['appointments', { type: 'labDraw' }],
  },
  {
    link: '/log/event',
    fill: (phone) => phone.press('Splenectomy'),
    saved: ['events', { type: 'splenectomy' }],
  },
  {
    link: '/log/dose?planId=PLAN',
    fill: (phone) => phone.type('Amount', '15'),
    saved: ['doses', { status: 'taken', amount: 15 }],
  },
  {
    link: `/log/dose-time?date=${PLAN.startDate}&time=08:00`,
    fill: (phone) => phone.press('At the scheduled time'),
    saved: ['doses', { status: 'taken', scheduledDate: PLAN.startDate }],
  },
  {
    link: `/treatments/fill?id=PLAN&to=${PLAN.startDate}`,
    fill: (phone) => phone.sees('1 dose on 1 day'),
    saved: ['doses', { status: 'taken', scheduledDate: PLAN.startDate }],
  },
  {
    link: '/treatments/new',
    async fill(phone) {
      await phone.type('Medicine', 'eltrom');
      await phone.press(/^Eltrombopag/);
      await phone.type('Amount', '50');
    },
    saved: ['plans', { dose: 50 }],
  },
  {
    link: '/treatments/edit?id=PLAN',
    fill: (phone) => phone.type('Amount', '10'),
    saved: ['plans', { changes: [expect.objectContaining({ dose: 10 })] }],
  },
  {
    link: '/treatments/dates?id=PLAN&action=end',
    fill: (phone) => phone.sees('End treatment'),
    saved: ['plans', { endDate: expect.any(String) }],
  },
  {
    link: '/treatments/notes?id=PLAN',
    fill: (phone) => phone.type('Note', 'With food'),
    saved: ['plans', { note: 'With food' }],
  },
  {
    link: '/treatments/past',
    async fill(phone) {
      await phone.type('Medicine', 'ritux');
      await phone.press(/^Rituximab/);
      await phone.type('Date, year', '2021');
    },
    saved: ['pastTreatments', { medicationCode: 'rituximab-infusion', date: '2021' }],
  },
  {
    link: '/settings/profile',
    fill: (phone) => phone.type('Year of diagnosis', '2019'),
    saved: ['profile', { diagnosisYear: 2019 }],
  },
];
