import type { EntryCollection } from '@symptom-diary/core/entries';
import { addMonths, formatMonth, monthName, monthOf } from '@symptom-diary/core/time';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useToday } from '@/hooks/clock';
import { useMonths } from '@/hooks/records';
import { Button, IconButton } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { Pill } from '@/components/common/Pill';
import { Inline } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { shownBy } from './entries/kinds';

interface JumpProps {
  filter?: EntryCollection;
  /** Absent for today, both here and in `onJump`. */
  month?: string;
  onJump: (month?: string) => void;
}

const yearOf = (month: string): string => month.slice(0, 4);

/** This month, and the earlier ones that hold entries, newest first. */
function useReachableMonths(filter?: EntryCollection): [string, ...string[]] {
  const thisMonth = monthOf(useToday());
  return [thisMonth, ...useMonths(shownBy(filter)).filter((month) => month < thisMonth)];
}

export function MonthDialog({
  filter,
  month,
  onJump,
  onClose,
}: JumpProps & { onClose: () => void }): ReactElement {
  const months = useReachableMonths(filter);
  const [year, setYear] = useState(yearOf(month ?? months[0]));
  const years = [...new Set([year, ...months.map(yearOf)])].sort().reverse();
  return (
    <Dialog title="Go to a month" onClose={onClose}>
      <Inline role="radiogroup" aria-label="Year">
        {years.map((each) => (
          <Pill key={each} role="radio" label={each} selected={each === year} onPress={() => setYear(each)} />
        ))}
      </Inline>
      <Inline>
        {Array.from({ length: 12 }, (_, at) => addMonths(`${year}-01`, at)).map((each) => (
          <Button
            key={monthName(each)}
            compact
            variant="secondary"
            label={monthName(each).slice(0, 3)}
            aria-label={formatMonth(each)}
            disabled={!months.includes(each)}
            onPress={() => onJump(each)}
            style={styles.month}
          />
        ))}
      </Inline>
      <Button variant="plain" label="Cancel" onPress={onClose} />
    </Dialog>
  );
}

/** Heads a list that starts in an earlier month. */
export function MonthBar({ filter, month, onJump }: JumpProps & { month: string }): ReactElement {
  const months = useReachableMonths(filter);
  const earlier = months.find((each) => each < month);
  const later = months.findLast((each) => each > month);
  return (
    <Inline gap="xs">
      <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
        {formatMonth(month)}
      </Text>
      <Inline gap="xs" style={styles.steps}>
        <IconButton
          icon="chevron-back"
          label="Earlier month"
          tone="gold"
          disabled={!earlier}
          onPress={() => onJump(earlier)}
        />
        <IconButton icon="chevron-forward" label="Later month" tone="gold" onPress={() => onJump(later)} />
        <Button compact variant="plain" label="Today" aria-label="Back to today" onPress={() => onJump()} />
      </Inline>
    </Inline>
  );
}

const styles = StyleSheet.create({
  month: { flexGrow: 1, flexBasis: '30%' },
  title: { flexGrow: 1, maxWidth: '100%' },
  steps: { maxWidth: '100%' },
});
