import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type ReactNode, useEffect } from 'react';
import { GestureRoot } from '@/lib/gesture-root';
import { KeyboardProvider } from '@/lib/keyboard';
import { onSlowWrite, persistOptions, queryClient, watchConnectivity } from '@/api';
import { ConfirmHost, ToastHost, confirm } from '@/components/ui';

function askToRetry(): Promise<boolean> {
  return confirm({
    title: 'This is taking too long',
    message: "The server hasn't answered, so this may have gone through. Trying again won't do it twice.",
    confirmLabel: 'Try again',
  });
}

export function Providers({ children }: { children: ReactNode }): ReactNode {
  useEffect(watchConnectivity, []);
  useEffect(() => onSlowWrite(askToRetry), []);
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
