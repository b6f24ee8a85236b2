import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/layout';
import { useToday } from '@/hooks/clock';
import { useIsArriving, useUpcomingAppointments } from '@/hooks/timeline';
import { appointmentTime } from '@/components/diary/appointments/when';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { EmptyPrompt } from '@/components/common/EmptyPrompt';
import { Skeleton } from '@/components/common/Skeleton';
import { EntryRow } from '@/components/diary/entries/EntryRow';
import { addEntry } from '@/components/diary/entries/kinds';

export function NextAppointmentCard(): ReactElement {
  const today = useToday();
  const upcoming = useUpcomingAppointments();
  const next = upcoming?.[0];
  const loading = useIsArriving() || !upcoming;
  return (
    <Card
      title="Next appointment"
      aside={
        <Button
          compact
          variant="plain"
          label="See all"
          aria-label="See all appointments"
          onPress={() => router.navigate('/visits')}
          style={styles.inTitleLine}
        />
      }
    >
      {next && <EntryRow bare item={next} when={appointmentTime(next, today)} />}
      {!next && loading && <Skeleton />}
      {!next && !loading && (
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

const styles = StyleSheet.create({ inTitleLine: { marginVertical: -14, marginHorizontal: -SPACE.sm } });
