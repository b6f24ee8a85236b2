import { expect } from './support';
import { button, group, openPlan, openTab, planFields, test } from './support/treatments';

test('a taper reads as one in its row, and its page says what comes next', async ({ page, api, signIn }) => {
  const { medicationCode, startDate, updatedAt, ...regimen } = planFields();
  const changes = [
    { ...regimen, dose: 40, from: '2026-06-08' },
    { ...regimen, dose: 20, from: '2026-06-15' },
  ];
  const pauses = [{ from: '2026-06-18', until: '2026-06-19' }];
  await api.create('plans', {
    medicationCode,
    startDate,
    updatedAt,
    ...regimen,
    changes,
    pauses,
    endDate: '2026-06-21',
  });
  await signIn(page);
  await openTab(page, 'Treatments');
  await expect(button(page, /^Eltrombopag/)).toContainText('Taper, 50 to 20 mg; now 40 mg until 14 Jun');
  await openPlan(page, /^Eltrombopag/);
  await expect(group(page, 'Plan')).toContainText('Now 40 mg daily at 08:00 until 14 Jun');
  await expect(group(page, 'Plan')).toContainText('From 15 Jun: 20 mg daily at 08:00');
  await expect(group(page, 'Plan')).toContainText('Pauses from 18 Jun until 19 Jun');
});

test('the calendar shows long amounts whole on a narrow phone', async ({ page, api, signIn }) => {
  await page.setViewportSize({ width: 320, height: 844 });
  await api.create(
    'plans',
    planFields({ dose: 1000, times: ['08:00', '20:00'], amounts: [{ time: '20:00', dose: 20000 }] }),
  );
  await signIn(page);
  await openPlan(page, /^Eltrombopag/);
  const day = button(page, / 10 June 2026: /);
  for (const amount of ['1000', '20000']) {
    const figures = (await day.getByText(amount, { exact: true }).boundingBox())!;
    expect(figures.width).toBeLessThan((await day.boundingBox())!.width);
    expect(figures.height).toBeLessThan(20);
  }
});
