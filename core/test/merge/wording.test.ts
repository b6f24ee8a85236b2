import { describeConflict, stillStands, withBothNotes } from '../../src/conflicts';
import { makePlan, regimen } from '../dosing/support';
import { COUNT, LOG } from './support';

const clash = (collection, kept, other): any => ({ collection, kind: 'clash', kept, other });

test('only what differs is listed', () => {
  const words = describeConflict(clash('platelets', COUNT, { ...COUNT, value: 25, note: 'Fasting' }), []);
  expect(words.subject).toBe('Platelet count, 10 Jun 2026, 08:00');
  expect(words.kept.map(({ text }) => text)).toEqual(['250 ×10⁹/L', 'None']);
  expect(words.other.map(({ text }) => text)).toEqual(['25 ×10⁹/L', 'Fasting']);
});

test('a plan’s steps and pauses are told apart by date', () => {
  const other = makePlan({
    changes: [regimen({ from: '2026-06-05', dose: 25 })],
    pauses: [{ from: '2026-06-08' }],
  });
  expect(describeConflict(clash('plans', makePlan(), other), []).other).toEqual([
    { label: 'From 5 Jun 2026', text: '25 mg daily at 08:00 (oral)' },
    { label: 'Pause from 8 Jun 2026', text: 'Until resumed' },
  ]);
});

test('a deleted record is given in full, and a log whose plan has gone cannot be taken', () => {
  const deleted = clash('doses', undefined, { ...LOG, note: 'With food' });
  const words = describeConflict(deleted, [makePlan()]);
  expect(words).toMatchObject({
    subject: 'Prednisolone dose log, 10 Jun 2026, 08:05',
    kept: [{ text: 'Deleted' }],
    takeLabel: 'Bring it back',
  });
  expect(words.other).toContainEqual({ label: 'Note', text: 'With food' });
  expect(describeConflict({ ...deleted, kind: 'planDeleted' }, []).takeLabel).toBeUndefined();
});

test('both notes are offered only where there are two that fit', () => {
  const both = (first, second) =>
    withBothNotes(clash('platelets', { value: 1, note: first }, { value: 2, note: second }));
  expect(both('a', 'b')).toEqual({ value: 1, note: 'a\nb' });
  expect([both('a', 'a'), both('a', undefined), both('a', 'b'.repeat(499))].filter(Boolean)).toEqual([]);
  expect(withBothNotes(clash('appointments', { notes: 'a' }, { notes: 'b' }))).toEqual({ notes: 'a\nb' });
});

test('the kept version stops standing once what clashed is changed again', () => {
  const stands = (standing) => stillStands(clash('platelets', COUNT, { ...COUNT, value: 25 }), standing, []);
  expect([{ ...COUNT, note: 'Fasting' }, { ...COUNT, value: 26 }, null].map(stands)).toEqual([
    true,
    false,
    false,
  ]);
});
