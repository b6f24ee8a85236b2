import { KIND_LOOKS, type Kind } from '@symptom-diary/core/entries';
import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADIUS, SPACE } from '@/constants/layout';
import { themedStyles, useScheme } from '@/hooks/theme';
import { Inline } from './Stack';
import { Text } from './Text';

interface CardProps extends ViewProps {
  title?: string;
  /** Sits opposite the title. */
  aside?: ReactNode;
  /** Gives the title the colour of this kind of entry. */
  kind?: Kind;
  /** With no ground and a quiet title, for what matters less than the cards around it. */
  flat?: boolean;
}

export function Card({ title, aside, kind, flat, children, style, ...rest }: CardProps): ReactElement {
  const styles = useStyles();
  const scheme = useScheme();
  return (
    <View role="group" aria-label={title} {...rest} style={[styles.card, flat && styles.flat, style]}>
      {title !== undefined && (
        <Inline style={styles.head}>
          <Text
            role="heading"
            aria-level={2}
            variant="overline"
            tone={flat ? 'quiet' : 'gold'}
            style={[styles.title, kind && { color: KIND_LOOKS[kind][scheme] }]}
          >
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
  flat: {
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.sm,
    borderWidth: 0,
    backgroundColor: 'transparent',
  },
  head: { justifyContent: 'space-between' },
  title: { flexShrink: 1 },
}));
