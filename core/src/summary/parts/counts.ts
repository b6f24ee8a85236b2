import { groupBy } from '../../groupBy';
import { medicineRank, planName } from '../../medications';
import { compareCounts, formatCount, PLATELET_UNIT, type RecordOf } from '../../records';
import { dayOf, FIRST_DAY, formatDay, formatShortDay, formatWhen, monthOf } from '../../time';
import { dosesAtCounts, type Table } from '../../trends';
import { unwrappedWidth } from '../layout/columns';
import { FIGURE_HEIGHT, TITLE_HEIGHT } from '../layout/metrics';
import type { Figure, Part } from '../layout/part';
import { laterTablePart, listNames, tablePart } from '../layout/table';
import { entriesOf, has, type SummaryRequest } from '../request';
import { NONE_IN_RANGE, shortDates } from './wording';

type Reading = RecordOf<'platelets'>;

export const LAST_COUNTS = 8;
const LONGEST_LIST = 36;
const COUNT_COLUMN = [1];

/** Up to the range's end. Background makes up the number from before its start. */
function lastCounts(request: SummaryRequest): Reading[] {
  return entriesOf(request, 'platelets', { from: FIRST_DAY, to: request.range.to }).slice(-LAST_COUNTS);
}

function figure(label: string, count: Reading | undefined): Figure[] {
  return count
    ? [{ label, value: formatCount(count), unit: PLATELET_UNIT, detail: formatDay(dayOf(count.takenAt)) }]
    : [];
}

/** Of equal counts, the later one is shown. */
export function figuresPart(request: SummaryRequest): Part | undefined {
  const latestFirst = entriesOf(request, 'platelets').reverse();
  const isPast = request.range.to < request.today;
  const figures = [
    ...(isPast ? figure('Latest in range', latestFirst[0]) : figure('Latest', lastCounts(request).pop())),
    ...figure('Lowest in range', [...latestFirst].sort(compareCounts)[0]),
    ...figure('Highest in range', [...latestFirst].sort((a, b) => compareCounts(b, a))[0]),
  ];
  if (figures.length === 0) return undefined;
  const sized = {
    block: { title: 'Platelets', figures },
    height: TITLE_HEIGHT + figures.length * FIGURE_HEIGHT,
  };
  return { contents: 'the counts', ranks: [], at: () => sized };
}

/** A column for each medicine, with the main ones first. */
function countTable(counts: Reading[], { records }: SummaryRequest): Table {
  const dosesAt = dosesAtCounts(records);
  const doses = counts.map(({ takenAt }) => dosesAt(takenAt));
  const ranks = new Map(
    [...records.pastTreatments, ...records.plans].map((one) => [planName(one), medicineRank(one)]),
  );
  const lastSeen = (name: string): number =>
    doses.map((own) => own.some(({ medicine }) => medicine === name)).lastIndexOf(true);
  const medicines = [...new Set(doses.flat().map(({ medicine }) => medicine))].sort(
    (a, b) => (ranks.get(a) ?? 0) - (ranks.get(b) ?? 0) || lastSeen(b) - lastSeen(a) || a.localeCompare(b),
  );
  // The time gives way to a second medicine, unless it tells two counts apart.
  const needsTimes =
    medicines.length < 2 || new Set(counts.map(({ takenAt }) => dayOf(takenAt))).size < counts.length;
  return {
    columns: ['Date', `Count, ${PLATELET_UNIT}`, ...medicines],
    rows: counts.map((count, row) => [
      formatWhen(needsTimes ? count.takenAt : dayOf(count.takenAt)),
      formatCount(count),
      ...medicines.map((name) =>
        (doses[row] ?? []).flatMap(({ medicine, detail }) => (medicine === name ? detail : [])).join('; '),
      ),
    ]),
  };
}

function firstColumns({ columns, rows }: Table, count: number): Table & { strong: number[] } {
  return {
    columns: columns.slice(0, count),
    rows: rows.map((row) => row.slice(0, count)),
    strong: COUNT_COLUMN,
  };
}

function describeOthers(names: string[]): string | undefined {
  return names.length > 0 ? `Also at the time: ${listNames(names, LONGEST_LIST)}.` : undefined;
}

/** With as many medicines as `width` holds. The others are named under it. */
export function lastCountsPart(
  request: SummaryRequest,
  width: number,
): (Part & { isCramped: boolean }) | undefined {
  if (!has(request, 'platelets')) return undefined;
  const table = countTable(lastCounts(request), request);
  const { length } = table.rows;
  let shown = table.columns.length;
  while (shown > 3 && unwrappedWidth(firstColumns(table, shown)) > width) shown--;
  const title = ['Platelet counts', 'Last count'][length] ?? `Last ${length} counts`;
  const part = tablePart({
    ...firstColumns(table, shown),
    title: shown > 2 ? `${title}, with doses` : title,
    laterTitle: 'Last counts in full',
    caption: length === 0 ? NONE_IN_RANGE : describeOthers(table.columns.slice(shown)),
    noun: 'platelet count',
    leastRows: LAST_COUNTS,
  });
  return { ...part, isCramped: shown < table.columns.length };
}

/** The range's counts that page 1 does not list, latest first. */
export function otherCountsPart(request: SummaryRequest): Part | undefined {
  const counts = entriesOf(request, 'platelets').slice(0, -LAST_COUNTS).reverse();
  if (counts.length === 0) return undefined;
  const months = groupBy(counts, ({ takenAt }) => monthOf(takenAt));
  const describe = (count: Reading): string =>
    `${formatCount(count)} (${formatShortDay(count.takenAt)})`.replaceAll(' ', '\u00A0');
  return laterTablePart({
    title: 'Other counts in this range',
    noun: 'month of counts',
    nouns: 'months of counts',
    columns: ['Month', `Counts, ${PLATELET_UNIT}`],
    rows: [...months].map(([month, own]) => [shortDates(month), own.reverse().map(describe).join(', ')]),
    isListed: true,
  });
}
