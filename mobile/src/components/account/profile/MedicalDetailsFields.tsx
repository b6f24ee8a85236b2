import type { ReactElement } from 'react';
import { DateField } from '@/components/common/fields/DateFields';
import { NoteField } from '@/components/common/fields/NoteField';
import { TextField } from '@/components/common/fields/TextField';
import { SectionLabel } from '@/components/common/Section';
import type { ProfileForm } from './ProfileFields';

interface ContactFieldsProps {
  form: ProfileForm;
  contact: 'careTeam' | 'emergencyContact';
  label: string;
}

function ContactFields({ form, contact, label }: ContactFieldsProps): ReactElement {
  // Autofill would offer the user's own name and number.
  const shared = { placeholder: 'Optional', autoComplete: 'off' } as const;
  return (
    <>
      <SectionLabel label={label} />
      <TextField
        {...shared}
        label={`${label}’s name`}
        autoCapitalize="words"
        {...form.field(`${contact}.name`)}
      />
      <TextField {...shared} label={`${label}’s phone`} inputMode="tel" {...form.field(`${contact}.phone`)} />
    </>
  );
}

/** The part of the profile that onboarding does not ask for. */
export function MedicalDetailsFields({ form }: { form: ProfileForm }): ReactElement {
  return (
    <>
      <SectionLabel label="Medical details" />
      <DateField clearable label="Date of birth" hint="Optional." {...form.field('birthDate')} />
      <NoteField label="Allergies" {...form.field('allergies')} />
      <NoteField label="Other conditions" {...form.field('otherConditions')} />
      <ContactFields form={form} contact="careTeam" label="Care team" />
      <NoteField label="Care team’s instructions" {...form.field('careInstructions')} />
      <ContactFields form={form} contact="emergencyContact" label="Emergency contact" />
    </>
  );
}
