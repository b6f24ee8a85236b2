// A plan's days as a calendar shows them.
import { addDays, type DayRange } from '../time';
import { isBeforeDiary } from './counts';
import { doseLogDay, dueDoses, logsOfDose } from './dueDoses';
import { describeLoggedAmount, DOSE_STATES } from './logs';
import { pauseOn } from './steps';
import type { DoseLog, DueDose, TreatmentPlan } from './types';
import { describePlannedAmount } from './wording';

export const CALENDAR_MARKS = {
  ...DOSE_STATES,
  extra: 'Extra or as needed',
  beforeDiary: 'Before this diary',
  // Stands in for "not logged" until that part of the history has reached this device.
  unsynced: 'Not synced yet',
};

export type CalendarMark = keyof typeof CALENDAR_MARKS;

export interface CalendarDay<Log extends DoseLog = DoseLog> {
  date: string;
  doses: DueDose<Log>[];
  /** Logs that answer no dose. */
  extras: Log[];
  /** One for each dose, then one for each extra. */
  marks: CalendarMark[];
  /** Figures only, as taken or else as planned, each once. */
  amounts: number[];
  /** `Taken 50 mg, Not logged 50 mg` */
  description: string;
}

/** Every day of the range. With no `logs` yet the days are blank, so that none reads as not logged. */
export function calendarDays<Log extends DoseLog>(
  plan: TreatmentPlan,
  logs: readonly Log[] | undefined,
  range: DayRange,
  today: string,
  syncedFrom: string,
): CalendarDay<Log>[] {
  const own = logs?.filter(({ planId }) => planId === plan.id);
  const allDoses = own ? dueDoses(plan, own, range, today) : [];
  const answers = new Set(allDoses.flatMap(logsOfDose));
  const allExtras = own?.filter((log) => !answers.has(log)) ?? [];

  function markOf(dose: DueDose): CalendarMark {
    if (!dose.log && dose.date <= today && dose.date < syncedFrom) return 'unsynced';
    return isBeforeDiary(plan, dose) ? 'beforeDiary' : dose.state;
  }

  function dayOn(date: string): CalendarDay<Log> {
    const doses = allDoses.filter((dose) => dose.date === date);
    const extras = allExtras.filter((log) => doseLogDay(log) === date);
    const items = [
      ...doses.map((dose) => ({
        mark: markOf(dose),
        figure: dose.log?.amount ?? dose.dose,
        words: (dose.log && describeLoggedAmount(dose.log, plan)) ?? describePlannedAmount(dose),
      })),
      ...extras.map((log) => ({
        mark: log.status === 'taken' ? ('extra' as const) : log.status,
        figure: log.amount,
        words: describeLoggedAmount(log, plan) ?? '',
      })),
    ];
    const described = items.map(({ mark, words }) => `${CALENDAR_MARKS[mark]} ${words}`.trim()).join(', ');
    return {
      date,
      doses,
      extras,
      marks: items.map(({ mark }) => mark),
      amounts: [...new Set(items.flatMap(({ figure }) => figure ?? []))],
      description: described || (own ? (pauseOn(plan, date) ? 'Paused' : 'No doses') : 'Loading'),
    };
  }

  const days: CalendarDay<Log>[] = [];
  for (let date = range.from; date <= range.to; date = addDays(date, 1)) days.push(dayOn(date));
  return days;
}
