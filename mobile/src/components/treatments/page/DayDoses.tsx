import { describeDoseLog, occasionOf, type CalendarDay } from '@symptom-diary/core/dosing';
import { formatLongDay, formatTime } from '@symptom-diary/core/time';
import type { ReactElement } from 'react';
import type { Entry } from '@/hooks/records';
import { SyncBadge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { DoseRow } from '../doses/DoseRow';
import { openExtraDose, openLog } from '../doses/links';

interface DayDosesProps {
  plan: Entry<'plans'>;
  day: CalendarDay<Entry<'doses'>>;
  today: string;
}

export function DayDoses({ plan, day, today }: DayDosesProps): ReactElement {
  const { date, doses, extras, marks } = day;
  const isUnsynced = marks.includes('unsynced');
  const answers = doses.flatMap(({ log }) => log ?? []);
  return (
    <Card title={formatLongDay(date)}>
      {doses
        .filter(({ log }) => log || !isUnsynced)
        .map((dose) => (
          <DoseRow key={occasionOf(dose)} plan={plan} dose={dose} today={today} />
        ))}
      {extras.map((log) => (
        <Row
          key={log.id}
          bare
          title={formatTime(log.at)}
          detail={describeDoseLog(log, plan, answers).detail}
          onPress={() => openLog(log)}
        >
          <SyncBadge sync={log.sync} />
        </Row>
      ))}
      {(isUnsynced || marks.length === 0) && (
        <Text variant="detail" tone="quiet">
          {isUnsynced ? "This day's logs have not reached this device yet." : 'No doses on this day.'}
        </Text>
      )}
      {date <= today && (
        <Button
          compact
          variant="plain"
          icon="add-circle-outline"
          label="Log another dose"
          onPress={() => openExtraDose(plan.id, date)}
        />
      )}
    </Card>
  );
}
