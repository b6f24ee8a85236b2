import { typedWholeNumber } from '@symptom-diary/core/entries';
import { BLEED_SEVERITIES, BLEED_TYPES } from '@symptom-diary/core/records';
import { toInstant } from '@symptom-diary/core/time';
import type { ReactElement } from 'react';
import type { Entry } from '@/hooks/records';
import { ChoiceField } from '@/components/common/fields/ChoiceField';
import { DateField, DateTimeField } from '@/components/common/fields/DateFields';
import { NoteField } from '@/components/common/fields/NoteField';
import { NumberField } from '@/components/common/fields/TextField';
import { RecordFormScreen } from '@/components/common/form/RecordFormScreen';
import { useRecordForm } from '@/components/common/form/useRecordForm';
import { Notice } from '@/components/common/Notice';
import { optionPairs } from '@/components/common/options';
import { ENTRY_KINDS } from './kinds';

const LENGTHS = { minutes: 'Minutes', days: 'Days', ongoing: 'Still going', unknown: 'Not known' } as const;

interface BleedValues extends Partial<Pick<Entry<'bleeds'>, 'severity' | 'type'>> {
  length: keyof typeof LENGTHS;
  /** Absent until the field has been used. */
  durationMin?: string;
  lastDay: string;
  occurredAt: string;
  note: string;
}

/** Nobody can time a period or a blister. Minutes that were already given stay in view, whatever the type. */
function takesMinutes({ type, durationMin }: BleedValues): boolean {
  return !type || durationMin !== undefined || type === 'nose' || type === 'gum' || type === 'other';
}

function lengthOf({ durationMin, lastDay, ongoing }: Entry<'bleeds'>): BleedValues['length'] {
  if (durationMin !== undefined) return 'minutes';
  if (lastDay) return 'days';
  return ongoing ? 'ongoing' : 'unknown';
}

function chosenLength(values: BleedValues): BleedValues['length'] {
  return values.length === 'minutes' && !takesMinutes(values) ? 'unknown' : values.length;
}

export function BleedForm({ entry }: { entry?: Entry<'bleeds'> }): ReactElement {
  const form = useRecordForm<'bleeds', BleedValues>({
    collection: 'bleeds',
    entry,
    defaultValues: {
      severity: entry?.severity,
      type: entry?.type,
      length: entry ? lengthOf(entry) : 'minutes',
      durationMin: entry?.durationMin?.toString(),
      lastDay: entry?.lastDay ?? '',
      occurredAt: entry?.occurredAt ?? toInstant(new Date()),
      note: entry?.note ?? '',
    },
    toFields: ({ length, durationMin = '', lastDay, ...values }) => ({
      ...values,
      durationMin: length === 'minutes' ? typedWholeNumber(durationMin) : undefined,
      lastDay: length === 'days' ? lastDay : undefined,
      ongoing: length === 'ongoing' || undefined,
    }),
    refuse: ({ length, lastDay }) => ({
      lastDay: length === 'days' && !lastDay ? 'Last day is required.' : undefined,
    }),
    savedMessage: 'Bleed saved',
  });

  const length = chosenLength(form.values);
  const lengths = optionPairs(LENGTHS).filter(
    ([option]) => option !== 'minutes' || takesMinutes(form.values),
  );

  // Severity comes first, so that the banner is on screen the moment it is chosen, on the smallest phone too.
  return (
    <RecordFormScreen form={form} title={ENTRY_KINDS.bleeds.name}>
      <ChoiceField label="Severity" options={BLEED_SEVERITIES} {...form.field('severity')} />
      {form.values.severity === 'severe' && (
        <Notice tone="danger" message="Seek medical care if bleeding is heavy or will not stop." />
      )}
      <ChoiceField label="Type" options={BLEED_TYPES} {...form.field('type')} />
      <DateTimeField {...form.field('occurredAt')} />
      <ChoiceField label="How long" options={lengths} {...form.field('length')} value={length} />
      {length === 'minutes' && (
        <NumberField
          label="Duration in minutes"
          unit="min"
          hint="Enter 0 for under a minute."
          {...form.field('durationMin')}
          value={form.values.durationMin ?? ''}
        />
      )}
      {length === 'days' && <DateField label="Last day" {...form.field('lastDay')} />}
      <NoteField {...form.field('note')} />
    </RecordFormScreen>
  );
}
