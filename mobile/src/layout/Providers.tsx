import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { persistOptions, queryClient, watchConnectivity } from '@/api';
import { ConfirmHost, ToastHost } from '@/components/ui';

export function Providers({ children }: { children: ReactNode }): ReactNode {
  useEffect(watchConnectivity, []);
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <KeyboardProvider>
        <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
          {children}
          <ConfirmHost />
          <ToastHost />
        </PersistQueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
