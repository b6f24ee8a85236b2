import {
  canReopen,
  describeComing,
  describePlanDates,
  describePosition,
  describeRegimen,
  describeVariation,
  planPhase,
  resumablePause,
  stepOn,
} from '@symptom-diary/core/dosing';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Entry } from '@/hooks/records';
import { Badge, SyncBadge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Inline, Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { showFailure } from '@/components/common/toast';
import { LastTaken } from '../doses/LastTaken';
import { openCorrection, openDates, openNewPlan } from '../links';
import { PlanNotes } from './PlanNotes';
import { askHowToEdit, askToEnd } from './planActions';

const PHASES = {
  notStarted: { label: 'Not started', tone: 'quiet' },
  active: { label: 'Active', tone: 'done' },
  paused: { label: 'Paused', tone: 'gold' },
  ended: { label: 'Ended', tone: 'quiet' },
} as const;

type Action = [label: string, onPress: () => void];

function actionsFor(plan: Entry<'plans'>, today: string): Action[] {
  const resume: Action | undefined = resumablePause(plan, today) && [
    'Resume',
    () => openDates(plan.id, 'resume'),
  ];
  if (planPhase(plan, today) !== 'ended') {
    return [
      ['Edit', () => void askHowToEdit(plan, today)],
      resume ?? ['Pause', () => openDates(plan.id, 'pause')],
      ['End', () => void askToEnd(plan).catch(showFailure)],
    ];
  }
  const reopen: Action[] = canReopen(plan) ? [resume ?? ['Reopen', () => openDates(plan.id, 'reopen')]] : [];
  return [
    ['Correct', () => openCorrection(plan.id, stepOn(plan, today).index)],
    ...reopen,
    ['Start again', () => openNewPlan(plan.id)],
  ];
}

export function PlanSummary({ plan, today }: { plan: Entry<'plans'>; today: string }): ReactElement {
  const variation = describeVariation(plan);
  const badges = (
    <Inline gap="xs">
      <SyncBadge sync={plan.sync} />
      <Badge {...PHASES[planPhase(plan, today)]} />
    </Inline>
  );
  return (
    <Card title="Plan" aside={badges}>
      <Stack gap="xs">
        <Text variant="heading">{variation ?? describeRegimen(plan, today)}</Text>
        <Text variant="detail" tone="quiet">
          {describePlanDates(plan, today)} · {stepOn(plan, today).regimen.route}
        </Text>
        {variation && (
          <Text variant="strong">
            {describePosition(plan, today).replace(/^./, (first) => first.toUpperCase())}
          </Text>
        )}
        {describeComing(plan, today).map((line) => (
          <Text key={line} variant="detail" tone="gold">
            {line}
          </Text>
        ))}
        <LastTaken plan={plan} />
        <PlanNotes plan={plan} today={today} />
      </Stack>
      <Inline>
        {actionsFor(plan, today).map(([label, onPress]) => (
          <Button
            key={label}
            compact
            variant="secondary"
            label={label}
            onPress={onPress}
            style={styles.action}
          />
        ))}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, paddingHorizontal: 12 } });
