import { useIsRestoring } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { useIsDeviceLoaded, useToken } from '@/api';
import { pendingLink, useKeepPendingLink, useSessionCookie } from '@/session';
import { usePageUpkeep } from './page-upkeep';
import { Providers } from './Providers';
import { useAppFonts } from './useAppFonts';

void preventAutoHideAsync();

/** A guarded address leads to the first screen that is open. */
function Navigator(): ReactNode {
  const signedIn = useToken() !== null;
  // A link, or the end of a session, leads to Sign in. The bare address leads to the visitors' page.
  const [isVisiting, setIsVisiting] = useState(() => pendingLink() === undefined);
  if (signedIn && isVisiting) setIsVisiting(false);
  useEffect(hide, []);
  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={signedIn}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={!signedIn}>
        {(isVisiting ? ['visit', '(auth)'] : ['(auth)', 'visit']).map((name) => (
          <Stack.Screen key={name} name={name} />
        ))}
      </Stack.Protected>
    </Stack>
  );
}

function OnceRestored(): ReactNode {
  return useIsRestoring() ? null : <Navigator />;
}

export function RootLayout(): ReactNode {
  const hasFonts = useAppFonts();
  // Guards that ran before the stored token was read would turn every reload into a visit to Sign in.
  const knowsSession = useSessionCookie(useIsDeviceLoaded());
  useKeepPendingLink(knowsSession);
  usePageUpkeep();
  if (!hasFonts || !knowsSession) return null;
  return (
    <Providers>
      <StatusBar style="light" />
      <OnceRestored />
    </Providers>
  );
}
