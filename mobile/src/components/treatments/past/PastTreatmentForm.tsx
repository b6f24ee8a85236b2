import { typedWholeNumber } from '@symptom-diary/core/entries';
import { NO_MEDICINE_CHOSEN } from '@symptom-diary/core/dosing';
import { planName, type Medicine } from '@symptom-diary/core/medications';
import type { ReactElement } from 'react';
import type { Entry } from '@/hooks/records';
import { NoteField } from '@/components/common/fields/NoteField';
import { PartialDateField } from '@/components/common/fields/PartialDateField';
import { NumberField } from '@/components/common/fields/TextField';
import { RecordFormScreen } from '@/components/common/form/RecordFormScreen';
import { useRun, useRunButtons, type Run } from '@/components/common/form/runs';
import { useRecordForm } from '@/components/common/form/useRecordForm';
import { EndReasonField } from '../form/EndReasonField';
import { MedicineRow } from '../form/MedicineField';
import { MedicineSearch } from '../form/MedicineSearch';
import { useMedicineSearch } from '../form/useMedicineSearch';

type PastValues = Record<'date' | 'endDate' | 'doseCount' | 'outcome' | 'endReason', string> & {
  medicine: Medicine;
};

interface PastTreatmentFormProps {
  entry?: Entry<'pastTreatments'>;
}

function OneCourseForm({ entry, run }: PastTreatmentFormProps & { run: Run<PastValues> }): ReactElement {
  const opening: Medicine = { medicationCode: entry?.medicationCode, customName: entry?.customName };
  const form = useRecordForm<'pastTreatments', PastValues>({
    collection: 'pastTreatments',
    entry,
    defaultValues: {
      medicine: opening,
      date: entry?.date ?? '',
      endDate: entry?.endDate ?? '',
      doseCount: String(entry?.doseCount ?? ''),
      outcome: entry?.outcome ?? '',
      endReason: entry?.endReason ?? '',
    },
    toFields: ({ medicine: { medicationCode, customName }, doseCount, ...rest }) => ({
      ...rest,
      medicationCode,
      customName,
      doseCount: typedWholeNumber(doseCount),
    }),
    savedMessage: 'Past treatment saved',
  });
  const buttons = useRunButtons(form, run);
  const { medicine } = form.values;
  const search = useMedicineSearch(medicine, (chosen) => form.set('medicine', chosen));
  const isChosen = !!planName(medicine);

  return (
    <RecordFormScreen {...buttons} title="Past treatment" onBack={isChosen ? undefined : search.cancel}>
      {isChosen ? (
        <>
          <MedicineRow medicine={medicine} onSearch={search.start} />
          <PartialDateField
            label="Date"
            hint="When it was given, or when it began."
            {...form.field('date')}
          />
          <PartialDateField clearable label="End date" hint="Optional." {...form.field('endDate')} />
          <NumberField label="Number of doses" placeholder="If you remember" {...form.field('doseCount')} />
          <NoteField label="What happened" {...form.field('outcome')} />
          <EndReasonField {...form.field('endReason')} />
        </>
      ) : (
        <MedicineSearch {...search.field} error={form.attempts > 0 ? NO_MEDICINE_CHOSEN : undefined} />
      )}
    </RecordFormScreen>
  );
}

export function PastTreatmentForm({ entry }: PastTreatmentFormProps): ReactElement {
  const run = useRun<PastValues>();
  return <OneCourseForm key={run.saved} entry={entry} run={run} />;
}
