import { useState, type ReactElement, type ReactNode } from 'react';
import { SPACE } from '@/constants/layout';
import { useTextScale } from '@/hooks/textScale';
import { themedStyles } from '@/hooks/theme';
import { Icon } from '@/components/common/Icon';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { DoseMark } from './DoseMark';

interface FoldedDosesProps {
  name: string;
  summary: string;
  isAllTaken?: boolean;
  children: ReactNode;
}

export function FoldedDoses({ name, summary, isAllTaken, children }: FoldedDosesProps): ReactElement {
  const styles = useStyles();
  const { isCrowded } = useTextScale();
  const [isOpen, setOpen] = useState(false);
  return (
    <Stack role="group" aria-label={name} gap="sm" style={styles.fold}>
      <Touchable
        aria-label={summary}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={styles.line}
      >
        {isAllTaken && <DoseMark mark="taken" size={20} />}
        <Text variant="detail" tone={isAllTaken ? 'done' : 'quiet'} style={styles.words}>
          {summary}
          {isCrowded && (
            <Text variant="label" tone="gold">
              {isOpen ? '\nHide' : '\nShow'}
            </Text>
          )}
        </Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} tone="quiet" />
      </Touchable>
      {isOpen && children}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  fold: { borderTopWidth: 1, borderTopColor: colors.hairline },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.sm },
  words: { flex: 1 },
}));
