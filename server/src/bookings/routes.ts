import { type Place, bookingRoutes } from '@sports-complex/contract';
import { nearestFreePlaces } from '../availability';
import { readCatalog } from '../complex';
import { ApiError, conflict } from '../core/errors';
import { write } from '../core/write';
import type { Feature } from '../http/feature';
import { calendarFileOf } from './calendar-file';
import { cancelBooking } from './cancel';
import { bookingsComplete, bookingsRemind, holdsLapse } from './deadlines';
import { moveBooking } from './move';
import { orderQueue } from './order-queue';
import { switchToDesk } from './pay';
import { listBookings, readBooking } from './queries';
import { suggestSlots } from './suggestions';

export const bookingsFeature: Feature = {
  name: 'bookings',
  deadlines: [holdsLapse, bookingsRemind, bookingsComplete],
  routes(route, services) {
    const { db, clock } = services;

    async function addAlternatives(error: unknown, wanted: Place): Promise<never> {
      if (!(error instanceof ApiError) || error.code !== 'slot_taken') throw error;
      throw conflict(error.code, error.message, { alternatives: await nearestFreePlaces(services, wanted) });
    }

    route(bookingRoutes.create, ({ actor, body, headers }) =>
      orderQueue(services)
        .submit({ actor, booking: body, idempotency_key: headers['idempotency-key'] })
        .catch((error: unknown) => addAlternatives(error, body)),
    );
    route(bookingRoutes.list, ({ actor, query }) => listBookings(services, actor.id, query));
    route(bookingRoutes.suggestions, ({ actor }) => suggestSlots(services, actor.id));
    route(bookingRoutes.read, ({ actor, params }) => readBooking(db, actor, params.id, clock.now()));
    route(bookingRoutes.update, ({ actor, params, body }) =>
      'pay_method' in body
        ? write(services, (tx) => switchToDesk(tx, actor, params.id))
        : write(services, (tx) => moveBooking(tx, actor, params.id, body)).catch((error: unknown) =>
            addAlternatives(error, body),
          ),
    );
    route(bookingRoutes.cancel, ({ actor, params }) =>
      write(services, (tx) => cancelBooking(tx, actor, params.id)),
    );
    route(bookingRoutes.calendarFile, async ({ actor, params }) =>
      calendarFileOf(
        await readCatalog(services),
        await readBooking(db, actor, params.id, clock.now()),
        clock.now(),
      ),
    );
  },
};
