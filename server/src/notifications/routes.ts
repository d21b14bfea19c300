import { DONE, notificationRoutes } from '@sports-complex/contract';
import { startChore } from '../core/chore';
import { write } from '../core/write';
import type { Feature } from '../http/feature';
import { announcementsContinue } from './announcements';
import { countUnread, listNotifications, markRead } from './inbox';
import { mailDelivery } from './outbox';

export const notificationsFeature: Feature = {
  name: 'notifications',
  deadlines: [announcementsContinue],
  async extend(scope, services) {
    if (services.mailer) scope.addHook('preClose', startChore(services, mailDelivery));
  },
  routes(route, services) {
    route(notificationRoutes.list, ({ actor, query }) => listNotifications(services.db, actor.id, query));
    route(notificationRoutes.unread, ({ actor }) => countUnread(services.db, actor.id));
    route(notificationRoutes.markRead, async ({ actor, body }) => {
      await write(services, (tx) => markRead(tx, actor.id, body.id));
      return DONE;
    });
  },
};
