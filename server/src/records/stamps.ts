// Last write wins, by `updatedAt`.
import { checkWith, CLOCK_GRACE_MS, field } from '@symptom-diary/core/records';
import { accept, ApiError } from '../http/errors';

export interface Stamping {
  /** The client's `updatedAt`, exactly as it came. */
  sent?: string;
  now: Date;
}

export const stampSchema = field.group('A write', { updatedAt: field.optional(field.instant('updatedAt')) });

export function readStamp(updatedAt: unknown, now: Date): Stamping {
  const sent = accept(checkWith(stampSchema, { updatedAt })).updatedAt;
  if (sent && Date.parse(sent) > now.getTime() + CLOCK_GRACE_MS) {
    const message = `This device's clock is more than ${CLOCK_GRACE_MS / 60_000} minutes ahead of the server's.`;
    throw new ApiError('clock_ahead', message, { fields: { updatedAt: message } });
  }
  return { sent, now };
}

/** The stamp to store, or nothing if the stored write stands, as it does in a tie. */
export function winningStamp({ sent, now }: Stamping, stored: string | null | undefined): string | undefined {
  const storedMs = stored ? Date.parse(stored) : -Infinity;
  if (sent) return Date.parse(sent) > storedMs ? sent : undefined;
  return new Date(Math.max(now.getTime(), storedMs + 1)).toISOString();
}
