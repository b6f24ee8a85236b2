import { bleedingDays, clearDayId, unmarkBleedingDays } from '../../src/entries';

const TODAY = '2027-03-20';
const mark = (date, fields = {}) => ({ id: 'mark', type: 'clearDay', date, ...fields });
const on = (day, fields = {}) => ({
  occurredAt: `${day}T23:30:00-05:00`,
  updatedAt: '2027-03-12T12:00:00Z',
  ...fields,
});
const edits = (event, entries) => unmarkBleedingDays('ann', [event], bleedingDays(entries));

test('a day’s mark has one id, unless another event holds it', () => {
  const id = clearDayId('ann', TODAY, []);
  expect(clearDayId('ann', TODAY, [{ id: 'other' }])).toBe(id);
  expect(clearDayId('ann', '2027-03-19', [])).not.toBe(id);
  expect(clearDayId('ann', TODAY, [{ id }])).not.toBe(id);
});

test.each([
  { bruises: [on('2027-03-10')] },
  { petechiae: [on('2027-03-10')] },
  { bleeds: [on('2027-03-08', { lastDay: '2027-03-10' })] },
  { bleeds: [on('2027-03-01', { ongoing: true })] },
])('a mark is deleted beside %j', (entries) => {
  expect(edits(mark('2027-03-10'), entries)).toEqual([{ id: 'mark', opened: mark('2027-03-10') }]);
});

test('other days and other events are left alone', () => {
  const entries = { bruises: [on('2027-03-10')] };
  expect(edits(mark('2027-03-11'), entries)).toEqual([]);
  expect(edits(mark('2027-03-10', { type: 'injury' }), entries)).toEqual([]);
});

test('a bleed left as still going erases no later mark', () => {
  expect(edits(mark('2027-03-15'), { bleeds: [on('2027-03-01', { ongoing: true })] })).toEqual([]);
});

test('a mark’s words are kept as a note', () => {
  const [{ fields }] = edits(mark('2027-03-10', { note: 'Swam' }), { bruises: [on('2027-03-10')] });
  expect(fields).toEqual({ type: 'note', date: '2027-03-10', note: 'Swam' });
});

test('a mark of several days loses only those with bleeding', () => {
  const made = edits(mark('2027-03-10', { endDate: '2027-03-15' }), {
    bruises: [on('2027-03-14'), on('2027-03-10')],
  });
  expect(made.map(({ id, fields }) => [id, fields.date, fields.endDate])).toEqual([
    ['mark', '2027-03-11', '2027-03-13'],
    [clearDayId('ann', '2027-03-15', []), '2027-03-15', undefined],
  ]);
});
