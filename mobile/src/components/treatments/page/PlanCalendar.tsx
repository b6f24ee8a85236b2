import {
  calendarDays,
  countDoses,
  earliestDay,
  lastDayOf,
  latestDay,
  ranBeforeDiary,
} from '@symptom-diary/core/dosing';
import { addMonths, daysOfMonth, FIRST_DAY, formatMonth, monthOf } from '@symptom-diary/core/time';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { useDoseLogs, type Entry } from '@/hooks/records';
import { Button, IconButton } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { openFillDays } from '../links';
import { CountsCard } from './CountsCard';
import { DayDoses } from './DayDoses';
import { MonthGrid } from './MonthGrid';
import { useSyncedFrom } from './useSyncedFrom';
import { useTotalCounts } from './useTotalCounts';

function MonthTurner({ month, onTurn }: { month: string; onTurn: (month: string) => void }): ReactElement {
  return (
    <View style={styles.turner}>
      <IconButton
        icon="play-back-outline"
        tone="quiet"
        label="Previous year"
        onPress={() => onTurn(addMonths(month, -12))}
      />
      <IconButton
        icon="chevron-back"
        tone="gold"
        label="Previous month"
        onPress={() => onTurn(addMonths(month, -1))}
      />
      <Text role="heading" aria-level={2} aria-live="polite" variant="strong" centred style={styles.month}>
        {formatMonth(month)}
      </Text>
      <IconButton
        icon="chevron-forward"
        tone="gold"
        label="Next month"
        onPress={() => onTurn(addMonths(month, 1))}
      />
      <IconButton
        icon="play-forward-outline"
        tone="quiet"
        label="Next year"
        onPress={() => onTurn(addMonths(month, 12))}
      />
    </View>
  );
}

/** A month of dose states, the chosen day's doses, and the counts. Only the month on show is read. */
export function PlanCalendar({ plan, today }: { plan: Entry<'plans'>; today: string }): ReactElement {
  const [selected, setSelected] = useState(() =>
    latestDay(plan.startDate, earliestDay(today, lastDayOf(plan))),
  );
  const [month, setMonth] = useState(monthOf(selected));
  const logs = useDoseLogs(daysOfMonth(month));
  const syncedFrom = useSyncedFrom(today);
  const days = useMemo(
    () => calendarDays(plan, logs, daysOfMonth(month), today, syncedFrom),
    [plan, logs, month, today, syncedFrom],
  );
  const counts = useMemo(
    () => logs && countDoses(plan, logs, daysOfMonth(month), today),
    [plan, logs, month, today],
  );
  const totals = useTotalCounts(plan, today);
  const day = logs && days.find(({ date }) => date === selected);
  const unlogged = days.filter(({ marks }) => marks.includes('notLogged') || marks.includes('beforeDiary'));

  return (
    <>
      <Card aria-label="Calendar" aria-busy={!logs}>
        <MonthTurner month={month} onTurn={(turned) => turned >= monthOf(FIRST_DAY) && setMonth(turned)} />
        <MonthGrid days={days} today={today} selected={selected} onSelect={setSelected} />
        {unlogged.length > 0 && (
          <Button
            compact
            variant="plain"
            icon="calendar-outline"
            label="Fill in several days"
            onPress={() => openFillDays(plan.id, { from: unlogged[0]!.date, to: unlogged.at(-1)!.date })}
          />
        )}
      </Card>
      {day && <DayDoses plan={plan} day={day} today={today} />}
      <CountsCard
        title={`In ${formatMonth(month)}`}
        counts={counts}
        ranEarlier={ranBeforeDiary(plan, daysOfMonth(month))}
      />
      <CountsCard title="Since the start" counts={totals} ranEarlier={ranBeforeDiary(plan)} />
    </>
  );
}

const styles = StyleSheet.create({
  turner: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -SPACE.md,
    marginVertical: -SPACE.sm,
  },
  month: { flex: 1 },
});
