import type { Page } from '@playwright/test';
import { twentySeconds, watchedChild } from '../core/test/diaries';
import { choose, openTab, press } from './steps';
import { expect } from './support';
import { test } from './support/sampleDiary';
import { button, group } from './support/treatments';

const clearDay = (page: Page) => page.getByRole('checkbox', { name: 'No bruising or bleeding today' });
const setTextSize = (page: Page, size: string) =>
  page.addStyleTag({ content: `html { font-size: ${size} }` });

test.describe('twenty seconds a day', () => {
  test.use({ sample: twentySeconds(), viewport: { width: 320, height: 568 }, locale: 'en-US' });
  let hoursOn = 0;
  test.use({
    async now({ now }, use) {
      hoursOn = 0;
      await use(() => new Date(+now() + hoursOn * 3_600_000));
    },
  });
  test.beforeEach(async ({ page, storeSample, signIn }) => {
    await storeSample();
    await signIn(page);
  });

  test('at 200% text, the morning’s tablets and then the evening’s are logged without scrolling', async ({
    page,
    api,
    sample,
    now,
  }) => {
    await setTextSize(page, '200%');
    const markAll = button(page, /^Mark all taken: Today, 0?8:00/);
    await expect(button(page, /^Amlodipine\sHydrochlorothiazide\sMetformin\sOmeprazole/)).toBeInViewport();
    await expect(markAll).toBeInViewport({ ratio: 1 });
    await markAll.click();
    const today = sample.now.slice(0, 10);
    await expect
      .poll(async () => (await api.list('doses')).filter(({ scheduledDate }) => scheduledDate === today))
      .toMatchObject(Array(4).fill({ status: 'taken', scheduledTime: '08:00' }));

    hoursOn = 14;
    await page.clock.setSystemTime(now());
    await page.reload();
    await setTextSize(page, '200%');
    await expect(button(page, /^Missed or skipped/)).toHaveText('Missed or skipped');
    await expect(button(page, /^Mark taken: Eltrombopag, Today/)).toBeInViewport({ ratio: 1 });
    await press(page, 'Earlier today: 4 doses taken');
    await press(page, /^Amlodipine\sHydrochlorothiazide/);
    await expect(group(page, /^Metformin, Today/)).toContainText('Taken');
  });

  test('the Add button lies outside everything that scrolls, and clear of the tabs', async ({ page }) => {
    for (const [size, tabs] of [
      ['100%', ['Today', 'Diary', 'Treatments', 'Trends', 'Settings']],
      ['200%', ['Today', 'Diary']],
    ] as const) {
      await setTextSize(page, size);
      for (const tab of tabs) {
        await openTab(page, tab);
        const covered = await button(page, 'Add').evaluate((add) => {
          const a = add.getBoundingClientRect();
          return [...document.querySelectorAll('#root *')].filter((other) => {
            const b = other.getBoundingClientRect();
            const matters = other.role === 'tab' || /auto|scroll/.test(getComputedStyle(other).overflowY);
            return matters && a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
          }).length;
        });
        expect(covered, `${tab} at ${size}`).toBe(0);
      }
    }
  });
});

test.describe('a child, watched', () => {
  test.use({ sample: watchedChild() });

  test('the count has its age and the one before, and no treatment is asked for', async ({
    page,
    sample,
    storeSample,
    signIn,
  }) => {
    await storeSample();
    await signIn(page);
    const values = sample.records.platelets.map(({ value }) => value);
    const card = group(page, 'Latest platelet count');
    await expect(card).toContainText(
      new RegExp(`${values.at(-1)}.*days ago.*Before that: ${values.at(-2)} `),
    );
    await expect(card.getByLabel(`Recent counts: ${values.join(', ')}`)).toBeVisible();
    await expect(group(page, 'Doses today')).toBeHidden();
    await press(page, 'See trends');
    await expect(page.getByRole('img', { name: 'Platelets chart' })).toBeVisible();
  });
});

test('a new account can say that it takes no treatment', async ({ diary }) => {
  await press(diary, 'I take none');
  await expect(diary.getByText('You can add one later')).toBeVisible();
  await diary.reload();
  await expect(diary.getByText('No count yet')).toBeVisible();
  await expect(group(diary, 'Doses today')).toBeHidden();
});

test('half a check-in saves nothing and outlasts a restart, and a whole one can be undone', async ({
  diary,
  api,
}) => {
  await choose(diary, 'Fatigue: 0');
  await expect(diary.getByText('Choose one to save.')).toBeVisible();
  await diary.reload();
  await expect(diary.getByRole('radio', { name: 'Fatigue: 0' })).toBeChecked();
  expect(await api.list('wellbeing')).toEqual([]);
  await choose(diary, 'Mood: Good');
  await expect.poll(() => api.list('wellbeing')).toMatchObject([{ fatigue: 0, mood: 4 }]);
  await press(diary, 'Undo');
  await expect.poll(() => api.list('wellbeing')).toEqual([]);
  await expect(group(diary, 'Check-in').getByRole('radio', { checked: false })).toHaveCount(16);
});

test('two phones mark one clear day, which can be taken back, and which a bruise ends', async ({
  diary,
  api,
  anotherBrowser,
  signIn,
  sample,
  now,
}) => {
  const other = await anotherBrowser({ timezoneId: sample.timeZone });
  await other.clock.setSystemTime(now());
  await signIn(other);
  await expect(clearDay(other)).toBeVisible();
  await other.context().setOffline(true);
  for (const phone of [other, diary]) await clearDay(phone).click();
  await expect(other.getByText('Pending').first()).toBeVisible();
  await other.context().setOffline(false);
  await expect(group(other, 'Today’s entries').getByText('Pending')).toHaveCount(0);
  expect(await api.list('events')).toMatchObject([{ type: 'clearDay', date: sample.now.slice(0, 10) }]);

  await clearDay(diary).click();
  await expect.poll(() => api.list('events')).toEqual([]);
  await clearDay(diary).click();
  await expect.poll(() => api.list('events')).toHaveLength(1);

  await api.create('bruises', { occurredAt: sample.now, count: 1, size: 'small', areas: ['legs'] });
  await expect.poll(() => api.list('events')).toEqual([]);
  for (const phone of [other, diary]) await expect(clearDay(phone)).toBeHidden();
});
