import { useMemo, type ReactElement } from 'react';
import { useNow, useToday } from '@/hooks/clock';
import { usePagedTimeline, useUpcomingAppointments } from '@/hooks/timeline';
import { Button } from '@/components/common/Button';
import { EmptyPrompt } from '@/components/common/EmptyPrompt';
import { Screen } from '@/components/common/Screen';
import { EntryList } from '../entries/EntryList';
import { addEntry } from '../entries/kinds';
import { entryLine } from '../entries/lines';
import { appointmentTime } from './when';

export function AppointmentsScreen(): ReactElement {
  const today = useToday();
  const now = useNow().getTime();
  const upcoming = useUpcomingAppointments();
  const { items: all, hasMore, showMore } = usePagedTimeline(['appointments']);
  const lines = useMemo(() => {
    const items = upcoming && all && [...upcoming, ...all.filter(({ order }) => order < now)];
    return items?.map((item) =>
      entryLine(item, item.order < now ? 'Past' : 'Upcoming', appointmentTime(item, today)),
    );
  }, [upcoming, all, now, today]);

  return (
    <Screen
      title="Appointments"
      scroll={false}
      footer={<Button icon="add" label="Add an appointment" onPress={() => addEntry('appointments')} />}
    >
      <EntryList
        lines={lines}
        hasMore={hasMore}
        onEndReached={showMore}
        empty={
          <EmptyPrompt
            kind="appointments"
            title="No appointments yet"
            message="Add your first one, and Today will show what is next."
          />
        }
      />
    </Screen>
  );
}
