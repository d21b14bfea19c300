import { type Notification, notificationRoutes } from '@sports-complex/contract';
import { type UseMutationResult, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { type PagedQuery, call, usePagedQuery, useWrite } from '@/api';
import { pushService } from './push-service';
import type { PushPermission } from './types';

export function useInbox(): PagedQuery<Notification> {
  return usePagedQuery(['notifications', 'inbox'], (cursor) =>
    call(notificationRoutes.list, { query: { cursor } }),
  );
}

export function useUnreadCount(): number {
  const unread = useQuery({
    queryKey: ['notifications', 'unread'],
    queryFn: () => call(notificationRoutes.unread),
  });
  return unread.data?.count ?? 0;
}

export function useMarkAllRead(): UseMutationResult<unknown, Error, void> {
  return useWrite(() => call(notificationRoutes.markRead), { outdates: ['notifications'] });
}

const usePermission = create<PushPermission | null>(() => null);

export async function rereadPermission(): Promise<void> {
  usePermission.setState(await pushService.permission(), true);
}

/** Null until known. It can change in the system's settings while the app is in the background. */
export function usePushPermission(): PushPermission | null {
  useEffect(() => {
    void rereadPermission();
    const foreground = AppState.addEventListener('change', rereadPermission);
    return () => foreground.remove();
  }, []);
  return usePermission();
}
