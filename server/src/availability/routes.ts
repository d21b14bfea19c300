import { availabilityRoutes } from '@sports-complex/contract';
import { onePage } from '../db/paging';
import type { Feature } from '../http/feature';
import { findFreePlaces, nearestFreePlaces } from './free-places';
import { courtGridReply, readKioskGrid, today } from './grids';

export const availabilityFeature: Feature = {
  name: 'availability',
  routes(route, services) {
    route(availabilityRoutes.courts, ({ query }) => courtGridReply(services, query));
    route(availabilityRoutes.courtsAsVisitor, ({ query }) =>
      courtGridReply(services, { ...query, forVisitors: true }),
    );
    route(availabilityRoutes.kiosks, ({ query }) => readKioskGrid(services, query.date));
    route(availabilityRoutes.offers, async ({ query: { date, ...filter } }) =>
      onePage(await findFreePlaces(services, { ...filter, dates: [date ?? (await today(services))] })),
    );
    route(availabilityRoutes.nearby, async ({ query }) => onePage(await nearestFreePlaces(services, query)));
  },
};
