import {
  arrangeGroups,
  describeOccasionOf,
  doseAgenda,
  groupByTime,
  nextDoses,
  occasionOf,
  planPhase,
  recentDays,
  type PlanDose,
} from '@symptom-diary/core/dosing';
import { KIND_LOOKS } from '@symptom-diary/core/entries';
import { planName } from '@symptom-diary/core/medications';
import { addDays, countOf, LAST_DAY } from '@symptom-diary/core/time';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/layout';
import { useNow, useToday } from '@/hooks/clock';
import { useDoseLogs, usePlans, type Entry } from '@/hooks/records';
import { useSyncStatus } from '@/hooks/sync';
import { useTextScale } from '@/hooks/textScale';
import { themedStyles, useScheme } from '@/hooks/theme';
import { Card } from '@/components/common/Card';
import { Row } from '@/components/common/Row';
import { Skeleton } from '@/components/common/Skeleton';
import { Text } from '@/components/common/Text';
import { DoseGroupRows } from './DoseGroupRows';
import { FirstTreatmentOffer } from './FirstTreatmentOffer';
import { FoldedDoses } from './FoldedDoses';
import { LastSynced } from './LastSynced';
import { LastTaken } from './LastTaken';
import { openExtraDose } from './links';
import type { Group } from './types';

type Plan = Entry<'plans'>;
type Line = PlanDose<Plan, Entry<'doses'>>;

const TITLE = 'Doses today';

function rowsOf(groups: Group[], today: string, leading?: Group): ReactElement[] {
  return groups.map((group) => (
    <DoseGroupRows key={occasionOf(group)} group={group} today={today} leads={group === leading} />
  ));
}

/** Times that were answered a while ago fold away, so that the next one is at the top. */
function TodaysDoses({ lines, today }: { lines: Line[]; today: string }): ReactElement {
  const { open, settled, leading } = arrangeGroups(groupByTime(lines), useNow());
  const logged = settled.flatMap((group) => group.lines).length;
  const taken = settled.flatMap((group) => group.taken).length;
  return (
    <>
      {rowsOf(open, today, leading)}
      {logged > 0 && (
        <FoldedDoses
          name="Logged today"
          summary={`Earlier today: ${taken < logged ? `${taken} of ` : ''}${countOf(logged, 'dose')} taken`}
          isAllTaken={taken === logged}
        >
          {rowsOf(settled, today)}
        </FoldedDoses>
      )}
    </>
  );
}

function EarlierDoses({ lines, today }: { lines: Line[]; today: string }): ReactElement {
  const when = lines.every(({ dose }) => dose.date === addDays(today, -1)) ? 'Yesterday' : 'Past week';
  return (
    <FoldedDoses name="Earlier, not logged" summary={`${when}: ${countOf(lines.length, 'dose')} not logged`}>
      {rowsOf(groupByTime(lines), today)}
    </FoldedDoses>
  );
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
  return <Row bare kind="doses" title="No doses due today" detail={detail} />;
}

export function DueDosesCard(): ReactElement | null {
  const scheme = useScheme();
  const styles = useStyles();
  const today = useToday();
  const { isCrowded } = useTextScale();
  const plans = usePlans();
  const logs = useDoseLogs(recentDays(today));
  const dosesReady = useSyncStatus((status) => status.dosesReady);
  const agenda = useMemo(() => logs && doseAgenda(plans, logs, today), [plans, logs, today]);

  // Before the last week's logs are here, a dose taken on another phone would read as due.
  if (!dosesReady || !agenda) {
    return (
      <Card title={TITLE} kind="doses">
        <Skeleton height={48} />
        {!dosesReady && (
          <Text variant="detail" tone="quiet">
            Your doses show once this device has fetched your recent logs.
          </Text>
        )}
      </Card>
    );
  }
  if (plans.length === 0) return <FirstTreatmentOffer title={TITLE} today={today} />;

  const { due, earlier, asNeeded } = agenda;
  if (due.length + earlier.length === 0 && plans.every((plan) => planPhase(plan, today) === 'ended'))
    return null;

  const edge = due.some(({ dose }) => !dose.log) && { borderColor: KIND_LOOKS.doses[scheme] };
  const tally = due.length > 0 && (
    <Text variant="detail" tone="quiet">
      {due.filter(({ dose }) => dose.log).length} of {due.length} logged
    </Text>
  );
  return (
    <Card title={TITLE} kind="doses" aside={!isCrowded && tally} style={edge}>
      {due.length > 0 ? <Progress lines={due} /> : <NothingDue plans={plans} today={today} />}
      <TodaysDoses lines={due} today={today} />
      {asNeeded.map((plan) => (
        <View key={plan.id} style={styles.divided}>
          <Row
            bare
            title={planName(plan)}
            detail="As needed"
            trailing={
              <Text variant="label" tone="gold">
                Log
              </Text>
            }
            onPress={() => openExtraDose(plan.id, today)}
          >
            <LastTaken plan={plan} />
          </Row>
        </View>
      ))}
      {earlier.length > 0 && <EarlierDoses lines={earlier} today={today} />}
      <LastSynced today={today} />
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { flexDirection: 'row', gap: SPACE.xs },
  segment: { flex: 1, height: 4, borderRadius: RADIUS.round, backgroundColor: colors.outline },
  taken: { backgroundColor: colors.done },
  answered: { backgroundColor: colors.quiet },
  divided: { paddingTop: SPACE.md, borderTopWidth: 1, borderTopColor: colors.hairline },
}));
