import { BODY_AREAS, PETECHIAE_EXTENTS } from '@symptom-diary/core/records';
import { toInstant } from '@symptom-diary/core/time';
import type { ReactElement } from 'react';
import type { Entry } from '@/hooks/records';
import { ChoiceField, MultiChoiceField } from '@/components/common/fields/ChoiceField';
import { DateTimeField } from '@/components/common/fields/DateFields';
import { NoteField } from '@/components/common/fields/NoteField';
import { RecordFormScreen } from '@/components/common/form/RecordFormScreen';
import { useRecordForm } from '@/components/common/form/useRecordForm';
import { ENTRY_KINDS } from './kinds';

export function PetechiaeForm({ entry }: { entry?: Entry<'petechiae'> }): ReactElement {
  const form = useRecordForm({
    collection: 'petechiae',
    entry,
    defaultValues: {
      extent: entry?.extent,
      areas: entry?.areas ?? [],
      occurredAt: entry?.occurredAt ?? toInstant(new Date()),
      note: entry?.note ?? '',
    },
    savedMessage: 'Petechiae saved',
  });

  return (
    <RecordFormScreen form={form} title={ENTRY_KINDS.petechiae.name}>
      <ChoiceField
        label="Extent"
        hint="Petechiae are pinpoint red or purple spots on the skin."
        options={PETECHIAE_EXTENTS}
        {...form.field('extent')}
      />
      <MultiChoiceField label="Body areas" options={BODY_AREAS} {...form.field('areas')} />
      <DateTimeField {...form.field('occurredAt')} />
      <NoteField {...form.field('note')} />
    </RecordFormScreen>
  );
}
