import { DONE, notificationRoutes } from '@sports-complex/contract';
import { write } from '../core/write';
import type { Feature } from '../http/feature';
import { countUnread, listNotifications, markRead } from './inbox';

export const notificationsFeature: Feature = {
  name: 'notifications',
  routes(route, services) {
    route(notificationRoutes.list, ({ actor, query }) => listNotifications(services.db, actor.id, query));
    route(notificationRoutes.unread, ({ actor }) => countUnread(services.db, actor.id));
    route(notificationRoutes.markRead, async ({ actor, body }) => {
      await write(services, (tx) => markRead(tx, actor.id, body.id));
      return DONE;
    });
  },
};
