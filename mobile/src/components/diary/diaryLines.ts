// The Diary's rows, with what is ahead and each day's routine doses folded.
import { takenAsPlanned } from '@symptom-diary/core/dosing';
import { groupBy } from '@symptom-diary/core/groupBy';
import { medicineRank, planName } from '@symptom-diary/core/medications';
import { countOf } from '@symptom-diary/core/time';
import type { Entry } from '@/hooks/records';
import type { DiaryItem } from '@/hooks/timeline';
import { appointmentTime } from './appointments/when';
import { dayLabel, entryLine, type Fold, type Line } from './entries/lines';

export const AHEAD = 'ahead';
const FEWEST_FOLDED_DOSES = 3;

interface Folding {
  today: string;
  plans: Entry<'plans'>[];
  /** The keys of the open folds. */
  opened: readonly string[];
  toggle: (key: string) => void;
}

function folded(
  key: string,
  words: Pick<Fold, 'kind' | 'title' | 'detail'>,
  inside: Line[],
  { opened, toggle }: Folding,
): Line[] {
  const isOpen = opened.includes(key);
  return [
    { key, group: inside[0]!.group, fold: { ...words, isOpen, toggle: () => toggle(key) } },
    ...(isOpen ? inside.map((line) => ({ ...line, isInFold: true })) : []),
  ];
}

function linesAhead(soonestFirst: DiaryItem[], folding: Folding): Line[] {
  const [next] = soonestFirst;
  if (!next) return [];
  const title = `${countOf(soonestFirst.length, 'appointment')} ahead`;
  const detail = `${soonestFirst.length > 1 ? 'First: ' : ''}${appointmentTime(next, folding.today)}`;
  const inside = soonestFirst.map((item) => entryLine(item, '', appointmentTime(item, folding.today)));
  return folded(AHEAD, { kind: 'appointments', title, detail }, inside, folding);
}

/** `Eltrombopag and 4 others` */
function nameMedicines(plans: Entry<'plans'>[]): string {
  const names = [...new Set([...plans].sort((a, b) => medicineRank(a) - medicineRank(b)).map(planName))];
  return (names.length > 2 ? [names[0], `${names.length - 1} others`] : names).join(' and ');
}

function linesOfDay(day: string, items: DiaryItem[], folding: Folding): Line[] {
  const { today, plans } = folding;
  const lineOf = (item: DiaryItem): Line => entryLine(item, dayLabel(item, today));
  const logs = items.flatMap((item) => (item.collection === 'doses' ? [item.record] : []));
  // One that is pending or has failed keeps its badge in sight.
  const routine = takenAsPlanned(logs, plans, day).filter(({ sync }) => !sync);
  if (routine.length < FEWEST_FOLDED_DOSES) return items.map(lineOf);

  const inside = items.filter(({ record }) => routine.some((log) => log === record));
  const title = `${routine.length} doses taken as planned`;
  const detail = nameMedicines(plans.filter(({ id }) => routine.some(({ planId }) => planId === id)));
  return items.flatMap((item) => {
    if (item === inside[0]) return folded(day, { kind: 'doses', title, detail }, inside.map(lineOf), folding);
    return inside.includes(item) ? [] : lineOf(item);
  });
}

/** `items` run newest first. Only appointments count as ahead: after a flight west, any entry can be dated tomorrow. */
export function diaryLines(items: DiaryItem[], folding: Folding): Line[] {
  const isAhead = ({ collection, day }: DiaryItem): boolean =>
    collection === 'appointments' && day > folding.today;
  const days = groupBy(
    items.filter((item) => !isAhead(item)),
    ({ day }) => day,
  );
  return [
    ...linesAhead(items.filter(isAhead).reverse(), folding),
    ...[...days].flatMap(([day, own]) => linesOfDay(day, own, folding)),
  ];
}
