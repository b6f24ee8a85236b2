import { plateletCountProblem, typedWholeNumber } from '@symptom-diary/core/entries';
import {
  checkProfile,
  presentOnDevice,
  refusal,
  type Checked,
  type Profile,
  type ProfileFields as Fields,
} from '@symptom-diary/core/records';
import { useState, type ReactElement } from 'react';
import { useProfile } from '@/hooks/profile';
import { NumberField, TextField } from '@/components/common/fields/TextField';
import { useCheckedForm, type CheckedForm } from '@/components/common/form/useCheckedForm';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { PlateletCountField } from '@/components/diary/entries/PlateletCountField';

type Typed = Record<'displayName' | 'diagnosisYear' | 'plateletReference', string>;

function check(typed: Typed): Checked<Fields> {
  const checked = checkProfile(
    {
      displayName: typed.displayName,
      diagnosisYear: typedWholeNumber(typed.diagnosisYear),
      // Null, so that a blank is refused and not quietly given the default.
      plateletReference: typedWholeNumber(typed.plateletReference) ?? null,
    },
    presentOnDevice(new Date()),
  );
  if (checked.ok)
    return { ok: true, value: { displayName: undefined, diagnosisYear: undefined, ...checked.value } };
  const problem = plateletCountProblem(typed.plateletReference, 'Reference value');
  return problem ? refusal({ ...checked.fields, plateletReference: problem }) : checked;
}

/** `base` is the profile as it stood when the form opened. */
export function useProfileForm(save: (fields: Fields, base: Profile) => Promise<void>): CheckedForm<Typed> {
  const [profile] = useState(useProfile());
  return useCheckedForm({
    defaultValues: {
      displayName: profile.displayName ?? '',
      diagnosisYear: String(profile.diagnosisYear ?? ''),
      plateletReference: String(profile.plateletReference),
    },
    check,
    save: (fields) => save(fields, profile),
  });
}

export function ProfileFields({ form }: { form: CheckedForm<Typed> }): ReactElement {
  return (
    <>
      <TextField label="Name" placeholder="Optional" autoCapitalize="words" {...form.field('displayName')} />
      <NumberField label="Year of diagnosis" placeholder="Optional" {...form.field('diagnosisYear')} />
      <Stack gap="sm">
        <PlateletCountField label="Low platelet reference value" {...form.field('plateletReference')} />
        <Text variant="detail" tone="quiet">
          It is drawn as a line on your platelet chart, and used for nothing else.
        </Text>
      </Stack>
    </>
  );
}
