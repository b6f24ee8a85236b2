import { ENTRY_COLLECTIONS } from '@symptom-diary/core/entries';
import { useDeferredValue, type ReactElement } from 'react';
import { useToday } from '@/hooks/clock';
import { useIsArriving, useTimeline } from '@/hooks/timeline';
import { Card } from '@/components/common/Card';
import { EmptyPrompt } from '@/components/common/EmptyPrompt';
import { Skeleton } from '@/components/common/Skeleton';
import { EntryRow } from '@/components/diary/entries/EntryRow';
import { addEntry } from '@/components/diary/entries/kinds';

export function TodaysEntriesCard(): ReactElement {
  const today = useToday();
  // A tick shows in its own row first, and here next.
  const filed = useDeferredValue(useTimeline(ENTRY_COLLECTIONS, { from: today, to: today }));
  const items = filed?.filter(({ roughDate }) => !roughDate);
  const loading = (useIsArriving() && !items?.length) || !items;
  return (
    <Card flat title="Today’s entries">
      {loading && <Skeleton />}
      {items?.map((item) => (
        <EntryRow bare key={`${item.collection}/${item.record.id}`} item={item} />
      ))}
      {!loading && items.length === 0 && (
        <EmptyPrompt
          compact
          kind="wellbeing"
          title="Nothing recorded today"
          action={{ label: 'Note how you feel', onPress: () => addEntry('wellbeing') }}
        />
      )}
    </Card>
  );
}
