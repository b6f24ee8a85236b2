import { useScrollToTop } from '@react-navigation/native';
import { ENTRY_COLLECTIONS, type EntryCollection } from '@symptom-diary/core/entries';
import { monthOf } from '@symptom-diary/core/time';
import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { COLUMN, SPACE } from '@/constants/layout';
import { useToday } from '@/hooks/clock';
import { linkTo } from '@/hooks/navigation';
import { useTextScale } from '@/hooks/textScale';
import { Button } from '@/components/common/Button';
import { Pill } from '@/components/common/Pill';
import { Screen } from '@/components/common/Screen';
import { Inline } from '@/components/common/Stack';
import { ENTRY_KINDS } from './entries/kinds';
import { DiaryList } from './DiaryList';
import { MonthBar, MonthDialog } from './MonthJump';

export function DiaryScreen(): ReactElement {
  const [filter, setFilter] = useState<EntryCollection>();
  const [month, setMonth] = useState<string>();
  // Each jump makes a new list, which starts at its top.
  const [jumps, setJumps] = useState(0);
  const [isChoosing, setIsChoosing] = useState(false);
  const { isCrowded } = useTextScale();
  const thisMonth = monthOf(useToday());

  function jump(to?: string): void {
    setMonth(to === thisMonth ? undefined : to);
    setJumps((count) => count + 1);
    setIsChoosing(false);
  }

  useScrollToTop(useRef({ scrollToTop: () => jump() }));

  const actions = (
    <Inline gap="xs" style={styles.actions}>
      <Button
        compact
        variant="plain"
        icon="calendar-outline"
        label="Month"
        aria-label="Go to a month"
        onPress={() => setIsChoosing(true)}
      />
      <Button compact variant="plain" icon="search-outline" label="Search" onPress={linkTo('/search')} />
    </Inline>
  );
  // Where they would take a line of their own, the actions scroll away with the list.
  const header = (
    <>
      {isCrowded && actions}
      {!!month && <MonthBar filter={filter} month={month} onJump={jump} />}
    </>
  );

  return (
    <Screen variant="tab" title="Diary" action={!isCrowded && actions} scroll={false}>
      <View role="radiogroup" aria-label="Show" style={COLUMN}>
        <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
          <Pill role="radio" label="All" selected={!filter} onPress={() => setFilter(undefined)} />
          {ENTRY_COLLECTIONS.map((collection) => (
            <Pill
              key={collection}
              role="radio"
              label={ENTRY_KINDS[collection].plural}
              selected={collection === filter}
              onPress={() => setFilter(collection)}
            />
          ))}
        </ScrollView>
      </View>
      <DiaryList key={`${filter} ${jumps}`} filter={filter} month={month} header={header} />
      {isChoosing && (
        <MonthDialog filter={filter} month={month} onJump={jump} onClose={() => setIsChoosing(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { maxWidth: '100%' },
  chips: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
});
