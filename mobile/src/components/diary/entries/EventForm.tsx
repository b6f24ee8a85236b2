import { EVENT_TYPES } from '@symptom-diary/core/records';
import { isDay, localDay } from '@symptom-diary/core/time';
import type { ReactElement } from 'react';
import type { Entry } from '@/hooks/records';
import { ChoiceField } from '@/components/common/fields/ChoiceField';
import { NoteField } from '@/components/common/fields/NoteField';
import { PartialDateField } from '@/components/common/fields/PartialDateField';
import { TextField } from '@/components/common/fields/TextField';
import { RecordFormScreen } from '@/components/common/form/RecordFormScreen';
import { useRecordForm } from '@/components/common/form/useRecordForm';
import { ENTRY_KINDS } from './kinds';

export function EventForm({ entry }: { entry?: Entry<'events'> }): ReactElement {
  const form = useRecordForm({
    collection: 'events',
    entry,
    defaultValues: {
      type: entry?.type,
      date: entry?.date ?? localDay(new Date()),
      endDate: entry?.endDate ?? '',
      title: entry?.title ?? '',
      note: entry?.note ?? '',
    },
    savedMessage: 'Event saved',
  });

  return (
    <RecordFormScreen form={form} title={ENTRY_KINDS.events.name}>
      <ChoiceField label="Type" options={EVENT_TYPES} {...form.field('type')} />
      <PartialDateField label="Date" {...form.field('date')} />
      <TextField label="Title" placeholder="Optional" {...form.field('title')} />
      <NoteField {...form.field('note')} />
      <PartialDateField
        clearable
        label="Last day"
        hint="Optional, for something that lasted."
        precision={isDay(form.values.date) ? 'day' : 'rough'}
        {...form.field('endDate')}
      />
    </RecordFormScreen>
  );
}
