import {
  formatPerMicrolitre,
  PLATELET_CONFIRM_ABOVE,
  plateletCountProblem,
  typedWholeNumber,
} from '@symptom-diary/core/entries';
import { PLATELET_SOURCES, PLATELET_UNIT, type FieldsOf } from '@symptom-diary/core/records';
import { toInstant } from '@symptom-diary/core/time';
import type { ReactElement } from 'react';
import type { Entry } from '@/hooks/records';
import { ChoiceField } from '@/components/common/fields/ChoiceField';
import { DateTimeField } from '@/components/common/fields/DateFields';
import { NoteField } from '@/components/common/fields/NoteField';
import { RecordFormScreen } from '@/components/common/form/RecordFormScreen';
import { useRecordForm } from '@/components/common/form/useRecordForm';
import { confirm } from '@/components/common/questions';
import { ENTRY_KINDS } from './kinds';
import { PlateletCountField } from './PlateletCountField';

export function PlateletForm({ entry }: { entry?: Entry<'platelets'> }): ReactElement {
  async function confirmIfHigh({ value }: FieldsOf<'platelets'>): Promise<boolean> {
    if (value <= PLATELET_CONFIRM_ABOVE || value === entry?.value) return true;
    return confirm({
      title: `Save a count of ${value}?`,
      message: `${value} ${PLATELET_UNIT} is ${formatPerMicrolitre(value)}. Check that this matches your result.`,
      confirmLabel: `Save ${value}`,
    });
  }

  const form = useRecordForm({
    collection: 'platelets',
    entry,
    defaultValues: {
      value: String(entry?.value ?? ''),
      takenAt: entry?.takenAt ?? toInstant(new Date()),
      source: entry?.source ?? 'lab',
      note: entry?.note ?? '',
    },
    toFields: (values) => ({ ...values, value: typedWholeNumber(values.value) }),
    refuse: ({ value }) => ({ value: plateletCountProblem(value) }),
    beforeSave: confirmIfHigh,
    savedMessage: 'Count saved',
  });

  return (
    <RecordFormScreen form={form} title={ENTRY_KINDS.platelets.name}>
      <PlateletCountField
        large
        label="Platelet count"
        autoFocus={!entry}
        onSubmitEditing={form.submit}
        {...form.field('value')}
      />
      <DateTimeField {...form.field('takenAt')} />
      <ChoiceField label="Source" options={PLATELET_SOURCES} {...form.field('source')} />
      <NoteField {...form.field('note')} />
    </RecordFormScreen>
  );
}
