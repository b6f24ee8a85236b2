import type { NavigationProp, ParamListBase } from '@react-navigation/native';
import { Tabs } from 'expo-router';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { useToday } from '@/hooks/clock';
import { DiaryFeed } from '@/hooks/diaryFeed';
import { useWhenIdle } from '@/hooks/idle';
import { useSyncStatus } from '@/hooks/sync';
import { readChartedYear } from '@/hooks/trends';
import { useDiaryStore } from '@/stores/accountManager';
import { useConventionsKey } from '@/stores/conventions';
import { TabBar } from './TabBar';

const DRAWN_AHEAD = ['trends', 'diary'];

/** True once the first screen is up and the months that the other tabs show are in memory. */
function useIsTimeToDrawAhead(): boolean {
  const today = useToday();
  // During a first sync they would be drawn from part of the diary.
  const isComplete = useSyncStatus(({ complete }) => complete);
  const readAhead = useCallback(() => readChartedYear(today), [today]);
  return useWhenIdle(isComplete ? readAhead : undefined);
}

interface TabContentProps {
  navigation: Pick<NavigationProp<ParamListBase>, 'getState' | 'addListener'>;
  routeKey: string;
  children: ReactNode;
}

/** A tab behind another is frozen: it hears of changes to the diary when it comes to the front. */
function TabContent({ navigation, routeKey, children }: TabContentProps): ReactElement {
  const conventionsKey = useConventionsKey();
  const feed = useCallback(
    (listener: () => void) => {
      const stopOnFocus = navigation.addListener('focus', listener);
      const stopOnChange = useDiaryStore.subscribe(() => {
        // Not `isFocused`: the tab under a form shows as the form slides away, and must hold what was saved.
        const { routes, index } = navigation.getState();
        if (routes[index]?.key === routeKey) listener();
      });
      return () => {
        stopOnFocus();
        stopOnChange();
      };
    },
    [navigation, routeKey],
  );
  return (
    <DiaryFeed key={conventionsKey} value={feed}>
      {children}
    </DiaryFeed>
  );
}

export function TabFrame(): ReactElement {
  const drawsAhead = useIsTimeToDrawAhead();
  return (
    <Tabs
      screenOptions={({ route }) => ({
        headerShown: false,
        lazy: !(drawsAhead && DRAWN_AHEAD.includes(route.name)),
      })}
      screenLayout={({ navigation, route, children }) => (
        <TabContent navigation={navigation} routeKey={route.key}>
          {children}
        </TabContent>
      )}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}
