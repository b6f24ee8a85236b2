import type { ReactElement } from 'react';
import { useToday } from '@/hooks/clock';
import { useRecord } from '@/hooks/records';
import { useIsArriving } from '@/hooks/timeline';
import { Card } from '@/components/common/Card';
import { Row } from '@/components/common/Row';
import { Skeleton } from '@/components/common/Skeleton';
import { openEntry } from '@/components/diary/entries/kinds';
import { CheckInReminderOffer } from '@/components/treatments/reminders/CheckInReminderOffer';
import { ClearDayToggle } from './ClearDayToggle';
import { FeelingQuestions } from './FeelingQuestions';

export function CheckInCard({ title = 'Check-in' }: { title?: string }): ReactElement {
  const today = useToday();
  const entry = useRecord('wellbeing', today, today);
  const loading = (useIsArriving() && !entry) || entry === undefined;
  return (
    <Card title={title} kind="wellbeing" aside={entry && <CheckInReminderOffer />}>
      {loading ? <Skeleton /> : <ClearDayToggle today={today} />}
      {entry && (
        <Row
          bare
          kind="wellbeing"
          title="You have checked in"
          detail="Change it, or add a note"
          onPress={() => openEntry('wellbeing', today, today)}
        />
      )}
      {!loading && !entry && <FeelingQuestions today={today} />}
    </Card>
  );
}
