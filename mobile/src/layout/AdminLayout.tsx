import { Redirect, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useIsStaff } from '@/session';

export function AdminLayout(): ReactNode {
  return useIsStaff() ? <Stack screenOptions={{ headerShown: false }} /> : <Redirect href="/" />;
}
