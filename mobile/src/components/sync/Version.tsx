import type { VersionLine } from '@symptom-diary/core/conflicts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/layout';
import { themedStyles } from '@/hooks/theme';
import { Badge } from '@/components/common/Badge';
import { Text } from '@/components/common/Text';

interface VersionProps {
  name: string;
  lines: VersionLine[];
  stands?: boolean;
}

export function Version({ name, lines, stands }: VersionProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="group" aria-label={name} style={[styles.version, stands && styles.standing]}>
      <Badge label={name} tone={stands ? 'gold' : 'quiet'} icon={stands ? 'checkmark' : undefined} />
      {lines.map(({ label, text }) => (
        <View key={label ?? text}>
          {label && (
            <Text variant="detail" tone="quiet">
              {label}
            </Text>
          )}
          <Text selectable variant="strong">
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  version: {
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderColor: colors.cardEdge,
  },
  standing: { borderColor: colors.goldText },
}));
