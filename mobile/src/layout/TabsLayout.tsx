import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import { useIsStaff } from '@/session';
import { TabBar } from './TabBar';
import { MOUNTS_ON_FIRST_VISIT, TabScene } from './TabScene';

export function TabsLayout(): ReactNode {
  const isStaff = useIsStaff();
  return (
    <Tabs
      detachInactiveScreens
      backBehavior="history"
      screenOptions={{ headerShown: false, lazy: MOUNTS_ON_FIRST_VISIT }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="index" />
      <Tabs.Screen name="courts" />
      <Tabs.Screen name="ranking" />
      <Tabs.Screen name="events" />
      <Tabs.Protected guard={isStaff}>
        <Tabs.Screen name="admin" />
      </Tabs.Protected>
    </Tabs>
  );
}
