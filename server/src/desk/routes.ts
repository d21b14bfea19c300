import { DONE, type DeskBooking, deskRoutes } from '@sports-complex/contract';
import { readBooking } from '../bookings';
import type { Actor } from '../core/services';
import { type Write, write } from '../core/write';
import type { Feature } from '../http/feature';
import { listBlockSeries } from './block-series';
import { addBlock, liftBlock } from './blocks';
import { readDeskDay } from './day';
import { markNoShow, markPaid, markPaidBack } from './marks';
import { consentOf } from './reshape';

export const deskFeature: Feature = {
  name: 'desk',
  routes(route, services) {
    function mark(
      { actor, params }: { actor: Actor; params: { id: string } },
      change: (tx: Write, booking: DeskBooking) => Promise<DeskBooking>,
    ): Promise<DeskBooking> {
      return write(services, async (tx) => change(tx, await readBooking(tx.db, actor, params.id, tx.now)));
    }

    route(deskRoutes.day, ({ query }) => readDeskDay(services, query.date));
    route(deskRoutes.markPaid, (call) => mark(call, (tx, booking) => markPaid(tx, booking, call.body.paid)));
    route(deskRoutes.markNoShow, (call) =>
      mark(call, (tx, booking) => markNoShow(tx, booking, call.body.no_show)),
    );
    route(deskRoutes.markPaidBack, (call) => mark(call, markPaidBack));
    route(deskRoutes.blocks, ({ query }) => listBlockSeries(services, query));
    route(deskRoutes.createBlock, (call) =>
      write(services, (tx) => addBlock(tx, consentOf(call), call.body)),
    );
    route(deskRoutes.removeBlock, async (call) => {
      await write(services, (tx) => liftBlock(tx, consentOf(call), call.params.id));
      return DONE;
    });
  },
};
