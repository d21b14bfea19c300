import type { User } from '@sports-complex/contract';
import { useIsRestoring } from '@tanstack/react-query';
import { render, screen, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { setServerAddress, setToken, useToken } from '@/api';
import { Providers } from '@/layout/Providers';
import { SignedIn } from '@/layout/SignedIn';
import { useIsLive } from '@/realtime';
import { currentServer } from './fake-server';
import { ME } from './fixtures';

type Screens = { signedIn?: ReactNode; signedOut?: ReactNode };

function LiveMarker() {
  return useIsLive() ? <View testID="live" /> : null;
}

function Guard({ signedIn, signedOut }: Screens) {
  const token = useToken();
  if (useIsRestoring()) return null;
  if (!token) return signedOut;
  return (
    <SignedIn>
      {signedIn}
      <LiveMarker />
    </SignedIn>
  );
}

/** Starts the app with whatever the device has stored. */
export function launch(screens: Screens) {
  return render(
    <Providers>
      <Guard {...screens} />
    </Providers>,
  );
}

/** Resolves once the member is signed in and the socket is live. */
export async function renderScreen(
  signedIn: ReactNode,
  { me, signedOut }: { me?: Partial<User>; signedOut?: ReactNode } = {},
) {
  currentServer().me = { ...ME, ...me };
  setServerAddress('http://complex.test');
  setToken('test-token');
  launch({ signedIn, signedOut });
  await waitFor(() => screen.getByTestId('live', { includeHiddenElements: true }));
}
