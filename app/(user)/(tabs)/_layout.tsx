import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { TabBar } from '@/components/shell/tab-bar';

export default function TabsLayout(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) => (
        <TabBar current={state.routes[state.index]?.name} onOpen={(route) => navigation.navigate(route)} />
      )}
    />
  );
}
