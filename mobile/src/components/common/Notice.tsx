import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/layout';
import { useTextScale } from '@/hooks/textScale';
import { themedStyles } from '@/hooks/theme';
import { Icon, type IconName } from './Icon';
import { Inline } from './Stack';
import { Text } from './Text';

const ICONS = {
  quiet: 'information-circle-outline',
  gold: 'information-circle-outline',
  done: 'checkmark-circle-outline',
  danger: 'alert-circle-outline',
} as const;

interface NoticeProps {
  message: string;
  title?: string;
  /** `danger` is announced at once by a screen reader. */
  tone?: keyof typeof ICONS;
  icon?: IconName;
  /** Buttons. */
  children?: ReactNode;
}

export function Notice({ message, title, tone = 'gold', icon, children }: NoticeProps): ReactElement {
  const styles = useStyles();
  const { isCrowded } = useTextScale();
  return (
    <View style={[styles.notice, styles[tone]]}>
      {!isCrowded && <Icon name={icon ?? ICONS[tone]} size={20} tone={tone} />}
      <View style={styles.words}>
        <View accessible {...(tone === 'danger' && { role: 'alert', 'aria-live': 'assertive' })}>
          {!!title && <Text variant="label">{title}</Text>}
          <Text variant="detail" tone={tone === 'quiet' ? tone : 'normal'}>
            {message}
          </Text>
        </View>
        {!!children && <Inline>{children}</Inline>}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  notice: { flexDirection: 'row', gap: SPACE.md, padding: SPACE.md, borderRadius: RADIUS.row },
  words: { flex: 1, gap: SPACE.sm },
  quiet: { borderWidth: 1, borderColor: colors.hairline },
  gold: { backgroundColor: colors.goldWash },
  done: { backgroundColor: colors.doneWash },
  danger: { backgroundColor: colors.dangerWash },
}));
