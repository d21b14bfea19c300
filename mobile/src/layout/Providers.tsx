import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type ReactNode, useEffect } from 'react';
import { GestureRoot } from '@/lib/gesture-root';
import { KeyboardProvider } from '@/lib/keyboard';
import { persistOptions, queryClient, watchConnectivity } from '@/api';
import { ConfirmHost, ToastHost } from '@/components/ui';

export function Providers({ children }: { children: ReactNode }): ReactNode {
  useEffect(watchConnectivity, []);
  return (
    <GestureRoot style={{ flex: 1 }}>
      <KeyboardProvider>
        <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
          {children}
          <ConfirmHost />
          <ToastHost />
        </PersistQueryClientProvider>
      </KeyboardProvider>
    </GestureRoot>
  );
}
