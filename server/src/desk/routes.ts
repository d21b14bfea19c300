import { DONE, blockRoutes, deskRoutes, firstDayRoutes, standingRoutes } from '@sports-complex/contract';
import { readBooking } from '../bookings';
import { write } from '../core/write';
import { onePage } from '../db/paging';
import type { Feature } from '../http/feature';
import { addBlock } from './blocks/add';
import { liftBlock } from './blocks/lift';
import { listBlockSeries } from './blocks/series';
import { readDeskDay } from './day';
import { readFirstDay } from './first-day';
import { markNoShow } from './no-show';
import { consentOf } from './reshape';
import { searchBookings } from './search';
import { renewStanding, startStanding } from './standing/book';
import { endStanding } from './standing/end';
import { listStanding, readStanding } from './standing/queries';
import { markTold, readToTell } from './to-tell';

export const deskFeature: Feature = {
  name: 'desk',
  routes(route, services) {
    const { db, clock } = services;

    route(deskRoutes.day, ({ query }) => readDeskDay(services, query.date));
    route(deskRoutes.search, async ({ query }) => onePage(await searchBookings(db, clock.now(), query.q)));
    route(deskRoutes.booking, ({ actor, params }) => readBooking(db, actor, params.id, clock.now()));
    route(deskRoutes.markNoShow, ({ actor, params, body }) =>
      write(services, (tx) => markNoShow(tx, actor, params.id, body.no_show)),
    );
    route(deskRoutes.toTell, ({ query }) => readToTell(services, query));
    route(deskRoutes.markTold, async ({ body }) => {
      await write(services, (tx) => markTold(tx, body.booking_ids));
      return DONE;
    });

    route(blockRoutes.list, ({ query }) => listBlockSeries(services, query));
    route(blockRoutes.create, (call) => write(services, (tx) => addBlock(tx, consentOf(call), call.body)));
    route(blockRoutes.lift, async ({ params, query }) => {
      await write(services, (tx) => liftBlock(tx, params.id, query.date));
      return DONE;
    });

    route(standingRoutes.list, async () => onePage(await listStanding(services)));
    route(standingRoutes.read, ({ params }) => readStanding(db, clock.now(), params.id));
    route(standingRoutes.create, ({ actor, query, body }) =>
      write(services, (tx) => startStanding(tx, actor, { ...body, ...query })),
    );
    route(standingRoutes.renew, ({ actor, params, query, body }) =>
      write(services, (tx) => renewStanding(tx, actor, params.id, { ...body, ...query })),
    );
    route(standingRoutes.end, ({ actor, params, body }) =>
      write(services, (tx) => endStanding(tx, actor, params.id, body.from)),
    );

    route(firstDayRoutes.read, () => readFirstDay(services));
  },
};
