import { describeOccasionOf, timeableLines } from '@symptom-diary/core/dosing';
import { planName } from '@symptom-diary/core/medications';
import { formatTime } from '@symptom-diary/core/time';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/layout';
import { useTextScale } from '@/hooks/textScale';
import { themedStyles } from '@/hooks/theme';
import { Button } from '@/components/common/Button';
import { Inline, Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { takeGroup } from './answerDose';
import { DoseRow } from './DoseRow';
import { FoldedDoses } from './FoldedDoses';
import { openGroupTime } from './links';
import type { Group } from './types';
import { undoLogs } from './undoDose';
import { useOneAtATime } from './useOneAtATime';

/** "All" only where it is true. */
function markLabel({ lines, tickable, needingForm }: Group): string {
  if (needingForm.length > 0) return `Mark ${tickable.length} of ${lines.length} taken`;
  return tickable.length === lines.length ? 'Mark all taken' : 'Mark the rest taken';
}

interface DoseGroupRowsProps {
  group: Group;
  today: string;
  /** Its button is the screen's main one. */
  leads: boolean;
}

/** The doses of one time. The button stands above them, so that it is in view however many there are. */
export function DoseGroupRows({ group, today, leads }: DoseGroupRowsProps): ReactElement {
  const styles = useStyles();
  const { isCrowded } = useTextScale();
  const run = useOneAtATime();
  const { lines, tickable, needingForm, taken } = group;
  const rows = lines.map(({ plan, dose }) => (
    <DoseRow key={plan.id} plan={plan} dose={dose} today={today} leads={leads && lines.length === 1} />
  ));
  if (lines.length === 1) return <>{rows}</>;

  const name = describeOccasionOf(group, today);
  const logged = lines.filter(({ dose }) => dose.log);
  // Which of a dose's two logs should go is asked on its own row.
  const undoable = logged.flatMap(({ dose }) => (dose.otherLogs ? [] : dose.log!.id));
  const isAllTaken = taken.length === lines.length;
  const canTime = timeableLines(group).length > 1;
  // With large text each row fills a screen. Those that need a look of their own stay out.
  const foldsRows = isCrowded && needingForm.length === 0 && undoable.length === logged.length;
  const names = lines.map(({ plan, dose: { log } }) =>
    log && !isAllTaken ? `${planName(plan)} (${log.status})` : planName(plan),
  );
  return (
    <Stack role="group" aria-label={`Doses: ${name}`} style={styles.group}>
      <Text role="heading" aria-level={3} variant="strong">
        {group.date === today ? formatTime(group.time) : name}{' '}
        {!foldsRows && <Text tone="quiet">· {lines.length}&nbsp;doses</Text>}
      </Text>
      {tickable.length > 0 ? (
        <Button
          compact
          variant={leads ? 'primary' : 'neutral'}
          label={markLabel(group)}
          aria-label={`${markLabel(group)}: ${name}`}
          onPress={() => run(() => takeGroup(group))}
        />
      ) : (
        // In the button's place, so that the second tap of a double tap lands on nothing.
        <View style={styles.outcome}>
          <Text variant="label" tone={isAllTaken ? 'done' : 'quiet'}>
            {isAllTaken ? 'All taken' : `${taken.length} of ${lines.length} taken`}
          </Text>
        </View>
      )}
      {tickable.length > 0 && needingForm.length > 0 && (
        <Text variant="caption" tone="quiet">
          Log separately, for the amount or place: {needingForm.map(({ plan }) => planName(plan)).join(', ')}.
        </Text>
      )}
      {foldsRows ? (
        <FoldedDoses name={`Each dose: ${name}`} summary={names.join('\n')}>
          {rows}
        </FoldedDoses>
      ) : (
        rows
      )}
      {(canTime || undoable.length > 1) && (
        <Inline style={styles.more}>
          {canTime && (
            <Button
              compact
              variant="plain"
              icon="time-outline"
              label="Another time"
              aria-label={`Another time: ${name}`}
              onPress={() => openGroupTime(group)}
            />
          )}
          {undoable.length > 1 && (
            <Button
              compact
              variant="plain"
              icon="arrow-undo-outline"
              label="Undo all"
              aria-label={`Undo all: ${name}`}
              onPress={() => run(() => undoLogs(group.date, undoable))}
            />
          )}
        </Inline>
      )}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  // The frame lies in the card's padding, which leaves the rows their full width at large text.
  group: {
    marginHorizontal: -SPACE.sm,
    padding: SPACE.sm - 1,
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  outcome: { minHeight: TOUCH_TARGET, paddingVertical: SPACE.sm, justifyContent: 'center' },
  more: { justifyContent: 'space-between' },
}));
