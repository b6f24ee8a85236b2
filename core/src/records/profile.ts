import * as z from './zod';
import { DEFAULT_PLATELET_REFERENCE, PLATELET_LIMIT } from './choices';
import { group, instant, optional, optionalText, wholeNumber } from './fields';
import type { Stamps } from './table';

export const profileSchema = group('A profile', {
  displayName: optionalText('Name'),
  diagnosisYear: optional(wholeNumber('Year of diagnosis', 1900, 9999)),
  plateletReference: z._default(
    wholeNumber('Reference value', 0, PLATELET_LIMIT),
    DEFAULT_PLATELET_REFERENCE,
  ),
  onboardedAt: optional(instant('Time of onboarding')),
});

export type ProfileFields = z.output<typeof profileSchema>;

/** A change of address that is waiting. */
export interface EmailChange {
  email: string;
  dueAt: string;
  /** It is due, but the address has an account of its own. */
  blocked?: boolean;
}

/** Its `id` is the account's. */
export interface Profile extends ProfileFields, Stamps {
  email: string;
  emailChange?: EmailChange;
  deletionRequestedAt?: string;
}
