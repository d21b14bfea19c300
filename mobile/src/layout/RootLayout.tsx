import { useIsRestoring } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { useIsDeviceLoaded, useToken } from '@/api';
import { useKeepPendingLink } from '@/session';
import { usePageUpkeep } from './page-upkeep';
import { Providers } from './Providers';
import { useAppFonts } from './useAppFonts';

void preventAutoHideAsync();

function Navigator(): ReactNode {
  const signedIn = useToken() !== null;
  const restoring = useIsRestoring();
  useEffect(() => {
    if (!restoring) hide();
  }, [restoring]);
  if (restoring) return null;
  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={signedIn}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={!signedIn}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
    </Stack>
  );
}

export function RootLayout(): ReactNode {
  const hasFonts = useAppFonts();
  // Guards that ran before the stored token was read would turn every reload into a visit to Sign in.
  const hasDevice = useIsDeviceLoaded();
  useKeepPendingLink(hasDevice);
  usePageUpkeep();
  if (!hasFonts || !hasDevice) return null;
  return (
    <Providers>
      <StatusBar style="light" />
      <Navigator />
    </Providers>
  );
}
