import { describePlanDates, lastDayOf } from '@symptom-diary/core/dosing';
import { planName } from '@symptom-diary/core/medications';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useToday } from '@/hooks/clock';
import type { Entry } from '@/hooks/records';
import { NoteField } from '@/components/common/fields/NoteField';
import { FormScreen } from '@/components/common/form/FormScreen';
import { useRecordForm } from '@/components/common/form/useRecordForm';
import { Row } from '@/components/common/Row';
import { medicineIcon } from '../medicineIcon';
import { EndReasonField } from './EndReasonField';

/** A plan's note and, once it has an end, the reason. Neither changes a dose. */
export function PlanNotesForm({ entry: plan }: { entry?: Entry<'plans'> }): ReactElement {
  const today = useToday();
  const form = useRecordForm({
    collection: 'plans',
    entry: plan,
    defaultValues: { note: plan?.note ?? '', endReason: plan?.endReason ?? '' },
  });
  if (!plan) return <Redirect href="/treatments" />;
  return (
    <FormScreen form={form} title="Treatment notes">
      <Row icon={medicineIcon(plan)} title={planName(plan)} detail={describePlanDates(plan, today)} />
      {!!(lastDayOf(plan) ?? form.values.endReason) && <EndReasonField {...form.field('endReason')} />}
      <NoteField {...form.field('note')} />
    </FormScreen>
  );
}
