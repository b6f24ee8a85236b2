import type { ReactElement } from 'react';
import { SPACE } from '@/constants/layout';
import { themedStyles } from '@/hooks/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PillProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  role?: 'radio' | 'checkbox' | 'button';
  icon?: IconName;
  disabled?: boolean;
}

export function Pill({ label, selected = false, role = 'button', icon, ...rest }: PillProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      {...rest}
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      style={[styles.pill, selected && styles.selected]}
    >
      {icon && <Icon name={icon} size={16} tone={selected ? 'onFill' : 'gold'} />}
      <Text variant="label" tone={selected ? 'onFill' : 'normal'} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    // Round on one line, without cutting into the corners of two.
    borderRadius: 26,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.gold, backgroundColor: colors.gold },
  label: { flexShrink: 1 },
}));
