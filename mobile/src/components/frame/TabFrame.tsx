import type { NavigationProp, ParamListBase } from '@react-navigation/native';
import { Tabs } from 'expo-router';
import { startTransition, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useToday } from '@/hooks/clock';
import { DiaryFeed, laggingFeed } from '@/hooks/diaryFeed';
import { useSyncStatus } from '@/hooks/sync';
import { readChartedYear } from '@/hooks/trends';
import { TabBar } from './TabBar';

const DRAWN_AHEAD = ['trends', 'diary'];
const AFTER_FIRST_SCREEN_MS = 100;

/** True once the first screen is up and the months that the other tabs show are in memory. */
function useIsTimeToDrawAhead(): boolean {
  const [isTime, setIsTime] = useState(false);
  const today = useToday();
  // Tabs out of sight would be drawn again for each page of a first sync.
  const isComplete = useSyncStatus(({ complete }) => complete);
  useEffect(() => {
    if (!isComplete) return;
    const timer = setTimeout(
      () => void readChartedYear(today).then(() => startTransition(() => setIsTime(true))),
      AFTER_FIRST_SCREEN_MS,
    );
    return () => clearTimeout(timer);
  }, [isComplete, today]);
  return isTime;
}

interface TabContentProps {
  navigation: Pick<NavigationProp<ParamListBase>, 'getState'>;
  routeKey: string;
  children: ReactNode;
}

function TabContent({ navigation, routeKey, children }: TabContentProps): ReactElement {
  const [feed] = useState(() =>
    laggingFeed(() => {
      const { routes, index } = navigation.getState();
      return routes[index]?.key === routeKey;
    }),
  );
  return <DiaryFeed value={feed}>{children}</DiaryFeed>;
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
