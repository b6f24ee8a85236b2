import { APPOINTMENT_TYPES } from '@symptom-diary/core/records';
import { router } from 'expo-router';
import { useRef, type ReactElement } from 'react';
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
import { CalendarButton } from './CalendarButton';
import { PREPARE_LABEL, visitSummaryLink } from './links';
import { ReminderField } from './ReminderField';
import { describeRepeats, saveWeekly, typedWeeks, WEEKS_REFUSAL } from './repeats';
import type { AfterSaving, SavedAppointment } from './saved';

export function AppointmentForm({ entry }: { entry?: Entry<'appointments'> }): ReactElement {
  const afterSaving = useRef<AfterSaving>(goBack);
  const added = useRef<SavedAppointment[]>([]);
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
      added.current = [{ ...fields, id }];
      return weeks ? saveWeekly(fields, id, weeks).then((all) => void (added.current = all)) : undefined;
    },
    savedMessage: 'Appointment saved',
  });
  const { at, repeats, weeks } = form.values;
  const isSaved = !!entry && !form.dirty;

  function save(): void {
    afterSaving.current = goBack;
    form.submit();
  }

  // The summary and the calendar take the saved appointment, so what was just typed is saved first.
  function finishThen(next: AfterSaving): void {
    afterSaving.current = next;
    if (isSaved) form.finishWith(async () => true);
    else form.submit();
  }

  function prepare(): void {
    finishThen(() => router.dismissTo(visitSummaryLink(form.id)));
  }

  function closeThen(next: AfterSaving): void {
    finishThen((saved) => {
      goBack();
      next(saved);
    });
  }

  return (
    <RecordFormScreen
      form={{ ...form, submit: save }}
      title={ENTRY_KINDS.appointments.name}
      otherSave={
        entry && { label: form.dirty ? 'Save and prepare for this visit' : PREPARE_LABEL, onPress: prepare }
      }
      onFinished={() => afterSaving.current(entry ? [entry] : added.current)}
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
      <CalendarButton isSaved={isSaved} closeThen={closeThen} />
    </RecordFormScreen>
  );
}
