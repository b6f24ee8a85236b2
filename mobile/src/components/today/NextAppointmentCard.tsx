import { isConsultation } from '@symptom-diary/core/entries';
import { LAST_DAY } from '@symptom-diary/core/time';
import { router } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { useToday } from '@/hooks/clock';
import { linkTo } from '@/hooks/navigation';
import { useIsArriving, useTimeline, useUpcomingAppointments, type DiaryItem } from '@/hooks/timeline';
import { PREPARE_LABEL, visitSummaryLink } from '@/components/diary/appointments/links';
import { appointmentTime } from '@/components/diary/appointments/when';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { EmptyPrompt } from '@/components/common/EmptyPrompt';
import { Skeleton } from '@/components/common/Skeleton';
import { TitleButton } from '@/components/common/TitleButton';
import { EntryRow } from '@/components/diary/entries/EntryRow';
import { addEntry } from '@/components/diary/entries/kinds';

function isVisit(item: DiaryItem): boolean {
  return item.collection === 'appointments' && isConsultation(item.record);
}

export function NextAppointmentCard(): ReactElement {
  const today = useToday();
  const upcoming = useUpcomingAppointments();
  const next = upcoming?.[0];
  // Weekly blood tests would hide it. It stays all day, since clinics run late.
  const visit = useTimeline(['appointments'], { from: today, to: LAST_DAY })?.findLast(isVisit);
  const shown = [visit, next?.record.id === visit?.record.id ? undefined : next]
    .filter((item) => item !== undefined)
    .sort((a, b) => a.order - b.order);
  const loading = useIsArriving() || !upcoming;
  return (
    <Card
      flat
      title="Next appointment"
      aside={
        <TitleButton
          label="See all"
          aria-label="See all appointments"
          onPress={() => router.navigate('/visits')}
        />
      }
    >
      {shown.map((item) => (
        <Fragment key={item.record.id}>
          <EntryRow bare item={item} when={appointmentTime(item, today)} />
          {isVisit(item) && (
            <Button
              compact
              variant="secondary"
              icon="document-text-outline"
              label={PREPARE_LABEL}
              onPress={linkTo(visitSummaryLink(item.record.id))}
            />
          )}
        </Fragment>
      ))}
      {shown.length === 0 && loading && <Skeleton />}
      {shown.length === 0 && !loading && (
        <EmptyPrompt
          compact
          kind="appointments"
          title="None coming up"
          action={{ label: 'Add an appointment', onPress: () => addEntry('appointments') }}
        />
      )}
    </Card>
  );
}
