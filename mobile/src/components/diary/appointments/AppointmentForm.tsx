import { APPOINTMENT_TYPES } from '@symptom-diary/core/records';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { goBack } from '@/hooks/navigation';
import type { Entry } from '@/hooks/records';
import { ChoiceField } from '@/components/common/fields/ChoiceField';
import { DateTimeField } from '@/components/common/fields/DateFields';
import { NoteField } from '@/components/common/fields/NoteField';
import { TextField } from '@/components/common/fields/TextField';
import { RecordFormScreen } from '@/components/common/form/RecordFormScreen';
import { useRecordForm } from '@/components/common/form/useRecordForm';
import { SwitchRow } from '@/components/common/SwitchRow';
import { ENTRY_KINDS } from '../entries/kinds';
import { PREPARE_LABEL, visitSummaryLink } from './links';
import { ReminderField } from './ReminderField';
import { describeRepeats, saveWeekly, typedWeeks, WEEKS_REFUSAL } from './repeats';

export function AppointmentForm({ entry }: { entry?: Entry<'appointments'> }): ReactElement {
  const [opensSummary, setOpensSummary] = useState(false);
  const form = useRecordForm({
    collection: 'appointments',
    entry,
    defaultValues: {
      type: entry?.type,
      at: entry?.at ?? '',
      place: entry?.place ?? '',
      reminder: entry?.reminder ?? 'none',
      notes: entry?.notes ?? '',
      repeats: false,
      weeks: '',
    },
    toFields: ({ repeats: _repeats, weeks: _weeks, ...fields }) => fields,
    refuse: ({ repeats, weeks }) => ({ weeks: repeats && !typedWeeks(weeks) ? WEEKS_REFUSAL : undefined }),
    saveInstead(fields, values, id) {
      const weeks = values.repeats && typedWeeks(values.weeks);
      return weeks ? saveWeekly(fields, id, weeks) : undefined;
    },
    savedMessage: 'Appointment saved',
  });
  const { at, repeats, weeks } = form.values;

  function save(): void {
    setOpensSummary(false);
    form.submit();
  }

  // The summary reads the saved appointment, so what was just typed is saved first.
  function prepare(): void {
    setOpensSummary(true);
    if (form.dirty) form.submit();
    else form.finishWith(async () => true);
  }

  return (
    <RecordFormScreen
      form={{ ...form, submit: save }}
      title={ENTRY_KINDS.appointments.name}
      otherSave={
        entry && { label: form.dirty ? 'Save and prepare for this visit' : PREPARE_LABEL, onPress: prepare }
      }
      onFinished={opensSummary ? () => router.dismissTo(visitSummaryLink(form.id)) : goBack}
    >
      <ChoiceField label="Type" options={APPOINTMENT_TYPES} {...form.field('type')} />
      <DateTimeField {...form.field('at')} />
      {!entry && <SwitchRow icon="repeat-outline" title="Repeat weekly" {...form.field('repeats')} />}
      {repeats && (
        <TextField
          label="Number of weeks"
          inputMode="numeric"
          hint={describeRepeats(at, typedWeeks(weeks))}
          {...form.field('weeks')}
        />
      )}
      <TextField label="Place" placeholder="Optional" {...form.field('place')} />
      <NoteField label="Notes" placeholder="Optional, such as questions to ask" {...form.field('notes')} />
      <ReminderField label="Reminder" {...form.field('reminder')} />
    </RecordFormScreen>
  );
}
