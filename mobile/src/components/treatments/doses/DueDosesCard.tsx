import {
  describeOccasionOf,
  doseAgenda,
  groupByTime,
  nextDoses,
  occasionOf,
  recentDays,
  type PlanDose,
} from '@symptom-diary/core/dosing';
import { planName } from '@symptom-diary/core/medications';
import { LAST_DAY } from '@symptom-diary/core/time';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/layout';
import { useToday } from '@/hooks/clock';
import { useDoseLogs, usePlans, type Entry } from '@/hooks/records';
import { useSyncStatus } from '@/hooks/sync';
import { themedStyles } from '@/hooks/theme';
import { Card } from '@/components/common/Card';
import { EmptyPrompt } from '@/components/common/EmptyPrompt';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { Skeleton } from '@/components/common/Skeleton';
import { Text } from '@/components/common/Text';
import { Deferred } from '@/components/common/Deferred';
import { openNewPlan } from '../links';
import { DoseGroupRows } from './DoseGroupRows';
import { LastSynced } from './LastSynced';
import { LastTaken } from './LastTaken';
import { openExtraDose } from './links';

type Plan = Entry<'plans'>;
type Line = PlanDose<Plan, Entry<'doses'>>;

const TITLE = 'Doses today';

function rowsOf(lines: Line[], today: string): ReactElement[] {
  return groupByTime(lines).map((group) => (
    <DoseGroupRows key={occasionOf(group)} group={group} today={today} />
  ));
}

function Progress({ lines }: { lines: Line[] }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      {lines.map(({ dose }, index) => (
        <View
          key={index}
          style={[styles.segment, dose.log && (dose.state === 'taken' ? styles.taken : styles.answered)]}
        />
      ))}
    </View>
  );
}

function NothingDue({ plans, today }: { plans: Plan[]; today: string }): ReactElement {
  const logs = useDoseLogs({ from: today, to: LAST_DAY });
  const next = useMemo(() => {
    const lines = plans.flatMap((plan) =>
      nextDoses(plan, logs ?? [], today, 1).map((dose) => ({ plan, dose })),
    );
    return lines.sort((a, b) => (occasionOf(a.dose) < occasionOf(b.dose) ? -1 : 1))[0];
  }, [plans, logs, today]);
  const detail = next && `Next: ${planName(next.plan)} · ${describeOccasionOf(next.dose, today)}`;
  return <Row bare icon="medkit-outline" title="No doses due today" detail={detail} />;
}

export function DueDosesCard(): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const plans = usePlans();
  const logs = useDoseLogs(recentDays(today));
  const dosesReady = useSyncStatus((status) => status.dosesReady);
  const agenda = useMemo(() => logs && doseAgenda(plans, logs, today), [plans, logs, today]);

  // Before the last week's logs are here, a dose taken on another phone would read as due.
  if (!dosesReady || !agenda) {
    return (
      <Card title={TITLE}>
        <Skeleton height={48} />
        {!dosesReady && (
          <Text variant="detail" tone="quiet">
            Your doses show once this device has fetched your recent logs.
          </Text>
        )}
      </Card>
    );
  }
  if (plans.length === 0) {
    return (
      <Card title={TITLE}>
        <EmptyPrompt
          compact
          icon="medkit-outline"
          title="No treatments yet"
          action={{ label: 'Add a treatment', onPress: () => openNewPlan() }}
        />
      </Card>
    );
  }

  const { due, earlier, asNeeded } = agenda;
  const tally = due.length > 0 && (
    <Text variant="detail" tone="quiet">
      {due.filter(({ dose }) => dose.log).length} of {due.length} logged
    </Text>
  );
  return (
    <Card title={TITLE} aside={tally}>
      {due.length > 0 ? <Progress lines={due} /> : <NothingDue plans={plans} today={today} />}
      {rowsOf(due, today)}
      {asNeeded.map((plan) => (
        <View key={plan.id} style={styles.divided}>
          <Row
            bare
            title={planName(plan)}
            detail="As needed"
            trailing={
              <View style={styles.add}>
                <Icon name="add" size={24} />
              </View>
            }
            onPress={() => openExtraDose(plan.id, today)}
          >
            <LastTaken plan={plan} />
          </Row>
        </View>
      ))}
      {earlier.length > 0 && (
        <Deferred>
          <View role="group" aria-label="Earlier, not logged" style={styles.earlier}>
            <Text role="heading" aria-level={3} variant="overline" tone="quiet">
              Earlier, not logged
            </Text>
            {rowsOf(earlier, today)}
          </View>
        </Deferred>
      )}
      <LastSynced today={today} />
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { flexDirection: 'row', gap: SPACE.xs },
  segment: { flex: 1, height: 4, borderRadius: RADIUS.round, backgroundColor: colors.outline },
  taken: { backgroundColor: colors.done },
  answered: { backgroundColor: colors.gold },
  divided: { paddingTop: SPACE.md, borderTopWidth: 1, borderTopColor: colors.hairline },
  add: { padding: 9, borderRadius: RADIUS.round, borderWidth: 1, borderColor: colors.outline },
  earlier: { gap: SPACE.md, marginTop: SPACE.sm },
}));
