import { describeRun, latestDay, runFromDraft, type Run, type RunDraft } from '@symptom-diary/core/dosing';
import { planForm, planName } from '@symptom-diary/core/medications';
import { DOSE_STATUSES, refusal, type Checked } from '@symptom-diary/core/records';
import { countOf, isDay, type DayRange } from '@symptom-diary/core/time';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useToday } from '@/hooks/clock';
import { useDoseLogs, type Entry } from '@/hooks/records';
import { applyEdits, newId } from '@/stores/diary';
import { ChoiceField } from '@/components/common/fields/ChoiceField';
import { DateField } from '@/components/common/fields/DateFields';
import { FormScreen } from '@/components/common/form/FormScreen';
import { useCheckedForm } from '@/components/common/form/useCheckedForm';
import { Notice } from '@/components/common/Notice';
import { Row } from '@/components/common/Row';
import { showUndoable } from '@/components/common/showUndoable';
import { medicineIcon } from '../medicineIcon';
import { useSyncedFrom } from './useSyncedFrom';

function FillDaysForm({ plan }: { plan: Entry<'plans'> }): ReactElement {
  const today = useToday();
  const { from = plan.startDate, to = today } = useLocalSearchParams<Partial<DayRange>>();
  const syncedFrom = useSyncedFrom(today);
  const form = useCheckedForm<RunDraft, Run>({
    defaultValues: { from, to, status: 'taken' },
    check,
    async save(run) {
      const applied = await applyEdits(
        run.logs.map((fields) => ({ collection: 'doses', id: newId(), fields })),
      );
      showUndoable(`${countOf(applied.length, 'dose')} logged`, applied);
    },
  });
  const { values } = form;
  const hasRange = isDay(values.from) && isDay(values.to);
  const logs = useDoseLogs(hasRange ? values : { from: today, to: today });

  function check(draft: RunDraft): Checked<Run> {
    // A dose whose log is still on its way would be logged twice.
    if (hasRange && (!logs || latestDay(draft.from, plan.startDate) < syncedFrom))
      return refusal({ from: 'The logs of these days are still being fetched.' });
    return runFromDraft(draft, plan, logs ?? [], new Date());
  }

  const run = check(values);
  const lacksPlace = values.status === 'taken' && planForm(plan) !== 'oral';
  return (
    <FormScreen
      form={form}
      title="Fill in days"
      saveLabel={run.ok ? `Save ${countOf(run.value.logs.length, 'dose')} as ${values.status}` : 'Save'}
    >
      <Row icon={medicineIcon(plan)} title={planName(plan)} />
      <DateField label="First day" {...form.field('from')} />
      <DateField label="Last day" {...form.field('to')} />
      <ChoiceField
        label="Status"
        options={DOSE_STATUSES}
        hint={lacksPlace ? 'No site or location is recorded. Open a log to add one.' : undefined}
        {...form.field('status')}
      />
      {run.ok && <Notice {...describeRun(run.value)} />}
      {!run.ok && form.attempts === 0 && !form.busy && <Notice tone="quiet" message={run.message} />}
    </FormScreen>
  );
}

export function FillDaysScreen({ entry }: { entry?: Entry<'plans'> }): ReactElement {
  return entry ? <FillDaysForm plan={entry} /> : <Redirect href="/treatments" />;
}
