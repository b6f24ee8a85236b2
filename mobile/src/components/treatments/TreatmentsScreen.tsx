import { pastCoursesByMedicine, planStatus } from '@symptom-diary/core/dosing';
import { planName } from '@symptom-diary/core/medications';
import { ALL_DAYS } from '@symptom-diary/core/time';
import type { ReactElement } from 'react';
import { useToday } from '@/hooks/clock';
import { usePlans, useRecords } from '@/hooks/records';
import { useSyncStatus } from '@/hooks/sync';
import { Button } from '@/components/common/Button';
import { EmptyPrompt } from '@/components/common/EmptyPrompt';
import { Screen } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { Skeleton } from '@/components/common/Skeleton';
import { Deferred } from '@/components/common/Deferred';
import { DoseReminderSwitches, ReminderTrouble } from './reminders/ReminderSettings';
import { useReminderAccess } from '@/components/common/useReminderAccess';
import { openNewPlan, openPastTreatment } from './links';
import { PastList } from './past/PastList';
import { PlanRow } from './PlanRow';

export function TreatmentsScreen(): ReactElement {
  const today = useToday();
  const plans = usePlans();
  const pastTreatments = useRecords('pastTreatments', ALL_DAYS);
  const isRead = useSyncStatus(({ dosesReady }) => dosesReady) && !!pastTreatments;
  const { access } = useReminderAccess();
  const active = plans
    .filter((plan) => planStatus(plan, today) === 'active')
    .sort((a, b) => planName(a).localeCompare(planName(b)));
  const past = pastCoursesByMedicine(plans, pastTreatments ?? [], today);
  const isEmpty = active.length + past.length === 0;

  return (
    <Screen
      variant="tab"
      title="Treatments"
      footer={<Button icon="add" label="Add a treatment" onPress={() => openNewPlan()} />}
    >
      {isEmpty && !isRead && <Skeleton rows={2} height={84} />}
      {isEmpty && isRead && (
        <EmptyPrompt
          icon="medkit-outline"
          title="No treatments yet"
          message="Add what you have been prescribed, and its doses will show on Today."
        />
      )}
      {active.length > 0 && (
        <Section label="Active">
          {active.map((plan) => (
            <PlanRow key={plan.id} plan={plan} today={today} />
          ))}
        </Section>
      )}
      {active.length > 0 && access !== 'unsupported' && (
        <Section label="On this phone">
          <DoseReminderSwitches />
          <ReminderTrouble />
        </Section>
      )}
      {pastTreatments && (
        <Deferred>
          {past.length > 0 && <PastList medicines={past} today={today} />}
          <Button
            compact
            variant="plain"
            icon="time-outline"
            label="Add a past treatment"
            onPress={() => openPastTreatment()}
          />
        </Deferred>
      )}
    </Screen>
  );
}
