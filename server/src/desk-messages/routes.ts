import { deskMessageRoutes } from '@sports-complex/contract';
import { write } from '../core/write';
import type { Feature } from '../http/feature';
import { closeMessage, countWaiting, listMessages, replyToMessage, sendMessage } from './messages';

export const deskMessagesFeature: Feature = {
  name: 'desk-messages',
  routes(route, services) {
    route(deskMessageRoutes.send, ({ actor, body }) =>
      write(services, (tx) => sendMessage(tx, actor.id, body.text)),
    );
    route(deskMessageRoutes.list, ({ query }) => listMessages(services.db, query));
    route(deskMessageRoutes.waiting, () => countWaiting(services.db));
    route(deskMessageRoutes.reply, ({ params, body }) =>
      write(services, (tx) => replyToMessage(tx, params.id, body.text)),
    );
    route(deskMessageRoutes.close, ({ params }) => write(services, (tx) => closeMessage(tx, params.id)));
  },
};
