import {
  DATE_ACTIONS,
  describeRegimen,
  laterStepFor,
  planFromDates,
  type DateAction,
  type DatesDraft,
} from '@symptom-diary/core/dosing';
import { planName } from '@symptom-diary/core/medications';
import { addDays } from '@symptom-diary/core/time';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useToday } from '@/hooks/clock';
import { useDoseLogs, type Entry } from '@/hooks/records';
import { DateField } from '@/components/common/fields/DateFields';
import { FormScreen } from '@/components/common/form/FormScreen';
import { useCheckedForm } from '@/components/common/form/useCheckedForm';
import { Row } from '@/components/common/Row';
import { medicineIcon } from '../medicineIcon';
import { LaterStepsField } from './LaterStepsField';
import { PlanPreview } from './PlanPreview';
import { savePlan } from './savePlan';

const WORDS: Record<DateAction, { title: string; done: string; firstHint: string; secondHint?: string }> = {
  pause: {
    title: 'Pause',
    done: 'Pause saved',
    firstHint: 'No doses are due while it is paused.',
    secondHint: 'Leave it empty if you do not know yet.',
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
  plan: Entry<'plans'>;
  action: DateAction;
  offeredDay: string;
}

function DatesForm({ plan, action, offeredDay }: DatesFormProps): ReactElement {
  const today = useToday();
  const { title, done, firstHint, secondHint } = WORDS[action];
  const labels = DATE_ACTIONS[action];
  const form = useCheckedForm({
    defaultValues: { first: offeredDay, second: '', laterChoice: undefined, laterDate: '' } as DatesDraft,
    check: (values) => planFromDates(action, values, plan, today),
    save: (edited) => savePlan(edited, { id: plan.id, base: plan, message: done }),
  });
  const later = laterStepFor(action, form.values, plan, today);
  const preview = planFromDates(action, form.values, plan, today);
  return (
    <FormScreen form={form} title={`${title} treatment`}>
      <Row icon={medicineIcon(plan)} title={planName(plan)} detail={describeRegimen(plan, today)} />
      <DateField label={labels.first} hint={firstHint} {...form.field('first')} />
      {labels.second && (
        <DateField clearable label={labels.second} hint={secondHint} {...form.field('second')} />
      )}
      {later && (
        <LaterStepsField later={later} choice={form.field('laterChoice')} date={form.field('laterDate')} />
      )}
      <PlanPreview
        plan={preview.ok ? preview.value : undefined}
        since={action === 'end' ? today : form.values.first}
        today={today}
      />
    </FormScreen>
  );
}

/** Pauses, resumes, ends or reopens the plan, as the link's `action` says. */
export function PlanDatesScreen({ entry }: { entry?: Entry<'plans'> }): ReactElement | null {
  const { action } = useLocalSearchParams<{ action: DateAction }>();
  const [today] = useState(useToday());
  // The edit is made to the plan as it stood at first, and merged with any that arrives meanwhile.
  const [plan] = useState(entry);
  const logs = useDoseLogs({ from: today, to: today });
  if (!plan || !Object.keys(DATE_ACTIONS).includes(action)) return <Redirect href="/treatments" />;
  if (!logs) return null;
  // A pause from today would turn today's logs into extra doses.
  const startsTomorrow = action === 'pause' && logs.some(({ planId }) => planId === plan.id);
  return <DatesForm plan={plan} action={action} offeredDay={addDays(today, startsTomorrow ? 1 : 0)} />;
}
