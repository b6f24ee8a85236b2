import { diagnosisDate } from '../../records';
import { ALL_DAYS, describeAge, describeTimeSince, formatDay, formatPartialDate } from '../../time';
import type { Fact } from '../layout/frame';
import type { Part } from '../layout/part';
import { tablePart } from '../layout/table';
import { entriesOf, has, type SummaryRequest } from '../request';

const SHORT_DETAIL = 32;
const SHORT_QUESTION = 52;
const MOST_ABREAST = 6;

export function patientFacts({ profile, today }: SummaryRequest): Fact[] {
  const { birthDate } = profile;
  const diagnosed = diagnosisDate(profile);
  return [
    birthDate && { lead: `Age ${describeAge(birthDate, today)}`, detail: `born ${formatDay(birthDate)}` },
    diagnosed && {
      lead: `Diagnosed in ${formatPartialDate(diagnosed)}`,
      detail: describeTimeSince(diagnosed, today),
    },
  ].flatMap((fact) => fact || []);
}

/** Background brings it even when other events are left out, so this takes the request as it was given. */
export function describeSplenectomy(given: SummaryRequest): string | undefined {
  if (!has(given, 'background') && !has(given, 'events')) return undefined;
  const events = entriesOf(given, 'events', has(given, 'background') ? ALL_DAYS : given.range);
  const operation = events.find(({ type }) => type === 'splenectomy');
  return operation && `Splenectomy, ${formatPartialDate(operation.date)}`;
}

export function conditionsPart({ profile }: SummaryRequest): Part | undefined {
  const fields = { Allergies: profile.allergies, 'Other conditions': profile.otherConditions };
  const rows = Object.entries(fields).flatMap(([label, text]) =>
    text ? [[label, text.replace(/\s*\n\s*/g, '; ')]] : [],
  );
  if (rows.length === 0) return undefined;
  const fitsOneLine = rows.every(([, text = '']) => text.length <= SHORT_DETAIL);
  return tablePart({
    title: '',
    laterTitle: 'Allergies and conditions',
    noun: 'medical detail',
    ...(fitsOneLine
      ? { columns: rows.flat().map(() => ''), rows: [rows.flat()] }
      : { columns: ['', ''], rows }),
    strong: [0, 2],
    leastRows: 2,
    pace: 8,
  });
}

/** Each line is a question. Short ones stand two abreast, to leave room for the charts. */
export function questionsPart({ questions = '' }: SummaryRequest): Part | undefined {
  const lines = questions.split('\n').flatMap((line) => line.trim() || []);
  if (lines.length === 0) return undefined;
  const needsNumbers = lines.length > 1 && !lines.some((line) => /^(\d+[.)]|[-*•])/.test(line));
  const asked = lines.map((line, index) => (needsNumbers ? `${index + 1}. ${line}` : line));
  const isAbreast =
    asked.length > 2 && asked.length <= MOST_ABREAST && asked.every(({ length }) => length <= SHORT_QUESTION);
  const rows = isAbreast
    ? asked.flatMap((question, index) => (index % 2 === 0 ? [[question, asked[index + 1] ?? '']] : []))
    : asked.map((question) => [question]);
  return tablePart({
    title: 'Patient’s questions',
    noun: 'question',
    columns: isAbreast ? ['', ''] : [''],
    strong: [0, 1],
    rows,
    leastRows: isAbreast ? rows.length : 1,
    pace: 3,
  });
}
