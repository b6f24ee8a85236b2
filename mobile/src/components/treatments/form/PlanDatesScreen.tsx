import {
  DATE_ACTIONS,
  datesDraft,
  describePlan,
  laterStepFor,
  planFromDates,
  removePause,
  resumablePause,
  secondDateLabel,
  type DateAction,
  type DatesDraft,
  type DatesEdit,
} from '@symptom-diary/core/dosing';
import { planName } from '@symptom-diary/core/medications';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactElement } from 'react';
import { useToday } from '@/hooks/clock';
import { useDoseLogs, type Entry } from '@/hooks/records';
import { Button } from '@/components/common/Button';
import { DateField } from '@/components/common/fields/DateFields';
import { FormScreen } from '@/components/common/form/FormScreen';
import { useCheckedForm } from '@/components/common/form/useCheckedForm';
import { Row } from '@/components/common/Row';
import { useDraftState } from '@/components/common/form/useDraft';
import { medicineIcon } from '../medicineIcon';
import { EditEffects } from './EditEffects';
import { EndReasonField } from './EndReasonField';
import { LaterStepsField } from './LaterStepsField';
import { PlanPreview } from './PlanPreview';
import { removeFromPlan, savePlan } from './savePlan';

const WORDS: Record<DateAction, { title: string; done: string; firstHint: string; secondHint?: string }> = {
  pause: {
    title: 'Pause',
    done: 'Pause saved',
    firstHint: 'No doses are due while it is paused.',
    secondHint: 'Leave it empty if you do not know yet. Any later steps then wait until you resume.',
  },
  resume: { title: 'Resume', done: 'Saved', firstHint: 'Doses are due again from this day.' },
  end: { title: 'End', done: 'Last day saved', firstHint: 'The last day with doses. Every log is kept.' },
  reopen: {
    title: 'Reopen',
    done: 'Reopened',
    firstHint: 'Any days since it ended are recorded as a pause.',
    secondHint: 'Optional. The last day with doses.',
  },
};

interface DatesFormProps {
  edit: DatesEdit & { plan: Entry<'plans'> };
  draft: DatesDraft;
}

function DatesForm({ edit, draft }: DatesFormProps): ReactElement {
  const today = useToday();
  const { action, plan, pause } = edit;
  const { title, done, firstHint, secondHint } = WORDS[action];
  const labels = { first: DATE_ACTIONS[action].first, second: secondDateLabel(edit) };
  const form = useCheckedForm({
    defaultValues: draft,
    check: (values: DatesDraft) => planFromDates(values, edit),
    save: (edited) => savePlan(edited, { id: plan.id, base: plan, message: done }),
  });
  const later = laterStepFor(form.values, edit);
  const preview = planFromDates(form.values, edit);
  const edited = action === 'pause' && pause;
  return (
    <FormScreen
      form={form}
      title={edited ? 'Edit pause' : `${title} treatment`}
      besideSave={<EditEffects before={plan} after={preview} />}
    >
      <Row icon={medicineIcon(plan)} title={planName(plan)} detail={describePlan(plan, today)} />
      <DateField label={labels.first} hint={firstHint} {...form.field('first')} />
      {labels.second && (
        <DateField clearable label={labels.second} hint={secondHint} {...form.field('second')} />
      )}
      {action === 'end' && <EndReasonField {...form.field('endReason')} />}
      {later && (
        <LaterStepsField later={later} choice={form.field('laterChoice')} date={form.field('laterDate')} />
      )}
      <PlanPreview
        plan={preview.ok ? preview.value : undefined}
        since={action === 'end' ? today : form.values.first}
        today={today}
      />
      {edited && (
        <Button
          variant="danger"
          icon="trash-outline"
          label="Remove this pause"
          onPress={() => form.finishWith(() => removeFromPlan('pause', plan, removePause(plan, edited)))}
        />
      )}
    </FormScreen>
  );
}

/** Pauses, resumes, ends or reopens the plan, as the link's `action` says. With `from`, it edits that pause. */
export function PlanDatesScreen({ entry }: { entry?: Entry<'plans'> }): ReactElement | null {
  const { action, from } = useLocalSearchParams<{ action: DateAction; from?: string }>();
  const [today] = useDraftState('day', useToday());
  // The edit is made to the plan as it stood at first, and merged with any that arrives meanwhile.
  const [plan] = useDraftState('base', entry);
  const logs = useDoseLogs({ from: today, to: today });
  if (!plan || !Object.keys(DATE_ACTIONS).includes(action)) return <Redirect href="/treatments" />;
  if (!logs) return null;
  const pause =
    action === 'resume' ? resumablePause(plan, today) : plan.pauses?.find((saved) => saved.from === from);
  const edit = { action, plan, pause };
  const hasLogToday = logs.some(({ planId }) => planId === plan.id);
  return <DatesForm edit={edit} draft={datesDraft(edit, today, hasLogToday)} />;
}
