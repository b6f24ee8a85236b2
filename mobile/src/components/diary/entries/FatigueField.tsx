import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET } from '@/constants/layout';
import { useColors } from '@/hooks/theme';
import { IconButton } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Field, type FieldProps } from '@/components/common/fields/Field';
import { useIsArriving } from '@/components/common/slips';
import { Text } from '@/components/common/Text';

const MOST = 10;

/** The buttons give an exact step to unsteady hands and to a keyboard. Null is unanswered, which is not 0. */
export function FatigueField({ value, onChange, ...frame }: FieldProps<number | null>): ReactElement {
  const colors = useColors();
  const isArriving = useIsArriving();
  return (
    <Field {...frame}>
      <Card style={styles.card}>
        <View style={styles.line}>
          <IconButton
            icon="remove"
            tone="gold"
            label="Less fatigue"
            disabled={value === 0}
            onPress={() => onChange(value === null ? 0 : value - 1)}
          />
          <Text variant="figure" aria-live="polite" style={styles.words}>
            {value}
            <Text tone="quiet" style={styles.scale}>
              {value === null ? 'Not set' : ` of ${MOST}`}
            </Text>
          </Text>
          <IconButton
            icon="add"
            tone="gold"
            label="More fatigue"
            disabled={value === MOST}
            onPress={() => onChange((value ?? 0) + 1)}
          />
        </View>
        <View style={isArriving && styles.untouchable}>
          <Slider
            // The phone's slider does not read aria-label.
            accessibilityLabel={frame.label}
            aria-valuemin={0}
            aria-valuemax={MOST}
            aria-valuenow={value ?? 0}
            aria-valuetext={value === null ? 'Not set' : undefined}
            minimumValue={0}
            maximumValue={MOST}
            step={1}
            tapToSeek
            value={value ?? 0}
            onValueChange={onChange}
            // A tap on the resting thumb changes no value, and still answers 0.
            onSlidingComplete={onChange}
            minimumTrackTintColor={colors.gold}
            maximumTrackTintColor={colors.outline}
            thumbTintColor={value === null ? colors.outline : colors.gold}
            style={styles.slider}
          />
        </View>
        <View style={styles.line}>
          <Text variant="caption" tone="quiet">
            None
          </Text>
          <Text variant="caption" tone="quiet">
            Exhausted
          </Text>
        </View>
      </Card>
    </Field>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  words: { flexShrink: 1, textAlign: 'center' },
  scale: { letterSpacing: 0 },
  untouchable: { pointerEvents: 'none' },
  slider: { height: TOUCH_TARGET },
});
