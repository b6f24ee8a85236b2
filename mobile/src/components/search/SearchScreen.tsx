import { searchWords } from '@symptom-diary/core/entries';
import { countOf } from '@symptom-diary/core/time';
import { memo, useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/layout';
import { useToday } from '@/hooks/clock';
import { useSearch, type Found } from '@/hooks/search';
import { useSyncStatus } from '@/hooks/sync';
import { useConventionsKey } from '@/stores/conventions';
import { EmptyPrompt } from '@/components/common/EmptyPrompt';
import { TextField } from '@/components/common/fields/TextField';
import { Screen, SCREEN_CONTENT } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { EntryList } from '@/components/diary/entries/EntryList';
import { dayLabel, entryLine } from '@/components/diary/entries/lines';
import { FoundTreatments } from './FoundTreatments';

function tally(found: Found | undefined, hasWholeDiary: boolean): string {
  if (!found) return 'Searching…';
  const { entryCount, plans, pastTreatments } = found;
  const courseCount = plans.length + pastTreatments.length;
  const counts = [
    entryCount > 0 && countOf(entryCount, 'entry', 'entries'),
    courseCount > 0 && countOf(courseCount, 'treatment'),
  ]
    .filter(Boolean)
    .join(' and ');
  if (hasWholeDiary) return counts || 'Nothing found';
  return `${counts || 'Nothing'} so far. Part of your diary has not reached this device yet.`;
}

const Results = memo(function Results({ query }: { query: string }): ReactElement {
  const today = useToday();
  const found = useSearch(query);
  const hasWholeDiary = useSyncStatus(({ complete }) => complete);
  const words = searchWords(query).join(' ');
  const hasCourses = !!found && found.plans.length + found.pastTreatments.length > 0;
  const hint = <EmptyPrompt icon="search-outline" title="Try fewer words, or part of a word" />;
  return (
    <>
      <Text testID="tally" aria-live="polite" variant="detail" tone="quiet" style={styles.tally}>
        {words ? tally(found, hasWholeDiary) : 'Notes, medicines, places and kinds of entry'}
      </Text>
      {!!words && (
        // A new list for new words starts at its top, and draws one screenful first.
        <EntryList
          key={words}
          wholeNotes
          lines={found?.items.map((item) => entryLine(item, dayLabel(item, today)))}
          hasMore={!!found && found.items.length < found.entryCount}
          onEndReached={() => found && found.items.length < found.entryCount && found.showMore()}
          header={hasCourses ? <FoundTreatments found={found} today={today} /> : undefined}
          empty={hasCourses || !hasWholeDiary ? undefined : hint}
        />
      )}
    </>
  );
});

export function SearchScreen(): ReactElement {
  // Not in the link, where a browser's history would keep it.
  const [query, setQuery] = useState('');
  const conventionsKey = useConventionsKey();
  return (
    <Screen title="Search" scroll={false}>
      <TextField
        label="Search for"
        icon="search-outline"
        value={query}
        onChange={setQuery}
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.field}
      />
      <Results key={conventionsKey} query={useDeferredValue(query)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { ...SCREEN_CONTENT, paddingVertical: 0 },
  tally: { ...SCREEN_CONTENT, paddingVertical: SPACE.sm },
});
