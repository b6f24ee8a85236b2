import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { useIsArriving, type DiaryItem } from '@/hooks/timeline';
import { SCREEN_CONTENT } from '@/components/common/Screen';
import { SectionLabel } from '@/components/common/Section';
import { Skeleton } from '@/components/common/Skeleton';
import { EntryRow } from './EntryRow';

interface EntryListProps {
  items: DiaryItem[] | undefined;
  hasMore: boolean;
  onEndReached: () => void;
  /** The label under which an entry stands. */
  groupOf: (item: DiaryItem) => string;
  whenOf?: (item: DiaryItem) => string;
  empty: ReactElement;
}

/** A screenful is drawn first, and the rest in small batches. */
const FIRST_ROWS = 7;

export function EntryList({
  items,
  hasMore,
  onEndReached,
  groupOf,
  whenOf,
  empty,
}: EntryListProps): ReactElement {
  const arriving = useIsArriving();
  return (
    <FlatList
      data={items}
      keyExtractor={({ collection, record }) => `${collection}/${record.id}`}
      renderItem={({ item, index }) => {
        const previous = items?.[index - 1];
        const group = groupOf(item);
        return (
          <View style={styles.cell}>
            {(!previous || groupOf(previous) !== group) && <SectionLabel label={group} />}
            <EntryRow item={item} when={whenOf?.(item)} />
          </View>
        );
      }}
      initialNumToRender={FIRST_ROWS}
      maxToRenderPerBatch={FIRST_ROWS}
      windowSize={5}
      onEndReached={onEndReached}
      onEndReachedThreshold={1.5}
      ListEmptyComponent={items && !arriving ? empty : <Skeleton rows={5} height={68} />}
      ListFooterComponent={hasMore && items?.length ? <Skeleton height={68} /> : null}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...SCREEN_CONTENT, paddingTop: SPACE.xs, paddingBottom: SPACE.xl },
  cell: { gap: SPACE.sm, paddingBottom: SPACE.sm },
});
