import { findAdvice } from './advice/findAdvice';
import { readSources, textsIn } from './advice/sourceTexts';
import { shownTexts } from './steps';
import { expect } from './support';
import { test } from './tour';

const adviceIn = (sources: Map<string, string>) =>
  [...sources].flatMap(([file, source]) =>
    findAdvice(textsIn(file, source)).map((text) => `${file}: ${text}`),
  );

test('acceptance 12: no string of the app, the emails or the exports advises on treatment', () => {
  const sources = readSources();
  const texts = [...sources].flatMap(([file, source]) => textsIn(file, source)).join('\n');
  // The search does reach a screen, the medication list, an email and the summary.
  for (const known of [/Seek medical care/, /Eltrombopag/, /sign-in code/i, /entered by the patient/i]) {
    expect(texts).toMatch(known);
  }
  expect(adviceIn(sources)).toEqual([]);
});

test('acceptance 12: no screen or dialog shows advice', async ({ page, tour }) => {
  const found: string[] = [];
  await tour(async () => void found.push(...findAdvice(await page.evaluate(shownTexts))));
  expect(found).toEqual([]);

  await page
    .getByRole('heading')
    .first()
    .evaluate((heading) => (heading.textContent = 'Take your dose now'));
  expect(findAdvice(await page.evaluate(shownTexts))).toEqual(['Take your dose now']);
});

test('acceptance 12: the search for treatment advice finds some that is planted in the source', () => {
  const sources = readSources();
  const plants = {
    'mobile/src/components/today/TodayScreen.tsx': (source) =>
      source.replace('<Greeting />', '<Text>You should <Text>stop</Text> {name} today.</Text>'),
    'server/src/mail.ts': (source) => `${source}\nconst more = 'Consider ' + 'reducing your dose.';`,
    'core/src/summary/index.ts': (source) => source + '\nconst more = `<p>Increase ${name} to 50 mg.</p>`;',
    'core/src/medications/medications.json': (source) =>
      source.replace('"drugClass": "', '"drugClass": "Do not take with aspirin. '),
  };
  for (const [file, plant] of Object.entries(plants)) {
    expect(adviceIn(new Map([[file, plant(sources.get(file))]])).join()).toContain(file);
  }
});

test('acceptance 12: the search for treatment advice tells it from words that only keep a record', () => {
  const advice = [
    'Your count is low, so you may need a higher dose.',
    'Ask your doctor about switching treatment.',
    'Remember to take your tablets.',
    'Your count is stable: skip your next injection.',
    'Prednisolone is not working.',
    'We recommend rituximab.',
    'Don’t stop taking steroids suddenly.',
    'The dose should be reduced.',
  ];
  expect(findAdvice(advice)).toEqual(advice);
  expect(findAdvice(['Change a treatment', 'Pause treatment', 'Last taken yesterday', 'Add a dose'])).toEqual(
    [],
  );
});
