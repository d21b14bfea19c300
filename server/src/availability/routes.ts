import { availabilityRoutes } from '@sports-complex/contract';
import { onePage } from '../db/paging';
import type { Feature } from '../http/feature';
import { nearestFreePlaces } from './free-places';
import { courtGridReply, readKioskGrid } from './grids';

export const availabilityFeature: Feature = {
  name: 'availability',
  routes(route, services) {
    route(availabilityRoutes.courts, ({ query }) => courtGridReply(services, query.date, query.sport));
    route(availabilityRoutes.kiosks, ({ query }) => readKioskGrid(services, query.date));

    route(availabilityRoutes.nearby, async ({ query }) => onePage(await nearestFreePlaces(services, query)));
  },
};
