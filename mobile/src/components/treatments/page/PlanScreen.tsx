import { planName } from '@symptom-diary/core/medications';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useToday } from '@/hooks/clock';
import { useRecord, type Entry } from '@/hooks/records';
import { Button } from '@/components/common/Button';
import { EmptyPrompt } from '@/components/common/EmptyPrompt';
import { FailedNotice } from '@/components/common/form/FailedNotice';
import { Screen } from '@/components/common/Screen';
import { showFailure } from '@/components/common/toast';
import { Deferred } from '@/components/common/Deferred';
import { askToDelete } from './planActions';
import { PlanCalendar } from './PlanCalendar';
import { PlanSummary } from './PlanSummary';
import { PlanTimeline } from './PlanTimeline';

function leave(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/treatments');
}

function DeleteButton({ plan }: { plan: Entry<'plans'> }): ReactElement {
  const [isBusy, setBusy] = useState(false);
  function ask(): void {
    setBusy(true);
    askToDelete(plan)
      .then((isDeleted) => isDeleted && leave(), showFailure)
      .finally(() => setBusy(false));
  }
  return (
    <Button variant="danger" icon="trash-outline" label="Delete treatment" busy={isBusy} onPress={ask} />
  );
}

export function PlanScreen(): ReactElement {
  const plan = useRecord('plans', useLocalSearchParams<{ id: string }>().id);
  const today = useToday();
  if (!plan) {
    return (
      <Screen title="Treatment" onBack={leave}>
        <EmptyPrompt
          icon="search-outline"
          title="This treatment is not in your diary"
          message="It may have been deleted, or may not have synced to this device yet."
          action={{ label: 'Go back', onPress: leave }}
        />
      </Screen>
    );
  }
  return (
    <Screen title={planName(plan)} onBack={leave}>
      <FailedNotice collection="plans" entry={plan} />
      <PlanSummary plan={plan} today={today} />
      <PlanCalendar key={plan.id} plan={plan} today={today} />
      <Deferred>
        <PlanTimeline plan={plan} today={today} />
        <DeleteButton plan={plan} />
      </Deferred>
    </Screen>
  );
}
