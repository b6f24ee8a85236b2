// What the six-year patient remembers from before the diary. The person and every amount are made up.
import type { FieldsOf } from '../../src/records';

const IVIG = 'intravenous-immunoglobulin-infusion';
const TRANSFUSION = 'platelet-transfusion-infusion';
const DEXAMETHASONE = 'dexamethasone-oral';

// prettier-ignore
export const PAST_TREATMENTS: FieldsOf<'pastTreatments'>[] = [
  { medicationCode: 'prednisone-oral', date: '2020-11', endDate: '2021-02', outcome: 'Tapered from 70 mg. Rose to 140, fell again under 20 mg. Could not sleep.', endReason: 'Side effects' },
  { medicationCode: IVIG, date: '2020-11', doseCount: 1, outcome: 'Up to 88 in four days' },
  { medicationCode: TRANSFUSION, date: '2020-11', doseCount: 2 },
  { medicationCode: DEXAMETHASONE, date: '2021-03', doseCount: 4, outcome: 'Four days of 40 mg. Lasted three weeks.', endReason: 'Course finished' },
  { medicationCode: IVIG, date: '2021-04', doseCount: 1, outcome: 'Lasted two weeks. Bad headache.' },
  { medicationCode: 'rituximab-infusion', date: '2021-05', doseCount: 4, outcome: 'Around 50 for a year', endReason: 'Course finished' },
  { medicationCode: IVIG, date: '2022-10', doseCount: 1 },
  { medicationCode: TRANSFUSION, date: '2022-10', doseCount: 1 },
  { medicationCode: DEXAMETHASONE, date: '2022-12', doseCount: 4, outcome: 'Barely moved', endReason: 'Did not work' },
  { medicationCode: IVIG, date: '2023-05', doseCount: 1, outcome: 'To raise the count for the operation' },
];

// prettier-ignore
export const EVENTS: FieldsOf<'events'>[] = [
  { type: 'hospitalStay', date: '2020-11', title: 'Diagnosis', note: 'Four nights, with platelet transfusions' },
  { type: 'infection', date: '2022-09', title: 'Flu', note: 'Three weeks before the relapse' },
  { type: 'hospitalStay', date: '2022-10', title: 'Relapse', note: 'Mouth blisters. Three nights, with a platelet transfusion' },
  { type: 'vaccination', date: '2023-04', title: 'Pneumococcal, meningococcal and Hib' },
  { type: 'splenectomy', date: '2023', note: 'Worked for about five months' },
  { type: 'vaccination', date: '2025-10', title: 'Flu and COVID-19' },
];

/** The counts that tell the story, as a report prints them. The others lie between their neighbours here. */
// prettier-ignore
export const TURNING_POINTS: [day: string, count: string][] = [
  ['2020-11-12', '<5'], ['2020-11-16', '88'], ['2020-12-08', '140'], ['2021-01-19', '41'], ['2021-03-02', '<10'],
  ['2021-03-09', '96'], ['2021-04-06', '<10'], ['2021-04-12', '74'], ['2021-05-04', '14'], ['2021-07-13', '52'],
  ['2022-08-30', '48'], ['2022-10-11', '<5'], ['2022-10-17', '67'], ['2022-12-06', '11'], ['2023-05-09', '18'],
  ['2023-05-22', '82'], ['2023-06-02', '780'], ['2023-06-13', '310'], ['2023-11-07', '54'], ['2025-06-10', '33'],
  ['2025-11-25', '12'], ['2025-12-09', '<10'],
];

export const QUESTIONS = [
  'Could I give the injections myself at home?',
  'What can be done about my periods?',
  'Is the tiredness from the ITP or from low iron?',
  'Which vaccines are due, with no spleen?',
].join('\n');
