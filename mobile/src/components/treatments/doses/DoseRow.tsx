import {
  describeDoseState,
  describeLoggedAmount,
  describeOccasionOf,
  describePlannedAmount,
  logsOfDose,
} from '@symptom-diary/core/dosing';
import { planName } from '@symptom-diary/core/medications';
import { memo, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { textSize } from '@/constants/fonts';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/layout';
import type { Entry } from '@/hooks/records';
import { useTextScale } from '@/hooks/textScale';
import { themedStyles } from '@/hooks/theme';
import { Badge, SyncBadge } from '@/components/common/Badge';
import { Button, IconButton } from '@/components/common/Button';
import { Icon, type IconName } from '@/components/common/Icon';
import { Inline } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { passOverDose, takeDose } from './answerDose';
import { DoseMark, markTone } from './DoseMark';
import { LastTaken } from './LastTaken';
import { openDose, openLog } from './links';
import type { Dose } from './types';
import { undoDose } from './undoDose';
import { useOneAtATime } from './useOneAtATime';

interface DoseRowProps {
  plan: Entry<'plans'>;
  dose: Dose;
  today: string;
  /** Its button is the screen's main one. */
  leads?: boolean;
}

interface SideButtonProps {
  icon: IconName;
  action: string;
  dose: string;
  onPress: () => void;
  style?: ViewStyle;
}

/** An icon does not grow with the text, so large text gets the words. */
function SideButton({ icon, action, dose, ...rest }: SideButtonProps): ReactElement {
  const name = `${action}: ${dose}`;
  return useTextScale().isCrowded ? (
    <Button compact variant="neutral" label={action} aria-label={name} {...rest} />
  ) : (
    <IconButton icon={icon} tone="quiet" label={name} {...rest} />
  );
}

function Row({ plan, dose, today, leads }: DoseRowProps): ReactElement {
  const styles = useStyles();
  const { log, otherLogs, state } = dose;
  const name = `${planName(plan)}, ${describeOccasionOf(dose, today)}`;
  const amount = (log && describeLoggedAmount(log, plan)) ?? describePlannedAmount(dose);
  const run = useOneAtATime();
  const actions = useTextScale().isCrowded ? styles.stackedActions : styles.actions;

  return (
    <Inline role="group" aria-label={name} style={styles.row}>
      <Touchable style={styles.words} onPress={() => (log ? openLog(log) : openDose(plan.id, dose))}>
        <Text variant="strong">
          {planName(plan)} <Text tone="quiet">{amount.replace(/(\d) /, '$1\u00a0')}</Text>
        </Text>
        <Text variant="detail" tone={log ? markTone(state) : 'quiet'}>
          {/* Alone on a line, "logged" would read as done. */}
          {describeDoseState(plan, dose, today).replace('not logged', 'not\u00a0logged')}
        </Text>
        {(otherLogs || log?.sync) && (
          <Inline gap="xs">
            {otherLogs && (
              <Badge
                tone="gold"
                icon="copy-outline"
                label={otherLogs.length === 1 ? 'Logged twice' : `Logged ${logsOfDose(dose).length} times`}
              />
            )}
            <SyncBadge sync={log?.sync} />
          </Inline>
        )}
      </Touchable>
      {log ? (
        // Undo takes the cross's place and not the tick's, so the second tap of a double tap lands on nothing.
        <View key="answered" style={styles.actions}>
          <SideButton
            icon={otherLogs ? 'trash-outline' : 'arrow-undo-outline'}
            action={otherLogs ? 'Remove a log' : 'Undo'}
            dose={name}
            onPress={() => run(() => undoDose(plan, dose))}
          />
          <View style={[styles.disc, styles[log.status]]}>
            {log.status === 'taken' ? (
              <Icon name="checkmark" size={24} tone="onFill" />
            ) : (
              <DoseMark mark={state} size={20} />
            )}
          </View>
        </View>
      ) : (
        state !== 'upcoming' && (
          <View style={actions}>
            <SideButton
              icon="close"
              action="Missed or skipped"
              dose={name}
              style={styles.cross}
              onPress={() => run(() => passOverDose(plan, dose))}
            />
            <Button
              compact
              variant={leads ? 'primary' : 'neutral'}
              label="Mark taken"
              aria-label={`Mark taken: ${name}`}
              style={styles.tick}
              onPress={() => run(() => takeDose(plan, dose))}
            />
          </View>
        )
      )}
      {state === 'due' && <LastTaken plan={plan} style={styles.ownLine} />}
    </Inline>
  );
}

/** `dueDoses` makes new objects each time, and a tick should draw only its own row again. */
function isAlike(a: DoseRowProps, b: DoseRowProps): boolean {
  return (
    a.plan === b.plan &&
    a.today === b.today &&
    a.leads === b.leads &&
    a.dose.log === b.dose.log &&
    !a.dose.otherLogs &&
    !b.dose.otherLogs
  );
}

/** Give it a key made of the plan, date and time. */
export const DoseRow = memo(Row, isAlike);

const useStyles = themedStyles((colors) => ({
  row: {
    justifyContent: 'flex-end',
    rowGap: SPACE.xs,
    paddingTop: SPACE.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  words: { flexGrow: 100, flexShrink: 1, flexBasis: textSize(132), gap: 2, justifyContent: 'center' },
  ownLine: { width: '100%' },
  // As wide with a log as without, and the whole width once large text puts it on a line of its own.
  actions: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: textSize(152),
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
  },
  stackedActions: { width: '100%', flexDirection: 'column-reverse', gap: SPACE.sm },
  disc: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  taken: { backgroundColor: colors.done },
  missed: { backgroundColor: colors.dangerWash },
  skipped: { backgroundColor: colors.goldWash },
  cross: { borderWidth: 1, borderColor: colors.outline },
  tick: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACE.xs },
}));
