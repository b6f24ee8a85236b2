// Days marked as having no bruising or bleeding.
import { uuidFromName } from '../records/uuid';
import { recordDays, type FieldsOf, type RecordOf } from '../records';
import { addDays, isWithin, localDay, overlaps, type DayRange } from '../time';
import { bleedDays } from './describe';

const ID_NAMESPACE = '6f0b1c52-8d47-4e39-a1b6-3c9e7d20f584';

/** Petechiae are bleeding into the skin, so they count too. */
export const BLEEDING_COLLECTIONS = ['bruises', 'petechiae', 'bleeds'] as const;

type BleedingEntries = { [C in (typeof BLEEDING_COLLECTIONS)[number]]?: readonly RecordOf<C>[] };

export interface ClearDayEdit {
  id: string;
  /** Absent for a deletion. */
  fields?: FieldsOf<'events'>;
  opened?: RecordOf<'events'>;
}

/** The same on every device, so that two phones which mark one day write one record. */
export function clearDayId(accountId: string, day: string, events: readonly { id: string }[]): string {
  for (let ordinal = 0; ; ordinal++) {
    const id = uuidFromName(`${accountId} ${day} ${ordinal}`, ID_NAMESPACE);
    // An earlier mark may have been edited into something else.
    if (!events.some((event) => event.id === id)) return id;
  }
}

export function marksClear(event: FieldsOf<'events'>, day: string): boolean {
  return event.type === 'clearDay' && isWithin(day, recordDays('events', event));
}

/** A bleed that is "still going" counts until it was last saved, so that a forgotten one cannot erase later marks. */
export function bleedingDays({ bruises = [], petechiae = [], bleeds = [] }: BleedingEntries): DayRange[] {
  return [
    ...bruises.map((entry) => recordDays('bruises', entry)),
    ...petechiae.map((entry) => recordDays('petechiae', entry)),
    ...bleeds.map((bleed) => bleedDays(bleed, localDay(new Date(bleed.updatedAt)))),
  ];
}

function without(runs: DayRange[], cut: DayRange): DayRange[] {
  return runs
    .flatMap((run) =>
      overlaps(run, cut)
        ? [
            { from: run.from, to: addDays(cut.from, -1) },
            { from: addDays(cut.to, 1), to: run.to },
          ]
        : run,
    )
    .filter(({ from, to }) => from <= to);
}

/** Takes the mark off each day that has bleeding. A mark's other days stay, and so do the user's words. */
export function unmarkBleedingDays(
  accountId: string,
  events: readonly RecordOf<'events'>[],
  bleeding: DayRange[],
): ClearDayEdit[] {
  const taken: { id: string }[] = [...events];
  return events.flatMap((opened): ClearDayEdit[] => {
    const { id, type, date, title, note } = opened;
    const days = recordDays('events', opened);
    if (type !== 'clearDay' || !bleeding.some((range) => overlaps(range, days))) return [];
    const [first, ...later] = bleeding
      .reduce(without, [days])
      .map(({ from, to }) => ({ type, date: from, endDate: to > from ? to : undefined, title, note }));
    if (!first)
      return [{ id, opened, fields: title || note ? { type: 'note', date, title, note } : undefined }];
    const added = later.map((fields) => {
      const edit = { id: clearDayId(accountId, fields.date, taken), fields };
      taken.push(edit);
      return edit;
    });
    return [{ id, opened, fields: first }, ...added];
  });
}
