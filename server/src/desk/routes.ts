import { DONE, blockRoutes, deskRoutes } from '@sports-complex/contract';
import { write } from '../core/write';
import type { Feature } from '../http/feature';
import { addBlock } from './blocks/add';
import { liftBlock } from './blocks/lift';
import { listBlockSeries } from './blocks/series';
import { readDeskDay } from './day';
import { markNoShow } from './no-show';
import { consentOf } from './reshape';
import { markTold, readToTell } from './to-tell';

export const deskFeature: Feature = {
  name: 'desk',
  routes(route, services) {
    route(deskRoutes.day, ({ query }) => readDeskDay(services, query.date));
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
  },
};
