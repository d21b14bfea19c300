import { type ErrorBoundaryProps, router } from 'expo-router';
import type { ReactNode } from 'react';
import { queryClient } from '@/api';
import { EmptyState, Screen } from '@/components/ui';
import { Providers } from './Providers';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen title="Not found">
      <EmptyState
        icon="compass-outline"
        title="There is nothing at this address"
        action={{ label: 'Go to Home', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  // A reply cached by an older version of the app is the one cause that would survive a restart.
  function startAfresh(): Promise<void> {
    queryClient.clear();
    return retry();
  }
  return (
    <Providers>
      <Screen tab title="Sorry">
        <EmptyState
          icon="alert-circle-outline"
          title="Something went wrong"
          message="Your bookings are safe."
          action={{ label: 'Try again', onPress: startAfresh }}
        />
      </Screen>
    </Providers>
  );
}
