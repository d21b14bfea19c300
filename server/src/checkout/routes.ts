import { paymentRoutes } from '@sports-complex/contract';
import { payForBooking } from '../bookings';
import { malformed } from '../core/errors';
import { write } from '../core/write';
import { payForRegistration } from '../events';
import type { Feature } from '../http/feature';
import { listLedger } from '../payments';

/** Apart from `payments`, because the things that are paid for import that. */
export const checkoutFeature: Feature = {
  name: 'checkout',
  routes(route, services) {
    route(paymentRoutes.pay, ({ actor, body: { booking_id, registration_id } }) =>
      write(services, (tx) => {
        if (booking_id) return payForBooking(tx, actor, booking_id);
        if (registration_id) return payForRegistration(tx, actor, registration_id);
        throw malformed('Give booking_id or registration_id');
      }),
    );
    route(paymentRoutes.ledger, ({ actor, query }) => listLedger(services.db, actor.id, query));
  },
};
