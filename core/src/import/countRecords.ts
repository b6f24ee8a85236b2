// From a file's counts to records: which are new, what they are stored as, and which import each came with.
import { groupBy } from '../groupBy';
import { formatCount, type FieldsOf, type RecordOf } from '../records';
import { dayOf, localMoment, toInstant, type DayRange } from '../time';
import { uuidFromName } from '../records/uuid';
import type { CountsReading, ImportedCount } from './types';

type Count = FieldsOf<'platelets'>;
type FileCount = Count & { row: number };
type HeldCount = RecordOf<'platelets'>;

export interface CountsPlan {
  added: FileCount[];
  /** In the diary already. */
  held: FileCount[];
  /** Given again by the same file. */
  repeated: FileCount[];
  /** Those of `added` whose day has another value in the diary. */
  differing: FileCount[];
}

export interface PastImport {
  importedAt: string;
  counts: HeldCount[];
}

const ID_NAMESPACE = 'b7f1c0de-5a3e-4c59-9d0b-6e2a41f7c813';

function toCount({ date, time, offset, ...result }: ImportedCount, row: number): FileCount {
  const instant = time && (offset ? `${date}T${time}:00${offset}` : toInstant(localMoment(date, time)));
  return { takenAt: instant || date, source: 'lab', row, ...result };
}

/** Without the zone, which a file seldom gives. */
function momentOf({ takenAt }: Count): string {
  return takenAt.slice(0, 16);
}

function exactKey(count: Count): string {
  return `${momentOf(count)} ${formatCount(count)}`;
}

/** A count typed by hand often has the time of typing, and may have 5 for "<5". */
function dayKey({ takenAt, value }: Count): string {
  return `${dayOf(takenAt)} ${value}`;
}

/**
 * Ids are the same on each of an account's devices, so two that import one file before they sync make the same records.
 * The value has no part in them, since a deleted record's id is kept.
 */
export function importedRecords(
  counts: readonly Count[],
  diary: readonly HeldCount[],
  { accountId, importedAt }: { accountId: string; importedAt: string },
): { id: string; fields: Count }[] {
  const taken = new Set(diary.map(({ id }) => id));
  const tried = new Map<string, number>();
  function freeId(moment: string): string {
    for (;;) {
      const ordinal = (tried.get(moment) ?? 0) + 1;
      tried.set(moment, ordinal);
      const id = uuidFromName(`${accountId} ${moment} ${ordinal}`, ID_NAMESPACE);
      if (!taken.has(id)) return id;
    }
  }
  return counts.map((count) => ({
    id: freeId(momentOf(count)),
    fields: { ...count, importedAt, importedAs: exactKey(count) },
  }));
}

/** Those that `held` lacks. Each held count stands for one at most, so two equal results of one day are both kept. */
export function missingCounts<Given extends Count>(given: readonly Given[], held: readonly Count[]): Given[] {
  let [missing, unmatched] = [[...given], [...held]];
  for (const keyOf of [exactKey, dayKey]) {
    const waiting = groupBy(unmatched, keyOf);
    missing = missing.filter((count) => !waiting.get(keyOf(count))?.pop());
    unmatched = [...waiting.values()].flat();
  }
  return missing;
}

export function planCounts(
  { counts, rows }: Pick<CountsReading, 'counts' | 'rows'>,
  diary: readonly HeldCount[],
): CountsPlan {
  const given = counts.map((count, at) => toCount(count, rows[at]!));
  const copies = [...groupBy(given, exactKey).values()];
  const distinct = copies.map((same) => same.find(({ note }) => note) ?? same[0]!);
  // Also those that have been corrected since.
  const imported = new Set(diary.map(({ importedAs }) => importedAs));
  const added = missingCounts(distinct, diary).filter((count) => !imported.has(exactKey(count)));
  const isAdded = new Set(added);
  const fileValues = new Set(distinct.map(dayKey));
  const otherDays = new Set(
    diary.filter((count) => !fileValues.has(dayKey(count))).map(({ takenAt }) => dayOf(takenAt)),
  );
  return {
    added,
    held: distinct.filter((count) => !isAdded.has(count)),
    repeated: copies.flatMap((same, at) => same.filter((count) => count !== distinct[at])),
    differing: added.filter(({ takenAt }) => otherDays.has(dayOf(takenAt))),
  };
}

/** Newest first, each with the counts that undoing it would remove. */
export function pastImports(diary: readonly HeldCount[]): PastImport[] {
  const imported = diary.filter(({ importedAt }) => importedAt);
  return [...groupBy(imported, ({ importedAt }) => importedAt!)]
    .map(([importedAt, counts]) => ({ importedAt, counts }))
    .sort((a, b) => Date.parse(b.importedAt) - Date.parse(a.importedAt));
}

/** Of one count or more. */
export function daysOfCounts(counts: readonly Count[]): DayRange {
  const days = counts.map(({ takenAt }) => dayOf(takenAt)).sort();
  return { from: days[0]!, to: days.at(-1)! };
}
