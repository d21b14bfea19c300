import { useNavigationState, useRoute } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useDeferredValue } from 'react';
import { View } from 'react-native';

export const MOUNTS_ON_FIRST_VISIT = false;

/**
 * Draws the other tabs in the background, so that a first visit is as quick as a later one.
 * The navigator only covers them, which would leave their buttons in the keyboard's path.
 */
export function TabScene({ children }: { children: ReactElement }): ReactNode {
  const { key } = useRoute();
  const isOpen = useNavigationState(({ routes, index }) => routes[index]?.key === key);
  const isIdle = useDeferredValue(true, false);
  return <View className={isOpen ? 'flex-1' : 'invisible flex-1'}>{(isOpen || isIdle) && children}</View>;
}
