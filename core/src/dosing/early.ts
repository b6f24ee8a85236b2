// A log made long before its dose is due may be meant for another dose. The words give times and no advice.
import { localDay, toInstant } from '../time';
import { describeWhen } from './agenda';
import { doseInstant } from './dueDoses';
import type { DoseLog } from './types';

const EARLY_MS = 2 * 3_600_000;

type Timed = Pick<DoseLog, 'at' | 'scheduledDate' | 'scheduledTime'>;

/** When the log's dose is due, if that is two hours or more after the log. */
export function dueHoursAfter({ at, scheduledDate, scheduledTime }: Timed): Date | undefined {
  if (!scheduledDate || !scheduledTime) return undefined;
  const due = doseInstant(scheduledDate, scheduledTime);
  return +due - Date.parse(at) >= EARLY_MS ? due : undefined;
}

export function hasSameTimes(a: Timed, b: Timed): boolean {
  return a.at === b.at && a.scheduledDate === b.scheduledDate && a.scheduledTime === b.scheduledTime;
}

/** A line each for when it is due, when the log says, and the latest of `earlier` that was taken. */
export function describeEarlyLog(due: Date, at: string, earlier: readonly DoseLog[], now: Date): string {
  const today = localDay(now);
  const last = earlier
    .filter(({ status }) => status === 'taken')
    .sort((a, b) => Date.parse(a.at) - Date.parse(b.at))
    .pop();
  return [
    `Due ${describeWhen(toInstant(due), today)}.`,
    `This log is for ${describeWhen(at, today).replace(/^on /, '')}.`,
    ...(last ? [`Last taken ${describeWhen(last.at, today)}.`] : []),
  ].join('\n');
}
