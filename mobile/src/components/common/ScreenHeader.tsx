import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLUMN, SPACE, TOUCH_TARGET } from '@/constants/layout';
import { goBack } from '@/hooks/navigation';
import { IconButton } from './Button';
import { Inline } from './Stack';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  action?: ReactNode;
}

export function TabHeader({ title, action }: HeaderProps): ReactElement {
  return (
    <Inline style={styles.tab}>
      <Text role="heading" variant="display" maxFontSizeMultiplier={1.5} style={styles.tabTitle}>
        {title}
      </Text>
      {action}
    </Inline>
  );
}

export function InnerHeader({ title, action, onBack }: HeaderProps & { onBack?: () => void }): ReactElement {
  return (
    <View style={styles.inner}>
      <IconButton icon="arrow-back" label="Back" onPress={onBack ?? goBack} />
      <Text role="heading" variant="heading" centred maxFontSizeMultiplier={1.5} style={styles.innerTitle}>
        {title}
      </Text>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { justifyContent: 'space-between', minHeight: TOUCH_TARGET },
  tabTitle: { maxWidth: '100%', flexShrink: 1 },
  inner: { ...COLUMN, flexDirection: 'row', alignItems: 'center', padding: 6, gap: SPACE.xs },
  innerTitle: { flex: 1 },
  action: { minWidth: TOUCH_TARGET },
});
