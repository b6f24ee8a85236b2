import { diaryCsv, diaryJson } from '../../src/export';
import { COLLECTIONS, profileSchema, RECORD_TYPES } from '../../src/records';
import { count, daily, diaryOf, plan, PROFILE, readCsv, taken } from '../summary/diary';

const AT = '2027-03-05T09:00:00+01:00';
const LATER = '2027-03-06T10:00:00+01:00';
const note = 'a note';

/** Between them, each type's samples use every field of its schema. */
const SAMPLES = {
  platelets: [count(AT, 25, note), { ...count('2027-03-06', 5), below: true }],
  bruises: [{ occurredAt: AT, count: 2, size: 'small', areas: ['arms'], note }],
  petechiae: [{ occurredAt: AT, extent: 'few', areas: ['legs'], note }],
  bleeds: [
    { occurredAt: AT, type: 'nose', durationMin: 5, severity: 'mild', note },
    { occurredAt: AT, type: 'urine', ongoing: true, severity: 'mild' },
    { occurredAt: AT, type: 'menstrualHeavy', lastDay: '2027-03-13', severity: 'mild' },
  ],
  wellbeing: [{ date: '2027-03-05', fatigue: 7, mood: 2, note }],
  plans: [
    plan({ form: 'oral', chemblId: 'CHEMBL461101', status: 'ended', endDate: '2027-03-06', endedAt: LATER }),
    plan({ id: 'b', customName: undefined, medicationCode: 'prednisolone-oral', alternateDose: 5 }),
    plan({ id: 'c', scheduleType: 'everyNDays', intervalDays: 3, pauses: [{ from: '2027-03-04' }] }),
    plan({ id: 'd', scheduleType: 'weekly', weekdays: [2, 4], amounts: [{ weekday: 2, dose: 75 }] }),
    plan({
      id: 'e',
      note,
      endReason: 'Headaches',
      stopDate: '2027-05-01',
      cycle: { onDays: 4, offDays: 10 },
      changes: [{ ...daily(25), from: '2027-04-01', anchor: '2027-04-02' }],
    }),
  ],
  doses: [
    taken('2027-03-05', 50, { injectionSite: 'Left thigh', note }),
    taken('2027-03-06', 50, { infusionLocation: 'home' }),
  ],
  appointments: [{ at: AT, type: 'gp', place: 'Surgery', notes: note, reminder: 'h1', notificationId: 'n' }],
  events: [{ type: 'hospitalStay', date: '2027-02', endDate: '2027-03', title: 'Transfusion', note }],
  pastTreatments: [
    {
      medicationCode: 'prednisolone-oral',
      date: '2027',
      endDate: '2027-02',
      outcome: 'Rose to 80',
      endReason: 'Done',
    },
    { customName: 'A trial medicine', date: '2027-01', doseCount: 4 },
  ],
  activity: [{ date: '2027-03-05', steps: 10, activeMinutes: 3, distanceM: 8, syncedAt: LATER }],
  exports: [{ rangeStart: '2027-03-01', rangeEnd: '2027-03-31', sections: ['platelets'] }],
};

/** These mean nothing outside the app. The JSON file has them. */
const NOT_IN_CSV = ['notificationId', 'importedAt', 'importedAs'];

const profile = {
  ...PROFILE,
  diagnosisYear: 2020,
  diagnosisMonth: 11,
  birthDate: '1990-02-01',
  allergies: 'Penicillin',
  otherConditions: 'Asthma',
  careTeam: { name: 'Clinic 4' },
  emergencyContact: { phone: '555 0100' },
  careInstructions: 'Ring first',
  onboardedAt: AT,
};
const exported = (records, more = {}) => ({ exportedAt: LATER, profile, records, ...more });

function altered(value) {
  if (typeof value === 'number') return value + 1;
  if (typeof value === 'string')
    return value.replace(/^2027|^./, (start) => (start === '2027' ? '2026' : '~'));
  return Array.isArray(value) ? [] : undefined;
}

describe.each(COLLECTIONS)('%s', (collection) => {
  const fields = Object.keys(RECORD_TYPES[collection].schema().shape).filter(
    (field) => !NOT_IN_CSV.includes(field),
  );

  test.each(fields)('a change to %s changes the CSV', (field) => {
    const diary = diaryOf(SAMPLES);
    const before = diaryCsv(exported(diary));
    const record = diary[collection].find((sample) => sample[field] !== undefined);
    record[field] = altered(record[field]);
    expect(diaryCsv(exported(diary))).not.toBe(before);
  });
});

test.each(Object.keys(profileSchema.shape))('a change to the profile’s %s changes the CSV', (field) => {
  const changed = { profile: { ...profile, [field]: altered(profile[field]) } };
  expect(diaryCsv(exported(diaryOf({}), changed))).not.toBe(diaryCsv(exported(diaryOf({}))));
});

test('the CSV file opens with its caveat, if it has one', () => {
  const records = diaryOf(SAMPLES);
  const [first, ...rest] = readCsv(diaryCsv(exported(records, { caveat: 'Not synced.' })));
  expect(first).toMatchObject({ Record: 'May be partial', Note: 'Not synced.' });
  expect(rest).toEqual(readCsv(diaryCsv(exported(records))));
});

test('the JSON file has a format version, the profile and every record as it is stored', () => {
  const records = diaryOf(SAMPLES);
  expect(JSON.parse(diaryJson(exported(records, { caveat: 'Not synced.' })))).toEqual({
    format: 'symptom-diary-export',
    formatVersion: 2,
    exportedAt: LATER,
    caveat: 'Not synced.',
    plateletUnit: '×10⁹/L',
    profile,
    records,
  });
});

test('the CSV starts with a byte order mark, and has ISO dates, units and the state of unsent entries', () => {
  const records = diaryOf({ platelets: [count(AT, 0)] });
  records.platelets[0].sync = 'pending';
  const text = diaryCsv(exported(records));
  expect([...Buffer.from(text).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(readCsv(text)[0]).toMatchObject({
    Record: 'Platelet count',
    Date: '2027-03-05',
    Time: '09:00',
    'Time zone': 'UTC+01:00',
    'Platelet count': '0',
    'Platelet unit': '×10⁹/L',
    Sync: 'pending',
  });
});

test.each(['=1+1', '+1', '-2+3', '@SUM(A1)', '＝1+1', '=1\n+1'])('the note %j is defused', (text) => {
  expect(readCsv(diaryCsv(exported(diaryOf({ platelets: [count(AT, 25, text)] }))))[0].Note).toBe(`'${text}`);
});

test('a log whose plan has not arrived is still exported, with the id of its plan', () => {
  const records = diaryOf({ doses: [taken('2027-03-05', 50)] });
  expect(readCsv(diaryCsv(exported(records)))[0]).toMatchObject({
    Amount: '50',
    'Plan id': records.doses[0].planId,
  });
});

test('the times of a record’s parts stay out of both files', () => {
  const changedAt = { rest: 1234567 };
  const diary = exported(diaryOf({ platelets: [{ ...count(AT, 25), changedAt }] }), {
    profile: { ...profile, changedAt },
  });
  expect(diaryJson(diary) + diaryCsv(diary)).not.toMatch(/changedAt|1234567/);
});
