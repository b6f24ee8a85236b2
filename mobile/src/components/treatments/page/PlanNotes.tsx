import { describeEndReason, planStatus } from '@symptom-diary/core/dosing';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import type { Entry } from '@/hooks/records';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { openPlanNotes } from '../links';

export function PlanNotes({ plan, today }: { plan: Entry<'plans'>; today: string }): ReactElement {
  const hasEnded = planStatus(plan, today) === 'ended';
  const reason = hasEnded && describeEndReason(plan);
  const prompt = hasEnded ? !reason && 'Say why it stopped' : !plan.note && 'Add a note';
  return (
    <Touchable style={styles.line} onPress={() => openPlanNotes(plan.id)}>
      <View style={styles.words}>
        {!!plan.note && <Text variant="detail">{plan.note}</Text>}
        {!!reason && <Text variant="detail">{reason}</Text>}
        {!!prompt && (
          <Text variant="label" tone="gold">
            {prompt}
          </Text>
        )}
      </View>
      <Icon name="create-outline" size={18} tone="quiet" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  words: { flex: 1, gap: SPACE.xs },
});
