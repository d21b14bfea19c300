import { Redirect, Stack, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { SideMenu, isInMenu } from '@/admin-menu';
import { SideMenuFrame } from '@/components/ui';
import { useIsStaff } from '@/session';

export function AdminLayout(): ReactNode {
  const pathname = usePathname();
  if (!useIsStaff()) return <Redirect href="/" />;
  return (
    <SideMenuFrame menu={<SideMenu />} isListed={isInMenu(pathname)}>
      <Stack screenOptions={{ headerShown: false }} />
    </SideMenuFrame>
  );
}
