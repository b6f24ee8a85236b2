import { APPOINTMENT_TYPES } from '@symptom-diary/core/records';
import type { ReactElement } from 'react';
import type { Entry } from '@/hooks/records';
import { ChoiceField } from '@/components/common/fields/ChoiceField';
import { DateTimeField } from '@/components/common/fields/DateFields';
import { NoteField } from '@/components/common/fields/NoteField';
import { TextField } from '@/components/common/fields/TextField';
import { RecordFormScreen } from '@/components/common/form/RecordFormScreen';
import { useRecordForm } from '@/components/common/form/useRecordForm';
import { ENTRY_KINDS } from '../entries/kinds';
import { ReminderField } from './ReminderField';

export function AppointmentForm({ entry }: { entry?: Entry<'appointments'> }): ReactElement {
  const form = useRecordForm({
    collection: 'appointments',
    entry,
    defaultValues: {
      type: entry?.type,
      at: entry?.at ?? '',
      place: entry?.place ?? '',
      reminder: entry?.reminder ?? 'none',
      notes: entry?.notes ?? '',
    },
    savedMessage: 'Appointment saved',
  });

  return (
    <RecordFormScreen form={form} title={ENTRY_KINDS.appointments.name}>
      <ChoiceField label="Type" options={APPOINTMENT_TYPES} {...form.field('type')} />
      <DateTimeField {...form.field('at')} />
      <TextField label="Place" placeholder="Optional" {...form.field('place')} />
      <ReminderField label="Reminder" {...form.field('reminder')} />
      <NoteField label="Notes" {...form.field('notes')} />
    </RecordFormScreen>
  );
}
