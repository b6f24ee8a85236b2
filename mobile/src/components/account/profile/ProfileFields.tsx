import { plateletCountProblem, typedCount, typedMonth, typedWholeNumber } from '@symptom-diary/core/entries';
import {
  checkProfile,
  presentOnDevice,
  refusal,
  type Checked,
  type Contact,
  type Profile,
  type ProfileFields as Fields,
} from '@symptom-diary/core/records';
import { type ReactElement } from 'react';
import { useProfile } from '@/hooks/profile';
import { NumberField, TextField } from '@/components/common/fields/TextField';
import { useCheckedForm, type CheckedForm } from '@/components/common/form/useCheckedForm';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { PlateletCountField } from '@/components/diary/entries/PlateletCountField';
import { useDraftState } from '@/components/common/form/useDraft';

type Contacts = Record<'careTeam' | 'emergencyContact', Required<Contact>>;
type Typed = Record<Exclude<keyof Fields, keyof Contacts | 'onboardedAt'>, string> & Contacts;

export type ProfileForm = CheckedForm<Typed>;

function typedContact({ name = '', phone = '' }: Contact = {}): Required<Contact> {
  return { name, phone };
}

function check(typed: Typed): Checked<Fields> {
  const checked = checkProfile(
    {
      ...typed,
      // Null, so that a blank clears what was saved, or is refused where the field has a default.
      diagnosisYear: typedWholeNumber(typed.diagnosisYear) ?? null,
      diagnosisMonth: typedMonth(typed.diagnosisMonth) ?? null,
      birthDate: typed.birthDate || null,
      plateletReference: typedCount(typed.plateletReference).value ?? null,
    },
    presentOnDevice(new Date()),
  );
  if (checked.ok) return checked;
  const problem = plateletCountProblem(typed.plateletReference, 'Reference value');
  return problem ? refusal({ ...checked.fields, plateletReference: problem }) : checked;
}

/** `base` is the profile as it stood when the form opened. */
export function useProfileForm(save: (fields: Fields, base: Profile) => Promise<void>): ProfileForm {
  const [profile] = useDraftState('base', useProfile());
  return useCheckedForm({
    defaultValues: {
      displayName: profile.displayName ?? '',
      diagnosisYear: String(profile.diagnosisYear ?? ''),
      diagnosisMonth: String(profile.diagnosisMonth ?? ''),
      plateletReference: String(profile.plateletReference),
      birthDate: profile.birthDate ?? '',
      allergies: profile.allergies ?? '',
      otherConditions: profile.otherConditions ?? '',
      careTeam: typedContact(profile.careTeam),
      careInstructions: profile.careInstructions ?? '',
      emergencyContact: typedContact(profile.emergencyContact),
    },
    check,
    save: (fields) => save(fields, profile),
  });
}

export function ProfileFields({ form, withMonth }: { form: ProfileForm; withMonth?: boolean }): ReactElement {
  return (
    <>
      <TextField label="Name" placeholder="Optional" autoCapitalize="words" {...form.field('displayName')} />
      <NumberField label="Year of diagnosis" placeholder="Optional" {...form.field('diagnosisYear')} />
      {withMonth && (
        <NumberField
          label="Month of diagnosis"
          placeholder="Optional, 1 to 12"
          {...form.field('diagnosisMonth')}
        />
      )}
      <Stack gap="sm">
        <PlateletCountField label="Low platelet reference value" {...form.field('plateletReference')} />
        <Text variant="detail" tone="quiet">
          It is only a line on your platelet chart.
        </Text>
      </Stack>
    </>
  );
}
