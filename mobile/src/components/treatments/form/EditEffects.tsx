import { planChanges, type TreatmentPlan } from '@symptom-diary/core/dosing';
import type { Checked } from '@symptom-diary/core/records';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from '@/components/common/Text';

const TITLE = 'What this changes';

interface EditEffectsProps {
  before: TreatmentPlan;
  after: Checked<TreatmentPlan>;
}

/** The plan before and after the edit, wherever the two differ. */
export function EditEffects({ before, after }: EditEffectsProps): ReactElement {
  const changes = after.ok ? planChanges(before, after.value) : [];
  return (
    <View role="group" aria-label={TITLE}>
      <Text variant="overline" tone="quiet">
        {changes.length > 1 ? `${TITLE} (${changes.length})` : TITLE}
      </Text>
      <ScrollView persistentScrollbar tabIndex={0} keyboardShouldPersistTaps="handled" style={styles.list}>
        {changes.map((change) => (
          <Text key={change.subject} variant="detail" tone="quiet">
            {change.subject}: {change.before} → <Text variant="label">{change.after}</Text>
          </Text>
        ))}
        {changes.length === 0 && (
          <Text variant="detail" tone="quiet">
            {after.ok ? 'No dose changes.' : 'Shown once the form is complete.'}
          </Text>
        )}
      </ScrollView>
    </View>
  );
}

// Low enough to leave a field in view above the keyboard. Half a line shows that there is more.
const styles = StyleSheet.create({ list: { maxHeight: 90 } });
