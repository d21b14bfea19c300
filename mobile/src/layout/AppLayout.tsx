import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { PasswordPrompt } from '@/auth';
import { useNotificationDelivery } from '@/notifications';
import { SignedIn } from './SignedIn';

function Screens(): ReactNode {
  useNotificationDelivery();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}

export function AppLayout(): ReactNode {
  return (
    <SignedIn>
      <Screens />
      <PasswordPrompt />
    </SignedIn>
  );
}
