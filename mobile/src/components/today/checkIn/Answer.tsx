import { KIND_LOOKS } from '@symptom-diary/core/entries';
import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { RADIUS } from '@/constants/layout';
import { themedStyles } from '@/hooks/theme';
import { Touchable } from '@/components/common/Touchable';

interface AnswerProps {
  role: 'radio' | 'checkbox';
  label: string;
  chosen: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Answer({ label, chosen, style, ...rest }: AnswerProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      {...rest}
      aria-label={label}
      aria-checked={chosen}
      style={[styles.answer, chosen && styles.chosen, style]}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  answer: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.raised,
  },
  // The bright shade in both schemes, since text on a fill is navy.
  chosen: { backgroundColor: KIND_LOOKS.wellbeing.dark },
}));
