import {
  describePlan,
  describePlanDates,
  lastDayOf,
  planPhase,
  planStatus,
} from '@symptom-diary/core/dosing';
import { planName } from '@symptom-diary/core/medications';
import type { ReactElement } from 'react';
import { useToday } from '@/hooks/clock';
import { usePlans, type Entry } from '@/hooks/records';
import { useSyncStatus } from '@/hooks/sync';
import { SyncBadge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { EmptyPrompt } from '@/components/common/EmptyPrompt';
import { PagedRows } from '@/components/common/PagedRows';
import { Row } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { Skeleton } from '@/components/common/Skeleton';
import { Text } from '@/components/common/Text';
import { Deferred } from '@/components/common/Deferred';
import { DoseReminderSwitches, ReminderTrouble } from './reminders/ReminderSettings';
import { useReminderAccess } from '@/components/common/useReminderAccess';
import { openNewPlan, openPlan } from './links';
import { medicineIcon } from './medicineIcon';

type Plan = Entry<'plans'>;

const PAST_SHOWN_AT_FIRST = 20;

function PlanList({
  label,
  plans,
  today,
}: {
  label: string;
  plans: Plan[];
  today: string;
}): ReactElement | null {
  if (plans.length === 0) return null;
  return (
    <Section label={label}>
      {plans.map((plan) => (
        <Row
          key={plan.id}
          icon={medicineIcon(plan)}
          title={planName(plan)}
          detail={describePlan(plan, today)}
          onPress={() => openPlan(plan.id)}
        >
          <Text variant="caption" tone={planPhase(plan, today) === 'paused' ? 'gold' : 'quiet'}>
            {describePlanDates(plan, today)}
          </Text>
          <SyncBadge sync={plan.sync} />
        </Row>
      ))}
    </Section>
  );
}

export function TreatmentsScreen(): ReactElement {
  const today = useToday();
  const plans = usePlans();
  const hasPlans = useSyncStatus(({ dosesReady }) => dosesReady);
  const { access } = useReminderAccess();
  const active = plans
    .filter((plan) => planStatus(plan, today) === 'active')
    .sort((a, b) => planName(a).localeCompare(planName(b)));
  const past = plans
    .filter((plan) => planStatus(plan, today) === 'ended')
    .sort((a, b) => (lastDayOf(b) ?? '').localeCompare(lastDayOf(a) ?? ''));

  return (
    <Screen
      variant="tab"
      title="Treatments"
      footer={<Button icon="add" label="Add a treatment" onPress={() => openNewPlan()} />}
    >
      {plans.length === 0 && !hasPlans && <Skeleton rows={2} height={84} />}
      {plans.length === 0 && hasPlans && (
        <EmptyPrompt
          icon="medkit-outline"
          title="No treatments yet"
          message="Add what you have been prescribed, and its doses will show on Today."
        />
      )}
      <PlanList label="Active" plans={active} today={today} />
      {active.length > 0 && access !== 'unsupported' && (
        <Section label="On this phone">
          <DoseReminderSwitches />
          <ReminderTrouble />
        </Section>
      )}
      {past.length > 0 && (
        <Deferred>
          <PagedRows rows={past} firstPage={PAST_SHOWN_AT_FIRST}>
            {(shown) => <PlanList label="Past" plans={shown} today={today} />}
          </PagedRows>
        </Deferred>
      )}
    </Screen>
  );
}
