// The kinds of field that schemas are built from. Every message names the field and the cause.
import * as z from './zod';
import { FIRST_DAY, firstDayOf, isClockTime, isDay, isInstant, isPartialDate } from '../time';

export const NOTE_LIMIT = 500;
export const TEXT_LIMIT = 200;

/** A message's second line says what a program must send. `checkWith` keeps it from people. */
function missingOr(
  label: string,
  cause: string,
  expected?: string,
): { error: (issue: { input?: unknown }) => string } {
  const forPrograms = expected ? `\nExpected ${expected}.` : '';
  return { error: ({ input }) => `${label} ${(input ?? '') === '' ? 'is required' : cause}.${forPrograms}` };
}

/** Counts as people do: an emoji is one character, although it takes two code units. */
function fitsIn(value: string, limit: number): boolean {
  return value.length <= limit || (value.length <= limit * 2 && [...value].length <= limit);
}

function trimmedText(label: string, limit: number): z.ZodMiniString<string> {
  return z.string(missingOr(label, 'must be text')).check(
    z.trim(),
    z.refine((value: string) => fitsIn(value, limit), `${label} can be at most ${limit} characters.`),
    z.meta({ maxLength: limit }),
  );
}

export function text(label: string): z.ZodMiniType<string, string> {
  return trimmedText(label, TEXT_LIMIT).check(z.minLength(1, `${label} is required.`));
}

type Optional<T> = z.ZodMiniOptional<z.ZodMiniType<T | undefined, unknown>>;

/** Null and blank text both mean that the field is absent. */
export function optional<T>(field: z.ZodMiniType<T>): Optional<T> {
  return z.optional(
    z.pipe(
      z.nullable(field),
      z.transform((value) => (value === null || value === '' ? undefined : value)),
    ),
  );
}

export function optionalText(label: string, limit = TEXT_LIMIT): Optional<string> {
  return optional(trimmedText(label, limit));
}

export function note(label = 'Note'): Optional<string> {
  return optionalText(label, NOTE_LIMIT);
}

/** Stored only while true, so that false and absent are the same record. */
export function flag(label: string): Optional<true> {
  return z.optional(
    z.pipe(
      z.nullable(z.boolean(`${label} must be true or false.`)),
      z.transform((value) => value || undefined),
    ),
  );
}

/** `cause` takes the place of the limits, where they would mean nothing to a person. */
export function wholeNumber(
  label: string,
  least: number,
  most: number,
  cause?: string,
): z.ZodMiniType<number, number> {
  const limits = `a whole number from ${least} to ${most}`;
  const refusal = { ...missingOr(label, cause ?? `must be ${limits}`, cause && limits), abort: true };
  return z.int(refusal).check(z.gte(least, refusal), z.lte(most, refusal));
}

const AMOUNT_LIMIT = 10_000_000;

export function amount(label: string): z.ZodMiniType<number, number> {
  return z
    .number(missingOr(label, 'must be a number'))
    .check(
      z.gt(0, `${label} must be more than 0.`),
      z.lte(AMOUNT_LIMIT, missingOr(label, 'is too large', `at most ${AMOUNT_LIMIT}`)),
    );
}

export function choice<Key extends string>(
  label: string,
  labels: Record<Key, string>,
): z.ZodMiniType<Key, Key> {
  const keys = Object.keys(labels) as Key[];
  return z.enum(keys, missingOr(label, 'is not one of the choices', `one of: ${keys.join(', ')}`));
}

export function list<T>(label: string, item: z.ZodMiniType<T>, most: number): z.ZodMiniType<T[]> {
  return z
    .array(item, missingOr(label, 'must be a list'))
    .check(z.maxLength(most, `${label}: ${most} is the most that you can add.`));
}

export function group<Shape extends z.core.$ZodLooseShape>(
  label: string,
  shape: Shape,
): z.ZodMiniObject<Shape> {
  return z.object(shape, missingOr(label, 'must be an object'));
}

function dated(
  label: string,
  described: { format: string } | { description: string },
  example: string,
  isValid: (value: string) => boolean,
): z.ZodMiniType<string, string> {
  const refusal = { ...missingOr(label, 'is not a real date', `a ${example}`), abort: true };
  return z.string(refusal).check(
    z.refine((value: string) => !/^\d{4}(-|$)/.test(value) || firstDayOf(value) >= FIRST_DAY, {
      error: `${label} cannot be before 1900.`,
      abort: true,
    }),
    z.refine(isValid, refusal),
    z.meta(described),
  );
}

export function day(label: string): z.ZodMiniType<string, string> {
  return dated(label, { format: 'date' }, 'date, such as 2027-03-31', isDay);
}

export function instant(label = 'Date and time'): z.ZodMiniType<string, string> {
  return dated(
    label,
    { format: 'date-time' },
    'date and time with its offset, such as 2027-03-31T23:30:00-04:00',
    isInstant,
  );
}

export function instantOrDay(label = 'Date and time'): z.ZodMiniType<string, string> {
  const example = 'date and time with its offset, such as 2027-03-31T23:30:00-04:00, or a date alone';
  return dated(label, { description: `A ${example}.` }, example, (value) => isInstant(value) || isDay(value));
}

export function partialDate(label: string): z.ZodMiniType<string, string> {
  const example = 'year, month or day, such as 2021, 2021-05 or 2021-05-03';
  return dated(label, { description: `A ${example}.` }, example, isPartialDate);
}

export function clockTime(label: string): z.ZodMiniType<string, string> {
  const refusal = missingOr(label, 'is not a real time', 'a 24-hour time, such as 08:00');
  return z.string(refusal).check(z.refine(isClockTime, refusal));
}

export function uuid(label: string): z.ZodMiniType<string, string> {
  return z.guid(missingOr(label, 'must be a UUID')).check(z.toLowerCase());
}
