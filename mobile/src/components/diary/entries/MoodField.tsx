import { MOODS } from '@symptom-diary/core/records';
import type { ReactElement } from 'react';
import { textSize } from '@/constants/fonts';
import { RADIUS, SPACE } from '@/constants/layout';
import { themedStyles, useColors } from '@/hooks/theme';
import { Field, type FieldProps } from '@/components/common/fields/Field';
import { Inline } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { MoodFace } from './MoodFace';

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
              <MoodFace size={34} mood={mood} color={selected ? colors.onFill : colors.goldText} />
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
