import { useIsRestoring } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { useIsDeviceLoaded, useToken } from '@/api';
import { useKeepPendingLink } from '@/session';
import { keepOfflineCopy } from './offline-copy';
import { Providers } from './Providers';
import { FONT_FILES, useAppFonts } from './useAppFonts';

void preventAutoHideAsync();
// Without the copy the app still works, as long as it is opened online.
keepOfflineCopy(Object.values(FONT_FILES)).catch(() => undefined);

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
  if (!hasFonts || !hasDevice) return null;
  return (
    <Providers>
      <StatusBar style="light" />
      <Navigator />
    </Providers>
  );
}
