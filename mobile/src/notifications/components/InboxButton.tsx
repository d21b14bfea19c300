import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui';
import { useUnreadCount } from '../hooks';

export function InboxButton(): ReactNode {
  const unread = useUnreadCount();
  return (
    <IconButton
      icon="notifications-outline"
      label={unread > 0 ? `Inbox, ${unread} unread` : 'Inbox'}
      badge={unread}
      onPress={() => router.push('/inbox')}
    />
  );
}
