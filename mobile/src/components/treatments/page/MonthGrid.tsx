import { CALENDAR_MARKS, type CalendarDay, type CalendarMark } from '@symptom-diary/core/dosing';
import { formatLongDay, weekdayName, weekdayOf, weekdaysInOrder } from '@symptom-diary/core/time';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/layout';
import { themedStyles } from '@/hooks/theme';
import { Inline } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { DoseMark } from '../doses/DoseMark';

const MOST_MARKS = 3;
// Seven columns cannot widen, so their text stops growing. The chosen day's doses are written out below.
const MOST_TEXT_GROWTH = 1.3;
// A column's width on the narrowest phone, and a figure's width as a share of its size.
const AMOUNT_ROOM = 37;
const FIGURE_WIDTH = 0.66;
const AMOUNT_SIZE = 12;

interface MonthGridProps {
  days: CalendarDay[];
  today: string;
  selected?: string;
  onSelect: (date: string) => void;
}

/** A long amount is set smaller, since one that is cut or wrapped reads as another amount. */
function Amount({ figures }: { figures: string }): ReactElement {
  const fitting = AMOUNT_ROOM / (figures.length * FIGURE_WIDTH);
  const fontSize = Math.min(AMOUNT_SIZE, fitting);
  return (
    <Text
      variant="caption"
      tone="quiet"
      style={{ fontSize }}
      maxFontSizeMultiplier={Math.min(MOST_TEXT_GROWTH, fitting / fontSize)}
    >
      {figures}
    </Text>
  );
}

function DayCell({
  day,
  today,
  selected,
  onSelect,
}: Omit<MonthGridProps, 'days'> & { day: CalendarDay }): ReactElement {
  const styles = useStyles();
  const { date, marks, amounts, description } = day;
  const shown = marks.length > MOST_MARKS ? [...new Set(marks)].slice(0, MOST_MARKS) : marks;
  return (
    <Touchable
      aria-label={`${formatLongDay(date)}: ${description}`}
      aria-pressed={date === selected}
      style={[styles.cell, date === selected && styles.selected]}
      onPress={() => onSelect(date)}
    >
      <Text
        variant={date === today ? 'label' : 'detail'}
        tone={date === today ? 'gold' : marks.length > 0 ? 'normal' : 'quiet'}
        maxFontSizeMultiplier={MOST_TEXT_GROWTH}
      >
        {+date.slice(8)}
      </Text>
      <View style={styles.marks}>
        {shown.map((mark, index) => (
          <DoseMark key={index} mark={mark} size={shown.length === MOST_MARKS ? 12 : 16} />
        ))}
      </View>
      {(amounts.length > 0 ? amounts.map(String) : [' ']).map((figures, line) => (
        <Amount key={line} figures={figures} />
      ))}
    </Touchable>
  );
}

export function MonthGrid({ days, ...cell }: MonthGridProps): ReactElement {
  const styles = useStyles();
  const used = new Set(days.flatMap(({ marks }) => marks));
  const week = weekdaysInOrder();
  const lead = days[0] ? week.indexOf(weekdayOf(days[0].date)) : 0;
  return (
    <>
      <View style={styles.grid}>
        {week.map((weekday) => (
          <Text
            key={weekday}
            aria-hidden
            variant="tag"
            tone="quiet"
            centred
            style={styles.weekday}
            maxFontSizeMultiplier={MOST_TEXT_GROWTH}
          >
            {weekdayName(weekday).slice(0, 2)}
          </Text>
        ))}
        {week.slice(0, lead).map((weekday) => (
          <View key={`lead ${weekday}`} style={styles.cell} />
        ))}
        {/* Keyed by place, so that turning the month reuses the cells. */}
        {days.map((day, index) => (
          <DayCell key={`day ${index}`} day={day} {...cell} />
        ))}
      </View>
      <Inline gap="md" style={styles.legend}>
        {(Object.keys(CALENDAR_MARKS) as CalendarMark[])
          .filter((mark) => used.has(mark))
          .map((mark) => (
            <Inline key={mark} gap="xs">
              <DoseMark mark={mark} size={14} />
              <Text variant="caption" tone="quiet">
                {CALENDAR_MARKS[mark]}
              </Text>
            </Inline>
          ))}
      </Inline>
    </>
  );
}

const COLUMN_WIDTH = '14.28%';

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACE.md },
  weekday: { width: COLUMN_WIDTH, paddingBottom: SPACE.xs },
  cell: {
    width: COLUMN_WIDTH,
    minWidth: 0,
    alignItems: 'center',
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.gold, backgroundColor: colors.goldWash },
  marks: { flexDirection: 'row', alignItems: 'center', gap: 1, height: 16 },
  legend: { justifyContent: 'center', rowGap: SPACE.xs },
}));
