import { checkProfile, checkRecord, checkWith, field, presentOnDevice } from '../../src/records';

const present = presentOnDevice(new Date('2026-06-01T12:00:00Z'));
const count = (more) =>
  checkRecord('platelets', { value: 25, takenAt: '2026-05-01', source: 'lab', ...more }, present);

test.each([
  [
    'Year of diagnosis must be a real year in full, such as 2019.',
    checkProfile({ diagnosisYear: 19 }, present),
  ],
  ['Source is not one of the choices.', count({ source: 'home' })],
  ['Date and time is required.', count({ takenAt: '' })],
  ['Start date is not a real date.', checkWith(field.day('Start date'), '20266-01-01')],
  ['Time is required.', checkWith(field.clockTime('Time'), '')],
  ['Amount is too large.', checkWith(field.amount('Amount'), 1e9)],
])('a form says "%s", with no key, format or far-off limit', (message, checked) => {
  expect(checked).toMatchObject({ ok: false, message });
});
