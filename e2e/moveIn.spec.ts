import { planName } from '@symptom-diary/core/medications';
import { addDays } from '@symptom-diary/core/time';
import { countsSpreadsheet, TODAY } from '../core/test/diaries';
import { countingUser } from './moveIn/counter';
import {
  enterAppointment,
  enterDetails,
  enterDoses,
  enterEvents,
  enterPastTreatments,
  enterPeriod,
  enterWeeklyPlan,
} from './moveIn/parts';
import { apiFor, EMAIL, expect } from './support';
import { test } from './support/sampleDiary';

const MOST_ACTIONS = 208;

/** Nobody recalls a year of daily entries, so doses and periods go back eight weeks, and fatigue and skin start afresh. */
function broughtAlong({ platelets, pastTreatments, events, plans, doses, bleeds, appointments }) {
  const since = addDays(TODAY, -56);
  return {
    platelets,
    pastTreatments,
    events: events.filter(({ type }) => type !== 'clearDay'),
    plans,
    doses: doses.filter(({ at }) => at >= since),
    bleeds: bleeds.filter(({ occurredAt }) => occurredAt >= since),
    appointments,
  };
}

const NOT_ENTERED = [
  'id',
  'planId',
  'importedAt',
  'importedAs',
  'injectionSite',
  'createdAt',
  'updatedAt',
  'version',
];

function contents(records: object[]) {
  return records
    .map((record) => Object.entries(record).filter(([name]) => !NOT_ENTERED.includes(name)))
    .map((fields) => JSON.stringify(fields.sort()))
    .sort();
}

test('six years of ITP are entered through the screens', async ({ page, signIn, server, sample }) => {
  test.slow();
  const { profile } = sample;
  const history = broughtAlong(sample.records);
  const user = countingUser(page);
  await signIn(page);

  await user.part('Onboarding', async () => {
    await user.fill({ Name: profile.displayName, 'Year of diagnosis': profile.diagnosisYear });
    await user.press('Start my diary');
    await user.press('Bring it in');
  });
  await user.part('Counts', async () => {
    await user.press(/^Import counts/);
    await user.chooseFile('platelets.csv', countsSpreadsheet(sample));
    await user.press(`Import ${history.platelets.length} counts`);
    await user.press('Done');
  });
  await user.part('About you', () => enterDetails(user, profile));
  await user.part('Past treatments', () => enterPastTreatments(user, history.pastTreatments));
  await user.part('Events', async () => {
    await enterEvents(user, history.events);
    await expect(page.getByRole('button', { name: /^Events 6 so far/ })).toBeVisible();
    await user.press('Back');
  });
  await user.part('Plan', () => enterWeeklyPlan(user, history.plans[0]));
  await user.part('Doses', () => enterDoses(user, planName(history.plans[0]), history.doses));
  await user.part('Periods', async () => {
    await user.openTab('Today');
    for (const period of history.bleeds) await enterPeriod(user, period);
  });
  await user.part('Appointments', async () => {
    const bloodTests = history.appointments.filter(({ type }) => type === 'labDraw');
    await enterAppointment(user, bloodTests[0], bloodTests.length);
    await enterAppointment(
      user,
      history.appointments.find(({ type }) => type === 'haematology'),
    );
  });

  const total = Object.values(user.actions).reduce((sum, count) => sum + count);
  console.log(`${total} actions for a history with ${history.platelets.length} counts`, user.actions);
  expect(total).toBeLessThanOrEqual(MOST_ACTIONS);

  const api = await apiFor(server, EMAIL, { onboard: false });
  for (const [collection, entered] of Object.entries(history)) {
    await expect
      .poll(async () => contents(await api.list(collection as keyof typeof history)))
      .toEqual(contents(entered));
  }
  expect(await api.call('GET', '/profile')).toMatchObject({ ...profile, onboardedAt: expect.any(String) });
});
