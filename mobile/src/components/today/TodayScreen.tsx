import { useState, type ReactElement } from 'react';
import { useConflicts } from '@/hooks/conflicts';
import { whyNotSynced } from '@/hooks/sync';
import { pullNow } from '@/stores/diary';
import { Screen } from '@/components/common/Screen';
import { showToast } from '@/components/common/toast';
import { Deferred } from '@/components/common/Deferred';
import { FirstConflict } from '@/components/sync/FirstConflict';
import { DueDosesCard } from '@/components/treatments/doses/DueDosesCard';
import { MedicalCardRow } from '@/components/share/card/MedicalCardRow';
import { CheckInCard } from './checkIn/CheckInCard';
import { Greeting } from './Greeting';
import { HistoryOffer } from './HistoryOffer';
import { SyncNowButton } from '@/components/sync/SyncNowButton';
import { LatestCountCard } from './LatestCountCard';
import { NextAppointmentCard } from './NextAppointmentCard';
import { HomeScreenOffer } from '@/components/sync/HomeScreen';
import { NotSyncedNotice } from '@/components/sync/NotSyncedNotice';
import { TodaysEntriesCard } from './TodaysEntriesCard';

export function TodayScreen(): ReactElement {
  const [refreshing, setRefreshing] = useState(false);
  // Only what could change the doses themselves is read before them.
  const isDosingDisputed = useConflicts().some(
    ({ collection }) => collection === 'plans' || collection === 'doses',
  );

  async function refresh(): Promise<void> {
    setRefreshing(true);
    const reached = await pullNow();
    setRefreshing(false);
    if (!reached) showToast({ message: whyNotSynced(), failed: true });
  }

  return (
    <Screen variant="tab" refresh={{ refreshing, onRefresh: () => void refresh() }}>
      <Greeting />
      {isDosingDisputed && <FirstConflict />}
      <DueDosesCard />
      <NotSyncedNotice />
      {!isDosingDisputed && <FirstConflict />}
      <LatestCountCard />
      <Deferred>
        <CheckInCard />
        <TodaysEntriesCard />
        <NextAppointmentCard />
        <MedicalCardRow />
        <HistoryOffer />
        <HomeScreenOffer />
        <SyncNowButton refreshing={refreshing} onRefresh={() => void refresh()} />
      </Deferred>
    </Screen>
  );
}
