import { type NotificationLink, notificationRoutes } from '@sports-complex/contract';
import { type Href, router } from 'expo-router';
import { callQuietly, invalidate } from '@/api';
import type { OpenedNotice } from './types';

const DETAIL_PAGES = {
  booking: 'bookings',
  event: 'events',
  challenge: 'challenges',
  match: 'matches',
} as const;

function hrefOf(link: NotificationLink): Href {
  if (link.type === 'slot') {
    const { resource_id, starts_at, ends_at } = link;
    return { pathname: '/book', params: { resource_id, starts_at, ends_at } };
  }
  if (link.type === 'deletions') return '/admin/deletions';
  if (link.type === 'members') return '/admin/members?filter=newest';
  return 'id' in link ? `/${DETAIL_PAGES[link.type]}/${link.id}` : `/${link.type}`;
}

export function openNotice({ id, link }: OpenedNotice): void {
  router.push(hrefOf(link));
  // Offline, it simply stays unread.
  if (id)
    void callQuietly(notificationRoutes.markRead, { body: { id } }).then(() => invalidate('notifications'));
}
