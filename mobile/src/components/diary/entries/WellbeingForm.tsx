import { isDay } from '@symptom-diary/core/time';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useToday } from '@/hooks/clock';
import { useRecord, type Entry } from '@/hooks/records';
import { DateField } from '@/components/common/fields/DateFields';
import { NoteField } from '@/components/common/fields/NoteField';
import { RecordFormScreen } from '@/components/common/form/RecordFormScreen';
import { useRecordForm } from '@/components/common/form/useRecordForm';
import { FatigueField } from './FatigueField';
import { ENTRY_KINDS } from './kinds';
import { MoodField } from './MoodField';

function valuesOf(entry?: Entry<'wellbeing'>): { fatigue: number; mood: number | null; note: string } {
  return { fatigue: entry?.fatigue ?? 0, mood: entry?.mood ?? null, note: entry?.note ?? '' };
}

/** There is one record a day, so the date chooses which record the form shows. */
export function WellbeingForm({ entry: opened }: { entry?: Entry<'wellbeing'> }): ReactElement {
  const today = useToday();
  const [date, setDate] = useState(opened?.date ?? today);
  const found = useRecord('wellbeing', isDay(date) ? date : undefined, date);
  const entry = found ?? undefined;
  const [seen, setSeen] = useState({ date, found });
  const form = useRecordForm({
    collection: 'wellbeing',
    entry,
    base: seen.found ?? null,
    defaultValues: () => valuesOf(seen.found ?? undefined),
    toFields: (values) => ({ ...values, date }),
    savedMessage: 'Fatigue & mood saved',
  });

  // Once something is typed, another device's edit is no longer shown, and so must not become the base.
  const follows = seen.found === undefined || !form.dirty;
  if (date !== seen.date || (follows && found !== seen.found)) setSeen({ date, found });

  const recheck = useEffectEvent(form.recheck);
  useEffect(() => recheck(), [date]);

  return (
    <RecordFormScreen form={form} title={ENTRY_KINDS.wellbeing.name}>
      <DateField
        label="Date"
        value={date}
        onChange={setDate}
        error={form.messages.date}
        hint={
          entry &&
          (seen.found
            ? 'This day has an entry. Saving replaces it.'
            : 'Another device has just made an entry for this day.')
        }
      />
      <FatigueField label="Fatigue" {...form.field('fatigue')} />
      <MoodField label="Mood" {...form.field('mood')} />
      <NoteField {...form.field('note')} />
    </RecordFormScreen>
  );
}
