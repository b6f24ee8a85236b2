// Turns one table's results into counts, or into the questions that stand in the way.
import { readUnit, readWrittenCount, toE9PerLitre, type CountUnit, type UnitKind } from '../../numbers';
import { field, formatCount, PLATELET_UNIT } from '../../records';
import { FIRST_DAY, localMoment, toInstant } from '../../time';
import type { CountsAnswers, CountsReading, ExampleRow, ImportedCount } from '../types';
import { dateOrderOf, readDate, readTime, yearMayBeFirst, type WrittenDate } from './dates';
import { isPlainlyE9, neighboursAmong, scaleProblem, unitBySize, type Measure } from './scale';
import type { Result } from './tables';

export interface ReadResult {
  text: Result;
  date?: WrittenDate;
  count?: Measure;
}

type Complete = Required<ReadResult>;
type Outcome = Pick<CountsReading, 'counts' | 'rows' | 'skipped' | 'examples'>;

const LONGEST_QUOTE = 40;
const ZONE = /^UTC([+-](0\d|1[0-4]):[0-5]\d)$/;
const ORDERS = { dayFirst: 'day', monthFirst: 'month' };

const shorten = (text: string, most: number): string =>
  text.length > most ? `${text.slice(0, most - 1).replace(/[\ud800-\udbff]$/, '')}…` : text;
const quote = (text: string): string => `“${shorten(text, LONGEST_QUOTE)}”`;

/** `kinds` remembers the units read so far, since a file repeats the same few. */
export function readResult(text: Result, kinds: Map<string, UnitKind>): ReadResult {
  const date = readDate(text.date);
  const written = readWrittenCount(text.count);
  if (!written) return { text, date };
  const unit = written.unit || text.unit;
  if (unit && !kinds.has(unit)) kinds.set(unit, readUnit(unit));
  const kind = kinds.get(unit);
  // Such as `150-400` or `45 (52)`.
  const isMoreNumbers = (kind === 'unknown' && /\d/.test(written.unit)) || Number.isNaN(written.value);
  return { text, date, count: isMoreNumbers ? undefined : { ...written, unit, kind } };
}

function unreadable({ text, date, count }: ReadResult): string | undefined {
  if (text.problem) return text.problem;
  if (!text.date) return 'It has no date.';
  if (!date) {
    return /^\d{5}([.,]\d+)?$/.test(text.date)
      ? `${quote(text.date)} is a spreadsheet's number for a date. Format the column as dates and save it again.`
      : `${quote(text.date)} is not a date with a day, month and year.`;
  }
  if (!text.count) return 'It has no count.';
  return count ? undefined : `${quote(text.count)} is not a count.`;
}

function exampleOf({ text, count }: Complete): ExampleRow {
  const shown = text.count.includes(count.unit) ? text.count : `${text.count} (${count.unit})`;
  return { row: text.row, date: text.date, count: shown };
}

function dateExample(results: Complete[]): Outcome['examples']['dateOrder'] {
  const open = results.filter(({ date }) => date.dayFirst !== date.monthFirst);
  const result = open.find(({ date }) => date.dayFirst && date.monthFirst) ?? open[0];
  if (!result) return undefined;
  const { dayFirst, monthFirst } = result.date;
  return { ...exampleOf(result), dayFirst: (dayFirst ?? monthFirst)!, monthFirst: (monthFirst ?? dayFirst)! };
}

function unitExample(open: Complete[]): Outcome['examples']['unit'] {
  const result = open.find(({ count }) => !isPlainlyE9(count)) ?? open[0];
  if (!result) return undefined;
  const as = (unit: CountUnit): string =>
    formatCount({ ...result.count, value: toE9PerLitre(result.count, unit) });
  return { ...exampleOf(result), e9PerLitre: as('e9PerLitre'), perMicrolitre: as('perMicrolitre') };
}

/** The results whose unit the file leaves open, and their unit if it can be told. */
function openUnits(results: Complete[]): { open: Complete[]; unit?: CountUnit } {
  // One answer cannot speak for several spellings.
  if (results.every(({ count }) => count.kind === 'unknown' && count.unit === results[0]!.count.unit))
    return { open: results };
  const open = results.filter(({ count }) => !count.kind);
  const unit = unitBySize(open.map(({ count }) => count));
  // Rows in another unit cast doubt on these. A remark, as in `45 clumped`, does not.
  const isContradicted = results.some(({ count: { kind } }) => kind && kind !== 'unknown' && kind !== unit);
  return { open, unit: isContradicted ? undefined : unit };
}

function toCount({ text, date, count }: Complete, day: string, unit: CountUnit): ImportedCount {
  const time = (text.time && readTime(text.time)) || date.time;
  const offset = ZONE.exec(text.zone ?? '')?.[1];
  // A time such as "morning" is kept in words.
  const note = [!time && text.time && `Time: ${text.time}`, text.note].filter(Boolean).join('. ');
  return {
    date: day,
    ...(time && { time }),
    ...(time && offset && !toInstant(localMoment(day, time)).endsWith(offset) && { offset }),
    value: toE9PerLitre(count, unit),
    ...(count.below && { below: true }),
    ...(note && { note: shorten(note, field.NOTE_LIMIT) }),
  };
}

export function settle(results: ReadResult[], answers: CountsAnswers, today: string): Outcome {
  const complete = results.filter((result): result is Complete => !unreadable(result));
  const dates = results.flatMap(({ date }) => date ?? []);
  const yearUnsure = yearMayBeFirst(dates, today);
  const order = yearUnsure ? 'dayFirst' : (dateOrderOf(dates) ?? answers.dateOrder);
  const { open, unit: bySize } = openUnits(complete);
  const openUnit = answers.unit ?? bySize;

  const outcome: Outcome = { counts: [], rows: [], skipped: [], examples: {} };
  const dateOrder = order ? undefined : dateExample(complete);
  const unit = openUnit ? undefined : unitExample(open);
  if (dateOrder || unit)
    return { ...outcome, examples: { ...(dateOrder && { dateOrder }), ...(unit && { unit }) } };

  const isOpen = new Set(open);
  const kindOf = (result: Complete): UnitKind => (isOpen.has(result) ? openUnit : result.count.kind)!;
  const neighbours = neighboursAmong(
    complete.filter((each) => kindOf(each) === 'e9PerLitre').map(({ count }) => count),
  );

  function countOrProblem(result: Complete): ImportedCount | string {
    const { text, date, count } = result;
    if (yearUnsure)
      return `The year in ${quote(text.date)} could be first or last. Write it with four digits.`;
    const day = date[order ?? 'dayFirst'];
    if (!day) return `${quote(text.date)} is not a date with the ${ORDERS[order!]} first.`;
    if (day > today) return `${quote(text.date)} is in the future.`;
    if (day < FIRST_DAY) return `${quote(text.date)} is too long ago.`;
    const kind = kindOf(result);
    if (kind === 'foreign' || kind === 'unknown')
      return `The unit ${quote(count.unit)} is not known. Write the count in ${PLATELET_UNIT} or per µL.`;
    const problem = scaleProblem(count, kind, neighbours);
    return problem ? `${quote(text.count)} ${problem}` : toCount(result, day, kind);
  }

  for (const result of results) {
    const found = unreadable(result) ?? countOrProblem(result as Complete);
    if (typeof found === 'string') outcome.skipped.push({ row: result.text.row, message: found });
    else {
      outcome.counts.push(found);
      outcome.rows.push(result.text.row);
    }
  }
  return outcome;
}
