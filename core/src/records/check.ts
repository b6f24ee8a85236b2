// The one check that forms and the server both run.
import type * as z from './zod';
import { firstDayOf, localDay, timeOf } from '../time';
import { diagnosisDate } from './diagnosis';
import { profileSchema, type ProfileFields } from './profile';
import { RECORD_TYPES, whenOf, type Collection, type FieldsOf } from './table';

/** A message for each refused field, keyed by its dotted path. */
export type FieldMessages = Record<string, string>;

export type Checked<T> = { ok: true; value: T } | Refusal;

interface Refusal {
  ok: false;
  message: string;
  fields: FieldMessages;
  /** For programs: the keys, format or limits that a refused field takes. The API adds it to the message. */
  expected?: FieldMessages;
}

/** The latest instant and the latest plain date that do not count as the future. */
export interface Present {
  latestMs: number;
  latestDay: string;
}

export const CLOCK_GRACE_MS = 5 * 60_000;
const EARLIEST_ZONE_MS = 14 * 3_600_000;
const MOST_FIELD_MESSAGES = 20;

export function presentOnDevice(now: Date): Present {
  const latestMs = now.getTime() + CLOCK_GRACE_MS;
  return { latestMs, latestDay: localDay(new Date(latestMs)) };
}

/** For the server, which does not know the user's zone: any date that has begun somewhere. */
export function presentAnywhere(now: Date): Present {
  const latestMs = now.getTime() + CLOCK_GRACE_MS;
  return { latestMs, latestDay: new Date(latestMs + EARLIEST_ZONE_MS).toISOString().slice(0, 10) };
}

export function refusal(fields: FieldMessages): Refusal {
  return { ok: false, message: [...new Set(Object.values(fields))].join(' '), fields };
}

export function checkWith<T>(schema: z.ZodMiniType<T>, input: unknown): Checked<T> {
  const result = schema.safeParse(input);
  if (result.success) return { ok: true, value: result.data };
  const fields: FieldMessages = {};
  let expected: FieldMessages | undefined;
  for (const issue of result.error.issues.slice(0, MOST_FIELD_MESSAGES)) {
    const path = issue.path.join('.') || 'body';
    if (fields[path]) continue;
    const [forPeople = '', forPrograms] = issue.message.split(/\n(?=Expected )/);
    fields[path] = forPeople;
    if (forPrograms) expected = { ...expected, [path]: forPrograms };
  }
  return { ...refusal(fields), expected };
}

/** Refuses the first of the dates that lies in the future. A month or a year only has to have begun. */
function unlessAhead<T>(
  checked: Checked<T>,
  { latestMs, latestDay }: Present,
  dates: [path: string, label: string, when: string | undefined][],
): Checked<T> {
  const [path, label] =
    dates.find(
      ([, , when]) => when && (timeOf(when) ? Date.parse(when) > latestMs : firstDayOf(when) > latestDay),
    ) ?? [];
  return path ? refusal({ [path]: `${label} cannot be in the future.` }) : checked;
}

export function checkRecord<C extends Collection>(
  collection: C,
  input: unknown,
  present: Present,
): Checked<FieldsOf<C>> {
  const { schema, happened, datedBy } = RECORD_TYPES[collection];
  const checked = checkWith(schema() as z.ZodMiniType<FieldsOf<Collection>>, input) as Checked<FieldsOf<C>>;
  if (!checked.ok || !happened) return checked;
  const when = whenOf(collection, checked.value);
  const { endDate, lastDay } = checked.value as { endDate?: string; lastDay?: string };
  return unlessAhead(checked, present, [
    [datedBy, timeOf(when) ? 'Date and time' : 'Date', when],
    ['endDate', 'Last day', endDate],
    ['lastDay', 'Last day', lastDay],
  ]);
}

export function checkProfile(input: unknown, present: Present): Checked<ProfileFields> {
  const checked = checkWith(profileSchema, input);
  if (!checked.ok) return checked;
  const { diagnosisYear, birthDate } = checked.value;
  return unlessAhead(checked, present, [
    ['diagnosisYear', 'Year of diagnosis', diagnosisYear?.toString()],
    ['diagnosisMonth', 'Month of diagnosis', diagnosisDate(checked.value)],
    ['birthDate', 'Date of birth', birthDate],
  ]);
}
