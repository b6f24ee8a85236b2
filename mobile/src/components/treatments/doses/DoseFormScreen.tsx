import {
  daysWithinReach,
  doseLogDay,
  doseOfOccasion,
  EXTRA,
  loggablePlans,
  occasionOf,
  recentDays,
} from '@symptom-diary/core/dosing';
import { isClockTime, isDay } from '@symptom-diary/core/time';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useToday } from '@/hooks/clock';
import { useDoseLogs, usePlans, type Entry } from '@/hooks/records';
import { useSyncStatus } from '@/hooks/sync';
import { EmptyPrompt } from '@/components/common/EmptyPrompt';
import { Screen } from '@/components/common/Screen';
import { Skeleton } from '@/components/common/Skeleton';
import { Text } from '@/components/common/Text';
import { useDraftState } from '@/components/common/form/useDraft';
import { openNewPlan } from '../links';
import { DoseForm, DOSE_FORM_TITLE } from './DoseForm';
import type { DoseLink } from './links';
import type { Opening } from './useDoseForm';

type StoredOpening = Omit<Opening, 'now'> & { now: string };

/** Opens the dose form once the logs around its day are here: on a log, on a link's dose, or empty. */
export function DoseFormScreen({ entry }: { entry?: Entry<'doses'> }): ReactElement {
  const link = useLocalSearchParams<DoseLink>();
  const today = useToday();
  // Fixed, so that midnight does not take the form away from under the user.
  const [day] = useDraftState('day', () =>
    entry ? doseLogDay(entry) : link.date && isDay(link.date) ? link.date : today,
  );
  const plans = usePlans();
  // The days ahead hold the log of a next dose that was taken early.
  const logs = useDoseLogs({ from: recentDays(day).from, to: daysWithinReach(day).to });
  const dosesReady = useSyncStatus((status) => status.dosesReady);
  const linked = plans.find(({ id }) => id === (entry?.planId ?? link.planId));
  const offered = linked ? [linked] : loggablePlans(plans, day);

  function linkedOccasion(): string | undefined {
    if (!linked) return undefined;
    if (!link.time || !isClockTime(link.time)) return EXTRA;
    const occasion = occasionOf({ date: day, time: link.time });
    return doseOfOccasion(linked, [], occasion) ? occasion : '';
  }

  const [stored, setStored] = useDraftState<StoredOpening | undefined>('opening', undefined);
  const opening = useMemo(() => stored && { ...stored, now: new Date(stored.now) }, [stored]);
  if (!opening && logs && dosesReady && offered.length > 0) {
    const planId = entry?.planId ?? (offered.length === 1 ? offered[0]?.id : undefined);
    setStored({
      day,
      now: new Date().toISOString(),
      logs,
      planId,
      occasion: linkedOccasion(),
      edited: entry,
    });
  }

  if (opening)
    return <DoseForm opening={opening} plans={offered} logs={logs ?? opening.logs} entry={entry} />;
  return (
    <Screen title={DOSE_FORM_TITLE}>
      {logs && dosesReady ? (
        <EmptyPrompt
          icon="medkit-outline"
          title="No current treatments"
          message="Add one to log its doses. Ended ones are in the Treatments tab."
          action={{ label: 'Add a treatment', onPress: () => openNewPlan() }}
        />
      ) : (
        <Skeleton rows={4} height={64} />
      )}
      {!dosesReady && <Text tone="quiet">Fetching your recent doses…</Text>}
    </Screen>
  );
}
