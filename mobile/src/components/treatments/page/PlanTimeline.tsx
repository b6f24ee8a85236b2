import { describeStep, planHistory, stepOn, stepsOnHold, type PlanEvent } from '@symptom-diary/core/dosing';
import { countOf, formatDay } from '@symptom-diary/core/time';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/layout';
import type { Entry } from '@/hooks/records';
import { themedStyles } from '@/hooks/theme';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { openCorrection, openPause } from '../links';

// Years of weekly adjustments would otherwise slow the page and bury its end.
const SHOWN_AT_FIRST = 10;

/** The plan's start, changes, pauses and end. A tap corrects a step, or edits a pause. */
export function PlanTimeline({ plan, today }: { plan: Entry<'plans'>; today: string }): ReactElement {
  const styles = useStyles();
  const [showsAll, setShowsAll] = useState(false);
  const events = planHistory(plan);
  const shown = showsAll ? events : events.slice(-SHOWN_AT_FIRST);
  const onHold = stepsOnHold(plan);
  const current = stepOn(plan, today).index;

  function open({ kind, index }: PlanEvent): void {
    const pause = kind === 'pause' ? plan.pauses?.[index] : undefined;
    if (pause) openPause(plan.id, pause.from);
    else openCorrection(plan.id, kind === 'step' ? index : current);
  }

  return (
    <Card title="Changes">
      {shown.length < events.length && (
        <Button
          compact
          variant="plain"
          label={`Show ${countOf(events.length - shown.length, 'earlier change')}`}
          onPress={() => setShowsAll(true)}
        />
      )}
      <View>
        {shown.map((event, place) => (
          <Touchable key={`${event.kind} ${event.index}`} style={styles.event} onPress={() => open(event)}>
            <View style={styles.rail}>
              <View style={[styles.dot, event.date <= today && styles.reached]} />
              {place < shown.length - 1 && <View style={styles.line} />}
            </View>
            <View style={[styles.words, place < shown.length - 1 && styles.spaced]}>
              <Text variant="label">{formatDay(event.date)}</Text>
              <Text variant="detail" tone="quiet">
                {event.text}
              </Text>
            </View>
            <Icon name="create-outline" size={18} tone="quiet" />
          </Touchable>
        ))}
      </View>
      {onHold.length > 0 && (
        <View>
          <Text variant="label">After the pause</Text>
          {onHold.map((step) => (
            <Text key={step.index} variant="detail" tone="quiet">
              {describeStep(step)}
            </Text>
          ))}
        </View>
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  event: { flexDirection: 'row', gap: SPACE.md },
  rail: { alignItems: 'center', gap: SPACE.xs, paddingTop: 5 },
  dot: { width: 10, height: 10, borderRadius: RADIUS.round, borderWidth: 1.5, borderColor: colors.gold },
  reached: { backgroundColor: colors.gold },
  line: { flex: 1, width: 1, backgroundColor: colors.outline },
  words: { flex: 1 },
  spaced: { paddingBottom: SPACE.md },
}));
