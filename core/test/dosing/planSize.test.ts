import { addDays, changeDraft, planFromDates, planFromDraft } from '../../src';
import { makePlan, regimen } from './support';

const TODAY = '2026-06-01';
const PAUSE = { first: TODAY, second: '', laterChoice: undefined, laterDate: '' };

function forms(letter) {
  const step = (_, at) => regimen({ from: addDays(TODAY, at + 1), route: letter.repeat(200) });
  const plan = makePlan({ changes: Array.from({ length: 400 }, step) });
  return [
    planFromDraft({ ...changeDraft(plan, '2028-01-01', false), dose: '5' }, { kind: 'change', plan }),
    planFromDates(PAUSE, { action: 'pause', plan }),
  ];
}

test('a plan too big for a request is refused by its size in bytes, although the schema takes it', () => {
  const tooBig = expect.stringContaining('too big to sync');
  expect(forms('a')).toMatchObject([{ ok: true }, { ok: true }]);
  expect(forms('口')).toMatchObject([{ fields: { from: tooBig } }, { fields: { first: tooBig } }]);
});
