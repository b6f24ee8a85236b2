// An instant keeps the offset where it was entered, so an entry stays on its day after a flight.
import dayjs from 'dayjs';
import { isDay } from './days';

const INSTANT = /^.{10}T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;

export function isInstant(text: string): boolean {
  return INSTANT.test(text) && isDay(dayOf(text));
}

export function isClockTime(text: string): boolean {
  return /^([01]\d|2[0-3]):[0-5]\d$/.test(text);
}

/** The day where the instant was entered. A plain day is its own day. */
export function dayOf(instant: string): string {
  return instant.slice(0, 10);
}

/** `HH:mm` where the instant was entered. */
export function timeOf(instant: string): string {
  return instant.slice(11, 16);
}

export function localDay(moment: Date): string {
  return dayjs(moment).format('YYYY-MM-DD');
}

/** The moment on the device's clock, with the device's offset. */
export function toInstant(moment: Date): string {
  return dayjs(moment).format('YYYY-MM-DDTHH:mm:ssZ');
}

/** Like `toInstant`, with the milliseconds that order two quick writes. */
export function toStamp(moment: Date): string {
  return dayjs(moment).format('YYYY-MM-DDTHH:mm:ss.SSSZ');
}

/** On the device's clock. In a clock change's gap it moves later by the gap; in the overlap it is the first. */
export function localMoment(day: string, time: string): Date {
  return new Date(
    +day.slice(0, 4),
    +day.slice(5, 7) - 1,
    +day.slice(8, 10),
    +time.slice(0, 2),
    +time.slice(3, 5),
  );
}
