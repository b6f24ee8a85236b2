import {
  alreadyLogged,
  draftOfLog,
  EXTRA,
  likelyDose,
  localMoment,
  logFromDraft,
  newDoseDraft,
} from '../../src';
import { makeLog, makePlan } from './support';

const TODAY = '2026-06-10';

describe('the dose form', () => {
  const plan = makePlan();
  const now = localMoment(TODAY, '09:00');
  const draft = newDoseDraft(plan, likelyDose(plan, [], now), TODAY, now);
  const logged = (typed): any => logFromDraft({ ...draft, ...typed }, plan, now);

  test("opens on today's dose at the planned amount, with no site chosen", () => {
    expect(logged({}).value).toMatchObject({
      scheduledDate: TODAY,
      scheduledTime: '08:00',
      amount: 50,
      unit: 'mg',
      injectionSite: undefined,
    });
  });

  test("picks no dose once today's is taken, and says when it was", () => {
    const logs = [makeLog(TODAY, '08:00', { at: `${TODAY}T08:12:00+01:00` })];
    expect(likelyDose(plan, logs, now)).toBeUndefined();
    expect(alreadyLogged(plan, logs, TODAY, TODAY, '')).toBe(
      'The 08:00 dose is already logged as taken today at 08:12.',
    );
    expect(Object.keys(logged({ occasion: '' }).fields)).toEqual(['occasion']);
  });

  test('keeps no amount for a dose not taken, and no schedule for an extra one', () => {
    expect(logged({ status: 'missed', amount: 'x' }).value.amount).toBeUndefined();
    expect(logged({ occasion: EXTRA }).value.scheduledDate).toBeUndefined();
  });

  test('refuses an ambiguous amount and a future time together', () => {
    expect(Object.keys(logged({ amount: '1.000', at: '2026-06-12T08:00:00Z' }).fields).sort()).toEqual([
      'amount',
      'at',
    ]);
  });

  test('saves an edited log as it was, whatever the plan has become', () => {
    const { id, ...log } = makeLog('2026-06-02', '20:00', {
      amount: 1.125,
      unit: 'g',
      injectionSite: 'Left thigh',
      note: 'Late',
    });
    expect(logFromDraft(draftOfLog(log, plan), plan, now)).toEqual({ ok: true, value: log });
  });
});
