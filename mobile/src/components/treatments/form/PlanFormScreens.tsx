import { changeDraft, correctionDraft, newPlanDraft, startAgainDraft } from '@symptom-diary/core/dosing';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useToday } from '@/hooks/clock';
import { useDoseLogs, useRecord, type Entry } from '@/hooks/records';
import { Screen } from '@/components/common/Screen';
import { Skeleton } from '@/components/common/Skeleton';
import { useDraftState } from '@/components/common/form/useDraft';
import { PlanForm } from './PlanForm';

export function NewPlanScreen(): ReactElement {
  const today = useToday();
  const ended = useRecord('plans', useLocalSearchParams<{ again?: string }>().again);
  return (
    <PlanForm edit={{ kind: 'new' }} draft={ended ? startAgainDraft(ended, today) : newPlanDraft(today)} />
  );
}

function ChangeScreen({ plan }: { plan: Entry<'plans'> }): ReactElement {
  const [today] = useState(useToday());
  const logs = useDoseLogs({ from: today, to: today });
  if (!logs) {
    return (
      <Screen title="Treatment">
        <Skeleton rows={4} height={64} />
      </Screen>
    );
  }
  const hasLogToday = logs.some(({ planId }) => planId === plan.id);
  return <PlanForm edit={{ kind: 'change', plan }} draft={changeDraft(plan, today, hasLogToday)} />;
}

/** With a `step` in the link it corrects that step; without, it makes a change from a date. */
export function EditPlanScreen({ entry }: { entry?: Entry<'plans'> }): ReactElement {
  const { step } = useLocalSearchParams<{ step?: string }>();
  // The edit is made to the plan as it stood at first, and merged with any that arrives meanwhile.
  const [plan] = useDraftState('base', entry);
  if (!plan) return <NewPlanScreen />;
  if (step === undefined) return <ChangeScreen plan={plan} />;
  const index = plan.changes?.[Number(step) - 1] ? Number(step) : 0;
  return <PlanForm edit={{ kind: 'correction', plan, index }} draft={correctionDraft(plan, index)} />;
}
