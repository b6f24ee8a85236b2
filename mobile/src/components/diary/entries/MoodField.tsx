import { MOODS } from '@symptom-diary/core/records';
import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { textSize } from '@/constants/fonts';
import { RADIUS, SPACE } from '@/constants/layout';
import { themedStyles, useColors } from '@/hooks/theme';
import { Field, type FieldProps } from '@/components/common/fields/Field';
import { Inline } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';

/** The mouth bends from a frown at 1 to a smile at 5. */
function Face({ mood, color }: { mood: number; color: string }): ReactElement {
  const bend = (mood - 3) * 3.2;
  const corners = 21 - bend / 3;
  return (
    <Svg aria-hidden width={34} height={34} viewBox="0 0 32 32">
      <Circle cx={16} cy={16} r={14.5} fill="none" stroke={color} strokeWidth={1.8} />
      <Circle cx={11.5} cy={13} r={1.7} fill={color} />
      <Circle cx={20.5} cy={13} r={1.7} fill={color} />
      <Path
        d={`M10.5 ${corners}q5.5 ${bend} 11 0`}
        fill="none"
        stroke={color}
        strokeWidth={1.8}
        strokeLinecap="round"
      />
    </Svg>
  );
}

export function MoodField({ value, onChange, ...frame }: FieldProps<number | null>): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Field {...frame}>
      <Inline role="radiogroup" aria-label={frame.label} style={styles.faces}>
        {MOODS.map((label, index) => {
          const mood = index + 1;
          const selected = mood === value;
          return (
            <Touchable
              key={label}
              role="radio"
              aria-checked={selected}
              onPress={() => onChange(mood)}
              style={[styles.face, selected && styles.selected]}
            >
              <Face mood={mood} color={selected ? colors.onFill : colors.goldText} />
              <Text variant="tag" tone={selected ? 'onFill' : 'quiet'} centred>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </Inline>
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  faces: { alignItems: 'stretch', gap: 6 },
  face: {
    flexGrow: 1,
    flexBasis: textSize(48),
    alignItems: 'center',
    gap: 6,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.gold, backgroundColor: colors.gold },
}));
