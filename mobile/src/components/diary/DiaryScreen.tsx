import { ENTRY_COLLECTIONS, type EntryCollection } from '@symptom-diary/core/entries';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { COLUMN, SPACE } from '@/constants/layout';
import { Pill } from '@/components/common/Pill';
import { Screen } from '@/components/common/Screen';
import { ENTRY_KINDS } from './entries/kinds';
import { DiaryList } from './DiaryList';

export function DiaryScreen(): ReactElement {
  const [filter, setFilter] = useState<EntryCollection>();
  return (
    <Screen variant="tab" title="Diary" scroll={false}>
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
      <DiaryList key={filter} filter={filter} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  chips: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
});
