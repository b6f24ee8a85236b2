import { createSearch } from '../../src/entries';

const DIARY = {
  plans: [
    { id: 'plan', medicationCode: 'eltrombopag-oral', note: 'Away from dairy' },
    { id: 'typed', customName: 'Lévothyrox' },
  ],
  doses: [
    { id: 'taken', planId: 'plan', status: 'taken', amount: 12.5, unit: 'mg' },
    { id: 'missed', planId: 'plan', status: 'missed' },
    { id: 'thigh', planId: 'typed', status: 'taken', injectionSite: 'Left thigh' },
  ],
  platelets: [
    { id: '25', value: 25, source: 'lab', note: 'After the Café' },
    { id: '125', value: 125, source: 'clinic' },
  ],
  bleeds: [{ id: 'nose', type: 'nose', severity: 'mild' }],
  bruises: [{ id: 'bruise', count: 1, size: 'large', areas: ['arms', 'legs'] }],
  appointments: [{ id: 'visit', type: 'labDraw', place: 'St. Mary’s' }],
  events: [{ id: 'clear', type: 'clearDay' }],
  pastTreatments: [{ id: 'past', medicationCode: 'rituximab-infusion', endReason: 'Serum sickness' }],
} as any;

// One for all, since it remembers from query to query.
const search = createSearch();

test.each([
  [' CAFE ', ['25']],
  ['cafe\u0301', ['25']],
  ['promacta', ['taken', 'missed', 'plan']],
  ['missed eltrom', ['missed']],
  ['levothyrox', ['thigh', 'typed']],
  ['thigh', ['thigh']],
  ['12,5mg', ['taken']],
  ['5 mg', []],
  ['25', ['25']],
  ['platelet count', ['25', '125']],
  ['"st mary\'s"', ['visit']],
  ['blood test', ['visit']],
  ['nosebleed', ['nose']],
  ['bleeding', ['nose']],
  ['no bruising', ['clear']],
  ['bruises legs', ['bruise']],
  ['dairy', ['plan']],
  ['sickness rituxan', ['past']],
  ['[a-z]*', []],
])('%j finds %j', (query, ids) => {
  const found = Object.values<any>(search(DIARY, query)).flat();
  expect(found.map(({ id }) => id)).toEqual(ids);
});
