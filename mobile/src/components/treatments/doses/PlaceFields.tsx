import { describeLoggedPlace, describeWhen, placeFields, type DoseDraft } from '@symptom-diary/core/dosing';
import { INFUSION_LOCATIONS } from '@symptom-diary/core/records';
import type { ReactElement } from 'react';
import { useToday } from '@/hooks/clock';
import type { Entry } from '@/hooks/records';
import { ChoiceField } from '@/components/common/fields/ChoiceField';
import { TextField } from '@/components/common/fields/TextField';
import type { CheckedForm } from '@/components/common/form/useCheckedForm';
import { Pill } from '@/components/common/Pill';
import { Inline, Stack } from '@/components/common/Stack';
import { useLastTaken } from './useLastTaken';

const SITES = ['abdomen', 'thigh', 'upper arm'].flatMap((part) => [`Left ${part}`, `Right ${part}`]);

interface PlaceFieldsProps {
  form: CheckedForm<DoseDraft>;
  plan: Entry<'plans'>;
  entry?: Entry<'doses'>;
}

/** The injection site or infusion location. The last one is shown and never chosen for the user. */
export function PlaceFields({ form, plan, entry }: PlaceFieldsProps): ReactElement {
  const today = useToday();
  const last = useLastTaken(plan);
  const place = !entry && last && describeLoggedPlace(last);
  const hint = place ? `Last time: ${place}, ${describeWhen(last.at, today)}` : undefined;
  const shown = placeFields(plan, entry);
  const site = form.field('injectionSite');
  return (
    <>
      {shown.site && (
        <Stack>
          <TextField label="Injection site" placeholder="Choose below, or type" hint={hint} {...site} />
          <Inline role="radiogroup" aria-label="Sites">
            {SITES.map((name) => (
              <Pill
                key={name}
                role="radio"
                label={name}
                selected={site.value === name}
                onPress={() => site.onChange(name)}
              />
            ))}
          </Inline>
        </Stack>
      )}
      {shown.location && (
        <ChoiceField
          label="Infusion location"
          options={INFUSION_LOCATIONS}
          hint={hint}
          {...form.field('infusionLocation')}
        />
      )}
    </>
  );
}
