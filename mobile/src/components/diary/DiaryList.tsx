import { ENTRY_COLLECTIONS, type EntryCollection } from '@symptom-diary/core/entries';
import { RECORD_TYPES } from '@symptom-diary/core/records';
import { formatNearDay, formatPartialDate } from '@symptom-diary/core/time';
import type { ReactElement } from 'react';
import { useToday } from '@/hooks/clock';
import { usePagedTimeline } from '@/hooks/timeline';
import { EmptyPrompt } from '@/components/common/EmptyPrompt';
import { EntryList } from './entries/EntryList';
import { addEntry } from './entries/kinds';

function NoEntries({ filter }: { filter?: EntryCollection }): ReactElement {
  const first = filter ?? 'platelets';
  return (
    <EmptyPrompt
      icon="book-outline"
      kind={filter}
      title={filter ? `No ${RECORD_TYPES[filter].many} yet` : 'Your diary is empty'}
      message="Everything that you record appears here, day by day."
      action={{ label: `Add your first ${RECORD_TYPES[first].one}`, onPress: () => addEntry(first) }}
    />
  );
}

export function DiaryList({ filter }: { filter?: EntryCollection }): ReactElement {
  const today = useToday();
  const { items, hasMore, showMore } = usePagedTimeline(filter ? [filter] : ENTRY_COLLECTIONS);
  return (
    <EntryList
      items={items}
      hasMore={hasMore}
      onEndReached={showMore}
      groupOf={({ day, roughDate }) =>
        roughDate ? `Some time in ${formatPartialDate(roughDate)}` : formatNearDay(day, today)
      }
      empty={<NoEntries filter={filter} />}
    />
  );
}
