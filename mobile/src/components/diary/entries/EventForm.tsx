import { EVENT_TYPES } from '@symptom-diary/core/records';
import { isDay, localDay } from '@symptom-diary/core/time';
import type { ReactElement } from 'react';
import { useIsForHistory } from '@/hooks/navigation';
import type { Entry } from '@/hooks/records';
import { ChoiceField } from '@/components/common/fields/ChoiceField';
import { NoteField } from '@/components/common/fields/NoteField';
import { PartialDateField } from '@/components/common/fields/PartialDateField';
import { TextField } from '@/components/common/fields/TextField';
import { RecordFormScreen } from '@/components/common/form/RecordFormScreen';
import { useRun, useRunButtons, type Run } from '@/components/common/form/runs';
import { useRecordForm } from '@/components/common/form/useRecordForm';
import { ENTRY_KINDS } from './kinds';

type EventValues = Record<'date' | 'endDate' | 'title' | 'note', string> & {
  type?: keyof typeof EVENT_TYPES;
};

interface EventFormProps {
  entry?: Entry<'events'>;
}

function OneEventForm({ entry, run }: EventFormProps & { run: Run<EventValues> }): ReactElement {
  const isForHistory = useIsForHistory();
  const form = useRecordForm<'events', EventValues>({
    collection: 'events',
    entry,
    defaultValues: {
      type: entry?.type,
      date: entry?.date ?? (run.last || isForHistory ? '' : localDay(new Date())),
      endDate: entry?.endDate ?? '',
      title: entry?.title ?? '',
      note: entry?.note ?? '',
    },
    savedMessage: 'Event saved',
  });
  const buttons = useRunButtons(form, run);
  const precision = isDay(form.values.date || (run.last?.date ?? '')) ? 'day' : 'rough';

  return (
    <RecordFormScreen {...buttons} title={ENTRY_KINDS.events.name}>
      <ChoiceField label="Type" options={EVENT_TYPES} {...form.field('type')} />
      <PartialDateField label="Date" precision={precision} {...form.field('date')} />
      <TextField label="Title" placeholder="Optional" {...form.field('title')} />
      <NoteField {...form.field('note')} />
      <PartialDateField
        clearable
        label="Last day"
        hint="Optional, for something that lasted."
        precision={precision}
        {...form.field('endDate')}
      />
    </RecordFormScreen>
  );
}

export function EventForm({ entry }: EventFormProps): ReactElement {
  const run = useRun<EventValues>();
  return <OneEventForm key={run.saved} entry={entry} run={run} />;
}
