import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { COLUMN, SPACE } from '@/constants/layout';
import { useTextScale } from '@/hooks/textScale';
import { themedStyles } from '@/hooks/theme';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';

const TABS = [
  { route: 'index', label: 'Today', icon: 'home' },
  { route: 'diary', label: 'Diary', icon: 'book' },
  { route: 'treatments', label: 'Treatments', icon: 'medkit' },
  { route: 'trends', label: 'Trends', icon: 'bar-chart' },
  { route: 'settings', label: 'Settings', icon: 'settings' },
] as const;

/** What the five labels need side by side at normal size, with their gaps. */
const LABELS_WIDTH = 232;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { scale } = useTextScale();
  const mostGrowth = useWindowDimensions().width / LABELS_WIDTH;
  const current = state.routes[state.index]?.name;
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ route, label, icon }) => {
          const selected = route === current;
          const tone = selected ? 'gold' : 'quiet';
          return (
            <Touchable
              key={route}
              role="tab"
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              aria-selected={selected}
              onPress={() => navigation.navigate(route)}
              style={[styles.tab, scale > 1 && styles.asWideAsLabel]}
            >
              <Icon name={selected ? icon : `${icon}-outline`} size={24} tone={tone} />
              <Text variant="tag" tone={tone} maxFontSizeMultiplier={mostGrowth} style={styles.label}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.hairline, backgroundColor: colors.page },
  tabs: { ...COLUMN, flexDirection: 'row' },
  tab: { flexGrow: 1, flexBasis: 64, alignItems: 'center', gap: 2, paddingVertical: SPACE.sm },
  asWideAsLabel: { flexBasis: 'auto', paddingVertical: SPACE.xs },
  label: { letterSpacing: -0.1 },
}));
