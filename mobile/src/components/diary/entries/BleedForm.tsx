import { typedWholeNumber } from '@symptom-diary/core/entries';
import { BLEED_SEVERITIES, BLEED_TYPES } from '@symptom-diary/core/records';
import { toInstant } from '@symptom-diary/core/time';
import type { ReactElement } from 'react';
import type { Entry } from '@/hooks/records';
import { ChoiceField } from '@/components/common/fields/ChoiceField';
import { DateTimeField } from '@/components/common/fields/DateFields';
import { NoteField } from '@/components/common/fields/NoteField';
import { NumberField } from '@/components/common/fields/TextField';
import { RecordFormScreen } from '@/components/common/form/RecordFormScreen';
import { useRecordForm } from '@/components/common/form/useRecordForm';
import { Notice } from '@/components/common/Notice';
import { ENTRY_KINDS } from './kinds';

export function BleedForm({ entry }: { entry?: Entry<'bleeds'> }): ReactElement {
  const form = useRecordForm({
    collection: 'bleeds',
    entry,
    defaultValues: {
      severity: entry?.severity,
      type: entry?.type,
      durationMin: String(entry?.durationMin ?? ''),
      occurredAt: entry?.occurredAt ?? toInstant(new Date()),
      note: entry?.note ?? '',
    },
    toFields: (values) => ({ ...values, durationMin: typedWholeNumber(values.durationMin) }),
    savedMessage: 'Bleed saved',
  });

  // Severity comes first, so that the banner is on screen the moment it is chosen, on the smallest phone too.
  return (
    <RecordFormScreen form={form} title={ENTRY_KINDS.bleeds.name}>
      <ChoiceField label="Severity" options={BLEED_SEVERITIES} {...form.field('severity')} />
      {form.values.severity === 'severe' && (
        <Notice tone="danger" message="Seek medical care if bleeding is heavy or will not stop." />
      )}
      <ChoiceField label="Type" options={BLEED_TYPES} {...form.field('type')} />
      <NumberField
        label="Duration in minutes"
        unit="min"
        hint="Enter 0 for under a minute."
        {...form.field('durationMin')}
      />
      <DateTimeField {...form.field('occurredAt')} />
      <NoteField {...form.field('note')} />
    </RecordFormScreen>
  );
}
