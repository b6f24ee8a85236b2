import { APPOINTMENT_TYPES } from '@symptom-diary/core/records';
import { dayOf, formatDay } from '@symptom-diary/core/time';
import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { openEntry } from '@/components/diary/entries/kinds';
import type { Visit } from '@/hooks/visit';

export function VisitCard({ visit }: { visit: Visit | null }): ReactElement {
  if (!visit)
    return (
      <Notice message="That appointment is not in your diary. It may have been deleted, or may not have synced yet." />
    );
  const { appointment, from: lastVisit } = visit;
  const day = dayOf(appointment.at);
  return (
    <Card title="For this visit">
      <Text variant="strong">{`${APPOINTMENT_TYPES[appointment.type]}, ${formatDay(day)}`}</Text>
      <Text variant="detail" tone="quiet">
        {lastVisit
          ? `The last haematology visit was on ${formatDay(lastVisit)}.`
          : 'The diary has no earlier haematology visit.'}
        {' The appointment’s notes are printed as your questions.'}
      </Text>
      <Button
        compact
        variant="secondary"
        icon="create-outline"
        label={appointment.notes ? 'Edit the questions' : 'Add questions'}
        onPress={() => openEntry('appointments', appointment.id, day)}
      />
    </Card>
  );
}
