import { expect, readStorage } from './support';
import { button, openTab, planFields, test } from './support/treatments';

test('a missing and a damaged month among good ones are fetched again', async ({ page, api, signIn }) => {
  const months = [1, 2, 3, 4, 5];
  for (const month of months)
    await api.create('plans', planFields({ dose: month, startDate: `2026-0${month}-01` }));
  await signIn(page);
  const stored = async () =>
    Object.entries((await readStorage(page)).indexed).filter(([key]) => key.includes('/cache/plans/'));
  await expect.poll(stored).toHaveLength(months.length);
  const whole = await stored();

  // The same origin, without the app running.
  await page.goto('/health');
  await page.evaluate(async () => {
    const done = (request, event) => new Promise((resolve) => request.addEventListener(event, resolve));
    const opening = indexedDB.open('symptom-diary');
    await done(opening, 'success');
    const table = opening.result.transaction('values', 'readwrite').objectStore('values');
    const keys = table.getAllKeys();
    await done(keys, 'success');
    const keyOf = (month) => keys.result.find((key) => String(key).endsWith(`/plans/${month}`));
    table.delete(keyOf('2026-02'));
    table.put('[{"id":', keyOf('2026-04'));
    await done(table.transaction, 'complete');
  });
  expect(await stored()).not.toEqual(whole);

  await page.goto('/app/');
  await openTab(page, 'Treatments');
  for (const month of months)
    await expect(button(page, new RegExp(`^Eltrombopag ${month} mg daily`))).toBeVisible();
  await expect.poll(stored).toEqual(whole);
});
