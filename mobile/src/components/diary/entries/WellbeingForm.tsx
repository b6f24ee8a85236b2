import { describeEntry } from '@symptom-diary/core/entries';
import type { FieldsOf } from '@symptom-diary/core/records';
import { formatDay, isDay } from '@symptom-diary/core/time';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useToday } from '@/hooks/clock';
import { useRecord, type Entry } from '@/hooks/records';
import { readRecords } from '@/stores/diary';
import { DateField } from '@/components/common/fields/DateFields';
import { NoteField } from '@/components/common/fields/NoteField';
import { RecordFormScreen } from '@/components/common/form/RecordFormScreen';
import { useRecordForm } from '@/components/common/form/useRecordForm';
import { confirm } from '@/components/common/questions';
import { useDraftState } from '@/components/common/form/useDraft';
import { FatigueField } from './FatigueField';
import { ENTRY_KINDS } from './kinds';
import { MoodField } from './MoodField';

type Wellbeing = Entry<'wellbeing'>;

async function confirmIfReplacing(date: string): Promise<boolean> {
  const [standing] = await readRecords('wellbeing', { from: date, to: date });
  if (!standing) return true;
  const { detail, note } = describeEntry('wellbeing', standing);
  return confirm({
    title: `Replace the entry for ${formatDay(date)}?`,
    message: `That day has: ${detail}${note ? ` · “${note}”` : ''}`,
    confirmLabel: 'Replace',
    destructive: true,
  });
}

/** There is one record a day. Opened on a record, the date moves it. From Add, the date chooses which record is shown. */
export function WellbeingForm({ entry: opened }: { entry?: Wellbeing }): ReactElement {
  const today = useToday();
  const [firstDate] = useDraftState('opening', opened?.date ?? today);
  const [shown, setShown] = useDraftState<{ day: string; record?: Wellbeing | null }>('shown', {
    day: firstDate,
    record: opened,
  });
  const form = useRecordForm({
    collection: 'wellbeing',
    base: shown.record ?? null,
    defaultValues: () => ({
      date: firstDate,
      fatigue: shown.record?.fatigue ?? null,
      mood: shown.record?.mood ?? null,
      note: shown.record?.note ?? '',
    }),
    beforeSave: async (fields: FieldsOf<'wellbeing'>) =>
      fields.date === firstDate || confirmIfReplacing(fields.date),
    savedMessage: 'Fatigue & mood saved',
  });
  const { date } = form.values;
  const day = opened ? firstDate : date;
  const record = useRecord('wellbeing', isDay(day) ? day : undefined, day);

  // Once something is answered, another device's edit is no longer shown, and so must not become the base.
  const isAnswered = Object.keys(form.touched).some((name) => opened || name !== 'date');
  const isGone = opened && !record;
  const follows = shown.record === undefined || !(isAnswered || isGone || form.busy || form.finished);
  if (day !== shown.day || (follows && record !== shown.record)) setShown({ day, record });

  const recheck = useEffectEvent(form.recheck);
  useEffect(() => recheck(), [shown]);

  function dateHint(): string | undefined {
    if (opened)
      return date === firstDate ? undefined : `Saving moves this entry from ${formatDay(firstDate)}.`;
    if (shown.record) return 'There is one entry a day. To add one for another day, choose that day.';
    return record && !form.busy && !form.finished
      ? 'This day has an entry now. Saving changes it.'
      : undefined;
  }

  return (
    <RecordFormScreen
      form={{ ...form, entry: opened ?? record ?? undefined }}
      title={ENTRY_KINDS.wellbeing.name}
      deletable={day === firstDate}
    >
      <DateField label="Date" hint={dateHint()} {...form.field('date')} />
      <FatigueField label="Fatigue" {...form.field('fatigue')} />
      <MoodField label="Mood" {...form.field('mood')} />
      <NoteField {...form.field('note')} />
    </RecordFormScreen>
  );
}
