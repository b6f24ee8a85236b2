import * as z from './zod';
import { DEFAULT_PLATELET_REFERENCE, PLATELET_LIMIT } from './choices';
import { day, group, instant, note, optional, optionalText, wholeNumber } from './fields';
import { broken, obeying } from './rules';
import type { Stamps } from './table';

export interface Contact {
  name?: string;
  phone?: string;
}

/** One with neither a name nor a number is absent. */
function contact(label: string): z.ZodMiniOptional<z.ZodMiniType<Contact | undefined>> {
  return optional(
    z.pipe(
      group(label, { name: optionalText(`${label}’s name`), phone: optionalText(`${label}’s phone`) }),
      z.transform((given) => (given.name || given.phone ? given : undefined)),
    ),
  );
}

export const profileSchema = group('A profile', {
  displayName: optionalText('Name'),
  diagnosisYear: optional(
    wholeNumber('Year of diagnosis', 1900, 9999, 'must be a real year in full, such as 2019'),
  ),
  diagnosisMonth: optional(wholeNumber('Month of diagnosis', 1, 12)),
  birthDate: optional(day('Date of birth')),
  allergies: note('Allergies'),
  otherConditions: note('Other conditions'),
  careTeam: contact('Care team'),
  emergencyContact: contact('Emergency contact'),
  careInstructions: note('Care team’s instructions'),
  plateletReference: z._default(
    wholeNumber('Reference value', 0, PLATELET_LIMIT),
    DEFAULT_PLATELET_REFERENCE,
  ),
  onboardedAt: optional(instant('Time of onboarding')),
}).check(
  obeying(({ diagnosisYear, diagnosisMonth }) =>
    broken([
      [!!diagnosisMonth && !diagnosisYear, 'diagnosisYear', 'Year of diagnosis is required with its month.'],
    ]),
  ),
);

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
