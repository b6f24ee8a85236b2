import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { TabBar } from '@/components/frame/TabBar';

export default function TabsLayout(): ReactElement {
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}
