import { deletionRoutes } from '@sports-complex/contract';
import { write } from '../core/write';
import type { Feature } from '../http/feature';
import { completeDeletion, repeatDeletions } from './complete';
import { listOpenRequests, requestDeletion } from './requests';

export const deletionFeature: Feature = {
  name: 'deletion',
  start: repeatDeletions,
  routes(route, services) {
    route(deletionRoutes.request, ({ actor }) => write(services, (tx) => requestDeletion(tx, actor.id)));
    route(deletionRoutes.queue, ({ query }) => listOpenRequests(services, query));
    route(deletionRoutes.complete, ({ actor, params }) =>
      write(services, (tx) => completeDeletion(tx, actor.id, params.id)),
    );
  },
};
