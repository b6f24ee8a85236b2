// Which write stands. One with a base is stored while that base stands; otherwise the later `updatedAt` wins.
import type { BatchWrite } from '@symptom-diary/core/api';
import { revise, toRevision } from '@symptom-diary/core/merge';
import { checkWith, CLOCK_GRACE_MS, field } from '@symptom-diary/core/records';
import { accept, ApiError } from '../http/errors';

export interface Stamping extends Pick<BatchWrite, 'base' | 'createdAt' | 'changedAt'> {
  /** The client's `updatedAt`, exactly as it came. */
  sent?: string;
  now: Date;
}

export const stampSchema = field.group('A write', { updatedAt: field.optional(field.instant('updatedAt')) });

/** A stamp that is ahead of the server's clock came from a wrong clock, and counts as none. */
function believed(stamp: string | null | undefined, now: Date): string | undefined {
  return stamp && Date.parse(stamp) <= now.getTime() + CLOCK_GRACE_MS ? stamp : undefined;
}

function refuseIfAhead({ sent, now }: Stamping): void {
  if (!sent || believed(sent, now)) return;
  const message = `This device's clock is more than ${CLOCK_GRACE_MS / 60_000} minutes ahead of the server's.`;
  throw new ApiError('clock_ahead', message, { fields: { updatedAt: message } });
}

export function readStamp(updatedAt: unknown, now: Date): Stamping {
  const stamping = { sent: accept(checkWith(stampSchema, { updatedAt })).updatedAt, now };
  refuseIfAhead(stamping);
  return stamping;
}

/** The stamp is compared too, because a restored database gives out the same versions again. */
export function isBaseStale(
  { base }: Stamping,
  version: number | undefined,
  updatedAt: string | undefined,
): boolean {
  return base !== undefined && (base?.version !== version || base?.updatedAt !== updatedAt);
}

/** The stamp to store, or nothing if the stored write stands, as it does in a tie. */
export function winningStamp(stamping: Stamping, stored: string | null | undefined): string | undefined {
  const { sent, now, base } = stamping;
  const rival = believed(stored, now);
  const rivalMs = rival ? Date.parse(rival) : -Infinity;
  if (sent && base === undefined) {
    refuseIfAhead(stamping);
    return Date.parse(sent) > rivalMs ? sent : undefined;
  }
  return believed(sent, now) ?? new Date(Math.max(now.getTime(), rivalMs + 1)).toISOString();
}

/** The earlier of the stored and the sent `createdAt`, if there is either. */
export function firstStamp({ createdAt, now }: Stamping, stored: string | undefined): string | undefined {
  const [kept, sent] = [believed(stored, now), believed(createdAt, now)];
  return kept && sent && Date.parse(sent) < Date.parse(kept) ? sent : (kept ?? sent);
}

/** `changedAt` as JSON. A write with a base brings its own; for any other it follows from what differs. */
export function changeTimesOf(
  target: BatchWrite['collection'],
  { base, changedAt }: Stamping,
  edit: { readBefore(): object | undefined; fields: object; updatedAt: string },
): string | null {
  const before = base === undefined ? edit.readBefore() : undefined;
  const worked = before && revise(target, toRevision(target, before), edit.fields, edit.updatedAt).changedAt;
  const times = base === undefined ? worked : changedAt;
  return times ? JSON.stringify(times) : null;
}
