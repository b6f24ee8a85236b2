import { describeEndReason, describePlan, describePlanDates, planPhase } from '@symptom-diary/core/dosing';
import type { ReactElement } from 'react';
import type { Entry } from '@/hooks/records';
import { CourseRow } from './CourseRow';
import { openPlan } from './links';

interface PlanRowProps {
  plan: Entry<'plans'>;
  today: string;
  underName?: boolean;
  withNote?: boolean;
}

export function PlanRow({ plan, today, underName, withNote }: PlanRowProps): ReactElement {
  const phase = planPhase(plan, today);
  return (
    <CourseRow
      course={plan}
      underName={underName}
      dates={describePlanDates(plan, today)}
      detail={[describePlan(plan, today), withNote && plan.note].filter(Boolean).join(' · ')}
      reason={phase === 'ended' ? describeEndReason(plan) : undefined}
      paused={phase === 'paused'}
      onPress={() => openPlan(plan.id)}
    />
  );
}
