import { DOSE_STATES, type DoseCounts } from '@symptom-diary/core/dosing';
import { countOf } from '@symptom-diary/core/time';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSyncCaveat, useSyncStatus } from '@/hooks/sync';
import { Card } from '@/components/common/Card';
import { Skeleton } from '@/components/common/Skeleton';
import { Inline } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';

const COUNTED = ['taken', 'missed', 'skipped', 'notLogged'] as const;

function remarks({ extra, loggedTwice, beforeDiary }: DoseCounts, isComplete: boolean): string {
  return [
    extra > 0 && `Taken includes ${countOf(extra, 'extra or as-needed dose')}.`,
    loggedTwice > 0 && `${countOf(loggedTwice, 'dose')} logged more than once, and counted once.`,
    isComplete && beforeDiary > 0 && `${countOf(beforeDiary, 'dose')} from before this diary, counted apart.`,
  ]
    .filter(Boolean)
    .join(' ');
}

interface CountsCardProps {
  title: string;
  counts?: DoseCounts;
  /** The plan ran on some of these days before it was entered. */
  ranEarlier: boolean;
}

/** Plain counts: no score, no streak and no colour. */
export function CountsCard({ title, counts, ranEarlier }: CountsCardProps): ReactElement {
  const isComplete = useSyncStatus(({ complete }) => complete);
  const caveat = useSyncCaveat();
  // A row of zeros would read as never given.
  if (counts && ranEarlier && isComplete && COUNTED.every((state) => counts[state] === 0)) {
    return (
      <Card title={title}>
        <Text variant="strong">
          {counts.beforeDiary > 0 ? `${countOf(counts.beforeDiary, 'dose')} from` : 'From'} before this diary
        </Text>
        <Text variant="caption" tone="quiet">
          The diary holds the plan for those days, but no record of what was taken.
        </Text>
      </Card>
    );
  }
  const note = counts && [remarks(counts, isComplete), caveat].filter(Boolean).join(' ');
  return (
    <Card title={title} aria-busy={!counts}>
      {counts ? (
        <Inline>
          {COUNTED.map((state) => {
            // A log that has yet to arrive must not count as a dose not logged.
            const count = state === 'notLogged' && !isComplete ? undefined : counts[state];
            return (
              <View
                key={state}
                accessible
                role="group"
                aria-label={`${DOSE_STATES[state]}: ${count ?? 'not known yet'}`}
                style={styles.count}
              >
                <Text variant="title">{count ?? '–'}</Text>
                <Text variant="caption" tone="quiet">
                  {DOSE_STATES[state]}
                </Text>
              </View>
            );
          })}
        </Inline>
      ) : (
        <Skeleton height={47} />
      )}
      {!!note && (
        <Text variant="caption" tone="quiet">
          {note}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ count: { flexGrow: 1 } });
