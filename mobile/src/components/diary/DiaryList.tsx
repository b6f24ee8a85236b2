import type { EntryCollection } from '@symptom-diary/core/entries';
import { RECORD_TYPES } from '@symptom-diary/core/records';
import { formatMonth } from '@symptom-diary/core/time';
import { useMemo, useState, type ReactElement } from 'react';
import { useToday } from '@/hooks/clock';
import { usePlans } from '@/hooks/records';
import { usePagedTimeline } from '@/hooks/timeline';
import { EmptyPrompt } from '@/components/common/EmptyPrompt';
import { AHEAD, diaryLines } from './diaryLines';
import { EntryList } from './entries/EntryList';
import { addEntry, shownBy } from './entries/kinds';

interface DiaryListProps {
  filter?: EntryCollection;
  /** The list runs back from the end of this month. Absent: from today. */
  month?: string;
  header?: ReactElement;
}

function NoEntries({ filter, month }: DiaryListProps): ReactElement {
  const many = filter ? RECORD_TYPES[filter].many : 'entries';
  if (month)
    return (
      <EmptyPrompt
        icon="book-outline"
        kind={filter}
        title={`No ${many} in or before ${formatMonth(month)}`}
      />
    );
  const first = filter ?? 'platelets';
  return (
    <EmptyPrompt
      icon="book-outline"
      kind={filter}
      title={filter ? `No ${many} yet` : 'Your diary is empty'}
      message="Everything that you record appears here, day by day."
      action={{ label: `Add your first ${RECORD_TYPES[first].one}`, onPress: () => addEntry(first) }}
    />
  );
}

export function DiaryList({ filter, month, header }: DiaryListProps): ReactElement {
  const today = useToday();
  const plans = usePlans();
  const { items, hasMore, showMore } = usePagedTimeline(shownBy(filter), month);
  // Whoever asks for appointments alone wants the coming ones.
  const [opened, setOpened] = useState(filter === 'appointments' ? [AHEAD] : []);
  const lines = useMemo(() => {
    const toggle = (key: string): void =>
      setOpened((keys) => (keys.includes(key) ? keys.filter((other) => other !== key) : [...keys, key]));
    return items && diaryLines(items, { today, plans, opened, toggle });
  }, [items, today, plans, opened]);

  return (
    <EntryList
      lines={lines}
      hasMore={hasMore}
      onEndReached={showMore}
      header={header}
      empty={<NoEntries filter={filter} month={month} />}
    />
  );
}
