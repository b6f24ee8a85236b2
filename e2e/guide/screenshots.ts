// Remakes the pictures in docs/images: `npm run screenshots`.
import path from 'node:path';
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
