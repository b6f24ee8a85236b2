import { buildCard } from '../../src/card';
import { momentOf } from '../../src/time';
import { sixYears, TODAY, type SampleDiary } from '../diaries';

export function cardOf({ profile, records }: SampleDiary, change = {}) {
  return buildCard({
    today: TODAY,
    profile,
    latestCount: records.platelets.toSorted((a, b) => momentOf(a.takenAt) - momentOf(b.takenAt)).at(-1),
    splenectomy: records.events.find(({ type }) => type === 'splenectomy'),
    plans: records.plans,
    doses: records.doses,
    ...change,
  });
}

export const daily = (dose) => ({ dose, unit: 'mg', route: 'oral', scheduleType: 'daily', times: ['08:00'] });

/** Every field at its limit, filled with that text. */
export function fullestCard(filler: string, medicines: number) {
  const text = (length) => [...filler.repeat(length)].slice(0, length - 1).join('') + '¶';
  const contact = { name: text(200), phone: `020 7946 0321 ${text(186)}` };
  const diary = sixYears();
  return cardOf(diary, {
    profile: {
      ...diary.profile,
      displayName: text(200),
      allergies: text(500),
      otherConditions: text(500),
      careInstructions: text(500),
      careTeam: contact,
      emergencyContact: contact,
    },
    plans: Array.from({ length: medicines }, (_, at) => ({
      ...daily(20),
      customName: `${text(30)} ${at}`,
      startDate: TODAY,
    })),
    caveat: 'This device has not finished fetching your diary, so some entries may be missing.',
  });
}
