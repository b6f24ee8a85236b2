import {
  draftOfLog,
  dueDoses,
  EXTRA,
  likelyDose,
  loggablePlans,
  newDoseDraft,
  occasionOf,
  recentDays,
  doseLogDay,
  type DoseDraft,
} from '@symptom-diary/core/dosing';
import { addDays, isClockTime, isDay } from '@symptom-diary/core/time';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useToday } from '@/hooks/clock';
import { useDoseLogs, usePlans, type Entry } from '@/hooks/records';
import { useSyncStatus } from '@/hooks/sync';
import { EmptyPrompt } from '@/components/common/EmptyPrompt';
import { Screen } from '@/components/common/Screen';
import { Skeleton } from '@/components/common/Skeleton';
import { Text } from '@/components/common/Text';
import { openNewPlan } from '../links';
import { DoseForm, DOSE_FORM_TITLE } from './DoseForm';
import type { DoseLink } from './links';

// Holds the log of a next dose that was taken early.
const DAYS_AHEAD = 31;

/** Opens the dose form once the logs around its day are here: on a log, on a link's dose, or empty. */
export function DoseFormScreen({ entry }: { entry?: Entry<'doses'> }): ReactElement {
  const link = useLocalSearchParams<DoseLink>();
  const today = useToday();
  // Fixed, so that midnight does not take the form away from under the user.
  const [day] = useState(() =>
    entry ? doseLogDay(entry) : link.date && isDay(link.date) ? link.date : today,
  );
  const plans = usePlans();
  const logs = useDoseLogs({ from: recentDays(day).from, to: addDays(day, DAYS_AHEAD) });
  const dosesReady = useSyncStatus((status) => status.dosesReady);
  const linked = plans.find(({ id }) => id === (entry?.planId ?? link.planId));
  const offered = linked ? [linked] : loggablePlans(plans, day);

  function firstDraft(known: Entry<'doses'>[]): DoseDraft {
    const now = new Date();
    if (entry) return draftOfLog(entry, linked);
    if (!linked) {
      const only = offered.length === 1 ? offered[0] : undefined;
      return newDoseDraft(only, only && likelyDose(only, known, now), day, now);
    }
    const time = link.time && isClockTime(link.time) ? link.time : undefined;
    const dose = dueDoses(linked, known, { from: day, to: day }, today).find((due) => due.time === time);
    const draft = newDoseDraft(linked, dose, day, now);
    if (time) return { ...draft, occasion: dose ? occasionOf(dose) : '' };
    return { ...draft, occasion: EXTRA };
  }

  const [draft, setDraft] = useState<DoseDraft>();
  if (!draft && logs && dosesReady && offered.length > 0) setDraft(firstDraft(logs));

  if (draft) return <DoseForm draft={draft} day={day} plans={offered} logs={logs ?? []} entry={entry} />;
  return (
    <Screen title={DOSE_FORM_TITLE}>
      {logs && dosesReady ? (
        <EmptyPrompt
          icon="medkit-outline"
          title="No current treatments"
          message="A dose is logged against a treatment. For one that has ended, open it from the Treatments tab."
          action={{ label: 'Add a treatment', onPress: () => openNewPlan() }}
        />
      ) : (
        <Skeleton rows={4} height={64} />
      )}
      {!dosesReady && (
        <Text tone="quiet">This form opens once this device has fetched your recent logs.</Text>
      )}
    </Screen>
  );
}
