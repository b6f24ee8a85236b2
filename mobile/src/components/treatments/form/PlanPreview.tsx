import {
  describeOccasionOf,
  describePlannedAmount,
  nextDoses,
  occasionOf,
  planHistory,
  stepOn,
  type TreatmentPlan,
} from '@symptom-diary/core/dosing';
import { formatDay } from '@symptom-diary/core/time';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/common/Card';
import { Inline, Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';

const NEXT_DOSES = 4;

interface PlanPreviewProps {
  /** Absent while the form does not yet make a plan. */
  plan?: TreatmentPlan;
  /** The day of the edit. Steps that were over by then are left out. */
  since: string;
  today: string;
}

/** The plan as it would be saved. */
export function PlanPreview({ plan, since, today }: PlanPreviewProps): ReactElement {
  if (!plan) {
    return (
      <Card title="In words">
        <Text variant="detail" tone="quiet">
          The plan and its next doses show here once it is filled in.
        </Text>
      </Card>
    );
  }
  const first = stepOn(plan, since);
  const events = planHistory(plan).filter(({ kind, date }) =>
    kind !== 'step' ? date >= since : date >= first.from,
  );
  const next = nextDoses(plan, [], since > today ? since : today, NEXT_DOSES);
  return (
    <Card title="In words">
      {events.map(({ kind, index, date, text }) => (
        <Text key={`${kind} ${index}`} variant="detail">
          <Text variant="label">{kind === 'end' ? `${text}:` : `From ${formatDay(date)}:`}</Text>{' '}
          {kind === 'end' ? formatDay(date) : text}
        </Text>
      ))}
      {next.length > 0 && (
        <Stack gap="xs">
          <Text variant="overline" tone="quiet">
            Next doses
          </Text>
          {next.map((dose) => (
            <Inline key={occasionOf(dose)} style={styles.dose}>
              <Text variant="detail" tone="quiet">
                {describeOccasionOf(dose, today)}
              </Text>
              <Text variant="detail">{describePlannedAmount(dose)}</Text>
            </Inline>
          ))}
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ dose: { justifyContent: 'space-between' } });
