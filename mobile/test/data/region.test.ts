import { region } from '@/services/region/index.web';

const speak = (language) =>
  Object.defineProperty(globalThis, 'navigator', { value: { language }, configurable: true });

test.each([
  ['en-US', true, true, 7],
  ['en-us', true, true, 7],
  ['en', true, true, 7],
  ['en-GB', false, false, 1],
  ['en-AU', true, false, 1],
  ['en-IN', true, false, 7],
  ['en-CA', true, true, 7],
  ['fr-CA', false, false, 7],
  ['de', false, false, 1],
  ['ja', false, true, 7],
  ['zh-Hant-TW', true, true, 7],
  ['ar-EG', true, false, 6],
])('a browser in %s has its region’s conventions', (language, hour12, monthFirst, firstWeekday) => {
  speak(language);
  expect(region.conventions()).toEqual({ hour12, monthFirst, firstWeekday });
});
