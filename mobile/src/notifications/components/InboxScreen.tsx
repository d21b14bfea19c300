import { type Notification, formatInstant } from '@sports-complex/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { invalidate } from '@/api';
import { useCalendar } from '@/complex';
import { Badge, Card, IconButton, IconTile, LoadMore, QueryState, Screen, Text } from '@/components/ui';
import { useInbox, useMarkAllRead, useUnreadCount } from '../hooks';
import { KINDS } from '../kinds';
import { openNotice } from '../links';

function NoticeRow({ notice }: { notice: Notification }): ReactNode {
  const calendar = useCalendar();
  return (
    <Card variant={notice.read ? 'plain' : 'outline'} onPress={() => openNotice(notice)}>
      <View className="flex-row items-center gap-3">
        <IconTile name={KINDS[notice.kind].icon} muted={notice.read} />
        <View className="flex-1 gap-1">
          <Text weight={notice.read ? 'regular' : 'semibold'}>{notice.text}</Text>
          <View className="flex-row flex-wrap items-center gap-2">
            {!notice.read && <Badge label="New" tone="gold" />}
            <Text variant="small" tone="muted" tabular>
              {formatInstant(calendar, notice.created_at)}
            </Text>
          </View>
        </View>
      </View>
    </Card>
  );
}

export function InboxScreen(): ReactNode {
  const inbox = useInbox();
  const unread = useUnreadCount();
  const markAllRead = useMarkAllRead();
  return (
    <Screen
      title="Inbox"
      onRefresh={() => invalidate('notifications')}
      actions={
        unread > 0 && (
          <IconButton
            writes
            icon="checkmark-done"
            label="Mark all as read"
            onPress={() => markAllRead.mutate()}
          />
        )
      }
    >
      <QueryState
        query={inbox}
        empty={{
          icon: 'notifications-outline',
          title: 'Nothing here yet',
          message: 'Reminders, invites, challenges and results arrive here.',
        }}
      >
        {(notices) => (
          <View className="gap-2.5">
            {notices.map((notice) => (
              <NoticeRow key={notice.id} notice={notice} />
            ))}
            <LoadMore query={inbox} />
          </View>
        )}
      </QueryState>
    </Screen>
  );
}
