// Remakes the pictures in docs/images: `npm run screenshots`.
import path from 'node:path';
import { openTab, press } from '../steps';
import { test as sixYears } from '../support/sampleDiary';
import { test } from '../tour';

const IMAGES = path.resolve(__dirname, '../../docs/images');

/** The tour's stops that the docs show, with their files. */
const PICTURES = {
  Today: 'today',
  'Add menu': 'add',
  'Fatigue and mood': 'fatigue',
  'Platelet count': 'count',
  Diary: 'diary',
  Treatments: 'treatments',
  Treatment: 'treatment',
  Trends: 'trends',
  'Share summary': 'share',
  Settings: 'settings',
};

test('the guide’s pictures', ({ page, tour }) =>
  tour(async (name) => {
    if (name in PICTURES) await page.screenshot({ path: path.join(IMAGES, `${PICTURES[name]}.png`) });
  }));

sixYears('the pictures of a history', async ({ page, storeSample, signIn }) => {
  await storeSample();
  await signIn(page);
  await press(page, 'Bring it in');
  await page.getByText('10 so far').waitFor();
  await page.screenshot({ path: path.join(IMAGES, 'history.png') });
  await press(page, 'Back');
  await openTab(page, 'Treatments');
  await page.getByText('4 courses').waitFor();
  await page.screenshot({ path: path.join(IMAGES, 'past-treatments.png') });
});
