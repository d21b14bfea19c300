import { Stack } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { PasswordPrompt } from '@/auth';
import { useNotificationDelivery } from '@/notifications';
import { openPendingLink } from '@/session';
import { SignedIn } from './SignedIn';

function Screens(): ReactNode {
  useNotificationDelivery();
  useEffect(openPendingLink, []);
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
