import { cardHtml } from '../../src/card';
import { phoneNumbersIn } from '../../src/card/phones';
import { sixYears, twentySeconds, watchedChild } from '../diaries';
import { cardOf, daily, fullestCard } from './cards';

const linesOf = (card, topic) => card.facts.find((fact) => fact.topic === topic)?.lines;
const medicines = (...plans) =>
  linesOf(
    cardOf(watchedChild(), {
      plans: plans.map((plan) => ({
        ...daily(60),
        customName: 'Prednisolone',
        startDate: '2026-11-25',
        ...plan,
      })),
    }),
    'medicines',
  );
const TAPER = {
  changes: [
    { ...daily(40), from: '2026-12-02' },
    { ...daily(20), from: '2026-12-16' },
  ],
};

test('a blank field is left out, on the screen and on paper', () => {
  const card = cardOf(twentySeconds());
  expect(card.facts.map(({ topic }) => topic)).toEqual([
    'count',
    'medicines',
    'otherConditions',
    'emergencyContact',
  ]);
  expect(cardHtml(card, 'A4').split('<body>')[1]).not.toMatch(/allerg|spleen|instruction|none|undefined/i);
});

test('a child’s card has the age, and the instructions as typed', () => {
  const card = cardOf(watchedChild());
  expect(card).toMatchObject({ name: 'Theo', age: 'Age 5, born 21 Jun 2021' });
  expect(linesOf(card, 'instructions')).toEqual([{ detail: watchedChild().profile.careInstructions }]);
});

test('an old count says its age on the screen, and only its date on paper', () => {
  const card = cardOf(watchedChild(), { latestCount: { takenAt: '2026-04-20', value: 5, below: true } });
  expect(linesOf(card, 'count')).toEqual([
    { lead: '<5 ×10⁹/L', detail: 'on 20 Apr 2026', ago: 'about 8 months ago' },
  ]);
  expect(cardHtml(card, 'A4')).toContain('&lt;5 ×10⁹/L');
  expect(cardHtml(card, 'A4')).not.toContain(' ago');
});

test('a taper gives today’s amount and the next, also after a pause has shifted it', () => {
  expect(medicines(TAPER)).toMatchObject([{ detail: '40 mg daily at 08:00\nFrom 16 Dec 2026: 20 mg daily' }]);
  const pauses = [{ from: '2026-11-27', until: '2026-12-06', shifts: true }];
  expect(medicines({ ...TAPER, pauses })).toMatchObject([
    { brief: '60 mg daily. From 12 Dec 2026: 40 mg daily' },
  ]);
  expect(medicines({ ...TAPER, stopDate: '2026-12-10' })).toMatchObject([
    { brief: '40 mg daily. Last day 10 Dec 2026' },
  ]);
});

test('a paused medicine comes last with no amount, and one that has ended or not begun is left out', () => {
  expect(
    medicines(
      { customName: 'Aspirin', pauses: [{ from: '2026-12-01' }] },
      { customName: 'Ended', endDate: '2026-12-08' },
      { customName: 'Later', startDate: '2026-12-10' },
      {},
    ),
  ).toMatchObject([
    { lead: 'Prednisolone' },
    { lead: 'Aspirin (paused)', detail: 'Paused since 1 Dec 2026' },
  ]);
});

test('an amount set on the day is that of the last dose taken', () => {
  const diary = sixYears();
  const { id: planId } = diary.records.plans.find(({ dose }) => dose === undefined);
  const doses = [
    { planId, at: '2026-12-02T10:00:00Z', status: 'missed', amount: 500, unit: 'mcg' },
    { planId, at: '2026-11-25T10:00:00Z', status: 'taken', amount: 250, unit: 'mcg' },
    { planId, at: '2026-11-18T10:00:00Z', status: 'taken', amount: 125, unit: 'mcg' },
  ];
  const line = linesOf(cardOf(diary, { doses }), 'medicines').find(({ lead }) => lead === 'Romiplostim');
  for (const words of [line.detail, line.brief])
    expect(words).toContain('Last logged: 250 mcg on 25 Nov 2026');
});

test.each([
  ['(202) 555-0142', ['tel:2025550142']],
  ['+44 (0)20 7946 0321', ['tel:+442079460321']],
  ['020 7946 0321 ext. 45', ['tel:02079460321,45']],
  ['020 7946 0321 (24 hours)', ['tel:02079460321']],
  ['Ward 12: 020 7946 0321 9am to 5pm, bleep 1234', ['tel:02079460321']],
  ['020 7946 0321 9.00-17.00, or 07700 900456', ['tel:02079460321', 'tel:07700900456']],
  ['202-555-0142 / 202–555–0177', ['tel:2025550142', 'tel:2025550177']],
  ['030/23125 000', ['tel:03023125000']],
  ['٠٧٧٠٠ ٩٠٠٤٥٦', ['tel:07700900456']],
  ['111', ['tel:111']],
  ['**21*07700900456#?body=x', ['tel:07700900456']],
  ['javascript:alert(1)', []],
])('the phone field “%s” dials %j', (typed, links) => {
  expect(phoneNumbersIn(typed).map(({ link }) => link)).toEqual(links);
});

test('typed markup stays text', () => {
  expect(cardHtml(fullestCard('</style><script>"', 3), 'A4')).not.toContain('<script');
});

test('at their limits the typed fields are whole on the sheet, and the wallet card points there', () => {
  const card = fullestCard('Ring the unit after any knock. ', 60);
  const [sheet, wallet] = cardHtml(card, 'Letter').split('<div class="wallet">');
  expect(sheet.split(linesOf(card, 'instructions')[0].detail)).toHaveLength(4);
  expect(sheet).toMatch(/and \d+ more in the app/);
  expect(wallet).toContain('Written on the full card');
});
