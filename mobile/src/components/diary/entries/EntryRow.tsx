import { doseLogDay } from '@symptom-diary/core/dosing';
import { doseHeadline, entryHeadline, type EntryWords } from '@symptom-diary/core/entries';
import { formatTime } from '@symptom-diary/core/time';
import { memo, type ReactElement } from 'react';
import { useDoseLogs, usePlans } from '@/hooks/records';
import type { DiaryItem } from '@/hooks/timeline';
import { SyncBadge } from '@/components/common/Badge';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { openEntry } from './kinds';

interface EntryRowProps<Item = DiaryItem> {
  item: Item;
  bare?: boolean;
  /** For a list that is not grouped by day: said before the details, in place of the time. */
  when?: string;
  wholeNote?: boolean;
}

function WordedRow({
  item,
  words,
  bare,
  when,
  wholeNote,
}: EntryRowProps & { words: EntryWords }): ReactElement {
  const { collection, record, day, time } = item;
  return (
    <Row
      testID="entry"
      bare={bare}
      kind={collection}
      title={words.title}
      aside={when ? undefined : formatTime(time)}
      detail={[when, words.detail].filter(Boolean).join(' · ')}
      trailing={false}
      onPress={() => openEntry(collection, record.id, day)}
    >
      {!!words.note && (
        <Text variant="detail" tone="quiet" numberOfLines={wholeNote ? undefined : 2}>
          “{words.note}”
        </Text>
      )}
      <SyncBadge sync={record.sync} />
    </Row>
  );
}

function DoseLogRow(props: EntryRowProps<DiaryItem & { collection: 'doses' }>): ReactElement {
  const log = props.item.record;
  const plan = usePlans().find(({ id }) => id === log.planId);
  const day = doseLogDay(log);
  const sameDay = useDoseLogs({ from: day, to: day });
  return <WordedRow {...props} words={doseHeadline(log, plan, sameDay)} />;
}

function AnyRow({ item, ...rest }: EntryRowProps): ReactElement {
  if (item.collection === 'doses') return <DoseLogRow item={item} {...rest} />;
  return <WordedRow item={item} words={entryHeadline(item)} {...rest} />;
}

// A timeline's items are all made anew when one entry changes, but its records are not.
export const EntryRow = memo(
  AnyRow,
  (a, b) =>
    a.item.record === b.item.record && a.when === b.when && a.bare === b.bare && a.wholeNote === b.wholeNote,
);
