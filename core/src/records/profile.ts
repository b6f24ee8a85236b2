import * as z from 'zod/mini';
import { PLATELET_LIMIT } from './entries';
import { group, instant, optional, optionalText, wholeNumber } from './fields';
import type { Stamps } from './table';

export const DEFAULT_PLATELET_REFERENCE = 30;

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

/** Its `id` is the account's. */
export interface Profile extends ProfileFields, Stamps {
  email: string;
  deletionRequestedAt?: string;
}
