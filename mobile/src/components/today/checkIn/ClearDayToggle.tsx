import { bleedingDays, marksClear } from '@symptom-diary/core/entries';
import { dayOf, isWithin } from '@symptom-diary/core/time';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/layout';
import { CLEAR_DAY_COLLECTIONS, useStartOfLastMonth } from '@/hooks/checkIn';
import { useRecordsOfEach, type Entry } from '@/hooks/records';
import { markDayClear } from '@/stores/checkIn';
import { applyEdits } from '@/stores/diary';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { showUndoable } from '@/components/common/showUndoable';
import { Text } from '@/components/common/Text';
import { showFailure } from '@/components/common/toast';
import { openEntry } from '@/components/diary/entries/kinds';
import { Answer } from './Answer';

const LABEL = 'No bruising or bleeding today';

async function toggle(today: string, mark: Entry<'events'> | undefined): Promise<void> {
  if (!mark) showUndoable('Marked clear', await markDayClear(today));
  // One tap must not delete a note, or other days.
  else if (mark.endDate || mark.title || mark.note) openEntry('events', mark.id, mark.date);
  else showUndoable('Mark removed', await applyEdits([{ collection: 'events', id: mark.id, opened: mark }]));
}

/** Not offered on a day that has a bruise, petechiae or a bleed. */
export function ClearDayToggle({ today }: { today: string }): ReactElement | null {
  const records = useRecordsOfEach(CLEAR_DAY_COLLECTIONS, { from: useStartOfLastMonth(), to: today });
  if (!records) return null;

  const ongoing = records.bleeds?.findLast((bleed) => bleed.ongoing);
  if (ongoing) {
    return (
      <Row
        bare
        kind="bleeds"
        title="Has the bleed stopped?"
        detail="Give its last day"
        onPress={() => openEntry('bleeds', ongoing.id, dayOf(ongoing.occurredAt))}
      />
    );
  }
  if (bleedingDays(records).some((days) => isWithin(today, days))) return null;

  const mark = records.events?.find((event) => marksClear(event, today));
  return (
    <Answer
      role="checkbox"
      label={LABEL}
      chosen={!!mark}
      onPress={() => void toggle(today, mark).catch(showFailure)}
      style={styles.line}
    >
      <Icon name={mark ? 'checkbox' : 'square-outline'} tone={mark ? 'onFill' : 'quiet'} />
      <Text variant="label" tone={mark ? 'onFill' : 'normal'} style={styles.words}>
        {LABEL}
      </Text>
    </Answer>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACE.sm, paddingVertical: SPACE.sm, paddingHorizontal: SPACE.md },
  words: { flex: 1 },
});
