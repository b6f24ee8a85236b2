import { formatCount, PLATELET_SOURCES, PLATELET_UNIT } from '@symptom-diary/core/records';
import { dayOf, daysBetween, describeDaysSince, formatNearDay, formatTime } from '@symptom-diary/core/time';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/layout';
import { useToday } from '@/hooks/clock';
import { linkTo } from '@/hooks/navigation';
import { useLatest, type Entry } from '@/hooks/records';
import { useTextScale } from '@/hooks/textScale';
import { useIsArriving } from '@/hooks/timeline';
import { SyncBadge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { EmptyPrompt } from '@/components/common/EmptyPrompt';
import { Skeleton } from '@/components/common/Skeleton';
import { Inline } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { addEntry, openEntry } from '@/components/diary/entries/kinds';
import { CountLine } from './CountLine';
import { useCountsUpTo } from './useCountsUpTo';

function Count({ count }: { count: Entry<'platelets'> }): ReactElement {
  const today = useToday();
  const day = dayOf(count.takenAt);
  const when = [formatNearDay(day, today), formatTime(count.takenAt)].filter(Boolean).join(', ');
  const { isCrowded } = useTextScale();
  const recent = useCountsUpTo(count);
  const before = recent?.at(-2);
  // "Today" and "Yesterday" are ages already.
  const age = daysBetween(day, today) > 1 && `${describeDaysSince(day, today)} · `;
  return (
    <>
      <Touchable onPress={() => openEntry('platelets', count.id, day)} style={styles.count}>
        <Inline style={styles.apart}>
          <Inline style={styles.figure}>
            <Text variant="figure">{formatCount(count)}</Text>
            <Text tone="quiet">{PLATELET_UNIT}</Text>
          </Inline>
          {recent && before && <CountLine counts={recent} width={isCrowded ? 240 : 104} />}
        </Inline>
        <Text variant="detail" tone="quiet">
          {age && <Text variant="label">{age}</Text>}
          {`${when} · ${PLATELET_SOURCES[count.source]}`}
        </Text>
        <Text variant="detail" tone="quiet">
          {before
            ? `Before that: ${formatCount(before)} · ${formatNearDay(dayOf(before.takenAt), today)}`
            : recent
              ? 'No earlier count'
              : 'Before that: …'}
        </Text>
      </Touchable>
      <Inline style={[styles.apart, styles.links]}>
        <Button compact variant="plain" icon="add" label="New count" onPress={() => addEntry('platelets')} />
        <Button
          compact
          variant="plain"
          icon="bar-chart-outline"
          label="See trends"
          onPress={linkTo('/trends')}
        />
      </Inline>
    </>
  );
}

export function LatestCountCard(): ReactElement {
  const latest = useLatest('platelets');
  const loading = useIsArriving() || latest === undefined;
  return (
    <Card title="Latest platelet count" kind="platelets" aside={<SyncBadge sync={latest?.sync} />}>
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
  count: { gap: 2, marginTop: -SPACE.xs },
  apart: { justifyContent: 'space-between', rowGap: 0 },
  links: { margin: -SPACE.sm },
  figure: { flexShrink: 1, alignItems: 'baseline', rowGap: 0 },
});
