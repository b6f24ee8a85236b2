import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { COLUMN, SPACE } from '@/constants/layout';
import { useTextScale } from '@/hooks/textScale';
import { themedStyles } from '@/hooks/theme';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { ADD_BUTTON_ROOM, AddButton } from '@/components/diary/entries/AddButton';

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
  const { width } = useWindowDimensions();
  const mostGrowth = width / LABELS_WIDTH;
  const current = state.routes[state.index]?.name;
  // The Add button floats in the bar, since over the page it would cover whatever scrolled under it.
  const addFitsBeside = LABELS_WIDTH * scale + ADD_BUTTON_ROOM + SPACE.lg <= width;
  const addHasOwnLine = !addFitsBeside && (current === 'index' || current === 'diary');
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View style={[COLUMN, addFitsBeside && styles.beside]}>
        {addHasOwnLine && <AddButton worded />}
        <View role="tablist" style={[styles.tabs, addFitsBeside && styles.fill]}>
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
                style={[styles.tab, scale > 1 && styles.low]}
              >
                <Icon name={selected ? icon : `${icon}-outline`} size={24} tone={tone} />
                <Text variant="tag" tone={tone} maxFontSizeMultiplier={mostGrowth} style={styles.label}>
                  {label}
                </Text>
              </Touchable>
            );
          })}
        </View>
        {addFitsBeside && <AddButton />}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.hairline, backgroundColor: colors.page },
  beside: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  tabs: { flexDirection: 'row' },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: SPACE.sm },
  low: { paddingVertical: SPACE.xs },
  label: { letterSpacing: -0.1 },
}));
