import { earliestDay } from '@symptom-diary/core/dosing';
import { bleedingDays, unmarkBleedingDays } from '@symptom-diary/core/entries';
import { recordDay } from '@symptom-diary/core/records';
import { useEffect, useState } from 'react';
import { CLEAR_DAY_COLLECTIONS, useStartOfLastMonth } from '@/hooks/checkIn';
import { useToday } from '@/hooks/clock';
import { useDiary } from '@/hooks/diaryFeed';
import { useProfile } from '@/hooks/profile';
import { useRecordsOfEach } from '@/hooks/records';
import { useSyncStatus } from '@/hooks/sync';
import { applyEdits, type Write } from '@/stores/diary';
import { showFailure, showToast } from '@/components/common/toast';

function reachBack(day: string, { collection, fields }: Write): string {
  const watched = CLEAR_DAY_COLLECTIONS.find((name) => name === collection);
  return watched && fields ? earliestDay(day, recordDay(watched, fields)) : day;
}

/**
 * Takes the mark off a clear day that gains a bruise or bleed, whether by a form, an import or another phone. It
 * watches the months that a launch reads, and older ones once this device has written to them.
 */
export function ClearDayKeeper(): null {
  const today = useToday();
  const accountId = useProfile().id;
  const [from, setFrom] = useState(useStartOfLastMonth());
  const reach = useDiary(({ diary }) => diary?.outbox.all().reduce(reachBack, from) ?? from);
  if (reach < from) setFrom(reach);
  const records = useRecordsOfEach(CLEAR_DAY_COLLECTIONS, { from, to: today });
  const isComplete = useSyncStatus(({ complete }) => complete);

  useEffect(() => {
    if (!records?.events || !isComplete) return;
    const edits = unmarkBleedingDays(accountId, records.events, bleedingDays(records));
    if (edits.length === 0) return;
    applyEdits(edits.map((edit) => ({ ...edit, collection: 'events' }))).then(
      () => showToast({ message: 'That day has bruising or bleeding, so it is no longer marked clear' }),
      showFailure,
    );
  }, [accountId, records, isComplete]);

  return null;
}
