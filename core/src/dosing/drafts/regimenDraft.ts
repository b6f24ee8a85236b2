// A regimen as a form holds it: text as typed, so that nothing is lost to a refusal.
import { readNumber, wholeValue } from '../../numbers';
import { checkWith, field, type FieldMessages, type Regimen } from '../../records';
import { amountAsTyped, parseAmount } from '../amounts';
import type { TaperRow } from '../edits';
import { groupExceptions } from '../wording';

export const AMOUNT_PATTERNS = {
  same: 'Always the same',
  differs: 'By weekday or time',
  alternate: 'Alternating',
  taper: 'Taper',
  onTheDay: 'Set on the day',
} as const;

export type AmountPattern = keyof typeof AMOUNT_PATTERNS;

export interface RegimenDraft {
  dose: string;
  unit: string;
  route: string;
  scheduleType: Regimen['scheduleType'];
  /** A different amount names its time by `key`, and so follows it when the time is edited. */
  times: { key: number; time: string }[];
  intervalDays: string;
  /** Absent: the weekday of the first dose. */
  weekdays?: number[];
  hasCycle: boolean;
  onDays: string;
  offDays: string;
  pattern: AmountPattern;
  alternateDose: string;
  exceptions: { dose: string; weekdays: number[]; timeKey?: number }[];
  taper: { dose: string; days: string }[];
}

export const BLANK_EXCEPTION = { dose: '', weekdays: [] };
export const BLANK_TAPER_ROW = { dose: '', days: '' };

export function regimenDraft(regimen: Regimen): RegimenDraft {
  const exceptions = groupExceptions(regimen).map(({ dose, time, weekdays }) => ({
    dose: amountAsTyped(dose),
    weekdays,
    timeKey: time ? regimen.times.indexOf(time) : undefined,
  }));
  let pattern: AmountPattern = regimen.dose === undefined ? 'onTheDay' : 'same';
  if (exceptions.length > 0) pattern = 'differs';
  if (regimen.alternateDose !== undefined) pattern = 'alternate';
  return {
    dose: amountAsTyped(regimen.dose),
    unit: regimen.unit,
    route: regimen.route,
    scheduleType: regimen.scheduleType,
    times: (regimen.times.length > 0 ? regimen.times : ['08:00']).map((time, key) => ({ key, time })),
    intervalDays: String(regimen.intervalDays ?? ''),
    weekdays: regimen.weekdays,
    hasCycle: !!regimen.cycle,
    onDays: String(regimen.cycle?.onDays ?? ''),
    offDays: String(regimen.cycle?.offDays ?? ''),
    pattern,
    alternateDose: amountAsTyped(regimen.alternateDose),
    exceptions: exceptions.length > 0 ? exceptions : [BLANK_EXCEPTION],
    taper: [BLANK_TAPER_ROW, BLANK_TAPER_ROW],
  };
}

export function patternsFor({ scheduleType, hasCycle }: RegimenDraft): AmountPattern[] {
  if (scheduleType === 'asNeeded' || scheduleType === 'oneOffInfusion') return ['same', 'onTheDay'];
  const canAlternate = scheduleType === 'daily' && !hasCycle;
  return (Object.keys(AMOUNT_PATTERNS) as AmountPattern[]).filter(
    (key) => key !== 'alternate' || canAlternate,
  );
}

/** A pattern that the schedule rules out is set aside, and comes back if the schedule does. */
export function patternOf(draft: RegimenDraft): AmountPattern {
  return patternsFor(draft).includes(draft.pattern) ? draft.pattern : 'same';
}

export interface ReadRegimen {
  regimen: Regimen;
  taper?: TaperRow[];
  /** Keyed by the draft's fields. Where there is one, the regimen holds a stand-in so that the rest can be checked. */
  problems: FieldMessages;
}

function wholeOrNaN(text: string): number {
  return wholeValue(readNumber(text));
}

function reader(problems: FieldMessages): Record<'amount' | 'days', (path: string, text: string) => number> {
  function accept(path: string, read: { ok: true; value: number } | { ok: false; message: string }): number {
    if (read.ok) return read.value;
    problems[path] = read.message;
    return 1;
  }
  return {
    amount(path, text) {
      const parsed = parseAmount(text);
      return accept(path, parsed.ok ? checkWith(field.amount('Amount'), parsed.value) : parsed);
    },
    days: (path, text) => accept(path, checkWith(field.wholeNumber('Days', 1, 366), wholeOrNaN(text))),
  };
}

type DifferentAmount = NonNullable<Regimen['amounts']>[number];

function readExceptions(draft: RegimenDraft, problems: FieldMessages): Regimen['amounts'] {
  const amounts = draft.exceptions.flatMap<DifferentAmount>(({ dose: typed, weekdays, timeKey }, index) => {
    const dose = reader(problems).amount(`exceptions.${index}.dose`, typed);
    const time = draft.times.find(({ key }) => key === timeKey)?.time;
    if (timeKey !== undefined && !time)
      problems[`exceptions.${index}`] = 'Its time was removed. Choose another.';
    else if (!time && weekdays.length === 0)
      problems[`exceptions.${index}`] = 'Choose the weekdays or the time of this amount.';
    if (weekdays.length === 0) return time ? [{ time, dose }] : [];
    return [...weekdays].sort().map((weekday) => ({ weekday, time, dose }));
  });
  return amounts.length > 0 ? amounts : undefined;
}

export function readRegimen(draft: RegimenDraft): ReadRegimen {
  const problems: FieldMessages = {};
  const { amount, days } = reader(problems);
  const { scheduleType: type } = draft;
  const pattern = patternOf(draft);
  const taper =
    pattern === 'taper'
      ? draft.taper.map((row, index) => ({
          dose: amount(`taper.${index}.dose`, row.dose),
          days:
            index === draft.taper.length - 1 && !row.days.trim()
              ? undefined
              : days(`taper.${index}.days`, row.days),
        }))
      : undefined;
  const regimen: Regimen = {
    dose: pattern === 'onTheDay' ? undefined : (taper?.[0]?.dose ?? amount('dose', draft.dose)),
    unit: draft.unit.trim(),
    route: draft.route.trim(),
    scheduleType: type,
    times: type === 'asNeeded' ? [] : draft.times.map(({ time }) => time).sort(),
    intervalDays: type === 'everyNDays' ? wholeOrNaN(draft.intervalDays) : undefined,
    weekdays: type === 'weekly' && draft.weekdays ? [...draft.weekdays].sort() : undefined,
    cycle:
      type === 'daily' && draft.hasCycle
        ? { onDays: wholeOrNaN(draft.onDays), offDays: wholeOrNaN(draft.offDays) }
        : undefined,
    alternateDose: pattern === 'alternate' ? amount('alternateDose', draft.alternateDose) : undefined,
    amounts: pattern === 'differs' ? readExceptions(draft, problems) : undefined,
  };
  if (regimen.times.includes('')) problems.times = 'Choose a time.';
  return { regimen, taper, problems };
}
