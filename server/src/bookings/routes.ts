import { type Place, bookingRoutes, offer } from '@sports-complex/contract';
import { nearestFreePlaces } from '../availability';
import { readCatalog } from '../complex';
import { ApiError, conflict } from '../core/errors';
import { write } from '../core/write';
import type { Feature } from '../http/feature';
import { amendBooking, placeIn } from './amend';
import { calendarFileOf } from './calendar-file';
import { bookingsRemind, holdsLapse } from './deadlines';
import { cancelQueue, orderQueue } from './order-queue';
import { listBookings, readBooking } from './queries';
import { shownTo } from './stored-booking';
import { suggestGames } from './suggestions';

export const bookingsFeature: Feature = {
  name: 'bookings',
  deadlines: [holdsLapse, bookingsRemind],
  routes(route, services) {
    const { db, clock } = services;

    async function addAlternatives(error: unknown, wanted: Place | null): Promise<never> {
      if (!wanted || !(error instanceof ApiError) || error.code !== 'slot_taken') throw error;
      const alternatives = offer.array().parse(await nearestFreePlaces(services, wanted));
      throw conflict(error.code, error.message, { alternatives });
    }

    route(bookingRoutes.create, ({ actor, body, headers }) =>
      orderQueue(services)
        .submit({ actor, booking: body, idempotency_key: headers['idempotency-key'] })
        .then(
          (booking) => shownTo(actor, booking),
          (error: unknown) => addAlternatives(error, body),
        ),
    );
    route(bookingRoutes.list, ({ actor, query }) => listBookings(services, actor.id, query));
    route(bookingRoutes.suggestions, ({ actor }) => suggestGames(services, actor));
    route(bookingRoutes.read, async ({ actor, params }) =>
      shownTo(actor, await readBooking(db, actor, params.id, clock.now())),
    );
    route(bookingRoutes.update, ({ actor, params, body }) =>
      write(services, (tx) => amendBooking(tx, actor, params.id, body)).then(
        (booking) => shownTo(actor, booking),
        (error: unknown) => addAlternatives(error, placeIn(body)),
      ),
    );
    route(bookingRoutes.cancel, async ({ actor, params }) =>
      shownTo(actor, await cancelQueue(services).submit({ actor, id: params.id })),
    );
    route(bookingRoutes.calendarFile, async ({ actor, params }) => {
      const now = clock.now();
      const booking = shownTo(actor, await readBooking(db, actor, params.id, now));
      return calendarFileOf(await readCatalog(services), booking, { readerId: actor.id, now });
    });
  },
};
