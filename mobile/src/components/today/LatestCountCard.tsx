import { formatCount, PLATELET_SOURCES, PLATELET_UNIT } from '@symptom-diary/core/records';
import { dayOf, formatNearDay, formatTime } from '@symptom-diary/core/time';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '@/hooks/clock';
import { useLatest, type Entry } from '@/hooks/records';
import { useIsArriving } from '@/hooks/timeline';
import { SyncBadge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { EmptyPrompt } from '@/components/common/EmptyPrompt';
import { Icon } from '@/components/common/Icon';
import { Skeleton } from '@/components/common/Skeleton';
import { Inline } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { addEntry, openEntry } from '@/components/diary/entries/kinds';

function Count({ count }: { count: Entry<'platelets'> }): ReactElement {
  const today = useToday();
  const day = dayOf(count.takenAt);
  const when = [formatNearDay(day, today), formatTime(count.takenAt)].filter(Boolean).join(', ');
  return (
    <Touchable onPress={() => openEntry('platelets', count.id, day)} style={styles.count}>
      <View style={styles.words}>
        <Inline style={styles.figure}>
          <Text variant="figure">{formatCount(count)}</Text>
          <Text tone="quiet">{PLATELET_UNIT}</Text>
        </Inline>
        <Text variant="detail" tone="quiet">
          {`${when} · ${PLATELET_SOURCES[count.source]}`}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} tone="quiet" />
    </Touchable>
  );
}

export function LatestCountCard(): ReactElement {
  const latest = useLatest('platelets');
  const loading = useIsArriving() || latest === undefined;
  return (
    <Card title="Latest platelet count" aside={<SyncBadge sync={latest?.sync} />}>
      {loading && !latest && <Skeleton height={66} />}
      {latest && <Count count={latest} />}
      {!loading && !latest && (
        <EmptyPrompt
          compact
          kind="platelets"
          title="No count yet"
          action={{ label: 'Add your first count', onPress: () => addEntry('platelets') }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  count: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
  figure: { alignItems: 'baseline', rowGap: 0 },
});
