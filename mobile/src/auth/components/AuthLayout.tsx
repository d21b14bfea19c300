import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useServerStatus } from '@/api';

export function AuthLayout(): ReactNode {
  const needsSetUp = useServerStatus().data?.complex_name === null;
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={!needsSetUp}>
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="sign-up" />
        <Stack.Screen name="code" />
      </Stack.Protected>
      <Stack.Protected guard={needsSetUp}>
        <Stack.Screen name="set-up" />
      </Stack.Protected>
    </Stack>
  );
}
