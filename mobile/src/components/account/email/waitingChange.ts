import type { EmailChange } from '@symptom-diary/core/records';
import { formatInstant, toInstant } from '@symptom-diary/core/time';

export function describeEmailChange({ email, dueAt, blocked }: EmailChange): string {
  return blocked
    ? `Your sign-in address cannot change to ${email} while that address has a diary of its own.`
    : `Your sign-in address changes to ${email} on ${formatInstant(toInstant(new Date(dueAt)))}.`;
}
