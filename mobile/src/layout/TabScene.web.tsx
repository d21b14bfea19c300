import { useNavigationState, useRoute } from '@react-navigation/native';
import { type ReactElement, type ReactNode, startTransition, useEffect, useState } from 'react';
import { View } from 'react-native';
import { whenQuiet } from '@/api';
import { classes } from '@/lib/classes';
import { RouteFolder } from './late/scripts';

export const MOUNTS_ON_FIRST_VISIT = false;

/**
 * Draws the other tabs in the background, so that a first visit is as quick as a later one.
 * The navigator only covers them, which would leave their buttons in the keyboard's path.
 */
export function TabScene({ children }: { children: ReactElement }): ReactNode {
  const { key } = useRoute();
  const isOpen = useNavigationState(({ routes, index }) => routes[index]?.key === key);
  const [isIdle, setIsIdle] = useState(false);
  const [wasOpen, setWasOpen] = useState(isOpen);
  if (isOpen && !wasOpen) setWasOpen(true);
  useEffect(() => whenQuiet(() => startTransition(() => setIsIdle(true))), []);
  // A new tab must be laid out, for its lists to fill. After that the browser can set it aside whole.
  const hidden = wasOpen ? '[content-visibility:hidden]' : 'invisible';
  return (
    <View className={classes('flex-1', !isOpen && hidden)}>
      <RouteFolder value="./(tabs)">{(wasOpen || isIdle) && children}</RouteFolder>
    </View>
  );
}
