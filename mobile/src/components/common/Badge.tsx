import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/layout';
import { themedStyles } from '@/hooks/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: 'quiet' | 'gold' | 'done' | 'danger';
  icon?: IconName;
}

export function Badge({ label, tone = 'quiet', icon }: BadgeProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.badge, styles[tone]]}>
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <Text variant="tag" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** Draws nothing for an entry that the server has. */
export function SyncBadge({ sync }: { sync?: 'pending' | 'failed' }): ReactElement | null {
  if (sync === 'failed') return <Badge label="Failed" tone="danger" icon="alert-circle-outline" />;
  return sync ? <Badge label="Pending" tone="gold" icon="cloud-upload-outline" /> : null;
}

const useStyles = themedStyles((colors) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.round,
  },
  label: { flexShrink: 1 },
  quiet: { backgroundColor: colors.raised },
  gold: { backgroundColor: colors.goldWash },
  done: { backgroundColor: colors.doneWash },
  danger: { backgroundColor: colors.dangerWash },
}));
