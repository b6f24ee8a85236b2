import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADIUS, SPACE } from '@/constants/layout';
import { themedStyles } from '@/hooks/theme';
import { Inline } from './Stack';
import { Text } from './Text';

interface CardProps extends ViewProps {
  title?: string;
  /** Sits opposite the title. */
  aside?: ReactNode;
}

export function Card({ title, aside, children, style, ...rest }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="group" aria-label={title} {...rest} style={[styles.card, style]}>
      {title !== undefined && (
        <Inline style={styles.head}>
          <Text role="heading" aria-level={2} variant="overline" tone="gold" style={styles.title}>
            {title}
          </Text>
          {aside}
        </Inline>
      )}
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.cardEdge,
    backgroundColor: colors.card,
  },
  head: { justifyContent: 'space-between' },
  title: { flexShrink: 1 },
}));
