import { typedWholeNumber } from '@symptom-diary/core/entries';
import { BODY_AREAS, BRUISE_SIZES } from '@symptom-diary/core/records';
import { toInstant } from '@symptom-diary/core/time';
import type { ReactElement } from 'react';
import type { Entry } from '@/hooks/records';
import { ChoiceField, MultiChoiceField } from '@/components/common/fields/ChoiceField';
import { DateTimeField } from '@/components/common/fields/DateFields';
import { NoteField } from '@/components/common/fields/NoteField';
import { NumberField } from '@/components/common/fields/TextField';
import { RecordFormScreen } from '@/components/common/form/RecordFormScreen';
import { useRecordForm } from '@/components/common/form/useRecordForm';
import { ENTRY_KINDS } from './kinds';

export function BruiseForm({ entry }: { entry?: Entry<'bruises'> }): ReactElement {
  const form = useRecordForm({
    collection: 'bruises',
    entry,
    defaultValues: {
      count: String(entry?.count ?? 1),
      size: entry?.size,
      areas: entry?.areas ?? [],
      occurredAt: entry?.occurredAt ?? toInstant(new Date()),
      note: entry?.note ?? '',
    },
    toFields: (values) => ({ ...values, count: typedWholeNumber(values.count) }),
    savedMessage: 'Bruise saved',
  });

  return (
    <RecordFormScreen form={form} title={ENTRY_KINDS.bruises.name}>
      <NumberField
        label="Number of bruises"
        hint="Count every bruise that you can see, old and new. Pinpoint dots go under Petechiae."
        selectTextOnFocus
        {...form.field('count')}
      />
      <ChoiceField
        label="Largest size"
        hint="Small is under 2 cm across (a small coin). Large is over 5 cm (2 inches)."
        options={BRUISE_SIZES}
        {...form.field('size')}
      />
      <MultiChoiceField label="Body areas" options={BODY_AREAS} {...form.field('areas')} />
      <DateTimeField {...form.field('occurredAt')} />
      <NoteField {...form.field('note')} />
    </RecordFormScreen>
  );
}
