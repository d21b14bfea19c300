import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { useServerStatus, useToken } from '@/api';
import { ComplexProvider, useComplexQuery } from '@/complex';
import { Button, QueryState, Screen, Stripes } from '@/components/ui';
import { connect } from '@/realtime';
import { MeContext, signOut, useMeQuery } from '@/session';

/** Opens the socket, and loads what every signed-in screen takes for granted: clock, member and complex. */
export function SignedIn({ children }: { children: ReactNode }): ReactNode {
  const token = useToken();
  const status = useServerStatus();
  const me = useMeQuery();
  const complex = useComplexQuery();

  useEffect(() => (token ? connect(token) : undefined), [token]);

  if (!token) return null;
  if (status.data && me.data && complex.data) {
    return (
      <MeContext value={me.data}>
        <ComplexProvider complex={complex.data}>{children}</ComplexProvider>
      </MeContext>
    );
  }

  const stuck = [status, me, complex].find((query) => !query.data && (query.isError || query.isPaused));
  if (!stuck) {
    return (
      <View accessible role="progressbar" aria-label="Loading" className="flex-1">
        <Stripes />
      </View>
    );
  }
  return (
    <Screen tab brand title={status.data?.complex_name ?? 'Welcome'}>
      <QueryState<unknown> query={stuck}>{() => null}</QueryState>
      <Button label="Sign out" variant="ghost" onPress={signOut} />
    </Screen>
  );
}
