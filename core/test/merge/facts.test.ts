import { factsOf } from '../../src/conflicts/facts';
import { formatInstant } from '../../src/time';

test('a type with no wording of its own is described by its CSV columns, with the note last', () => {
  const occurredAt = '2027-03-31T08:00:00+01:00';
  const facts = factsOf('bruises', { count: 2, size: 'small', areas: [], occurredAt, note: 'Shin' }, []);
  expect(Object.entries(facts)).toEqual([
    ['Number of bruises', '2'],
    ['Largest size', 'Small'],
    ['Body areas', undefined],
    ['When', formatInstant(occurredAt)],
    ['Note', 'Shin'],
  ]);
});
